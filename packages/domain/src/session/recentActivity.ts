import { countDaysBetween } from "../analytics/periods";
import { addDays, getLocalDayKey } from "../format/localTime";
import { DAY_MS } from "../time";
import type { Session, Sport } from "../types";

const DAY_COUNT = 28;

export type ActivitySession = Pick<
  Session,
  "sport" | "startedAt" | "endedAt" | "timeZone" | "distanceM"
>;

/** `sport` is that of the day's longest session, and null without a session. */
type ActivityDay = { durationMs: number; sport: Sport | null };

export type RecentActivity = {
  firstDayKey: string;
  /** 28 days, oldest first. The last one is today. */
  days: ActivityDay[];
  sessionCount: number;
  durationMs: number;
  distanceM: number;
};

/** No session that starts before this time is recent on `todayKey`, whatever its time zone. */
export function getRecentActivityCutoff(todayKey: string): number {
  return Date.parse(todayKey) - DAY_COUNT * DAY_MS;
}

function getDurationMs({ startedAt, endedAt }: ActivitySession): number {
  return endedAt - startedAt;
}

function summarizeDay(sessions: readonly ActivitySession[]): ActivityDay {
  const [longest] = [...sessions].sort((a, b) => getDurationMs(b) - getDurationMs(a));
  return {
    durationMs: sessions.reduce((sum, session) => sum + getDurationMs(session), 0),
    sport: longest?.sport ?? null,
  };
}

/** A session counts on its own local day, or today when its time zone is already past `todayKey`. */
export function summarizeRecentActivity(
  sessions: readonly ActivitySession[],
  todayKey: string,
): RecentActivity {
  const firstDayKey = addDays(todayKey, 1 - DAY_COUNT);
  const sessionsByDay = Array.from({ length: DAY_COUNT }, (): ActivitySession[] => []);
  for (const session of sessions) {
    const dayKey = getLocalDayKey(session.startedAt, session.timeZone);
    const dayIndex = Math.min(DAY_COUNT - 1, countDaysBetween(firstDayKey, dayKey));
    if (dayIndex >= 0) sessionsByDay[dayIndex]?.push(session);
  }
  const recentSessions = sessionsByDay.flat();
  const days = sessionsByDay.map(summarizeDay);
  return {
    firstDayKey,
    days,
    sessionCount: recentSessions.length,
    durationMs: days.reduce((sum, day) => sum + day.durationMs, 0),
    distanceM: recentSessions.reduce((sum, session) => sum + session.distanceM, 0),
  };
}
