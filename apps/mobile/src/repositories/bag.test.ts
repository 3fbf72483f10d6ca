import { expect, it } from "@jest/globals";
import { type Attempt, deriveBag, type TrickMark } from "@spindrift/domain";
import fc from "fast-check";

import { buildAttempt, buildMark, buildSession } from "../../test/builders";
import { createSyncHarness } from "../../test/syncHarness";
import { selectRows } from "../db/table";
import { attemptTable, markTable } from "../db/tables";
import { deleteAttempt, saveAttempt } from "./attempts";
import { getBag, markTricksLanded, unmarkTrick } from "./bag";
import { deleteSession, importSession } from "./sessions";

it("deals a card for a first mark", async () => {
  const { database } = await createSyncHarness();

  const awards = await markTricksLanded(database, [buildMark("kite-pop")]);

  expect(awards).toEqual([{ trickId: "kite-pop", kind: "card" }]);
});

it("keeps the first mark of a trick that is marked again", async () => {
  const { database } = await createSyncHarness({
    marks: [buildMark("kite-pop", { markedAt: 1000 })],
  });

  await markTricksLanded(database, [buildMark("kite-pop", { markedAt: 2000 })]);

  expect((await getBag(database)).get("kite-pop")?.firstLandedAt).toBe(1000);
});

it("deals gold for the tenth landing across three sessions", async () => {
  const sessions = [buildSession(), buildSession(), buildSession()];
  const attempts = sessions.flatMap((session) => [1, 2, 3].map(() => buildAttempt(session)));
  const { database } = await createSyncHarness({ sessions, attempts });

  const awards = await saveAttempt(database, buildAttempt(sessions[0]!));

  expect(awards).toEqual([{ trickId: "kite-back-roll", kind: "gold" }]);
});

it("equals a full derivation after any sequence of writes", async () => {
  const writeArbitrary = fc.record({
    type: fc.constantFrom(
      "mark",
      "unmark",
      "save",
      "save",
      "save",
      "deleteAttempt",
      "deleteSession",
    ),
    trickId: fc.constantFrom("kite-pop", "kite-back-roll"),
    result: fc.constantFrom("landed" as const, "landed" as const, "bailed" as const),
    index: fc.nat(15),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary, { maxLength: 30, size: "max" }), async (writes) => {
      const { database } = await createSyncHarness();
      const sessions = [0, 1, 2, 3].map((index) => buildSession({ id: `session-${index}` }));
      for (const session of sessions) {
        await importSession(
          database,
          session,
          [],
          [1, 2, 3].map(() => buildAttempt(session)),
        );
      }

      for (const { type, trickId, result, index } of writes) {
        const session = sessions[index % 3]!;
        const id = `attempt-${index}`;
        if (type === "mark")
          await markTricksLanded(database, [
            buildMark(trickId, { markedAt: session.startedAt + index }),
          ]);
        if (type === "unmark") await unmarkTrick(database, trickId);
        if (type === "save")
          await saveAttempt(
            database,
            buildAttempt(session, { id, trickId, result, at: session.startedAt + index }),
          );
        if (type === "deleteAttempt") await deleteAttempt(database, id);
        if (type === "deleteSession") await deleteSession(database, "session-3");
      }

      const marks: TrickMark[] = await selectRows(database, markTable);
      const attempts: Attempt[] = await selectRows(database, attemptTable);
      expect(await getBag(database)).toEqual(deriveBag(marks, attempts));
    }),
    { numRuns: 25 },
  );
});
