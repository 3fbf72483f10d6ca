import { describe, expect, it } from "vitest";

import { createSnapshot, NOON, repeatHour } from "../../test/snapshots";
import { HOUR_MS } from "../time";
import { findConditionsAt, mergeSnapshots } from "./snapshot";
import { findTideTurns, getTideTrend } from "./tide";

describe("findConditionsAt", () => {
  it("returns the hour that contains the time", () => {
    const snapshot = createSnapshot([{}, { windKt: 21 }, {}]);

    expect(findConditionsAt(snapshot, NOON + 1.5 * HOUR_MS)?.windKt).toBe(21);
  });

  it("returns null when the snapshot was stale at the time", () => {
    expect(findConditionsAt(createSnapshot(repeatHour(12)), NOON + 7 * HOUR_MS)).toBeNull();
  });
});

describe("mergeSnapshots", () => {
  const previous = createSnapshot(repeatHour(24, { windKt: 10 }));

  it("keeps past hours and replaces the rest", () => {
    const merged = mergeSnapshots(previous, createSnapshot([{}], NOON + 2 * HOUR_MS));

    expect(merged.hours.map((hour) => hour.windKt)).toEqual([10, 10, 18]);
  });

  it("drops past hours for which the previous snapshot was stale", () => {
    const merged = mergeSnapshots(previous, createSnapshot([{}], NOON + 20 * HOUR_MS));

    expect(findConditionsAt(merged, NOON + 10 * HOUR_MS)).toBeNull();
  });

  it("drops hours from more than 48 hours ago", () => {
    expect(mergeSnapshots(previous, createSnapshot([{}], NOON + 60 * HOUR_MS)).hours).toHaveLength(
      1,
    );
  });
});

describe("tide", () => {
  const createHours = (...heights) => createSnapshot(heights.map((tideM) => ({ tideM }))).hours;

  it("finds turns between hourly heights", () => {
    expect(findTideTurns(createHours(0, 2, 2, 0, 2))).toEqual([
      { kind: "high", time: NOON + 1.5 * HOUR_MS, tideM: 2.25 },
      { kind: "low", time: NOON + 3 * HOUR_MS, tideM: 0 },
    ]);
  });

  it.each([
    [[1, 1.2], "rising"],
    [[1, 0.8], "falling"],
    [[1, 1], "steady"],
    [[null, null], null],
  ])("gives the heights %j the trend %s", (heights, expected) => {
    expect(getTideTrend(createHours(...heights), 0)).toBe(expected);
  });
});
