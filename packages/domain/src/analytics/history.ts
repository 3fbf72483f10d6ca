import type { CardAward } from "../bag/bag";
import { getAwardPoints } from "../bag/level";
import { getLocalDayKey } from "../format/localTime";
import type { Band, Session } from "../types";

/** A landing rate from fewer attempts is withheld. */
export const MIN_RATE_ATTEMPT_COUNT = 10;

/** An ended session with its attempts counted. */
export type SessionTally = Pick<
  Session,
  "id" | "sport" | "spotId" | "startedAt" | "endedAt" | "timeZone" | "distanceM" | "maxSpeedKmh"
> & {
  pointCount: number;
  /** The wind at the start; null without stored conditions. */
  windKt: number | null;
  attemptCount: number;
  landedCount: number;
};

export type SessionAward = CardAward & { sessionId: string };

export type HistoryEntry = SessionTally & {
  /** The day of the start, in the session's own time zone. */
  dayKey: string;
  /** From the cards and gold cards that the session dealt. */
  points: number;
};

export type RidingTotals = {
  sessionCount: number;
  durationMs: number;
  distanceM: number;
  maxSpeedKmh: number;
  attemptCount: number;
  landedCount: number;
  points: number;
};

/** Returns the sessions oldest first. An award for a trick without a band scores nothing. */
export function createHistory(
  tallies: readonly SessionTally[],
  awards: readonly SessionAward[],
  getBand: (trickId: string) => Band | undefined,
): HistoryEntry[] {
  const pointsBySessionId = new Map<string, number>();
  for (const { sessionId, trickId, kind } of awards) {
    const band = getBand(trickId);
    const points = band ? getAwardPoints(kind, band) : 0;
    pointsBySessionId.set(sessionId, (pointsBySessionId.get(sessionId) ?? 0) + points);
  }
  return tallies
    .map((tally) => ({
      ...tally,
      dayKey: getLocalDayKey(tally.startedAt, tally.timeZone),
      points: pointsBySessionId.get(tally.id) ?? 0,
    }))
    .sort((first, second) => first.startedAt - second.startedAt);
}

export function sumSessions(sessions: readonly HistoryEntry[]): RidingTotals {
  const totals = {
    sessionCount: sessions.length,
    durationMs: 0,
    distanceM: 0,
    maxSpeedKmh: 0,
    attemptCount: 0,
    landedCount: 0,
    points: 0,
  };
  for (const session of sessions) {
    totals.durationMs += session.endedAt - session.startedAt;
    totals.distanceM += session.distanceM;
    totals.maxSpeedKmh = Math.max(totals.maxSpeedKmh, session.maxSpeedKmh);
    totals.attemptCount += session.attemptCount;
    totals.landedCount += session.landedCount;
    totals.points += session.points;
  }
  return totals;
}

/** From 0 to 1; null below `MIN_RATE_ATTEMPT_COUNT` attempts. */
export function getLandingRate({
  attemptCount,
  landedCount,
}: Pick<RidingTotals, "attemptCount" | "landedCount">): number | null {
  return attemptCount >= MIN_RATE_ATTEMPT_COUNT ? landedCount / attemptCount : null;
}
