import { findTrick, getTrickBand } from "@spindrift/catalog";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createBag, createTally, RATED_TALLIES } from "../../test/history";
import { addDays } from "../format/localTime";
import { HOUR_MS } from "../time";
import { computeAnalytics } from "./analytics";
import { createHistory, getLandingRate } from "./history";
import { PERIODS } from "./periods";

/** A Wednesday. */
const TODAY = "2026-06-17";
const SPOTS = ["bay", "reef", "unridden"].map((id) => ({ id }));
const TALLIES = [
  ...RATED_TALLIES,
  createTally("2026-05-01", { maxSpeedKmh: 50, landedCount: 2 }),
  createTally("2026-06-16", {
    sport: "wake",
    endedAt: Date.parse("2026-06-16T12:00Z"),
    distanceM: 25_000,
    attemptCount: 0,
    landedCount: 0,
  }),
];
const AWARDS = [
  { sessionId: "2026-06-01", trickId: "kite-back-roll", kind: "card" },
  { sessionId: "2026-06-09", trickId: "kite-back-roll", kind: "gold" },
  { sessionId: "2026-06-09", trickId: "kite-pop", kind: "card" },
  { sessionId: "2026-06-09", trickId: "kite-from-a-later-release", kind: "card" },
];

function computeTestAnalytics({ tallies = TALLIES, awards = AWARDS, ...overrides } = {}) {
  return computeAnalytics({
    history: createHistory(tallies, awards, getTrickBand),
    bag: new Map(),
    spots: SPOTS,
    riderSports: ["kite", "wake"],
    findTrick,
    todayKey: TODAY,
    period: "month",
    sport: null,
    ...overrides,
  });
}

const listRiddenBuckets = ({ buckets }) =>
  buckets
    .filter(({ totals }) => totals.sessionCount > 0)
    .map(({ firstDayKey, totals }) => [firstDayKey, totals.sessionCount]);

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

describe("records", () => {
  it("come from all time, and stay with the session that set them", () => {
    expect(
      computeTestAnalytics().records.map(({ kind, value, session }) => [kind, value, session.id]),
    ).toEqual([
      ["topSpeed", 50, "2026-05-01"],
      ["distance", 25_000, "2026-06-16"],
      ["duration", 2 * HOUR_MS, "2026-06-16"],
      ["landings", 8, "2026-06-01"],
      ["points", 3, "2026-06-01"],
    ]);
  });

  it("omit a kind whose best is zero", () => {
    const kinds = computeTestAnalytics({ sport: "wake" }).records.map(({ kind }) => kind);
    expect(kinds).toEqual(["topSpeed", "distance", "duration"]);
  });
});

describe("the calendar", () => {
  const computeCalendar = (dayKeys) =>
    computeTestAnalytics({
      period: "quarter",
      tallies: dayKeys.map((dayKey) => createTally(dayKey)),
    }).calendar;

  it("counts two sessions of one day as one riding day", () => {
    const { ridingDayCount, weeks } = computeCalendar(["2026-06-16", "2026-06-16"]);
    expect([ridingDayCount, weeks.at(-1).durationsMs[1]]).toEqual([1, 2 * HOUR_MS]);
  });

  it("keeps the streak while the current week has no session", () => {
    expect(computeCalendar(["2026-06-07", "2026-06-08"]).currentStreakWeekCount).toBe(2);
  });

  it("counts a streak that began before the period", () => {
    const dayKeys = Array.from({ length: 20 }, (_, age) => addDays(TODAY, -7 * age));
    expect(computeCalendar(dayKeys)).toMatchObject({
      ridingDayCount: 12,
      currentStreakWeekCount: 20,
      longestStreakWeekCount: 20,
    });
  });

  it("ends the streak after a whole week without a session", () => {
    expect(computeCalendar(["2026-05-25", "2026-06-01"])).toMatchObject({
      currentStreakWeekCount: 0,
      longestStreakWeekCount: 2,
    });
  });
});

describe("landing comparisons", () => {
  const replaceReef = (overrides) =>
    RATED_TALLIES.map((tally) => (tally.spotId === "reef" ? { ...tally, ...overrides } : tally));

  it("names the spot with the best rate", () => {
    const { groups, leader } = computeTestAnalytics().spots;
    expect(groups.map(({ key, rate, totals }) => [key.id, rate, totals.sessionCount])).toEqual([
      ["bay", 0.8, 3],
      ["reef", 0.5, 3],
    ]);
    expect(leader).toMatchObject({ key: { id: "bay" }, rate: 0.8, otherRate: 0.5 });
  });

  it("counts an unrated spot in the rate elsewhere", () => {
    const visit = createTally("2026-06-11", { spotId: "unridden", landedCount: 9 });
    expect(
      computeTestAnalytics({ tallies: [...RATED_TALLIES, visit] }).spots.leader.otherRate,
    ).toBe(0.6);
  });

  it("names no leader when the two best spots tie", () => {
    const visit = createTally("2026-06-11", { spotId: "unridden", landedCount: 0 });
    const tallies = [...replaceReef({ landedCount: 8 }), visit];
    expect(computeTestAnalytics({ tallies }).spots.leader).toBeNull();
  });

  it("rates each wind strength of a wind sport", () => {
    const [{ sport, comparison }, ...others] = computeTestAnalytics().winds;
    expect([sport, others]).toEqual(["kite", []]);
    expect(comparison.groups.map(({ rate }) => rate)).toEqual([null, 0.5, null, 0.8, null, null]);
    expect(comparison.leader.key).toEqual({ minKt: 20, maxKt: 23 });
  });

  it("bins the wind as it is displayed, in whole knots", () => {
    const [{ comparison }] = computeTestAnalytics({ tallies: replaceReef({ windKt: 15.5 }) }).winds;
    expect(comparison.groups.map(({ rate }) => rate)).toEqual([null, null, 0.5, 0.8, null, null]);
  });

  it("withholds a rate below 20 attempts", () => {
    const { spots } = computeTestAnalytics({ tallies: replaceReef({ attemptCount: 6 }) });
    expect(spots).toMatchObject({ ratedGroupCount: 1, leader: null });
  });

  it("withholds a rate below three sessions", () => {
    const { spots } = computeTestAnalytics({
      tallies: replaceReef({ attemptCount: 50 }).slice(0, 5),
    });
    expect(spots).toMatchObject({ ratedGroupCount: 1, leader: null });
  });

  it("names no leader within five percentage points", () => {
    const { spots } = computeTestAnalytics({
      tallies: replaceReef({ attemptCount: 100, landedCount: 76 }),
    });
    expect(spots).toMatchObject({ ratedGroupCount: 2, leader: null });
  });
});

describe("the next level", () => {
  it("is dated at the pace since the first session", () => {
    // 57 points remain, and 8 sessions in 48 days earned 5.5.
    expect(computeTestAnalytics().levelForecast).toEqual({
      status: "ready",
      dayCount: 48,
      sessionCount: 8,
      points: 5.5,
      dayKey: "2027-10-28",
      remainingSessionCount: 83,
    });
  });

  it.each([
    ["tooFewSessions", { tallies: TALLIES.slice(0, 3) }],
    ["tooFewDays", { tallies: [1, 2, 3, 4].map((age) => createTally(addDays(TODAY, -age))) }],
    ["noPoints", { awards: [] }],
    ["tooFar", { awards: AWARDS.slice(2) }],
  ])("is withheld as %s", (status, overrides) => {
    expect(computeTestAnalytics(overrides).levelForecast.status).toBe(status);
  });
});

describe("cross-training", () => {
  const listLinks = (bag, overrides) =>
    computeTestAnalytics({ bag: createBag(bag), ...overrides }).links.map(({ source, target }) => [
      source.id,
      target.id,
    ]);

  it("finds what a wake raley prepares, the rider's own sports first", () => {
    expect(listLinks({ "wake-raley": {} })).toEqual([
      ["wake-raley", "kite-raley"],
      ["wake-raley", "wing-raley"],
    ]);
  });

  it("omits a trick that is already in the bag", () => {
    expect(listLinks({ "wake-raley": {}, "kite-raley": {} })).not.toContainEqual([
      "wake-raley",
      "kite-raley",
    ]);
  });

  it("keeps the links of the chosen sport", () => {
    expect(listLinks({ "wake-raley": {} }, { sport: "wing" })).toEqual([
      ["wake-raley", "wing-raley"],
    ]);
  });

  it("shares the time between sports, whatever the sport filter", () => {
    const { balance } = computeTestAnalytics({ sport: "wake", riderSports: ["kite", "surf"] });
    expect(balance.map(({ sport, share, idleDayCount }) => [sport, share, idleDayCount])).toEqual([
      ["kite", 0.75, 7],
      ["wake", 0.25, 1],
      ["surf", 0, null],
    ]);
  });
});
