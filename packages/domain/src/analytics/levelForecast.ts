import { addDays } from "../format/localTime";
import { type HistoryEntry, sumSessions } from "./history";
import { countDaysBetween, filterByDays } from "./periods";

export const PACE_DAY_COUNT = 90;
export const MIN_PACE_SESSION_COUNT = 4;
export const MIN_PACE_DAY_COUNT = 14;
const MAX_FORECAST_DAY_COUNT = 730;

export type LevelForecast = {
  /** The sample: the last 90 days, or the days since the first session when they are fewer. */
  dayCount: number;
  sessionCount: number;
  points: number;
} & (
  | { status: "tooFewSessions" | "tooFewDays" | "noPoints" | "tooFar" }
  | { status: "ready"; dayKey: string; remainingSessionCount: number }
);

/** Extrapolates the points that sessions dealt. Marks are left out: they record earlier riding. */
export function forecastNextLevel(
  history: readonly HistoryEntry[],
  pointsToNextLevel: number,
  todayKey: string,
): LevelForecast {
  const historyDayCount = countDaysBetween(history[0]?.dayKey ?? todayKey, todayKey) + 1;
  const dayCount = Math.min(PACE_DAY_COUNT, historyDayCount);
  const range = { firstDayKey: addDays(todayKey, 1 - dayCount), lastDayKey: todayKey };
  const { sessionCount, points } = sumSessions(filterByDays(history, range));
  const sample = { dayCount, sessionCount, points };
  if (sessionCount < MIN_PACE_SESSION_COUNT) return { ...sample, status: "tooFewSessions" };
  if (dayCount < MIN_PACE_DAY_COUNT) return { ...sample, status: "tooFewDays" };
  if (points === 0) return { ...sample, status: "noPoints" };

  const remainingDayCount = Math.ceil((pointsToNextLevel * dayCount) / points);
  if (remainingDayCount > MAX_FORECAST_DAY_COUNT) return { ...sample, status: "tooFar" };
  return {
    ...sample,
    status: "ready",
    dayKey: addDays(todayKey, remainingDayCount),
    remainingSessionCount: Math.ceil((pointsToNextLevel * sessionCount) / points),
  };
}
