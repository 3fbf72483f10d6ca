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
  /** Sets the count that later joins report. */
  setRedactionCount: (count: number) => void;
};

export function createFakeSocketServer(): FakeSocketServer {
  const receivedEvents: Schemas["ClientEvent"][] = [];
  let client: SocketOptions | null = null;
  let isAccepting = true;
  let redactionCount = 0;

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
    setRedactionCount: (count) => {
      redactionCount = count;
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
          if (event.type === "join")
            sendEvent({ type: "joined", crewId: event.crewId, redactionCount });
        },
        close: () => {
          clearTimeout(handshake);
          if (client === options) client = null;
        },
      };
    },
  };
}
