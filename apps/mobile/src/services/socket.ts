export type SocketOptions = {
  url: string;
  /** Sent as the bearer token of the handshake. */
  token: string;
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called when the handshake fails or the connection ends, but not after `close`. */
  onClose: () => void;
};

export type Socket = {
  /** Call only after `onOpen`. */
  send: (text: string) => void;
  close: () => void;
};

export type SocketService = { openSocket: (options: SocketOptions) => Socket };
