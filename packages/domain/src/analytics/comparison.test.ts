import { describe, expect, it } from "vitest";

import { computeTestAnalytics } from "../../test/analytics";
import { createTally, RATED_TALLIES } from "../../test/history";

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
