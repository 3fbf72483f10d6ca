import type { Schemas } from "../src/api/types";
import type { ServerEvent } from "../src/features/crews/chat/connection";
import type { SocketOptions, SocketService } from "../src/services/socket";

export type FakeSocketServer = SocketService & {
  /** What the phone has sent. A join is confirmed; a test answers the rest with `sendEvent`. */
  receivedEvents: Schemas["ClientEvent"][];
  isOpen: () => boolean;
  sendEvent: (event: ServerEvent) => void;
  /** Closes the socket from the server's side. */
  dropSocket: () => void;
  setAccepting: (isAccepting: boolean) => void;
};

export function createFakeSocketServer(): FakeSocketServer {
  const receivedEvents: Schemas["ClientEvent"][] = [];
  let client: SocketOptions | null = null;
  let isAccepting = true;

  function sendEvent(event: ServerEvent): void {
    client?.onMessage(JSON.stringify(event));
  }

  return {
    receivedEvents,
    sendEvent,
    isOpen: () => client !== null,
    dropSocket: () => client?.onClose(),
    setAccepting: (value) => {
      isAccepting = value;
    },
    openSocket: (options) => {
      const handshake = setTimeout(() => {
        if (!isAccepting) return options.onClose();
        client = options;
        options.onOpen();
      });
      return {
        send: (text) => {
          const event: Schemas["ClientEvent"] = JSON.parse(text);
          receivedEvents.push(event);
          if (event.type === "join") sendEvent({ type: "joined", crewId: event.crewId });
        },
        close: () => {
          clearTimeout(handshake);
          if (client === options) client = null;
        },
      };
    },
  };
}
