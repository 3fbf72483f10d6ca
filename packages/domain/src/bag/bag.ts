import type { Attempt, Bag, BagEntry, TrickMark } from "../types";

export const MASTERY_LAND_COUNT = 10;
export const MASTERY_SESSION_COUNT = 3;

/** The landed attempts of one trick. */
export type LandingSummary = { landCount: number; sessionCount: number; firstLandedAt: number };

/** A card dealt by one write: the first card of a trick, or its gold foil card. */
export type CardAward = { trickId: string; kind: "card" | "gold" };

export type BagAttempt = Pick<Attempt, "sessionId" | "trickId" | "result" | "at">;

/** Returns null for a trick with neither a mark nor a landing. */
export function deriveBagEntry(
  trickId: string,
  mark: TrickMark | undefined,
  landings: LandingSummary | undefined,
): BagEntry | null {
  const landCount = landings?.landCount ?? 0;
  const sessionCount = landings?.sessionCount ?? 0;
  const isMastered = landCount >= MASTERY_LAND_COUNT && sessionCount >= MASTERY_SESSION_COUNT;
  const progress = {
    trickId,
    state: isMastered ? "mastered" : "landed",
    landCount,
    sessionCount,
  } as const;

  if (mark && (!landings || mark.markedAt <= landings.firstLandedAt)) {
    return { ...progress, firstLandedAt: mark.markedAt, source: mark.source };
  }
  return landings
    ? { ...progress, firstLandedAt: landings.firstLandedAt, source: "session" }
    : null;
}

function summarizeLandings(landings: BagAttempt[]): LandingSummary {
  return {
    landCount: landings.length,
    sessionCount: new Set(landings.map((landing) => landing.sessionId)).size,
    firstLandedAt: landings.reduce((earliest, { at }) => Math.min(earliest, at), Infinity),
  };
}

export function deriveBag(marks: readonly TrickMark[], attempts: readonly BagAttempt[]): Bag {
  const marksByTrickId = new Map(marks.map((mark) => [mark.trickId, mark]));
  const landingsByTrickId = new Map<string, BagAttempt[]>();
  for (const attempt of attempts) {
    if (attempt.result !== "landed") continue;
    const landings = landingsByTrickId.get(attempt.trickId) ?? [];
    landings.push(attempt);
    landingsByTrickId.set(attempt.trickId, landings);
  }

  const bag = new Map<string, BagEntry>();
  for (const trickId of new Set([...marksByTrickId.keys(), ...landingsByTrickId.keys()])) {
    const landings = landingsByTrickId.get(trickId);
    const entry = deriveBagEntry(
      trickId,
      marksByTrickId.get(trickId),
      landings && summarizeLandings(landings),
    );
    if (entry) bag.set(trickId, entry);
  }
  return bag;
}

export function findCardAwards(previous: BagEntry | undefined, current: BagEntry): CardAward[] {
  const awards: CardAward[] = [];
  if (!previous) awards.push({ trickId: current.trickId, kind: "card" });
  if (current.state === "mastered" && previous?.state !== "mastered") {
    awards.push({ trickId: current.trickId, kind: "gold" });
  }
  return awards;
}
