import { isTrickSuitable } from "../planner/planner";
import { compareBands, getTrickState } from "../progression/trickState";
import type { Bag, Conditions, Trick } from "../types";
import type { NearGoldTrick, TalliedTrick } from "./focus";

const MIN_RELIABLE_ATTEMPT_COUNT = 4;
const MIN_RELIABLE_RATE = 0.7;

export type FirstTrick =
  | (TalliedTrick & { reason: "leadUp"; target: Trick })
  | (TalliedTrick & { reason: "reliable" })
  | (NearGoldTrick & { reason: "nearGold" })
  | { trick: Trick; reason: "warmUp" | "unlocked" };

type FirstTrickInput = {
  bag: Bag;
  conditions: Conditions | null;
  talliedTricks: readonly TalliedTrick[];
  planTricks: readonly Trick[];
  nearGoldTricks: readonly NearGoldTrick[];
  /** What the rider is working on, most important first. */
  targets: readonly Trick[];
};

function getRate({ tally }: TalliedTrick): number {
  return tally.landedCount / tally.attemptCount;
}

function isReliable(item: TalliedTrick): boolean {
  const { attemptCount, lastResult } = item.tally;
  return (
    attemptCount >= MIN_RELIABLE_ATTEMPT_COUNT &&
    getRate(item) >= MIN_RELIABLE_RATE &&
    lastResult === "landed"
  );
}

/**
 * A session should open with a landing. In order: a reliable prerequisite of a target, a reliable
 * trick that can turn gold today, the hardest reliable trick (the plan's first), then the plan's
 * first unlocked trick. Null when none of these suits the conditions.
 */
export function suggestFirstTrick(input: FirstTrickInput): FirstTrick | null {
  const { bag, conditions, planTricks, nearGoldTricks, targets } = input;
  const reliableTricks = input.talliedTricks
    .filter((item) => isReliable(item) && isTrickSuitable(item.trick, conditions))
    .sort(
      (first, second) =>
        compareBands(second.trick, first.trick) || getRate(second) - getRate(first),
    );

  for (const target of targets.filter((trick) => isTrickSuitable(trick, conditions))) {
    const leadUp = reliableTricks.find(({ trick }) => target.prerequisiteIds.includes(trick.id));
    if (leadUp) return { ...leadUp, reason: "leadUp", target };
  }

  const nearGold = nearGoldTricks.find(
    ({ trick, remainingSessionCount }) =>
      remainingSessionCount === 1 && reliableTricks.some((item) => item.trick === trick),
  );
  if (nearGold) return { ...nearGold, reason: "nearGold" };

  const reliable =
    reliableTricks.find(({ trick }) => planTricks.includes(trick)) ?? reliableTricks[0];
  if (reliable) return { ...reliable, reason: "reliable" };

  const trick = planTricks.find(
    (candidate) =>
      getTrickState(candidate, bag) !== "locked" && isTrickSuitable(candidate, conditions),
  );
  return trick ? { trick, reason: bag.has(trick.id) ? "warmUp" : "unlocked" } : null;
}
