import fc from "fast-check";
import { describe, expect, it } from "vitest";

import cases from "./bag-cases.json";
import { computeLevel, computeLevelProgress, computePoints, getAwardPoints } from "./level";

const points = fc.nat(20_000).map((halfPoints) => halfPoints / 2);

describe("computeLevel", () => {
  it.each(cases.levels)("gives level $level for $points points", ({ points, level }) => {
    expect(computeLevel(points)).toBe(level);
  });
});

describe("computeLevelProgress", () => {
  it("returns the fewest points that reach the next level", () => {
    fc.assert(
      fc.property(points, (points) => {
        const { level, pointsToNextLevel } = computeLevelProgress(points);
        expect(computeLevel(points + pointsToNextLevel)).toBe(level + 1);
        expect(computeLevel(points + pointsToNextLevel - 0.5)).toBe(level);
      }),
    );
  });

  it("keeps the fraction from 0 to below 1", () => {
    fc.assert(
      fc.property(points, (points) => {
        const { fraction } = computeLevelProgress(points);
        return fraction >= 0 && fraction < 1;
      }),
    );
  });
});

describe("points", () => {
  it("scores nothing for a trick that the catalogue does not have", () => {
    const bag = new Map([["future-trick", { trickId: "future-trick", state: "landed" }]]);
    expect(computePoints(bag, () => undefined)).toBe(0);
  });

  it("awards half the band weight for a gold card", () => {
    expect(getAwardPoints("gold", "am")).toBe(1.5);
  });
});
