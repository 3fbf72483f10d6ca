import { type Bag, type BagEntry, deriveBag, deriveBagEntry } from "@spindrift/domain";
import type { WatchSession } from "@spindrift/watch-protocol";

/** Adds the landings of `sessions`, which the phone has not counted yet, to the phone's bag. */
export function mergeBag(
  phoneEntries: readonly BagEntry[],
  sessions: readonly Pick<WatchSession, "id" | "attempts">[],
): Bag {
  const bag = new Map(phoneEntries.map((entry) => [entry.trickId, entry]));
  const attempts = sessions.flatMap((session) =>
    session.attempts.map((attempt) => ({ ...attempt, sessionId: session.id })),
  );
  for (const [trickId, watchEntry] of deriveBag([], attempts)) {
    const phoneEntry = bag.get(trickId);
    const entry = deriveBagEntry(trickId, undefined, {
      firstLandedAt: (phoneEntry ?? watchEntry).firstLandedAt,
      landCount: watchEntry.landCount + (phoneEntry?.landCount ?? 0),
      sessionCount: watchEntry.sessionCount + (phoneEntry?.sessionCount ?? 0),
    });
    if (entry) bag.set(trickId, entry);
  }
  return bag;
}
