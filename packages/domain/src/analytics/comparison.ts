import type { WindSport } from "../conditions/windRange";
import type { Spot } from "../types";
import { type HistoryEntry, type RidingTotals, sumSessions } from "./history";

export const MIN_GROUP_ATTEMPT_COUNT = 20;
export const MIN_GROUP_SESSION_COUNT = 3;
const MIN_LEAD_PERCENTAGE_POINTS = 5;

export type LandingGroup<Key> = {
  key: Key;
  totals: RidingTotals;
  /** Null below 20 attempts, or below 3 sessions with an attempt. */
  rate: number | null;
};

export type RatedGroup<Key> = LandingGroup<Key> & { rate: number };

export type LandingComparison<Key> = {
  groups: LandingGroup<Key>[];
  ratedGroupCount: number;
  /**
   * Null with fewer than two rated groups, on a tie, or when the best is under 5 percentage points
   * above `otherRate`, which pools every other group, rated or not.
   */
  leader: (RatedGroup<Key> & { otherRate: number }) | null;
};

/** Whole knots, inclusive. The last bin has no `maxKt`. */
export type WindBin = { minKt: number; maxKt: number | null };

const WIND_BINS: readonly WindBin[] = [
  { minKt: 0, maxKt: 11 },
  { minKt: 12, maxKt: 15 },
  { minKt: 16, maxKt: 19 },
  { minKt: 20, maxKt: 23 },
  { minKt: 24, maxKt: 27 },
  { minKt: 28, maxKt: null },
];

export function isWindInBin(windKt: number, { minKt, maxKt }: WindBin): boolean {
  const roundedKt = Math.round(windKt);
  return roundedKt >= minKt && (maxKt === null || roundedKt <= maxKt);
}

function createGroup<Key>(key: Key, sessions: readonly HistoryEntry[]): LandingGroup<Key> {
  const totals = sumSessions(sessions);
  const isRated =
    totals.attemptCount >= MIN_GROUP_ATTEMPT_COUNT &&
    sessions.filter((session) => session.attemptCount > 0).length >= MIN_GROUP_SESSION_COUNT;
  return { key, totals, rate: isRated ? totals.landedCount / totals.attemptCount : null };
}

function compareGroups<Key>(groups: LandingGroup<Key>[]): LandingComparison<Key> {
  const ratedGroups = groups
    .filter((group): group is RatedGroup<Key> => group.rate !== null)
    .sort((first, second) => second.rate - first.rate);
  const comparison = { groups, ratedGroupCount: ratedGroups.length, leader: null };
  const [best, runnerUp] = ratedGroups;
  if (!best || !runnerUp) return comparison;

  const others = groups.filter((group) => group !== best);
  const otherRate =
    others.reduce((sum, { totals }) => sum + totals.landedCount, 0) /
    others.reduce((sum, { totals }) => sum + totals.attemptCount, 0);
  // Whole percentages are compared, because they are what the rider reads.
  const lead = Math.round(best.rate * 100) - Math.round(otherRate * 100);
  if (lead < MIN_LEAD_PERCENTAGE_POINTS || best.rate === runnerUp.rate) return comparison;
  return { ...comparison, leader: { ...best, otherRate } };
}

/** The spots that have a session, most ridden first. */
export function compareSpots(
  sessions: readonly HistoryEntry[],
  spots: readonly Spot[],
): LandingComparison<Spot> {
  const groups = spots
    .map((spot) =>
      createGroup(
        spot,
        sessions.filter(({ spotId }) => spotId === spot.id),
      ),
    )
    .filter(({ totals }) => totals.sessionCount > 0)
    .sort((first, second) => second.totals.sessionCount - first.totals.sessionCount);
  return compareGroups(groups);
}

/** One group for every wind bin, lightest first, from the sessions of `sport` with an attempt. */
export function compareWinds(
  sessions: readonly HistoryEntry[],
  sport: WindSport,
): LandingComparison<WindBin> {
  const sportSessions = sessions.filter(
    (session) => session.sport === sport && session.attemptCount > 0,
  );
  const groups = WIND_BINS.map((bin) =>
    createGroup(
      bin,
      sportSessions.filter(({ windKt }) => windKt !== null && isWindInBin(windKt, bin)),
    ),
  );
  return compareGroups(groups);
}
