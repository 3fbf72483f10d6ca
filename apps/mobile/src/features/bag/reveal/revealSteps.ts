import { findTrick, getTrick, getTrickBand } from "@spindrift/catalog";
import {
  type Bag,
  type BagEntry,
  type CardAward,
  compareBands,
  computeLevel,
  computeLevelProgress,
  computePoints,
  getAwardPoints,
  type LevelProgress,
  type Trick,
} from "@spindrift/domain";

export type RevealStep =
  | { kind: "cards"; tricks: Trick[]; points: number; unlockedCount: number }
  | { kind: "gold"; trick: Trick; points: number }
  | { kind: "level"; progress: LevelProgress };

/** Gives the same result whether or not `bag` already holds the awards. */
function removeAwards(bag: Bag, awards: readonly CardAward[]): Bag {
  const previousBag = new Map<string, BagEntry>(bag);
  for (const { trickId, kind } of awards) {
    const entry = previousBag.get(trickId);
    if (kind === "card") previousBag.delete(trickId);
    else if (entry) previousBag.set(trickId, { ...entry, state: "landed" });
  }
  return previousBag;
}

function listAwardedTricks(awards: readonly CardAward[], kind: CardAward["kind"]): Trick[] {
  return awards
    .filter((award) => award.kind === kind)
    .flatMap(({ trickId }) => findTrick(trickId) ?? []);
}

function countUnlockedTricks(newTricks: readonly Trick[], previousBag: Bag): number {
  const landedIds = new Set([...previousBag.keys(), ...newTricks.map(({ id }) => id)]);
  const nextIds = new Set(newTricks.flatMap((trick) => trick.nextIds));
  return [...nextIds].filter(
    (nextId) =>
      !landedIds.has(nextId) && getTrick(nextId).prerequisiteIds.every((id) => landedIds.has(id)),
  ).length;
}

/**
 * The new cards as one step, hardest first, then each gold card, then the level if it rose.
 * `laterAwards` are queued behind `awards`, so their points do not count yet.
 */
export function planRevealSteps(
  awards: readonly CardAward[],
  bag: Bag,
  laterAwards: readonly CardAward[] = [],
): RevealStep[] {
  const previousBag = removeAwards(bag, [...awards, ...laterAwards]);
  const newTricks = listAwardedTricks(awards, "card").sort((first, second) =>
    compareBands(second, first),
  );
  const cardPoints = newTricks.reduce((sum, { band }) => sum + getAwardPoints("card", band), 0);
  const goldSteps = listAwardedTricks(awards, "gold").map((trick) => ({
    kind: "gold" as const,
    trick,
    points: getAwardPoints("gold", trick.band),
  }));
  const previousPoints = computePoints(previousBag, getTrickBand);
  const progress = computeLevelProgress(
    goldSteps.reduce((sum, { points }) => sum + points, previousPoints + cardPoints),
  );

  const steps: RevealStep[] = [];
  if (newTricks.length > 0) {
    steps.push({
      kind: "cards",
      tricks: newTricks,
      points: cardPoints,
      unlockedCount: countUnlockedTricks(newTricks, previousBag),
    });
  }
  steps.push(...goldSteps);
  if (progress.level > computeLevel(previousPoints)) steps.push({ kind: "level", progress });
  return steps;
}
