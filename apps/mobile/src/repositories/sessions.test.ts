import { describe, expect, it } from "@jest/globals";

import { buildAttempt, buildSession, buildTrack } from "../../test/builders";
import { createSyncHarness } from "../../test/syncHarness";
import { listOutboxEntries } from "../sync/outbox";
import { saveAttempt } from "./attempts";
import { getBag } from "./bag";
import { appendPoints, endSession, listRecordedPoints, startSession } from "./recording";
import { deleteSession, findSession, importSession } from "./sessions";
import { findStoredTrack, loadTrack } from "./tracks";

describe("a recording session", () => {
  async function startRecording() {
    const harness = await createSyncHarness();
    return { ...harness, session: await startSession(harness.database, buildSession()) };
  }

  it("is returned by a second start", async () => {
    const { database, session } = await startRecording();

    expect((await startSession(database, buildSession())).id).toBe(session.id);
  });

  it("queues nothing before it ends", async () => {
    const { database, session } = await startRecording();

    await saveAttempt(database, buildAttempt(session));

    expect(await listOutboxEntries(database)).toEqual([]);
  });

  it("stores a batch delivered twice once", async () => {
    const { database, session } = await startRecording();
    const track = buildTrack(session.startedAt, 3);

    await appendPoints(database, session.id, track);
    await appendPoints(database, session.id, track);

    expect(await listRecordedPoints(database, session.id)).toEqual(track);
  });

  it("drops a cached fix from before its start", async () => {
    const { database, session } = await startRecording();

    await appendPoints(database, session.id, buildTrack(session.startedAt - 600_000, 1));

    expect(await listRecordedPoints(database, session.id)).toEqual([]);
  });

  it("ends no earlier than its last point", async () => {
    const { database, session } = await startRecording();
    await appendPoints(database, session.id, buildTrack(session.startedAt, 11));

    const endedSession = await endSession(database, session.id, session.startedAt);

    expect(endedSession.endedAt).toBe(session.startedAt + 10_000);
  });

  it("queues one upload when it is ended twice", async () => {
    const { database, session } = await startRecording();

    await Promise.all([1, 2].map(() => endSession(database, session.id, session.startedAt)));

    expect(await listOutboxEntries(database)).toHaveLength(1);
  });
});

describe("importing a session", () => {
  it("ignores a duplicate id", async () => {
    const { database } = await createSyncHarness();
    const session = buildSession();

    await importSession(database, session, [], [buildAttempt(session)]);
    await importSession(database, session, [], [buildAttempt(session)]);

    expect((await getBag(database)).get("kite-back-roll")?.landCount).toBe(1);
  });

  it("ignores a session whose deletion is still queued", async () => {
    const { database } = await createSyncHarness();
    const session = buildSession();
    await importSession(database, session, [], []);
    await deleteSession(database, session.id);

    await importSession(database, session, [], []);

    expect(await findSession(database, session.id)).toBeNull();
  });

  it("ignores a session that the server has deleted", async () => {
    const { database, phone, runCycle } = await createSyncHarness();
    const session = buildSession();
    phone.api.publishChanges({ kind: "session", id: session.id, data: null });
    await runCycle();

    await importSession(database, session, [], []);

    expect(await findSession(database, session.id)).toBeNull();
  });
});

it("stores a 10 Hz track of 3 hours within the limit of 100,000 points", async () => {
  const { database } = await createSyncHarness();
  const details = buildSession();
  const track = Array.from({ length: 108_000 }, (_, index) => ({
    t: details.startedAt + index * 100,
    lat: null,
    lon: null,
    speed: null,
    accuracyM: null,
    hr: 140,
  }));

  await importSession(database, details, track, []);

  expect(await findStoredTrack(database, details.id)).toHaveLength(54_000);
});

it("downloads another device's track once", async () => {
  const session = buildSession({ pointCount: 3 });
  const points = buildTrack(session.startedAt, 3);
  const { api, database, phone } = await createSyncHarness({ sessions: [session] });
  phone.api.handle("GET /sessions/{id}/track", () => ({ points }));
  await loadTrack(database, api, session);

  phone.controls.network.setConnected(false);

  expect(await loadTrack(database, api, session)).toEqual(points);
});
