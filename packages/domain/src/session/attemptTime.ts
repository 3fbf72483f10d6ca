import { DAY_MS, MINUTE_MS } from "../time";
import type { Session } from "../types";

/**
 * Moves a picked time of day into `session`, which may cross midnight. A picker has a resolution of
 * one minute, so the first and last minute count as inside. Returns null for a time outside it.
 */
export function resolveAttemptTime(
  { startedAt, endedAt }: Pick<Session, "startedAt" | "endedAt">,
  pickedTime: number,
): number | null {
  const getMinute = (time: number): number => Math.floor(time / MINUTE_MS);
  const time = [pickedTime, pickedTime + DAY_MS, pickedTime - DAY_MS].find(
    (candidate) =>
      getMinute(candidate) >= getMinute(startedAt) && getMinute(candidate) <= getMinute(endedAt),
  );
  return time === undefined ? null : Math.min(endedAt, Math.max(startedAt, time));
}
