import {
  computeOutlook,
  type GoWindow,
  type OutlookHour,
  type SportOutlook,
} from "../conditions/outlook";
import { averageHours, type ConditionsSnapshot } from "../conditions/snapshot";
import { findNearby } from "../conditions/travel";
import { isWindSport } from "../conditions/windRange";
import { HOUR_MS } from "../time";
import type { Conditions, Sport, Spot } from "../types";
import {
  compareSpots,
  compareWinds,
  isWindInBin,
  type LandingComparison,
  type RatedGroup,
  type WindBin,
} from "./comparison";
import type { HistoryEntry } from "./history";

const MAX_WINDOW_COUNT = 4;
const MIN_MATCHED_HOUR_COUNT = 2;

export type RatedWindow = GoWindow & {
  mean: Conditions;
  /** The rider's record in the window's mean wind; null for surf, wake and a thin sample. */
  windGroup: RatedGroup<WindBin> | null;
  /** True when every hour has the wind in which the rider lands most. */
  isBestWind: boolean;
};

export type SpotForecast = { spot: Spot; snapshot: ConditionsSnapshot | null };

export type SpotWindow = RatedWindow & SpotForecast;

export function findWindGroup(
  winds: LandingComparison<WindBin> | null,
  windKt: number,
): RatedGroup<WindBin> | null {
  const group = winds?.groups.find(({ key }) => isWindInBin(windKt, key));
  return group && group.rate !== null ? { ...group, rate: group.rate } : null;
}

function findLongestRun(hours: readonly OutlookHour[], bin: WindBin): OutlookHour[] {
  let longestRun: OutlookHour[] = [];
  let run: OutlookHour[] = [];
  for (const hour of hours) {
    run = isWindInBin(hour.windKt, bin) ? [...run, hour] : [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return longestRun;
}

/** Best first: the rider's best wind, the landing rate, the length, then the earliest. */
function compareWindows(first: RatedWindow, second: RatedWindow): number {
  return (
    Number(second.isBestWind) - Number(first.isBestWind) ||
    (second.windGroup?.rate ?? 0) - (first.windGroup?.rate ?? 0) ||
    second.endsAt - second.startsAt - (first.endsAt - first.startsAt) ||
    first.startsAt - second.startsAt
  );
}

/** The Go windows of `outlook` in time order, each narrowed to two or more hours of the best wind. */
function rateWindows(
  outlook: SportOutlook,
  winds: LandingComparison<WindBin> | null,
): RatedWindow[] {
  return outlook.windows.map((window) => {
    const goHours = outlook.hours.filter(
      ({ time }) => time >= window.startsAt && time < window.endsAt,
    );
    const run = winds?.leader ? findLongestRun(goHours, winds.leader.key) : [];
    const isBestWind = run.length >= MIN_MATCHED_HOUR_COUNT;
    const hours = isBestWind ? run : goHours;
    const startsAt = hours[0]?.time ?? window.startsAt;
    const mean = averageHours(hours);
    return {
      sport: window.sport,
      startsAt,
      endsAt: startsAt + hours.length * HOUR_MS,
      mean,
      windGroup: findWindGroup(winds, mean.windKt),
      isBestWind,
    };
  });
}

/** The best Go window of the first day that has one; null without a Go window. */
export function findBestDayWindow(
  outlook: SportOutlook,
  winds: LandingComparison<WindBin> | null,
): RatedWindow | null {
  const windows = rateWindows(outlook, winds);
  const [firstWindow] = windows;
  if (!firstWindow) return null;
  const dusk = outlook.hours.find(
    ({ time, isDaylight }) => time >= firstWindow.endsAt && !isDaylight,
  );
  const dayWindows = windows.filter(({ startsAt }) => !dusk || startsAt < dusk.time);
  return dayWindows.sort(compareWindows)[0] ?? firstWindow;
}

/** Spots within 10 km of each other share their weather. */
function isSameWindow(first: SpotWindow, second: SpotWindow): boolean {
  return (
    first.sport === second.sport &&
    first.startsAt < second.endsAt &&
    second.startsAt < first.endsAt &&
    findNearby([first.spot], second.spot) !== null
  );
}

type BestWindowsInput = {
  history: readonly HistoryEntry[];
  forecasts: readonly SpotForecast[];
  sports: readonly Sport[];
  now: number;
};

/**
 * Of one sport's overlapping windows at neighbouring spots, only the best is returned.
 * Wake is Go in any weather, so its windows count only when it is the only one of `sports`.
 */
export function findBestWindows({
  history,
  forecasts,
  sports,
  now,
}: BestWindowsInput): SpotWindow[] {
  const { groups } = compareSpots(
    history,
    forecasts.map(({ spot }) => spot),
  );
  const spotRates = new Map(groups.map(({ key, rate }) => [key.id, rate]));
  const getSpotRate = ({ spot }: SpotWindow): number => spotRates.get(spot.id) ?? 0;
  const windows = sports
    .filter((sport) => sport !== "wake" || sports.length === 1)
    .flatMap((sport) => {
      const winds = isWindSport(sport) ? compareWinds(history, sport) : null;
      return forecasts.flatMap(({ spot, snapshot }) =>
        rateWindows(computeOutlook(sport, { spot, snapshot, now }), winds).map((window) => ({
          ...window,
          spot,
          snapshot,
        })),
      );
    })
    .sort(
      (first, second) => compareWindows(first, second) || getSpotRate(second) - getSpotRate(first),
    );

  const bestWindows: SpotWindow[] = [];
  for (const window of windows) {
    if (!bestWindows.some((better) => isSameWindow(better, window))) bestWindows.push(window);
  }
  return bestWindows.slice(0, MAX_WINDOW_COUNT);
}
