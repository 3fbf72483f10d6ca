import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import { focusManager } from "@tanstack/react-query";

import { createFakeSocketServer } from "../../../../test/fakeSocketServer";
import { type Connection, startConnection } from "./connection";

let connection: Connection;

function startTestConnection(isAccepting = true) {
  const server = createFakeSocketServer();
  server.setAccepting(isAccepting);
  const onConnectFailed = jest.fn();
  connection = startConnection({
    crewIds: ["crew-1"],
    openSocket: (listeners) => server.openSocket({ ...listeners, url: "", token: "" }),
    onEvent: jest.fn(),
    onConnectFailed,
  });
  jest.advanceTimersByTime(1);
  return { server, onConnectFailed };
}

beforeEach(() => void jest.useFakeTimers());

afterEach(() => {
  connection.stop();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

it("backs off while the handshake is refused", () => {
  const { onConnectFailed } = startTestConnection(false);

  // The delays are at most 1, 2, 4 and 8 s, and then at least 12 s.
  jest.advanceTimersByTime(16_000);

  expect(onConnectFailed).toHaveBeenCalledTimes(5);
});

it("joins again on a new socket when heartbeats stop", () => {
  const { server } = startTestConnection();

  jest.advanceTimersByTime(62_000);

  expect(server.receivedEvents.map(({ type }) => type)).toEqual(["join", "join"]);
});

it("joins again on a new socket when the server fails a join", () => {
  const { server } = startTestConnection();
  const error = { code: "internal", message: "" } as const;

  server.sendEvent({ type: "error", crewId: "crew-1", status: 500, error });
  jest.advanceTimersByTime(2_000);

  expect(server.receivedEvents.map(({ type }) => type)).toEqual(["join", "join"]);
});

it("fails a message that is not acknowledged in time", async () => {
  startTestConnection();
  const result = connection.sendMessage({
    id: "m",
    crewId: "crew-1",
    text: "Hi",
    hasFailed: false,
  });

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toMatchObject({ code: "network" });
});

it("closes the socket in the background", () => {
  const { server } = startTestConnection();

  focusManager.setFocused(false);

  expect(server.isOpen()).toBe(false);
});
