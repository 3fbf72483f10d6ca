import { describe, expect, it } from "vitest";

import {
  convertDistanceToMetres,
  formatDistance,
  formatDuration,
  formatHeight,
  formatNumber,
  formatPoints,
  formatSpeed,
} from "./measurements";

describe("measurements", () => {
  it.each([
    [0, "metric", "0.00", "km"],
    [420, "metric", "0.42", "km"],
    [999, "metric", "1.0", "km"],
    [12_440, "metric", "12.4", "km"],
    [99_960, "metric", "100", "km"],
    [1_204_000, "metric", "1,204", "km"],
    [16_093, "imperial", "10.0", "mi"],
  ])("formats %d m in %s units as %s %s", (distanceM, units, value, unit) => {
    expect(formatDistance(distanceM, units)).toEqual({ value, unit });
  });

  it("converts a speed to miles per hour", () => {
    expect(formatSpeed(48.28, "imperial")).toEqual({ value: "30.0", unit: "mph" });
  });

  it("converts a height to feet", () => {
    expect(formatHeight(1.524, "imperial")).toEqual({ value: "5.0", unit: "ft" });
  });

  it("converts miles to metres", () => {
    expect(convertDistanceToMetres(2, "imperial")).toBeCloseTo(3218.688);
  });

  it("keeps the sign of a tide below datum", () => {
    expect(formatHeight(-0.4, "metric").value).toBe("-0.4");
  });

  it("drops the sign of a value that rounds to zero", () => {
    expect(formatNumber(-0.04, 1)).toBe("0.0");
  });

  it("shows a decimal only for half points", () => {
    expect([142, 56.5].map(formatPoints)).toEqual(["142", "56.5"]);
  });

  it.each([
    [-5000, "0:00"],
    [59_999, "0:59"],
    [2_537_000, "42:17"],
    [5_045_000, "1:24:05"],
    [90_000_000, "25:00:00"],
  ])("formats %d ms as %s", (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
