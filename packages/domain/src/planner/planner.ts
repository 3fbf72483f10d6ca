import { findGoalPath } from "../progression/prerequisites";
import { compareBands, findTopBand, isTrickOpen } from "../progression/trickState";
import { getBandDistance, rankUpNext } from "../progression/upNext";
import type { Bag, Conditions, Trick } from "../types";

export const MIN_PLAN_TRICK_COUNT = 3;
export const MAX_PLAN_TRICK_COUNT = 8;
export const RECENT_BAIL_DAY_COUNT = 30;
const WARM_UP_COUNT = 2;

export type PlanReason =
  | "warmUp"
  | "goal"
  | "goalPath"
  | "recentBail"
  | "upNext"
  | "roadToGold"
  | "fromBag"
  | "outsideConditions"
  | "nextStep";

export type PlanItem = { trick: Trick; reason: PlanReason };

export type GeneratedPlan = {
  items: PlanItem[];
  /** True when fewer than three tricks qualified, so that others fill the plan. */
  isFilledUp: boolean;
};

export type PlanInput = {
  /** All tricks of one sport, in catalogue order. */
  tricks: readonly Trick[];
  bag: Bag;
  /** The verdict's `mean`. Null skips the conditions filter. */
  conditions: Conditions | null;
  goalTrickId?: string | null;
  /** The tricks whose latest attempt in the last 30 days was a bail. */
  recentlyBailedIds: ReadonlySet<string>;
  isPaid: boolean;
  /** Tricks of earlier suggestions, which a regenerated plan takes last. */
  shownIds?: ReadonlySet<string>;
};

/** A limit without data, such as a wave height on a lake, does not exclude the trick. */
export function isTrickSuitable(trick: Trick, conditions: Conditions | null): boolean {
  if (!conditions) return true;
  const { minWindKt = 0, maxWindKt = Number.POSITIVE_INFINITY, minWaveM = 0 } = trick;
  const { windKt, waveM } = conditions;
  // The limits are whole knots and tenths of a metre, as the rider reads the forecast.
  const isWindSuitable = Math.round(windKt) >= minWindKt && Math.round(windKt) <= maxWindKt;
  return isWindSuitable && (waveM === null || Math.round(waveM * 10) / 10 >= minWaveM);
}

function findGoalPathIds({ tricks, bag, goalTrickId }: PlanInput): Set<string> {
  const findTrick = (id: string): Trick | undefined => tricks.find((trick) => trick.id === id);
  const goal = goalTrickId ? findTrick(goalTrickId) : undefined;
  return new Set(goal ? findGoalPath(goal, bag, findTrick).map((trick) => trick.id) : []);
}

/** Gives each of `planTricks` its reason, in a generated plan or one that the rider has edited. */
export function explainPlan(planTricks: readonly Trick[], input: PlanInput): PlanItem[] {
  const { bag, conditions, goalTrickId, recentlyBailedIds } = input;
  const goalPathIds = findGoalPathIds(input);

  function getReason(trick: Trick, index: number): PlanReason {
    const state = bag.get(trick.id)?.state;
    if (!isTrickSuitable(trick, conditions)) return "outsideConditions";
    if (state && index < WARM_UP_COUNT) return "warmUp";
    if (state === "mastered") return "fromBag";
    if (state) return recentlyBailedIds.has(trick.id) ? "recentBail" : "roadToGold";
    if (!trick.prerequisiteIds.every((id) => bag.has(id))) return "nextStep";
    if (trick.id === goalTrickId) return "goal";
    if (goalPathIds.has(trick.id)) return "goalPath";
    return recentlyBailedIds.has(trick.id) ? "recentBail" : "upNext";
  }

  return planTricks.map((trick, index) => ({ trick, reason: getReason(trick, index) }));
}

/** A stable sort that puts the tricks that satisfy `predicate` first. */
function prioritizeTricks(tricks: readonly Trick[], predicate: (trick: Trick) => boolean): Trick[] {
  return [...tricks.filter(predicate), ...tricks.filter((trick) => !predicate(trick))];
}

/** The bag's tricks, nearest to the rider's top band first, then the most landed. */
function rankBagTricks({ tricks, bag }: PlanInput): Trick[] {
  const topBand = findTopBand(tricks, bag);
  const getLandCount = (trick: Trick): number => bag.get(trick.id)?.landCount ?? 0;
  return tricks
    .filter((trick) => bag.has(trick.id))
    .sort(
      (first, second) =>
        getBandDistance(first.band, topBand) - getBandDistance(second.band, topBand) ||
        getLandCount(second) - getLandCount(first),
    );
}

/**
 * Ranks landed tricks as warm-ups: the most landed first, then the prerequisites of `targets`, then
 * the easier band.
 */
function rankWarmUps(landed: readonly Trick[], targets: readonly Trick[], bag: Bag): Trick[] {
  const getLandCount = (trick: Trick): number => bag.get(trick.id)?.landCount ?? 0;
  const isPrerequisite = (trick: Trick): boolean =>
    targets.some((target) => target.prerequisiteIds.includes(trick.id));
  return [...landed].sort(
    (first, second) =>
      getLandCount(second) - getLandCount(first) ||
      Number(isPrerequisite(second)) - Number(isPrerequisite(first)) ||
      compareBands(first, second),
  );
}

/** Chooses among more than eight qualifying tricks. Both lists are ranked best first. */
function selectTricks(landed: Trick[], unlanded: Trick[], input: PlanInput): Trick[] {
  const { tricks, bag, recentlyBailedIds, shownIds } = input;
  const goalPathIds = findGoalPathIds(input);
  const topBand = { band: findTopBand(tricks, bag) };
  const isUnseen = (trick: Trick): boolean => !shownIds?.has(trick.id);
  const isOnGoalPath = (trick: Trick): boolean => goalPathIds.has(trick.id);
  const isRecentlyBailed = (trick: Trick): boolean => recentlyBailedIds.has(trick.id);
  const isNearTopBand = (trick: Trick): boolean => compareBands(topBand, trick) < 2;

  const relevant = unlanded.filter(
    (trick) => isNearTopBand(trick) || isOnGoalPath(trick) || isRecentlyBailed(trick),
  );
  // The last preference applied is the strongest.
  const targets = prioritizeTricks(
    prioritizeTricks(prioritizeTricks(relevant, isRecentlyBailed), isUnseen),
    isOnGoalPath,
  );
  const plannedTargets = targets.slice(0, MAX_PLAN_TRICK_COUNT - WARM_UP_COUNT);
  const warmUpCandidates = rankWarmUps(landed, plannedTargets, bag);
  const warmUps = prioritizeTricks(
    prioritizeTricks(warmUpCandidates, isUnseen),
    isNearTopBand,
  ).slice(0, WARM_UP_COUNT);
  const practice = prioritizeTricks(
    prioritizeTricks(landed.filter(isNearTopBand), isRecentlyBailed),
    isUnseen,
  );
  return [...new Set([...warmUps, ...targets, ...practice])].slice(0, MAX_PLAN_TRICK_COUNT);
}

/** Adds tricks that follow from the bag and the plan, for a rider whose bag is almost empty. */
function addNextSteps(plan: Set<Trick>, { tricks, bag, isPaid }: PlanInput): void {
  const isKnown = (id: string): boolean =>
    bag.has(id) || [...plan].some((trick) => trick.id === id);
  while (plan.size < MIN_PLAN_TRICK_COUNT) {
    const [next] = tricks
      .filter((trick) => !plan.has(trick) && isTrickOpen(trick, isPaid))
      .filter((trick) => trick.prerequisiteIds.every(isKnown))
      .sort(compareBands);
    if (!next) return;
    plan.add(next);
  }
}

/** Returns 3 to 8 tricks: up to two landed ones first, then the rest by ascending band. */
export function generatePlan(input: PlanInput): GeneratedPlan {
  const { bag, conditions, isPaid } = input;
  const isSuitable = (trick: Trick): boolean => isTrickSuitable(trick, conditions);
  const bagTricks = rankBagTricks(input).filter((trick) => isTrickOpen(trick, isPaid));
  const availableTricks = rankUpNext(input);

  const unlanded = availableTricks.filter(isSuitable);
  const landed = bagTricks.filter(
    (trick) =>
      bag.get(trick.id)?.state === "landed" &&
      trick.prerequisiteIds.every((id) => bag.has(id)) &&
      isSuitable(trick),
  );
  const qualifying = [...landed, ...unlanded];
  const plan = new Set(
    qualifying.length > MAX_PLAN_TRICK_COUNT
      ? selectTricks(landed, unlanded, input)
      : [...rankWarmUps(landed, unlanded, bag), ...unlanded],
  );

  for (const trick of [
    ...qualifying,
    ...prioritizeTricks(bagTricks, isSuitable),
    ...availableTricks,
  ]) {
    if (plan.size < MIN_PLAN_TRICK_COUNT) plan.add(trick);
  }
  addNextSteps(plan, input);

  const warmUps = [...plan].filter((trick) => bag.has(trick.id)).slice(0, WARM_UP_COUNT);
  const others = [...plan].filter((trick) => !warmUps.includes(trick));
  return {
    items: explainPlan([...warmUps.sort(compareBands), ...others.sort(compareBands)], input),
    isFilledUp: qualifying.length < MIN_PLAN_TRICK_COUNT,
  };
}
