import type { Attempt, AttemptResult } from "../types";
import { MAX_ATTEMPT_COUNT } from "./limits";

const EARLIEST_START = Date.UTC(2000, 0, 2);

export type TrickTally = { trickId: string } & Record<AttemptResult, number>;

export type PastSession = { startedAt: number; endedAt: number; tallies: readonly TrickTally[] };

export type PastSessionError = "endsInFuture" | "startsTooEarly" | "tooManyAttempts";

export function findPastSessionError(
  { startedAt, endedAt, tallies }: PastSession,
  now: number,
): PastSessionError | null {
  if (endedAt > now) return "endsInFuture";
  if (startedAt < EARLIEST_START) return "startsTooEarly";
  const attemptCount = tallies.reduce((sum, { landed, bailed }) => sum + landed + bailed, 0);
  return attemptCount > MAX_ATTEMPT_COUNT ? "tooManyAttempts" : null;
}

/** Spreads the tallies evenly over the session: trick by trick, each one's bails first. */
export function createPastAttempts(
  sessionId: string,
  { startedAt, endedAt, tallies }: PastSession,
  createId: () => string,
): Attempt[] {
  const outcomes = tallies.flatMap((tally) =>
    (["bailed", "landed"] as const).flatMap((result) =>
      Array.from({ length: tally[result] }, () => ({ trickId: tally.trickId, result })),
    ),
  );
  const intervalMs = (endedAt - startedAt) / (outcomes.length + 1);
  return outcomes.map((outcome, index) => ({
    ...outcome,
    id: createId(),
    sessionId,
    at: startedAt + Math.round(intervalMs * (index + 1)),
    lat: null,
    lon: null,
    edited: false,
  }));
}
