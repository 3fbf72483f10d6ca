import { describe, expect, it } from "vitest";

import { createFix } from "../../test/tracks";
import { HeartRateMerger } from "./heartRate";

describe("HeartRateMerger", () => {
  it("puts the latest reading on the next fix", () => {
    const merger = new HeartRateMerger();
    merger.addFix(createFix(0, 0));
    expect(merger.addReading(500, 140)).toBeNull();
    expect(merger.addFix(createFix(1, 8)).hr).toBe(140);
  });

  it("does not put an old reading on a fix", () => {
    const merger = new HeartRateMerger();
    merger.addReading(0, 140);
    expect(merger.addFix(createFix(6, 8)).hr).toBeNull();
  });

  it("emits one point a second while there is no fix", () => {
    const merger = new HeartRateMerger();
    const points = [0, 500, 1000].map((t) => merger.addReading(t, 140));
    expect(points).toMatchObject([
      { t: 0, lat: null, hr: 140 },
      null,
      { t: 1000, lat: null, hr: 140 },
    ]);
  });

  it("drops a dropout", () => {
    expect(new HeartRateMerger().addReading(0, 0)).toBeNull();
  });
});
