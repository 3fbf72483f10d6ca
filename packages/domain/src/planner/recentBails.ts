import type { Attempt } from "../types";

/** Returns the ids of the tricks whose latest attempt among `attempts` is a bail. */
export function findBailedTrickIds(
  attempts: readonly Pick<Attempt, "trickId" | "result" | "at">[],
): Set<string> {
  const bailedIds = new Set<string>();
  for (const { trickId, result } of [...attempts].sort((first, second) => first.at - second.at)) {
    if (result === "bailed") bailedIds.add(trickId);
    else bailedIds.delete(trickId);
  }
  return bailedIds;
}
