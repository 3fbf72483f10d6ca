import { focusManager } from "@tanstack/react-query";

import { ApiError } from "../../../api/apiError";
import type { paths } from "../../../api/schema.gen";
import type { Schemas } from "../../../api/types";
import type { Socket, SocketOptions } from "../../../services/socket";
import { getBackoffDelayMs } from "../../../sync/backoff";
import type { Message } from "./history";
import type { PendingMessage } from "./pendingMessages";

export type ServerEvent = paths["/socket"]["get"]["responses"][101]["content"]["application/json"];

type ConnectionOptions = {
  openSocket: (listeners: Pick<SocketOptions, "onOpen" | "onMessage" | "onClose">) => Socket;
  crewIds: string[];
  onEvent: (event: ServerEvent) => void;
  /** A refused token and a server without sockets both look like this. */
  onConnectFailed: () => void;
};

export type Connection = {
  isOpen: () => boolean;
  /** Call only while open, and one at a time. Rejects with an `ApiError`. */
  sendMessage: (message: PendingMessage) => Promise<Message>;
  stop: () => void;
};

type Acknowledgement = {
  messageId: string;
  resolve: (message: Message) => void;
  reject: (error: ApiError) => void;
};

const REPLY_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
/** Limits the reconnection delay to 32 s. */
const MAX_BACKOFF_EXPONENT = 5;

/** Keeps a socket open and joined to `crewIds` while the app is in the foreground. */
export function startConnection(options: ConnectionOptions): Connection {
  let socket: Socket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let acknowledgement: Acknowledgement | null = null;
  /** The next reconnection without a socket, and the socket's timeout with one. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendEvent(event: Schemas["ClientEvent"]): void {
    socket?.send(JSON.stringify(event));
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket?.close();
    socket = null;
    isOpen = false;
    acknowledgement?.reject(new ApiError(0, "network"));
    acknowledgement = null;
  }

  function scheduleReconnect(): void {
    if (!isOpen) options.onConnectFailed();
    closeSocket();
    setTimer(openSocket, getBackoffDelayMs(Math.min(failureCount++, MAX_BACKOFF_EXPONENT)));
  }

  function handleEvent(event: ServerEvent): void {
    // After a join that the server failed, the socket would stay open without that crew's messages.
    if (event.type === "error" && !event.messageId && event.status >= 500) {
      scheduleReconnect();
      return;
    }
    if (event.type === "heartbeat" || event.type === "joined") failureCount = 0;
    if (event.type === "message:new" && event.message.id === acknowledgement?.messageId) {
      acknowledgement.resolve(event.message);
      acknowledgement = null;
    } else if (
      event.type === "error" &&
      acknowledgement &&
      event.messageId === acknowledgement.messageId
    ) {
      acknowledgement.reject(new ApiError(event.status, event.error.code));
      acknowledgement = null;
    } else {
      options.onEvent(event);
    }
    if (!acknowledgement) setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function openSocket(): void {
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    socket = options.openSocket({
      onOpen: () => {
        isOpen = true;
        for (const crewId of options.crewIds) sendEvent({ type: "join", crewId });
      },
      onMessage: (text) => handleEvent(JSON.parse(text)),
      onClose: scheduleReconnect,
    });
  }

  function handleFocusChange(isFocused: boolean): void {
    closeSocket();
    if (isFocused) openSocket();
  }

  const unsubscribe = focusManager.subscribe(handleFocusChange);
  handleFocusChange(focusManager.isFocused());

  return {
    isOpen: () => isOpen,
    sendMessage: ({ id: messageId, crewId, text }) =>
      new Promise((resolve, reject) => {
        acknowledgement = { messageId, resolve, reject };
        setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
        sendEvent({ type: "message:send", crewId, messageId, text });
      }),
    stop: () => {
      unsubscribe();
      closeSocket();
    },
  };
}
