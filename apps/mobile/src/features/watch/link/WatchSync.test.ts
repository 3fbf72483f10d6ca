import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import { acceptPhoneConnection, LinkError, Reassembler } from "@spindrift/watch-protocol";

import { createTransportPair } from "../../../../../../packages/watch-protocol/test/transportPair";
import { WatchSync } from "./WatchSync";

const PAIRING = { accountId: "account", pairingKey: "key", watchId: "watch" };
const STATUS = {
  batteryPercent: 80,
  isRecording: false,
  pendingSessionIds: [],
  catalogRevision: null,
  riderRevision: null,
};

let sync: WatchSync;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => sync.stop());

function answerHello({ type }) {
  return type === "hello" ? { type: "status", status: STATUS } : { type: "done" };
}

function connectToWatch(createResponse = answerHello) {
  const { phone, watch } = createTransportPair(185);
  acceptPhoneConnection(watch, new Reassembler(), {
    handleRequest: async (request) => createResponse(request),
    onError: () => {},
    onClose: () => {},
  });
  return phone;
}

/** Returns the mock of `watchLink.connect`. */
async function startSync(createTransport) {
  const connect = jest.fn(async () => createTransport());
  const services = {
    watchLink: { getState: async () => "ready", connect },
    crashReporter: { reportError: () => {} },
    clock: { getTime: () => Date.now() },
  };
  sync = new WatchSync(services, PAIRING, { onPlansDelivered: async () => {} });
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return connect;
}

it("reconnects when the watch app has gone while the radio link stayed up", async () => {
  const transport = connectToWatch();
  const connect = await startSync(() => transport);
  connect.mockImplementation(() => new Promise(() => {}));

  transport.send = () => Promise.reject(new Error("Invalid handle."));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(connect).toHaveBeenCalledTimes(2);
});

it("reconnects, still paired, when the watch has lost the connection's hello", async () => {
  const refusal = { type: "refused", reason: "helloRequired" };
  const connect = await startSync(() =>
    connectToWatch((request) => (request.type === "hello" ? answerHello(request) : refusal)),
  );

  const catalog = { tricks: [], groupNames: {} };
  sync.setDocuments({ catalogMessage: { type: "putCatalog", revision: 1, catalog } });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(connect).toHaveBeenCalledTimes(2);
});

it("requests the other sessions first after one has ended the connection", async () => {
  const status = { ...STATUS, pendingSessionIds: ["first", "second"] };
  const requestedIds = [];
  await startSync(() =>
    connectToWatch(({ type, sessionId }) => {
      if (type === "hello") return { type: "status", status };
      requestedIds.push(sessionId);
      return new Promise(() => {});
    }),
  );

  await jest.advanceTimersByTimeAsync(65_000);

  expect(requestedIds).toEqual(["first", "second", "first"]);
});

it("renews a lasting connection without a timer", async () => {
  const transport = connectToWatch();
  const connect = await startSync(() => transport);
  connect.mockImplementation(() => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(10_000);

  transport.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(connect).toHaveBeenCalledTimes(2);
});

it("backs off to one attempt in 16 s while the watch app is closed", async () => {
  const connect = await startSync(() => Promise.reject(new LinkError("No service.")));
  await jest.advanceTimersByTimeAsync(60_000);
  connect.mockClear();

  await jest.advanceTimersByTimeAsync(160_000);

  expect(connect).toHaveBeenCalledTimes(10);
});
