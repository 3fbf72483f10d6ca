import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";

import { buildMark } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createSyncHarness } from "../../test/syncHarness";
import { markTricksLanded } from "../repositories/bag";
import { listOutboxEntries } from "./outbox";
import { startSyncEngine } from "./syncEngine";

async function startEngine() {
  const harness = await createSyncHarness();
  const engine = startSyncEngine(harness, harness.phone.services.crashReporter);
  await engine.syncNow();
  return { ...harness, engine };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it("sends a write without being asked", async () => {
  const { database } = await startEngine();

  await markTricksLanded(database, [buildMark("kite-pop")]);
  await jest.advanceTimersByTimeAsync(10);

  expect(await listOutboxEntries(database)).toEqual([]);
});

it("retries until the server recovers", async () => {
  const { database, phone } = await startEngine();
  phone.api.handle("PUT /marks/{trickId}", () => createErrorResponse(503, "unavailable"));
  await markTricksLanded(database, [buildMark("kite-pop")]);
  await jest.advanceTimersByTimeAsync(10_000);

  phone.api.handle("PUT /marks/{trickId}", () => undefined);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await listOutboxEntries(database)).toEqual([]);
});

it("backs off during an outage, however many writes wait", async () => {
  const { database, phone } = await startEngine();
  phone.api.handle("PUT /marks/{trickId}", () =>
    Promise.reject(new TypeError("Network request failed")),
  );

  await markTricksLanded(
    database,
    ["kite-pop", "kite-raley", "kite-kgb"].map((trickId) => buildMark(trickId)),
  );
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.api.listRequests("PUT /marks/{trickId}").length).toBeLessThanOrEqual(7);
});

it("sends nothing after it has stopped", async () => {
  const { database, engine, phone } = await startEngine();

  engine.stop();
  await markTricksLanded(database, [buildMark("kite-pop")]);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(phone.api.listRequests("PUT /marks/{trickId}")).toEqual([]);
});
