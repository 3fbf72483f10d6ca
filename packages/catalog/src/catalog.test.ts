import { compareBands, findGoalPath } from "@spindrift/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { allTricks, findTrick, getDeck, getSet, getTrick } from "./catalog";

describe("look-ups", () => {
  it("finds no trick for an unknown id", () => {
    expect(findTrick("constructor")).toBeUndefined();
  });

  it("names the unknown id in the error of getTrick", () => {
    expect(() => getTrick("kite-moonwalk")).toThrow('no trick with id "kite-moonwalk"');
  });

  it("locates a trick in its set and deck", () => {
    const trick = getTrick("kite-back-roll");
    expect(getSet(trick.setId).tricks).toContain(trick);
    expect(getDeck(trick.deckId).sets).toContain(getSet(trick.setId));
  });
});

describe("derived fields", () => {
  it("lists as nextIds the tricks that need a trick, easiest first", () => {
    for (const { id, nextIds } of allTricks) {
      const expected = allTricks.filter((trick) => trick.prerequisiteIds.includes(id));
      expect(nextIds).toEqual(expected.sort(compareBands).map((trick) => trick.id));
    }
  });

  it("makes each cross-sport link symmetric", () => {
    for (const { id, crossSportTrickIds } of allTricks) {
      for (const linkedId of crossSportTrickIds) {
        expect(getTrick(linkedId).crossSportTrickIds).toContain(id);
      }
    }
  });
});

describe("goal paths", () => {
  it("can be landed in order from any bag", () => {
    const trick = fc.constantFrom(...allTricks);
    fc.assert(
      fc.property(trick, fc.array(trick, { maxLength: 200, size: "max" }), (goal, landed) => {
        const landedIds = new Set(landed.map(({ id }) => id));
        for (const step of findGoalPath(goal, landedIds, findTrick)) {
          expect(step.prerequisiteIds.filter((id) => !landedIds.has(id))).toEqual([]);
          landedIds.add(step.id);
        }
        expect(landedIds).toContain(goal.id);
      }),
    );
  });
});
