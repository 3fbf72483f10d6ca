import { expect, it } from "@jest/globals";
import { findSessionCards } from "@spindrift/domain";
import fc from "fast-check";

import { createSyncHarness } from "../../../test/syncHarness";
import { trickHistoryArbitrary } from "../../../test/trickHistories";
import { findSessionContents } from "./queries";

it("gives each session the cards of a replay of every attempt", async () => {
  await fc.assert(
    fc.asyncProperty(trickHistoryArbitrary, async ({ sessions, attempts }) => {
      const { database } = await createSyncHarness({ sessions, attempts });

      for (const { id } of sessions) {
        const contents = await findSessionContents(database, id);
        expect(contents?.cards).toEqual(findSessionCards(id, [], attempts));
      }
    }),
    { numRuns: 15 },
  );
});
