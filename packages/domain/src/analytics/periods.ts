import { addDays } from "../format/localTime";
import { DAY_MS } from "../time";
import type { HistoryEntry } from "./history";

export const PERIODS = ["month", "quarter", "year", "all"] as const;
export type Period = (typeof PERIODS)[number];

export type BucketUnit = "day" | "week" | "month" | "year";

/** Both day keys are inclusive. */
export type DayRange = { firstDayKey: string; lastDayKey: string };

export type PeriodBuckets = { unit: BucketUnit; range: DayRange; buckets: DayRange[] };

const DAY_BUCKET_COUNT = 30;
const WEEK_BUCKET_COUNT = 12;
const MONTH_BUCKET_COUNT = 12;
const MAX_MONTH_BUCKET_COUNT = 24;

export function countDaysBetween(firstDayKey: string, lastDayKey: string): number {
  return (Date.parse(lastDayKey) - Date.parse(firstDayKey)) / DAY_MS;
}

/** The day key of the Monday on or before `dayKey`. */
export function getWeekStart(dayKey: string): string {
  return addDays(dayKey, -((new Date(dayKey).getUTCDay() + 6) % 7));
}

export function filterByDays(sessions: readonly HistoryEntry[], range: DayRange): HistoryEntry[] {
  return sessions.filter(({ dayKey }) => dayKey >= range.firstDayKey && dayKey <= range.lastDayKey);
}

/** The same number of days, ending the day before `range` starts. */
export function getPreviousRange({ firstDayKey, lastDayKey }: DayRange): DayRange {
  const dayCount = countDaysBetween(firstDayKey, lastDayKey) + 1;
  return { firstDayKey: addDays(firstDayKey, -dayCount), lastDayKey: addDays(firstDayKey, -1) };
}

/** The first day of the bucket that is `age` buckets before the one that holds `todayKey`. */
function getBucketStart(unit: BucketUnit, todayKey: string, age: number): string {
  if (unit === "day") return addDays(todayKey, -age);
  if (unit === "week") return addDays(getWeekStart(todayKey), -7 * age);
  const today = new Date(todayKey);
  const start =
    unit === "month"
      ? Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - age)
      : Date.UTC(today.getUTCFullYear() - age, 0);
  return new Date(start).toISOString().slice(0, 10);
}

function getBucketLayout(
  period: Period,
  todayKey: string,
  firstSessionDayKey: string,
): { unit: BucketUnit; bucketCount: number } {
  if (period === "month") return { unit: "day", bucketCount: DAY_BUCKET_COUNT };
  if (period === "quarter") return { unit: "week", bucketCount: WEEK_BUCKET_COUNT };
  if (period === "year") return { unit: "month", bucketCount: MONTH_BUCKET_COUNT };

  const [first, today] = [new Date(firstSessionDayKey), new Date(todayKey)];
  const yearOffset = today.getUTCFullYear() - first.getUTCFullYear();
  const monthCount = yearOffset * 12 + today.getUTCMonth() - first.getUTCMonth() + 1;
  return monthCount > MAX_MONTH_BUCKET_COUNT
    ? { unit: "year", bucketCount: yearOffset + 1 }
    : { unit: "month", bucketCount: Math.max(monthCount, MONTH_BUCKET_COUNT) };
}

/** The buckets of `period`, oldest first. The last one ends on `todayKey`. */
export function getPeriodBuckets(
  period: Period,
  todayKey: string,
  firstSessionDayKey: string,
): PeriodBuckets {
  const { unit, bucketCount } = getBucketLayout(period, todayKey, firstSessionDayKey);
  const buckets = Array.from({ length: bucketCount }, (_, index) => {
    const age = bucketCount - 1 - index;
    return {
      firstDayKey: getBucketStart(unit, todayKey, age),
      lastDayKey: age === 0 ? todayKey : addDays(getBucketStart(unit, todayKey, age - 1), -1),
    };
  });
  const firstDayKey = getBucketStart(unit, todayKey, bucketCount - 1);
  return { unit, range: { firstDayKey, lastDayKey: todayKey }, buckets };
}
