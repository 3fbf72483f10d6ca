import { expect, it } from "@jest/globals";
import fc from "fast-check";

import { createSyncHarness } from "../../../../test/syncHarness";
import { HISTORY_TRICK_ID, trickHistoryArbitrary } from "../../../../test/trickHistories";
import { readTrickHistory } from "./trickHistory";

it("agrees with a scan of every attempt", async () => {
  await fc.assert(
    fc.asyncProperty(trickHistoryArbitrary, async ({ sessions, attempts }) => {
      const { database } = await createSyncHarness({ sessions, attempts });
      const landings = attempts.filter(({ result }) => result === "landed");
      const landingSessions = sessions
        .map((session) => ({
          session,
          landCount: landings.filter(({ sessionId }) => sessionId === session.id).length,
        }))
        .filter(({ landCount }) => landCount > 0);
      const [firstLanding] = landings;

      expect(await readTrickHistory(database, HISTORY_TRICK_ID)).toEqual({
        hasMark: false,
        tryCount: attempts.length,
        landCount: landings.length,
        firstLanding: firstLanding
          ? {
              at: firstLanding.at,
              session: landingSessions[0]?.session,
              tryNumber: attempts.indexOf(firstLanding) + 1,
            }
          : null,
        landingSessions: landingSessions.slice(-20).reverse(),
        landingSessionCount: landingSessions.length,
      });
    }),
    { numRuns: 20 },
  );
});
