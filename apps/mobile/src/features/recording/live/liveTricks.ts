import { findTrick } from "@spindrift/catalog";
import type { Bag, Sport, Trick } from "@spindrift/domain";

const MAX_UP_NEXT_COUNT = 8;

export type LiveTrick = { trick: Trick; group: "plan" | "picked" | "upNext" | "bag" };

type LiveTrickSources = {
  sport: Sport;
  planTrickIds: readonly string[];
  bag: Bag;
  upNext: readonly Trick[];
};

function toLiveTricks(
  trickIds: readonly string[],
  group: LiveTrick["group"],
  sport: Sport,
): LiveTrick[] {
  return trickIds.flatMap((trickId) => {
    const trick = findTrick(trickId);
    return trick?.sport === sport ? [{ trick, group }] : [];
  });
}

function removeRepeats(entries: LiveTrick[]): LiveTrick[] {
  const seenTrickIds = new Set<string>();
  return entries.filter(({ trick }) => !seenTrickIds.has(trick.id) && seenTrickIds.add(trick.id));
}

/** Today's plan, then Up next, then the bag from its newest card. Each trick is listed once. */
export function listLiveTricks({
  sport,
  planTrickIds,
  bag,
  upNext,
}: LiveTrickSources): LiveTrick[] {
  const upNextIds = upNext
    .map(({ id }) => id)
    .filter((trickId) => !planTrickIds.includes(trickId))
    .slice(0, MAX_UP_NEXT_COUNT);
  const bagIds = [...bag.values()]
    .sort((a, b) => b.firstLandedAt - a.firstLandedAt)
    .map(({ trickId }) => trickId);
  return removeRepeats([
    ...toLiveTricks(planTrickIds, "plan", sport),
    ...toLiveTricks(upNextIds, "upNext", sport),
    ...toLiveTricks(bagIds, "bag", sport),
  ]);
}

/** Inserts the tricks that `entries` lacks after the plan. */
export function addPickedTricks(
  entries: LiveTrick[],
  trickIds: readonly string[],
  sport: Sport,
): LiveTrick[] {
  const missingIds = trickIds.filter(
    (trickId) => !entries.some(({ trick }) => trick.id === trickId),
  );
  return removeRepeats([
    ...entries.filter(({ group }) => group === "plan"),
    ...toLiveTricks(missingIds, "picked", sport),
    ...entries,
  ]);
}
