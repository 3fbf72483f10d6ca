import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { deriveBag, findCardAwards } from "./bag";
import cases from "./bag-cases.json";
import { computeLevel, computePoints } from "./level";

const trickId = fc.constantFrom("back-roll", "front-roll");
const marks = fc.uniqueArray(
  fc.record({ trickId, source: fc.constantFrom("onboarding", "manual"), markedAt: fc.nat(100) }),
  { selector: (mark) => mark.trickId },
);
const attempts = fc.array(
  fc.record({
    trickId,
    sessionId: fc.constantFrom("a", "b", "c", "d"),
    result: fc.constantFrom("landed", "bailed"),
    at: fc.nat(100),
  }),
  { maxLength: 60, size: "max" },
);

describe("the cases shared with the server", () => {
  it.each(cases.bags)("$name", ({ bands, marks, attempts, expected }) => {
    const bag = deriveBag(marks, attempts);
    const points = computePoints(bag, (id) => bands[id]);
    const entries = [...bag.keys()].sort().map((id) => bag.get(id));

    expect({ entries, points, level: computeLevel(points) }).toEqual(expected);
  });
});

describe("deriveBag", () => {
  it("does not depend on the order of attempts", () => {
    fc.assert(
      fc.property(marks, attempts, (marks, attempts) => {
        expect(deriveBag(marks, [...attempts].reverse())).toEqual(deriveBag(marks, attempts));
      }),
    );
  });

  it("ignores bailed attempts", () => {
    fc.assert(
      fc.property(marks, attempts, (marks, attempts) => {
        const landings = attempts.filter((attempt) => attempt.result === "landed");
        expect(deriveBag(marks, attempts)).toEqual(deriveBag(marks, landings));
      }),
    );
  });

  it("never loses points when an attempt is added", () => {
    fc.assert(
      fc.property(marks, attempts, (marks, attempts) => {
        const before = computePoints(deriveBag(marks, attempts.slice(1)), () => "am");
        const after = computePoints(deriveBag(marks, attempts), () => "am");
        expect(after).toBeGreaterThanOrEqual(before);
      }),
    );
  });
});

describe("findCardAwards", () => {
  const landed = { trickId: "back-roll", state: "landed" };
  const mastered = { trickId: "back-roll", state: "mastered" };

  it.each([
    ["a new entry deals a card", undefined, landed, ["card"]],
    ["another landing deals nothing", landed, landed, []],
    ["mastery deals a gold card", landed, mastered, ["gold"]],
    ["a landing after mastery deals nothing", mastered, mastered, []],
    ["a new mastered entry deals both cards", undefined, mastered, ["card", "gold"]],
  ])("%s", (_name, previous, current, expected) => {
    expect(findCardAwards(previous, current).map((award) => award.kind)).toEqual(expected);
  });
});
