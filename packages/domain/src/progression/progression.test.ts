import { describe, expect, it } from "vitest";

import { findGoalPath, findMissingPrerequisites } from "./prerequisites";
import { computeTrickProgress, getTrickState } from "./trickState";
import { rankUpNext } from "./upNext";

const tricks = [
  { id: "start", band: "grom", prerequisiteIds: [] },
  { id: "body-drag", band: "grom", prerequisiteIds: [] },
  { id: "pop", band: "grom", prerequisiteIds: ["start"] },
  { id: "toeside", band: "grom", prerequisiteIds: ["start"] },
  { id: "roll", band: "am", prerequisiteIds: ["pop"] },
  { id: "roll-to-toeside", band: "am", prerequisiteIds: ["roll", "toeside"] },
  { id: "double-roll", band: "advanced", prerequisiteIds: ["roll"] },
  { id: "triple-roll", band: "pro", prerequisiteIds: ["double-roll"] },
  { id: "foil", band: "grom", prerequisiteIds: ["start"], earlyAccess: true },
];

const findTrick = (id) => tricks.find((trick) => trick.id === id);
const listIds = (tricks) => tricks.map((trick) => trick.id);

/** The tricks are landed in the order of `ids`. */
function createBag(...ids) {
  return new Map(
    ids.map((trickId, index) => [trickId, { trickId, state: "landed", firstLandedAt: index + 1 }]),
  );
}

describe("getTrickState", () => {
  it.each([
    ["start", [], "available"],
    ["roll-to-toeside", ["roll"], "locked"],
    ["roll-to-toeside", ["roll", "toeside"], "available"],
    ["triple-roll", ["triple-roll"], "landed"],
  ])("gives %s with the bag %j the state %s", (id, landedIds, expected) => {
    expect(getTrickState(findTrick(id), createBag(...landedIds))).toBe(expected);
  });
});

describe("computeTrickProgress", () => {
  it("counts a mastered trick as landed too", () => {
    const bag = createBag("start", "triple-roll").set("pop", { state: "mastered" });
    expect(computeTrickProgress(tricks.slice(0, 4), bag)).toEqual({
      landedCount: 2,
      masteredCount: 1,
      totalCount: 4,
      fraction: 0.5,
    });
  });
});

describe("findGoalPath", () => {
  it("lists each missing trick once, easiest first", () => {
    const path = findGoalPath(findTrick("roll-to-toeside"), createBag(), findTrick);
    expect(listIds(path)).toEqual(["start", "pop", "toeside", "roll", "roll-to-toeside"]);
  });

  it("is empty for a landed goal", () => {
    expect(findGoalPath(findTrick("roll"), createBag("roll"), findTrick)).toEqual([]);
  });
});

describe("findMissingPrerequisites", () => {
  it("omits the prerequisites of a landed trick", () => {
    const missing = findMissingPrerequisites(
      findTrick("triple-roll"),
      new Set(["roll"]),
      findTrick,
    );
    expect(listIds(missing)).toEqual(["double-roll"]);
  });
});

describe("rankUpNext", () => {
  const rankIds = (bag, options) => listIds(rankUpNext({ tricks, bag, isPaid: false, ...options }));

  it("gives a new rider the roots in catalogue order", () => {
    expect(rankIds(createBag())).toEqual(["start", "body-drag"]);
  });

  it("ranks an expert's skipped Grom tricks last", () => {
    expect(rankIds(createBag("roll", "double-roll", "start"))[0]).toBe("triple-roll");
  });

  it("ranks the goal's path first", () => {
    const bag = createBag("start", "pop", "roll", "double-roll");
    expect(rankIds(bag, { goalTrickId: "roll-to-toeside" })[0]).toBe("toeside");
  });

  it("ranks the most recently unlocked tricks of a band first", () => {
    expect(rankIds(createBag("start"))).toEqual(["pop", "toeside", "body-drag"]);
  });

  it("offers early-access tricks to paid riders only", () => {
    expect(rankIds(createBag("start"), { isPaid: false })).not.toContain("foil");
    expect(rankIds(createBag("start"), { isPaid: true })).toContain("foil");
  });

  it("ignores a goal that the catalogue does not have", () => {
    expect(rankIds(createBag(), { goalTrickId: "future-trick" })).toEqual(["start", "body-drag"]);
  });
});
