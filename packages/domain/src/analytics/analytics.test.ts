import { describe, expect, it } from "vitest";

import { computeTestAnalytics } from "../../test/analytics";
import { HOUR_MS } from "../time";
import { getLandingRate } from "./history";

describe("totals", () => {
  it("sums the sessions of the period", () => {
    expect(computeTestAnalytics().totals).toEqual({
      sessionCount: 7,
      durationMs: 8 * HOUR_MS,
      distanceM: 85_000,
      maxSpeedKmh: 30,
      attemptCount: 60,
      landedCount: 39,
      points: 5.5,
    });
  });

  it("keeps only the chosen sport", () => {
    expect(computeTestAnalytics({ sport: "wake" }).totals).toMatchObject({
      sessionCount: 1,
      distanceM: 25_000,
    });
  });

  it("sums the equally long range before the period", () => {
    expect(computeTestAnalytics().previousTotals).toMatchObject({
      sessionCount: 1,
      maxSpeedKmh: 50,
    });
  });

  it("has no previous totals without an earlier session", () => {
    expect(computeTestAnalytics({ period: "quarter" }).previousTotals).toBeNull();
  });

  it("withholds a landing rate below 10 attempts", () => {
    expect(getLandingRate({ attemptCount: 9, landedCount: 9 })).toBeNull();
    expect(getLandingRate({ attemptCount: 10, landedCount: 7 })).toBe(0.7);
  });
});
