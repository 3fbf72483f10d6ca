import { MASTERY_LAND_COUNT, MASTERY_SESSION_COUNT } from "../bag/bag";
import { findGoalPath } from "../progression/prerequisites";
import { compareBands } from "../progression/trickState";
import type { AttemptResult, Bag, Trick } from "../types";

const MAX_LISTED_TRICK_COUNT = 3;
export const NEAR_GOLD_LAND_COUNT = 6;

/** One trick's attempts in the last 30 days. */
export type RecentAttempts = {
  trickId: string;
  attemptCount: number;
  landedCount: number;
  lastAttemptAt: number;
  lastResult: AttemptResult;
};

export type TalliedTrick = { trick: Trick; tally: RecentAttempts };

export type NearGoldTrick = {
  trick: Trick;
  landCount: number;
  remainingLandCount: number;
  /** 1 when the next session can be enough. */
  remainingSessionCount: number;
};

export type GoalStep = {
  goal: Trick;
  /** The next trick to land, which may be the goal; null once the goal is landed. */
  next: Trick | null;
  /** Includes the goal. */
  remainingCount: number;
};

/** Tricks that were bailed last time or more often than landed: most bails first, then the latest. */
export function findRecentBails(talliedTricks: readonly TalliedTrick[]): TalliedTrick[] {
  const countBails = ({ tally }: TalliedTrick): number => tally.attemptCount - tally.landedCount;
  return talliedTricks
    .filter(
      (item) => item.tally.lastResult === "bailed" || countBails(item) > item.tally.landedCount,
    )
    .sort(
      (first, second) =>
        countBails(second) - countBails(first) ||
        second.tally.lastAttemptAt - first.tally.lastAttemptAt,
    )
    .slice(0, MAX_LISTED_TRICK_COUNT);
}

/** Landed tricks with at least 6 landings: fewest sessions left first, fewest landings, hardest. */
export function findNearGoldTricks(tricks: readonly Trick[], bag: Bag): NearGoldTrick[] {
  return tricks
    .flatMap((trick) => {
      const entry = bag.get(trick.id);
      if (entry?.state !== "landed" || entry.landCount < NEAR_GOLD_LAND_COUNT) return [];
      const { landCount, sessionCount } = entry;
      const remainingSessionCount = Math.max(1, MASTERY_SESSION_COUNT - sessionCount);
      const remainingLandCount = Math.max(remainingSessionCount, MASTERY_LAND_COUNT - landCount);
      return { trick, landCount, remainingLandCount, remainingSessionCount };
    })
    .sort(
      (first, second) =>
        first.remainingSessionCount - second.remainingSessionCount ||
        first.remainingLandCount - second.remainingLandCount ||
        compareBands(second.trick, first.trick),
    )
    .slice(0, MAX_LISTED_TRICK_COUNT);
}

export function findGoalStep(goal: Trick, tricks: readonly Trick[], bag: Bag): GoalStep {
  const path = findGoalPath(goal, bag, (id) => tricks.find((trick) => trick.id === id));
  return { goal, next: path[0] ?? null, remainingCount: path.length };
}
