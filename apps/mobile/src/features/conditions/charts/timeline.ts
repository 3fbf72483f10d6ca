import { HOUR_MS, type OutlookHour } from "@spindrift/domain";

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
