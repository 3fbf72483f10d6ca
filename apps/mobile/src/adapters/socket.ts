import type { Socket, SocketOptions, SocketService } from "../services/socket";

/** React Native's constructor takes a third argument, which the DOM type omits. */
type NativeWebSocketClass = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function attachSocketListeners(webSocket: WebSocket, options: SocketOptions): Socket {
  webSocket.onopen = () => options.onOpen();
  webSocket.onmessage = (event) => options.onMessage(event.data);
  // An error is always followed by a close event.
  webSocket.onclose = () => options.onClose();
  return {
    send: (text) => webSocket.send(text),
    close: () => {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}

export const socketService: SocketService = {
  openSocket: (options) => {
    const NativeWebSocket = WebSocket as unknown as NativeWebSocketClass;
    const headers = { Authorization: `Bearer ${options.token}` };
    return attachSocketListeners(new NativeWebSocket(options.url, null, { headers }), options);
  },
};
