import { HOUR_MS } from "../time";
import type { Conditions } from "../types";
import { getMeanDirection } from "./direction";

export const FORECAST_HOUR_COUNT = 48;
const MAX_SNAPSHOT_AGE_MS = 6 * HOUR_MS;

/** The forecast for the hour that starts at `time`. */
export type ForecastHour = Conditions & { time: number };

export type ConditionsSnapshot = {
  fetchedAt: number;
  /** The spot's IANA time zone, when the forecast feed names it. */
  timeZone?: string | null;
  /** In time order. An hour that the feed left out is absent. */
  hours: ForecastHour[];
};

export function isSnapshotStale(snapshot: ConditionsSnapshot, now: number): boolean {
  return now - snapshot.fetchedAt > MAX_SNAPSHOT_AGE_MS;
}

/** Returns the hour that contains `time` and the `hourCount - 1` hours after it. */
export function listHoursFrom(
  hours: readonly ForecastHour[],
  time: number,
  hourCount: number,
): ForecastHour[] {
  return hours.filter(
    (hour) => hour.time > time - HOUR_MS && hour.time <= time + (hourCount - 1) * HOUR_MS,
  );
}

/** Returns the conditions at `time`, or null when `snapshot` was stale by then or lacks the hour. */
export function findConditionsAt(snapshot: ConditionsSnapshot, time: number): Conditions | null {
  const [hour] = listHoursFrom(snapshot.hours, time, 1);
  if (!hour || isSnapshotStale(snapshot, time)) return null;
  const { time: _, ...conditions } = hour;
  return conditions;
}

/**
 * Returns `latest` with the earlier hours of `previous` from the last 48 hours, so that a watch
 * session that is imported after a refresh still finds the conditions at its start.
 */
export function mergeSnapshots(
  previous: ConditionsSnapshot,
  latest: ConditionsSnapshot,
): ConditionsSnapshot {
  const firstTime = latest.hours[0]?.time ?? latest.fetchedAt;
  const pastHours = previous.hours.filter(
    ({ time }) =>
      time < firstTime &&
      time >= firstTime - FORECAST_HOUR_COUNT * HOUR_MS &&
      !isSnapshotStale(previous, time),
  );
  return { ...latest, hours: [...pastHours, ...latest.hours] };
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getOptionalMean(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => typeof value === "number");
  return knownValues.length === 0 ? null : getMean(knownValues);
}

/** Returns the means of a non-empty `hours`, except that `gustKt` is the highest gust. */
export function averageHours(hours: readonly ForecastHour[]): Conditions {
  return {
    windKt: getMean(hours.map((hour) => hour.windKt)),
    gustKt: Math.max(...hours.map((hour) => hour.gustKt)),
    windDir: getMeanDirection(hours.map((hour) => hour.windDir)),
    waveM: getOptionalMean(hours.map((hour) => hour.waveM)),
    periodS: getOptionalMean(hours.map((hour) => hour.periodS)),
    tideM: getOptionalMean(hours.map((hour) => hour.tideM)),
  };
}
