import { describe, expect, it } from "@jest/globals";
import { allTricks, getTrick } from "@spindrift/catalog";
import type { Motion } from "@spindrift/domain";

import { createScene } from "./art/scene";
import { fitCardName } from "./fitCardName";

const backRoll = getTrick("kite-back-roll");

function createSceneWith(motion: Partial<Motion>) {
  return createScene({ ...backRoll, motion: { ...backRoll.motion, ...motion } }, "landed");
}

describe("card artwork", () => {
  const scenes = allTricks.map((trick) => createScene(trick, "landed"));

  it("is the same each time it is drawn", () => {
    expect(createScene(backRoll, "landed")).toEqual(createScene(backRoll, "landed"));
  });

  it("poses no two tricks' riders identically", () => {
    const limbs = scenes.map(({ shapes }) => shapes.find(({ name }) => name === "limbs")!.d);

    expect(new Set(limbs).size).toBe(allTricks.length);
  });

  it("has finite coordinates for every trick", () => {
    expect(
      scenes.flatMap(({ shapes }) => shapes).filter(({ d }) => /NaN|Infinity/.test(d)),
    ).toEqual([]);
  });

  it("draws at most 24 paths on a card", () => {
    expect(Math.max(...scenes.map(({ shapes }) => shapes.length))).toBeLessThanOrEqual(24);
  });

  it("keeps its geometry when the card turns gold", () => {
    const [regular, gold] = (["landed", "mastered"] as const).map((state) =>
      createScene(backRoll, state).shapes.map(({ d }) => d),
    );

    expect(gold).toEqual(regular);
  });

  it.each([
    [{ isToeside: true }, true],
    [{ isSwitch: true }, true],
    [{ isToeside: true, isSwitch: true }, false],
  ])("with motion %j has isMirrored %s", (motion, expected) => {
    expect(createSceneWith(motion).isMirrored).toBe(expected);
  });

  it.each<Partial<Motion>>([
    { grab: "tail" },
    { hasHandlePass: true },
    { kiteLoopCount: 1 },
    { isBoardOff: true },
    { isExtended: true },
    { isUnhooked: true },
    { flipDirection: "front" },
    { landing: "blind" },
    { terrain: "kicker" },
    { board: "foil" },
    { spinDeg: 360 },
  ])("changes with motion %j", (motion) => {
    expect(createSceneWith(motion).shapes).not.toEqual(createSceneWith({}).shapes);
  });
});

describe("fitCardName", () => {
  it("fits every catalogue name on at most three lines", () => {
    expect(allTricks.filter(({ name }) => fitCardName(name).lineCount > 3)).toEqual([]);
  });

  it("sets a long name smaller than a short one", () => {
    expect(fitCardName("Switch toeside frontside 360").fontSize).toBeLessThan(
      fitCardName("Raley").fontSize,
    );
  });
});
