import type { Trick } from "../types";
import { compareBands } from "./trickState";

export type TrickLookup = (trickId: string) => Trick | undefined;

/** A bag, or a set of trick ids. */
type LandedIds = { has: (trickId: string) => boolean };

/**
 * Returns the direct and indirect prerequisites of `trick` that are not landed, easiest first and
 * each after its own prerequisites. The traversal stops at a landed trick.
 */
export function findMissingPrerequisites(
  trick: Trick,
  landedIds: LandedIds,
  findTrick: TrickLookup,
): Trick[] {
  const missing = new Set<Trick>();
  function visitPrerequisites({ prerequisiteIds }: Trick): void {
    for (const id of prerequisiteIds) {
      const prerequisite = findTrick(id);
      if (!prerequisite || landedIds.has(id) || missing.has(prerequisite)) continue;
      visitPrerequisites(prerequisite);
      missing.add(prerequisite);
    }
  }
  visitPrerequisites(trick);
  // The stable sort keeps the topological order, because no prerequisite is in a higher band.
  return [...missing].sort(compareBands);
}

/** Returns the tricks left to land in order, ending with `goal`; empty once `goal` is landed. */
export function findGoalPath(goal: Trick, landedIds: LandedIds, findTrick: TrickLookup): Trick[] {
  if (landedIds.has(goal.id)) return [];
  return [...findMissingPrerequisites(goal, landedIds, findTrick), goal];
}
