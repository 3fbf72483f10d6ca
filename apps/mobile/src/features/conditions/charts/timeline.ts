import { formatLocalTime, HOUR_MS, type OutlookHour } from "@spindrift/domain";

import type { AxisLabel } from "../../../components/charts";
import { i18n } from "../../../i18n/i18n";
import type { ForecastClock } from "../forecastTime";

/** One column of a chart. `hour` is undefined when the feed left it out. */
export type TimelineColumn = { time: number; hour: OutlookHour | undefined };

/** Returns one column for each elapsed hour, so a 23-hour or 25-hour local day needs no care. */
export function createTimeline(hours: readonly OutlookHour[]): TimelineColumn[] {
  const startTime = hours[0]?.time;
  if (startTime === undefined) return [];
  const hoursByIndex = new Map(
    hours.map((hour) => [Math.round((hour.time - startTime) / HOUR_MS), hour]),
  );
  return Array.from({ length: Math.max(...hoursByIndex.keys()) + 1 }, (_, index) => ({
    time: startTime + index * HOUR_MS,
    hour: hoursByIndex.get(index),
  }));
}

/** Labels the start of each quarter of `timeline`, with the weekday where it changes. */
export function createTimeLabels(
  timeline: readonly TimelineColumn[],
  { now, timeZone }: ForecastClock,
): AxisLabel[] {
  const step = Math.ceil(timeline.length / 4);
  const getWeekday = (time: number): string => formatLocalTime(time, timeZone, "ddd");
  return timeline.flatMap(({ time }, index) => {
    if (index % step !== 0) return [];
    if (time <= now) return { index, text: i18n.t("conditions:now") };
    const isNewDay = getWeekday(time) !== getWeekday(timeline[index - step]?.time ?? now);
    return { index, text: formatLocalTime(time, timeZone, isNewDay ? "ddd HH:mm" : "HH:mm") };
  });
}
