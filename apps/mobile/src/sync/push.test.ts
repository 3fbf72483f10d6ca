import { describe, expect, it } from "@jest/globals";

import { buildAttempt, buildMark, buildSession, buildSpot, buildTrack } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createSyncHarness } from "../../test/syncHarness";
import { saveAttempt } from "../repositories/attempts";
import { markTricksLanded, unmarkTrick } from "../repositories/bag";
import { updateProfile } from "../repositories/profile";
import { findSession, importSession, updateSession } from "../repositories/sessions";
import { saveSpot } from "../repositories/spots";
import { listOutboxEntries, retryAggregate } from "./outbox";
import { pushOutbox } from "./push";

describe("a session upload", () => {
  it("carries the track and the attempts", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    const session = buildSession();
    const track = buildTrack(session.startedAt, 3);
    const attempt = buildAttempt(session);
    await importSession(database, session, track, [attempt]);

    await runCycle();

    expect(phone.api.listRequests("POST /sessions")).toMatchObject([
      { body: { id: session.id, track, attempts: [{ id: attempt.id }] } },
    ]);
  });

  it("is followed by an edit made while it was in flight", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    const session = buildSession();
    const attempt = buildAttempt(session, { result: "landed" });
    await importSession(database, session, [], [attempt]);
    phone.api.handle("POST /sessions", async () => {
      await saveAttempt(database, { ...attempt, result: "bailed" });
    });

    await runCycle();

    expect(phone.api.listRequests("PUT /sessions/{id}/attempts/{attemptId}")).toMatchObject([
      { body: { result: "bailed" } },
    ]);
  });

  it("waits for its new spot", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    const spot = buildSpot();
    await saveSpot(database, spot);
    await importSession(database, buildSession({ spotId: spot.id }), [], []);
    phone.api.handle("PUT /spots/{id}", () => createErrorResponse(500, "internal"));

    await runCycle();

    expect(phone.api.listRequests("POST /sessions")).toEqual([]);
  });

  it("does not wait for a spot that the server refused", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    const spot = buildSpot();
    await saveSpot(database, spot);
    await importSession(database, buildSession({ spotId: spot.id }), [], []);
    phone.api.handle("PUT /spots/{id}", () => createErrorResponse(400, "invalid_request"));

    await runCycle();

    expect(phone.api.listRequests("POST /sessions")).toHaveLength(1);
  });
});

describe("a refused session", () => {
  async function createRefusedSession() {
    const harness = await createSyncHarness();
    const session = buildSession();
    await importSession(harness.database, session, [], []);
    await updateSession(harness.database, session.id, { name: "Dawn patrol" });
    await markTricksLanded(harness.database, [buildMark("kite-pop")]);
    harness.phone.api.handle("POST /sessions", () => createErrorResponse(400, "unknown_trick"));
    await harness.runCycle();
    return { ...harness, session };
  }

  it("stays on the phone", async () => {
    const { database, session } = await createRefusedSession();

    expect(await findSession(database, session.id)).toMatchObject({ name: "Dawn patrol" });
  });

  it("holds back its own later writes and no others", async () => {
    const { database } = await createRefusedSession();

    expect(await listOutboxEntries(database)).toMatchObject([
      { operation: { type: "createSession" }, errorCode: "unknown_trick" },
      { operation: { type: "updateSession" }, errorCode: null },
    ]);
  });

  it("is not sent again by itself", async () => {
    const { phone, runCycle } = await createRefusedSession();

    await runCycle();

    expect(phone.api.listRequests("POST /sessions")).toHaveLength(1);
  });

  it("syncs when the rider retries", async () => {
    const { database, phone, runCycle, session } = await createRefusedSession();
    phone.api.handle("POST /sessions", () => undefined);

    await retryAggregate(database, { kind: "session", id: session.id });
    await runCycle();

    expect(await listOutboxEntries(database)).toEqual([]);
  });
});

describe("a temporary failure", () => {
  it.each([
    ["a 500", () => createErrorResponse(500, "internal")],
    ["a 429", () => createErrorResponse(429, "rate_limited")],
    ["a 401", () => createErrorResponse(401, "unauthorized")],
    ["a network error", () => Promise.reject(new TypeError("Network request failed"))],
    ["a proxy's 404", () => new Response("Not found", { status: 404 })],
    [
      "a captive portal's 200",
      () => new Response("<html>", { headers: { "Content-Type": "text/html" } }),
    ],
  ])("keeps the entry pending after %s", async (_name, respond) => {
    const harness = await createSyncHarness();
    await markTricksLanded(harness.database, [buildMark("kite-pop")]);
    harness.phone.api.handle("PUT /marks/{trickId}", respond);

    await Promise.allSettled([pushOutbox(harness)]);

    expect(await listOutboxEntries(harness.database)).toMatchObject([{ errorCode: null }]);
  });

  it("is not retried before its backoff has elapsed", async () => {
    const harness = await createSyncHarness();
    harness.clock.getTime = () => 1_000_000;
    await markTricksLanded(harness.database, [buildMark("kite-pop")]);
    harness.phone.api.handle("PUT /marks/{trickId}", () => createErrorResponse(500, "internal"));

    await pushOutbox(harness);
    await pushOutbox(harness);

    expect(harness.phone.api.listRequests("PUT /marks/{trickId}")).toHaveLength(1);
  });

  it("does not let an upload that always times out block other writes", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    await importSession(database, buildSession(), [], []);
    await markTricksLanded(database, [buildMark("kite-pop")]);
    phone.api.handle("POST /sessions", () => Promise.reject(new Error("Timeout")));

    await Promise.allSettled([runCycle()]);
    await Promise.allSettled([runCycle()]);

    expect(await listOutboxEntries(database)).toMatchObject([
      { operation: { type: "createSession" } },
    ]);
  });

  it("does not let an upload whose track cannot be read block other writes", async () => {
    const { database, runCycle } = await createSyncHarness();
    await importSession(database, buildSession(), [], []);
    await markTricksLanded(database, [buildMark("kite-pop")]);
    await database.write((transaction) => transaction.run("DROP TABLE tracks"));

    await Promise.allSettled([runCycle()]);
    await Promise.allSettled([runCycle()]);

    expect(await listOutboxEntries(database)).toMatchObject([
      { operation: { type: "createSession" } },
    ]);
  });
});

it("sends only the last of several writes to one mark", async () => {
  const { database } = await createSyncHarness();

  await markTricksLanded(database, [buildMark("kite-pop")]);
  await unmarkTrick(database, "kite-pop");

  expect(await listOutboxEntries(database)).toMatchObject([{ operation: { type: "deleteMark" } }]);
});

it("sends the profile fields that changed and no others", async () => {
  const { database, phone, runCycle } = await createSyncHarness();
  await updateProfile(database, { units: "imperial" });
  await updateProfile(database, { displayName: "Noor" });

  await runCycle();

  expect(phone.api.listRequests("PUT /me").map(({ body }) => body)).toEqual([
    { units: "imperial", displayName: "Noor" },
  ]);
});
