import { getPosition as getSunPosition } from "suncalc";

import { HOUR_MS } from "../time";
import type { Position, Sport, SportRange, WindRange } from "../types";
import {
  type ConditionsSnapshot,
  FORECAST_HOUR_COUNT,
  type ForecastHour,
  isSnapshotStale,
  listHoursFrom,
} from "./snapshot";
import {
  computeVerdict,
  computeVerdictAt,
  VERDICTS,
  type Verdict,
  type VerdictResult,
} from "./verdict";
import { getWindRange, isWindSport } from "./windRange";

/** `verdict` is what the rider would be told during that hour. */
export type OutlookHour = ForecastHour & { verdict: Verdict; isDaylight: boolean };

/** Consecutive Go hours in daylight. `endsAt` is exclusive. */
export type GoWindow = { sport: Sport; startsAt: number; endsAt: number };

export type SportOutlook = VerdictResult & {
  sport: Sport;
  /** Null for surf and wake. */
  windRange: WindRange | null;
  /** Up to 48 hours from the current one; all Unknown when the snapshot is stale. */
  hours: OutlookHour[];
  windows: GoWindow[];
};

export type OutlookInput = {
  spot: Position & { sportRanges: readonly SportRange[] };
  snapshot: ConditionsSnapshot | null;
  now: number;
};

export type ConditionsSummary = {
  best: SportOutlook;
  /** The remaining sports, best first. */
  others: SportOutlook[];
  /** The best sport's open window, or else the earliest window of any sport. */
  window: GoWindow | null;
};

/** An hour counts as daylight when the sun is up at its midpoint. */
export function isDaylightHour(hourStart: number, { lat, lon }: Position): boolean {
  return getSunPosition(new Date(hourStart + HOUR_MS / 2), lat, lon).altitude > 0;
}

function findGoWindows(sport: Sport, hours: readonly OutlookHour[]): GoWindow[] {
  const windows: GoWindow[] = [];
  for (const { time, verdict, isDaylight } of hours) {
    if (verdict !== "go" || !isDaylight) continue;
    const lastWindow = windows.at(-1);
    if (lastWindow?.endsAt === time) lastWindow.endsAt += HOUR_MS;
    else windows.push({ sport, startsAt: time, endsAt: time + HOUR_MS });
  }
  return windows;
}

export function computeOutlook(sport: Sport, { spot, snapshot, now }: OutlookInput): SportOutlook {
  const windRange = isWindSport(sport) ? getWindRange(spot.sportRanges, sport) : null;
  const isCurrent = snapshot !== null && !isSnapshotStale(snapshot, now);
  const allHours = snapshot?.hours ?? [];
  const hours = listHoursFrom(allHours, now, FORECAST_HOUR_COUNT).map(
    (hour): OutlookHour => ({
      ...hour,
      verdict: isCurrent
        ? computeVerdictAt({ sport, windRange }, allHours, hour.time).verdict
        : "unknown",
      isDaylight: isDaylightHour(hour.time, spot),
    }),
  );
  return {
    ...computeVerdict({ sport, windRange, snapshot, now }),
    sport,
    windRange,
    hours,
    windows: findGoWindows(sport, hours),
  };
}

function getNextWindowDuration({ windows: [window] }: SportOutlook): number {
  return window ? window.endsAt - window.startsAt : 0;
}

/**
 * Ranks `sports` by verdict, then by the length of their next Go window, then in the given order.
 * Returns null for an empty `sports`.
 */
export function summarizeConditions(
  sports: readonly Sport[],
  input: OutlookInput,
): ConditionsSummary | null {
  const outlooks = sports
    .map((sport) => computeOutlook(sport, input))
    .sort(
      (first, second) =>
        VERDICTS.indexOf(first.verdict) - VERDICTS.indexOf(second.verdict) ||
        getNextWindowDuration(second) - getNextWindowDuration(first),
    );
  const [best, ...others] = outlooks;
  if (!best) return null;

  // The sort is stable, so the better sport wins among windows that start together.
  const [window = null] = outlooks
    .flatMap((outlook) => outlook.windows)
    .sort((first, second) => first.startsAt - second.startsAt);
  return { best, others, window };
}

/** Every sport's outlook, best first. */
export function listOutlooks({ best, others }: ConditionsSummary): SportOutlook[] {
  return [best, ...others];
}
