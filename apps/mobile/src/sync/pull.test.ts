import { describe, expect, it } from "@jest/globals";

import { buildAttempt, buildMark, buildPlan, buildSession, buildSpot } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createSyncHarness } from "../../test/syncHarness";
import { listSessionAttempts, saveAttempt } from "../repositories/attempts";
import { getBag, markTricksLanded } from "../repositories/bag";
import { listPlans, savePlan } from "../repositories/plans";
import { listSpots, saveSpot } from "../repositories/spots";
import { discardAggregate } from "./discard";
import { pullChanges } from "./pull";

it("continues a pull that failed halfway with the rest", async () => {
  const { database, phone, runCycle } = await createSyncHarness();
  const marks = [buildMark("kite-pop"), buildMark("kite-back-roll")];
  let isServerDown = true;
  phone.api.handle("GET /sync", ({ query }) => {
    const cursor = Number(query.get("cursor"));
    if (cursor === 2 && isServerDown) return createErrorResponse(500, "internal");
    const mark = marks[cursor - 1]!;
    return {
      changes: [{ kind: "mark", id: mark.trickId, version: cursor + 1, data: mark }],
      cursor: cursor + 1,
      hasMore: cursor === 1,
    };
  });
  await expect(runCycle()).rejects.toMatchObject({ status: 500 });

  isServerDown = false;
  await runCycle();

  expect([...(await getBag(database)).keys()].sort()).toEqual(["kite-back-roll", "kite-pop"]);
});

it("removes a deleted session's attempts and card", async () => {
  const session = buildSession();
  const { database, phone, runCycle } = await createSyncHarness({
    sessions: [session],
    attempts: [buildAttempt(session)],
  });

  phone.api.publishChanges({ kind: "session", id: session.id, data: null });
  await runCycle();

  expect((await getBag(database)).size).toBe(0);
});

it("leaves a trick of a later release out of the bag", async () => {
  const { database } = await createSyncHarness({ marks: [buildMark("kite-not-yet-released")] });

  expect((await getBag(database)).size).toBe(0);
});

describe("a row with a pending write", () => {
  it("is not overwritten", async () => {
    const spot = buildSpot();
    const harness = await createSyncHarness({ spots: [spot] });
    await saveSpot(harness.database, { ...spot, name: "This phone" });

    harness.phone.api.publishChanges({
      kind: "spot",
      id: spot.id,
      data: { ...spot, name: "Other phone" },
    });
    await pullChanges(harness);

    expect(await listSpots(harness.database)).toMatchObject([{ name: "This phone" }]);
  });

  it("takes the stored change once the write is acknowledged", async () => {
    const session = buildSession();
    const attempt = buildAttempt(session);
    const harness = await createSyncHarness({ sessions: [session], attempts: [attempt] });
    await saveAttempt(harness.database, { ...attempt, result: "bailed" });
    harness.phone.api.publishChanges({ kind: "attempt", id: attempt.id, data: null });
    await pullChanges(harness);

    await harness.runCycle();

    expect(await listSessionAttempts(harness.database, session.id)).toEqual([]);
  });
});

describe("a write after the server's tombstone was applied", () => {
  it("does not bring a deleted spot back", async () => {
    const spot = buildSpot();
    const { database, phone, runCycle } = await createSyncHarness({ spots: [spot] });
    phone.api.publishChanges({ kind: "spot", id: spot.id, data: null });
    await runCycle();

    await saveSpot(database, { ...spot, name: "Saved from an open editor" });
    await runCycle();

    expect(await listSpots(database)).toEqual([]);
  });

  it("keeps a mark that the server stored again", async () => {
    const mark = buildMark("kite-pop");
    const { database, phone, runCycle } = await createSyncHarness({ marks: [mark] });
    phone.api.publishChanges({ kind: "mark", id: mark.trickId, data: null });
    await runCycle();
    phone.api.handle("PUT /marks/{trickId}", () =>
      phone.api.publishChanges({ kind: "mark", id: mark.trickId, data: mark }),
    );

    await markTricksLanded(database, [mark]);
    await runCycle();

    expect((await getBag(database)).has(mark.trickId)).toBe(true);
  });
});

describe("discarding a write", () => {
  it("restores the server's row", async () => {
    const spot = buildSpot();
    const { database } = await createSyncHarness({ spots: [spot] });
    await saveSpot(database, { ...spot, name: "Refused" });

    await discardAggregate(database, { kind: "spot", id: spot.id });

    expect(await listSpots(database)).toEqual([spot]);
  });

  it("restores a session's attempts", async () => {
    const session = buildSession();
    const attempt = buildAttempt(session);
    const { database } = await createSyncHarness({ sessions: [session], attempts: [attempt] });
    await saveAttempt(database, buildAttempt(session));

    await discardAggregate(database, { kind: "session", id: session.id });

    expect(await listSessionAttempts(database, session.id)).toEqual([attempt]);
  });

  it("removes a row that the server never had", async () => {
    const { database } = await createSyncHarness();
    const plan = buildPlan();
    await savePlan(database, plan);

    await discardAggregate(database, { kind: "plan", id: plan.id });

    expect(await listPlans(database)).toEqual([]);
  });
});
