import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeTestAnalytics, TALLIES, TODAY } from "../../test/analytics";
import { createTally } from "../../test/history";
import { addDays } from "../format/localTime";
import { HOUR_MS } from "../time";
import { PERIODS } from "./periods";

const listRiddenBuckets = ({ buckets }) =>
  buckets
    .filter(({ totals }) => totals.sessionCount > 0)
    .map(({ firstDayKey, totals }) => [firstDayKey, totals.sessionCount]);

describe("periods", () => {
  it.each([
    ["month", "2026-05-19", "day", 30],
    ["quarter", "2026-03-30", "week", 12],
    ["year", "2025-07-01", "month", 12],
    ["all", "2025-07-01", "month", 12],
  ])("%s starts on %s with %s buckets", (period, firstDayKey, unit, bucketCount) => {
    const { range, bucketUnit, buckets } = computeTestAnalytics({ period });
    expect([range, bucketUnit, buckets.length]).toEqual([
      { firstDayKey, lastDayKey: TODAY },
      unit,
      bucketCount,
    ]);
  });

  it("uses years for a history of more than 24 months", () => {
    const analytics = computeTestAnalytics({
      period: "all",
      tallies: [...TALLIES, createTally("2024-06-30")],
    });
    expect(listRiddenBuckets(analytics)).toEqual([
      ["2024-01-01", 1],
      ["2026-01-01", 8],
    ]);
  });

  it("puts every session of the period in exactly one bucket", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1500)), fc.constantFrom(...PERIODS), (ages, period) => {
        const tallies = ages.map((age) => createTally(addDays(TODAY, -age)));
        const { buckets, totals } = computeTestAnalytics({ tallies, period });
        const bucketedCount = buckets.reduce((sum, bucket) => sum + bucket.totals.sessionCount, 0);
        expect(bucketedCount).toBe(period === "all" ? ages.length : totals.sessionCount);
      }),
      { seed: 11, numRuns: 40 },
    );
  });
});

describe("local days", () => {
  const createTallyAt = (time, timeZone) =>
    createTally(time, { startedAt: Date.parse(time), timeZone });

  it("puts a Brisbane session at 2025-08-24T21:00Z in the week of Monday 25 August", () => {
    const tallies = [createTallyAt("2025-08-24T21:00Z", "Australia/Brisbane")];
    const analytics = computeTestAnalytics({ tallies, period: "quarter", todayKey: "2025-08-27" });
    expect(listRiddenBuckets(analytics)).toEqual([["2025-08-25", 1]]);
    expect(analytics.calendar.weeks.at(-1).durationsMs).toEqual([
      HOUR_MS,
      0,
      0,
      null,
      null,
      null,
      null,
    ]);
  });

  it("keeps a Maui session at 2026-06-01T03:00Z in May", () => {
    const tallies = [createTallyAt("2026-06-01T03:00Z", "Pacific/Honolulu")];
    expect(listRiddenBuckets(computeTestAnalytics({ tallies, period: "year" }))).toEqual([
      ["2026-05-01", 1],
    ]);
  });

  it("starts the period at the session's own midnight", () => {
    const tallies = ["2026-05-18T21:59Z", "2026-05-18T22:00Z"].map((time) =>
      createTallyAt(time, "Europe/Madrid"),
    );
    expect(computeTestAnalytics({ tallies }).sessions.map(({ id }) => id)).toEqual([
      "2026-05-18T22:00Z",
    ]);
  });

  it("includes a session whose local day is the phone's tomorrow", () => {
    const tallies = [createTallyAt("2026-06-17T20:00Z", "Pacific/Auckland")];
    expect(listRiddenBuckets(computeTestAnalytics({ tallies }))).toEqual([["2026-06-18", 1]]);
  });
});
