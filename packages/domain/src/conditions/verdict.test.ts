import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createSnapshot, NOON, repeatHour } from "../../test/snapshots";
import { HOUR_MS } from "../time";
import { getCompassPoint } from "./direction";
import { computeVerdict } from "./verdict";

const KITE_RANGE = { minKt: 15, maxKt: 25, goodDirs: [] };

function getResult(hours, { sport = "kite", goodDirs = [], now = NOON } = {}) {
  const windRange = { ...KITE_RANGE, goodDirs };
  return computeVerdict({ sport, windRange, snapshot: createSnapshot(hours), now });
}

describe("wind sports", () => {
  it.each([
    [18, 22, "go", "inRange"],
    [15, 15, "go", "inRange"],
    [25, 25, "go", "inRange"],
    [18, 27, "go", "inRange"],
    [18, 27.1, "marginal", "gusty"],
    [14.9, 15, "marginal", "slightlyLight"],
    [12, 12, "marginal", "slightlyLight"],
    [25.1, 26, "marginal", "slightlyStrong"],
    [30, 30, "marginal", "slightlyStrong"],
    [11.9, 12, "noGo", "tooLight"],
    [30.1, 31, "noGo", "tooStrong"],
  ])("gives %d kt gusting %d the verdict %s (%s)", (windKt, gustKt, verdict, reason) => {
    expect(getResult(repeatHour(3, { windKt, gustKt }))).toMatchObject({ verdict, reason });
  });

  it("keeps a bound inclusive despite floating-point error", () => {
    const snapshot = createSnapshot(repeatHour(3, { windKt: 9.6, gustKt: 10 }));

    expect(computeVerdict({ sport: "wing", snapshot, now: NOON }).verdict).toBe("marginal");
  });

  it("averages the current hour and the two after it", () => {
    const hours = [0, 14, 18, 22, 60].map((windKt) => ({ windKt }));

    expect(getResult(hours, { now: NOON + 1.99 * HOUR_MS }).mean?.windKt).toBe(18);
  });

  it("compares the highest gust of the three hours", () => {
    expect(getResult([{}, { gustKt: 28 }, {}]).reason).toBe("gusty");
  });

  it.each([
    [[270, 315], [270], "go"],
    [[293], [270], "noGo"],
    [[350, 10], [0], "go"],
    [[350, 10], [180], "noGo"],
    [[338], [90, 0], "go"],
    [[90], [], "go"],
  ])("gives wind from %j at a spot for %j the verdict %s", (directions, goodDirs, expected) => {
    const hours = directions.map((windDir) => ({ windDir }));

    expect(getResult(hours, { goodDirs }).verdict).toBe(expected);
  });

  it("gives No go to marginal wind from the wrong side", () => {
    const result = getResult([{ windKt: 13, gustKt: 14 }], { goodDirs: [90] });

    expect(result).toMatchObject({ verdict: "noGo", reason: "wrongDirection" });
  });

  it("never gives Go to a mean outside the range", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(60), { minLength: 3, maxLength: 3 }), (speeds) => {
        const total = speeds.reduce((sum, speed) => sum + speed);
        const { verdict } = getResult(speeds.map((windKt) => ({ windKt, gustKt: windKt })));
        return verdict !== "go" || (total >= 45 && total <= 75);
      }),
    );
  });
});

describe("surf and wake", () => {
  it.each([
    [0.5, "go"],
    [0.49, "marginal"],
    [0.4, "marginal"],
    [0.39, "noGo"],
    [null, "unknown"],
  ])("gives surf in waves of %s m the verdict %s, whatever the wind", (waveM, expected) => {
    const hours = repeatHour(3, { waveM, windKt: 50 });

    expect(getResult(hours, { sport: "surf" }).verdict).toBe(expected);
  });

  it("gives wake Go in any forecast", () => {
    expect(getResult([{ windKt: 50, waveM: null }], { sport: "wake" }).verdict).toBe("go");
  });
});

describe("missing data", () => {
  it("still gives a verdict from a snapshot that is exactly 6 hours old", () => {
    expect(getResult(repeatHour(12), { now: NOON + 6 * HOUR_MS }).verdict).toBe("go");
  });

  it.each(["kite", "wing", "wake", "surf"])("gives %s Unknown after 6 hours", (sport) => {
    const result = getResult(repeatHour(12), { sport, now: NOON + 6 * HOUR_MS + 1 });

    expect(result).toEqual({ verdict: "unknown", reason: "stale", mean: null });
  });

  it("gives Unknown when the snapshot ends before the current hour", () => {
    expect(getResult([{}], { now: NOON + HOUR_MS }).reason).toBe("noForecast");
  });

  it("accepts hours that omit the optional wave and tide fields", () => {
    const hours = [{ time: NOON, windKt: 18, gustKt: 22, windDir: 270 }];
    const snapshot = { fetchedAt: NOON, hours };

    expect(computeVerdict({ sport: "surf", snapshot, now: NOON }).reason).toBe("noWaveData");
  });

  it("gives Unknown without a snapshot", () => {
    expect(computeVerdict({ sport: "kite", snapshot: null, now: NOON }).verdict).toBe("unknown");
  });
});

it.each([
  [0, "N"],
  [355, "N"],
  [247, "WSW"],
  [90, "E"],
])("names the direction %d %s", (direction, expected) => {
  expect(getCompassPoint(direction)).toBe(expected);
});
