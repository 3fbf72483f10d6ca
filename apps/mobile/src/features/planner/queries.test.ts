import { expect, it } from "@jest/globals";
import { DAY_MS } from "@spindrift/domain";

import { buildAttempt, buildSession } from "../../../test/builders";
import { createSyncHarness } from "../../../test/syncHarness";
import { findRecentlyBailedIds } from "./queries";

const session = buildSession();
const { startedAt } = session;
const attempts = [
  buildAttempt(session, { trickId: "kite-pop", result: "landed", at: startedAt + 2 }),
  buildAttempt(session, { trickId: "kite-pop", result: "bailed", at: startedAt + 1 }),
  buildAttempt(session, { trickId: "kite-raley", result: "bailed", at: startedAt + 3 }),
];

it("counts a trick as bailed until it is landed again", async () => {
  const { database } = await createSyncHarness({ sessions: [session], attempts });

  expect(await findRecentlyBailedIds(database, startedAt + DAY_MS)).toEqual(
    new Set(["kite-raley"]),
  );
});

it("ignores a bail from more than 30 days ago", async () => {
  const { database } = await createSyncHarness({ sessions: [session], attempts });

  expect(await findRecentlyBailedIds(database, startedAt + 31 * DAY_MS)).toEqual(new Set());
});
