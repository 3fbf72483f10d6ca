import { expect, it, jest } from "@jest/globals";

import { socketService } from "./socket";

function openSocket() {
  const webSocket = { close: jest.fn(), onclose: null as (() => void) | null };
  const WebSocketClass = jest.fn((..._: unknown[]) => webSocket);
  Object.assign(globalThis, { WebSocket: WebSocketClass });
  const onClose = jest.fn();
  const socket = socketService.openSocket({
    url: "wss://api.test/socket",
    token: "secret",
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose,
  });
  return { socket, webSocket, WebSocketClass, onClose };
}

it("sends the token in the handshake's header", () => {
  expect(openSocket().WebSocketClass.mock.lastCall).toEqual([
    "wss://api.test/socket",
    null,
    { headers: { Authorization: "Bearer secret" } },
  ]);
});

it("does not report a close that the app asked for", () => {
  const { socket, webSocket, onClose } = openSocket();

  socket.close();
  webSocket.onclose?.();

  expect(onClose).not.toHaveBeenCalled();
});
