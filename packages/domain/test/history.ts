import { type BagEntry, HOUR_MS, type SessionTally } from "../src";

/** A one-hour kite session that starts at 10:00 UTC on `dayKey`. */
export function createTally(dayKey: string, overrides: Partial<SessionTally> = {}): SessionTally {
  const startedAt = overrides.startedAt ?? Date.parse(`${dayKey}T10:00Z`);
  return {
    id: dayKey,
    sport: "kite",
    spotId: null,
    startedAt,
    endedAt: startedAt + HOUR_MS,
    timeZone: "Europe/Madrid",
    distanceM: 10_000,
    maxSpeedKmh: 30,
    pointCount: 3600,
    windKt: null,
    attemptCount: 10,
    landedCount: 5,
    ...overrides,
  };
}

/** Three sessions land 24 of 30 in 21 kt at the bay, and three 15 of 30 in 14 kt at the reef. */
export const RATED_TALLIES = [
  ...["2026-06-01", "2026-06-02", "2026-06-09"].map((dayKey) =>
    createTally(dayKey, { spotId: "bay", windKt: 21, landedCount: 8 }),
  ),
  ...["2026-05-20", "2026-05-27", "2026-06-10"].map((dayKey) =>
    createTally(dayKey, { spotId: "reef", windKt: 14 }),
  ),
];

export function createBag(entries: Record<string, Partial<BagEntry>>): Map<string, BagEntry> {
  const defaults = { state: "landed", firstLandedAt: 0, landCount: 1, sessionCount: 1 } as const;
  return new Map(
    Object.entries(entries).map(([trickId, overrides]) => [
      trickId,
      { trickId, source: "session", ...defaults, ...overrides },
    ]),
  );
}
