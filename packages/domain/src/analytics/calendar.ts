import { addDays } from "../format/localTime";
import type { HistoryEntry } from "./history";
import { countDaysBetween, type DayRange, filterByDays, getWeekStart } from "./periods";

const MAX_WEEK_COUNT = 53;

export type CalendarWeek = {
  firstDayKey: string;
  /** The time on the water from Monday to Sunday; null for a day outside the range. */
  durationsMs: (number | null)[];
  ridingDayCount: number;
};

/** Consecutive weeks with a session. The current week does not end a streak. */
type Streaks = { currentStreakWeekCount: number; longestStreakWeekCount: number };

export type RidingCalendar = Streaks & { weeks: CalendarWeek[]; ridingDayCount: number };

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

function computeStreaks(history: readonly HistoryEntry[], todayKey: string): Streaks {
  const currentMonday = getWeekStart(todayKey);
  // 0 is the current week and -1 the one before it.
  const riddenWeekIndexes = new Set(
    history.map(({ dayKey }) => Math.floor(countDaysBetween(currentMonday, dayKey) / 7)),
  );
  let streak = 0;
  let longestStreak = 0;
  for (let index = Math.min(0, ...riddenWeekIndexes); index <= 0; index += 1) {
    if (riddenWeekIndexes.has(index)) streak += 1;
    else if (index < 0) streak = 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return { currentStreakWeekCount: streak, longestStreakWeekCount: longestStreak };
}

/** `ridingDayCount` covers `range`, `weeks` its last 53 weeks, and the streaks all of `history`. */
export function computeCalendar(history: readonly HistoryEntry[], range: DayRange): RidingCalendar {
  const weeks = listWeeks(filterByDays(history, range), range);
  return {
    weeks: weeks.slice(-MAX_WEEK_COUNT),
    ridingDayCount: weeks.reduce((sum, week) => sum + week.ridingDayCount, 0),
    ...computeStreaks(history, range.lastDayKey),
  };
}
