import { type ConditionsSnapshot, type ForecastHour, HOUR_MS } from "../src";

/** 12:00 in Tarifa. */
export const NOON = Date.parse("2026-06-15T10:00:00Z");

export const TARIFA = { lat: 36.03, lon: -5.63 };

/** Each of `overrides` changes one hour of a steady 18 kt westerly that gusts to 22 kt. */
export function createSnapshot(
  overrides: Partial<ForecastHour>[],
  startTime = NOON,
): ConditionsSnapshot {
  const hours = overrides.map((override, index) => ({
    time: startTime + index * HOUR_MS,
    windKt: 18,
    gustKt: 22,
    windDir: 270,
    waveM: 0.8,
    periodS: 8,
    tideM: null,
    ...override,
  }));
  return { fetchedAt: startTime, hours };
}

export function repeatHour(
  count: number,
  hour: Partial<ForecastHour> = {},
): Partial<ForecastHour>[] {
  return Array.from({ length: count }, () => hour);
}
