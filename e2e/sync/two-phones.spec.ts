import { expect, test } from "@playwright/test";
import type { Attempt, BagEntry, Session, Spot } from "@spindrift/domain";
import { selectRows } from "@spindrift/mobile/src/db/table";
import {
  attemptTable,
  bagEntryTable,
  sessionTable,
  spotTable,
} from "@spindrift/mobile/src/db/tables";
import { findProfile } from "@spindrift/mobile/src/repositories/profile";
import { listOutboxEntries } from "@spindrift/mobile/src/sync/outbox";
import fc from "fast-check";

import { createRider, type Rider } from "../support/riders";
import { applyEdit, EditLog, editArbitrary } from "./edits";
import { createSimulatedPhone, FAULTS, type SimulatedPhone } from "./simulatedPhone";

type RiderState = {
  sessions: Session[];
  attempts: Attempt[];
  spots: Spot[];
  bag: BagEntry[];
  homeSpotId?: string | null;
};

const phoneIndex = fc.constantFrom(0, 1);
const requestScript = fc.record({
  fault: fc.constantFrom("none", "none", ...FAULTS),
  edit: fc.option(editArbitrary, { freq: 2 }),
});
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ phoneIndex, edit: editArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({ phoneIndex, requests: fc.array(requestScript, { maxLength: 5 }) }),
  },
  { weight: 1, arbitrary: fc.record({ phoneIndex, isRestart: fc.constant(true) }) },
);

async function readPhoneState(phone: SimulatedPhone): Promise<RiderState> {
  const database = phone.getDatabase();
  return {
    sessions: await selectRows(database, sessionTable, "ORDER BY id"),
    attempts: await selectRows(database, attemptTable, "ORDER BY id"),
    spots: await selectRows(database, spotTable, "ORDER BY id"),
    bag: await selectRows(database, bagEntryTable, "ORDER BY trickId"),
    homeSpotId: (await findProfile(database))?.homeSpotId,
  };
}

async function readServerState({ api }: Rider): Promise<RiderState> {
  const page = (await api.GET("/sync", { params: { query: { cursor: 0, limit: 500 } } })).data!;
  expect(page.hasMore).toBe(false);
  const changes = page.changes.sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    sessions: changes.flatMap(({ kind, data }) => (kind === "session" && data ? [data] : [])),
    attempts: changes.flatMap(({ kind, data }) => (kind === "attempt" && data ? [data] : [])),
    spots: changes.flatMap(({ kind, data }) => (kind === "spot" && data ? [data] : [])),
    bag: (await api.GET("/bag")).data!.entries,
    homeSpotId: (await api.GET("/me")).data!.homeSpotId,
  };
}

function expectNothingLost({ sessions, attempts }: RiderState, log: EditLog): void {
  const expectedValues = log.getExpectedValues();
  const actualValues = new Map([
    ...sessions.map(({ id, name }) => [id, name] as const),
    ...attempts.map(({ id, result }) => [id, result] as const),
  ]);
  expect([...actualValues.keys()].sort()).toEqual([...expectedValues.keys()].sort());
  for (const [id, value] of actualValues) expect(expectedValues.get(id)).toContain(value);
}

test("two phones converge with the server through faults and restarts, losing nothing", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), async (steps) => {
      const rider = await createRider({ preset: "new" });
      const phones = [await createSimulatedPhone(rider), await createSimulatedPhone(rider)];
      const log = new EditLog();
      for (const phone of phones) await phone.sync();

      for (const step of steps) {
        const phone = phones[step.phoneIndex]!;
        if ("edit" in step) await applyEdit(phone.getDatabase(), step.phoneIndex, step.edit, log);
        else if ("isRestart" in step) await phone.restart();
        else {
          await phone.sync(
            step.requests.map(({ fault, edit }) => ({
              fault,
              whileInFlight: edit
                ? () => applyEdit(phone.getDatabase(), step.phoneIndex, edit, log)
                : undefined,
            })),
          );
        }
      }
      for (const phone of [...phones, ...phones]) await phone.sync();

      const serverState = await readServerState(rider);
      expectNothingLost(serverState, log);
      for (const phone of phones) {
        expect(await listOutboxEntries(phone.getDatabase())).toEqual([]);
        expect(await readPhoneState(phone)).toEqual(serverState);
      }
    }),
    { seed: 20270110, numRuns: 20, endOnFailure: true },
  );
});
