import type { ForecastHour } from "./snapshot";

export type TideTrend = "rising" | "falling" | "steady";

export type TideTurn = { kind: "high" | "low"; time: number; tideM: number };

/** Compares the hour at `index` with the next one. Null when either has no tide. */
export function getTideTrend(hours: readonly ForecastHour[], index: number): TideTrend | null {
  const current = hours[index]?.tideM ?? null;
  const next = hours[index + 1]?.tideM ?? null;
  if (current === null || next === null) return null;
  if (next === current) return "steady";
  return next > current ? "rising" : "falling";
}

/** Returns each high and low tide, at the vertex of the parabola through three hourly heights. */
export function findTideTurns(hours: readonly ForecastHour[]): TideTurn[] {
  return hours.flatMap(({ time, tideM }, index): TideTurn[] => {
    const before = hours[index - 1]?.tideM ?? null;
    const next = hours[index + 1];
    if (tideM === null || before === null || !next || next.tideM === null) return [];

    const after = next.tideM;
    const isHigh = tideM > before && tideM >= after;
    const isLow = tideM < before && tideM <= after;
    if (!isHigh && !isLow) return [];

    const offsetHours = (before - after) / (2 * (before - 2 * tideM + after));
    return [
      {
        kind: isHigh ? "high" : "low",
        time: Math.round(time + offsetHours * (next.time - time)),
        tideM: tideM - ((before - after) * offsetHours) / 4,
      },
    ];
  });
}
