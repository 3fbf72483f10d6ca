import { randomUUID } from "node:crypto";

import type { Attempt, Goal, Plan, Spot, TrickMark } from "@spindrift/domain";

import { createFakeServices, type FakeControls } from "../../../dev/fakes/src/createFakeServices";
import { createMemoryStorage } from "../../../dev/fakes/src/storage";
import { createRadioPair, type Radio } from "../../../dev/fakes/src/watch/radio";
import type { Profile, Schemas } from "../src/api/types";
import type { Services } from "../src/services/services";
import { buildProfile } from "./builders";
import { createFakeApi, type FakeApi } from "./fakeApi";
import { createFakeSocketServer, type FakeSocketServer } from "./fakeSocketServer";
import { createNodeSqlite, type NodeSqlite } from "./nodeSqlite";

/** For a test that depends on the day: 12:10 in Spain, on Monday 15 June. */
export const START_TIME = Date.parse("2026-06-15T10:10:00Z");

/** What the server holds for the rider. */
export type RiderData = {
  profile?: Profile;
  marks?: TrickMark[];
  goals?: Goal[];
  spots?: Spot[];
  plans?: Plan[];
  sessions?: Schemas["Session"][];
  attempts?: Attempt[];
};

export type TestPhone = {
  services: Services;
  controls: FakeControls;
  api: FakeApi;
  socketServer: FakeSocketServer;
  sqlite: NodeSqlite;
  userId: string;
  /** The radio for a watch that is near this phone. */
  watchRadio: Radio;
  /** The same storage, clock and server after the process was terminated. */
  restart: () => TestPhone;
};

function publishRiderData(api: FakeApi, profile: Profile, data: RiderData): void {
  api.publishChanges({ kind: "profile", id: profile.id, data: profile });
  for (const mark of data.marks ?? [])
    api.publishChanges({ kind: "mark", id: mark.trickId, data: mark });
  for (const goal of data.goals ?? [])
    api.publishChanges({ kind: "goal", id: goal.sport, data: goal });
  for (const spot of data.spots ?? [])
    api.publishChanges({ kind: "spot", id: spot.id, data: spot });
  for (const plan of data.plans ?? [])
    api.publishChanges({ kind: "plan", id: plan.id, data: plan });
  for (const session of data.sessions ?? [])
    api.publishChanges({ kind: "session", id: session.id, data: session });
  for (const attempt of data.attempts ?? [])
    api.publishChanges({ kind: "attempt", id: attempt.id, data: attempt });
}

/** A signed-out phone with every stand-in, real SQLite and an in-memory API that holds `data`. */
export function createTestPhone(data: RiderData = {}): TestPhone {
  const profile = data.profile ?? buildProfile();
  const api = createFakeApi();
  const socketServer = createFakeSocketServer();
  const storage = createMemoryStorage();
  const radios = createRadioPair();
  publishRiderData(api, profile, data);

  function startPhone(sqlite: NodeSqlite, clockOffsetMs = 0): TestPhone {
    const fakes = createFakeServices({
      apiUrl: "http://api.test",
      createId: randomUUID,
      fetch: api.fetch,
      radio: radios.phone,
      socket: socketServer,
      sqlite,
      storage,
    });
    const { clock } = fakes.controls;
    clock.advance(clockOffsetMs);
    return {
      ...fakes,
      api,
      socketServer,
      sqlite,
      userId: profile.id,
      watchRadio: radios.watch,
      restart: () => startPhone(sqlite.restart(), clock.getOffsetMs()),
    };
  }
  return startPhone(createNodeSqlite());
}
