import { addDays } from "../format/localTime";
import type { HistoryEntry } from "./history";
import { countDaysBetween, type DayRange, getWeekStart } from "./periods";

const MAX_WEEK_COUNT = 53;

export type CalendarWeek = {
  firstDayKey: string;
  /** The time on the water from Monday to Sunday; null for a day outside the range. */
  durationsMs: (number | null)[];
  ridingDayCount: number;
};

export type RidingCalendar = {
  weeks: CalendarWeek[];
  ridingDayCount: number;
  /** Consecutive weeks with a session. The current week does not end a streak. */
  currentStreakWeekCount: number;
  longestStreakWeekCount: number;
};

function listWeeks(sessions: readonly HistoryEntry[], range: DayRange): CalendarWeek[] {
  const firstMonday = getWeekStart(range.firstDayKey);
  const firstIndex = countDaysBetween(firstMonday, range.firstDayKey);
  const lastIndex = countDaysBetween(firstMonday, range.lastDayKey);
  const weekCount = Math.floor(lastIndex / 7) + 1;
  const days = Array.from({ length: weekCount * 7 }, (_, index) =>
    index >= firstIndex && index <= lastIndex ? 0 : null,
  ) as (number | null)[];
  for (const { dayKey, startedAt, endedAt } of sessions) {
    const index = countDaysBetween(firstMonday, dayKey);
    days[index] = (days[index] ?? 0) + endedAt - startedAt;
  }
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const durationsMs = days.slice(weekIndex * 7, weekIndex * 7 + 7);
    return {
      firstDayKey: addDays(firstMonday, weekIndex * 7),
      durationsMs,
      ridingDayCount: durationsMs.filter(Boolean).length,
    };
  });
}

/** `sessions` lie inside `range`. The counts cover all of it, and `weeks` its last 53 weeks. */
export function computeCalendar(
  sessions: readonly HistoryEntry[],
  range: DayRange,
): RidingCalendar {
  const weeks = listWeeks(sessions, range);
  let streak = 0;
  let longestStreak = 0;
  weeks.forEach(({ ridingDayCount }, index) => {
    if (ridingDayCount > 0) streak += 1;
    else if (index < weeks.length - 1) streak = 0;
    longestStreak = Math.max(longestStreak, streak);
  });
  return {
    weeks: weeks.slice(-MAX_WEEK_COUNT),
    ridingDayCount: weeks.reduce((sum, week) => sum + week.ridingDayCount, 0),
    currentStreakWeekCount: streak,
    longestStreakWeekCount: longestStreak,
  };
}
