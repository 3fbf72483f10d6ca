import { isValidHeartRate, type RoutePoint } from "../track";
import type { Session, TrackPoint } from "../types";

const MAX_INTERVAL_COUNT = 90;
/** Longer than the slowest sampling of a watch, so that sparse points leave no empty interval. */
const MIN_INTERVAL_MS = 10_000;

/** Means over equal intervals of a session. A null value is an interval without a reading. */
export type SessionSeries = {
  /** The middle of each interval. */
  times: number[];
  speedsKmh: (number | null)[];
  heartRates: (number | null)[];
};

export function computeSessionSeries(
  { startedAt, endedAt }: Pick<Session, "startedAt" | "endedAt">,
  track: readonly TrackPoint[],
  route: readonly RoutePoint[],
): SessionSeries {
  const durationMs = Math.max(1, endedAt - startedAt);
  const intervalCount = Math.max(
    2,
    Math.min(MAX_INTERVAL_COUNT, Math.floor(durationMs / MIN_INTERVAL_MS)),
  );
  const intervalMs = durationMs / intervalCount;

  function computeMeans<Point extends { t: number }>(
    points: readonly Point[],
    getValue: (point: Point) => number | null,
  ): (number | null)[] {
    const intervals = Array.from({ length: intervalCount }, () => ({ sum: 0, count: 0 }));
    for (const point of points) {
      const value = getValue(point);
      const index = Math.min(intervalCount - 1, Math.floor((point.t - startedAt) / intervalMs));
      const interval = intervals[index];
      if (value === null || !interval) continue;
      interval.sum += value;
      interval.count += 1;
    }
    return intervals.map(({ sum, count }) => (count > 0 ? sum / count : null));
  }

  return {
    times: Array.from(
      { length: intervalCount },
      (_, index) => startedAt + (index + 0.5) * intervalMs,
    ),
    speedsKmh: computeMeans(route, ({ speedKmh }) => speedKmh),
    heartRates: computeMeans(track, ({ hr }) => (isValidHeartRate(hr) ? hr : null)),
  };
}
