import fc from "fast-check";
import { expect, it } from "vitest";

import { deriveBag } from "../bag/bag";
import { findSessionCards } from "./sessionCards";

const card = { trickId: "roll", kind: "card" };
const gold = { trickId: "roll", kind: "gold" };

/** One landing a second, in the session that each character of `sessionIds` names. */
function buildLandings(sessionIds: string) {
  return [...sessionIds].map((sessionId, index) => ({
    sessionId,
    trickId: "roll",
    result: "landed" as const,
    at: 1000 * (index + 1),
  }));
}

it("gives the card to the session of the first landing only", () => {
  const landings = buildLandings("aab");
  expect(findSessionCards("a", [], landings)).toEqual([card]);
  expect(findSessionCards("b", [], landings)).toEqual([]);
});

it("gives no card for a trick that was marked earlier", () => {
  const mark = { trickId: "roll", source: "manual" as const, markedAt: 0 };
  expect(findSessionCards("a", [mark], buildLandings("a"))).toEqual([]);
});

it("gives gold to the session of the tenth landing", () => {
  const landings = buildLandings("aaabbbcccde");
  expect(findSessionCards("c", [], landings)).toEqual([]);
  expect(findSessionCards("d", [], landings)).toEqual([gold]);
});

it("gives gold to the third session when ten landings came earlier", () => {
  expect(findSessionCards("c", [], buildLandings("aaaaaaaaaabc"))).toEqual([gold]);
});

it("attributes every card of the bag to exactly one session", () => {
  const sessionIds = ["a", "b", "c", "d"];
  const attempt = fc.record({
    sessionId: fc.constantFrom(...sessionIds),
    trickId: fc.constantFrom("roll", "pop"),
    result: fc.constantFrom("landed", "bailed"),
    at: fc.nat(50),
  });
  fc.assert(
    fc.property(fc.array(attempt, { maxLength: 60, size: "max" }), (attempts) => {
      const expected = [...deriveBag([], attempts).values()].flatMap(({ trickId, state }) =>
        state === "mastered" ? [`${trickId} card`, `${trickId} gold`] : [`${trickId} card`],
      );
      const actual = sessionIds
        .flatMap((sessionId) => findSessionCards(sessionId, [], attempts))
        .map(({ trickId, kind }) => `${trickId} ${kind}`);
      expect(actual.sort()).toEqual(expected.sort());
    }),
  );
});
