import type { Conditions, Sport, WindRange } from "../types";
import { getAngleBetween } from "./direction";
import {
  averageHours,
  type ConditionsSnapshot,
  type ForecastHour,
  isSnapshotStale,
  listHoursFrom,
} from "./snapshot";
import { DEFAULT_WIND_RANGES } from "./windRange";

const VERDICT_HOUR_COUNT = 3;
const MAX_GUST_FACTOR = 1.5;
const MARGIN_FRACTION = 0.2;
const DIRECTION_TOLERANCE_DEG = 22.5;
export const MIN_SURF_WAVE_M = 0.5;

/** Best first. */
export const VERDICTS = ["go", "marginal", "noGo", "unknown"] as const;
export type Verdict = (typeof VERDICTS)[number];

const VERDICTS_BY_REASON = {
  inRange: "go",
  enoughSwell: "go",
  anyConditions: "go",
  gusty: "marginal",
  slightlyLight: "marginal",
  slightlyStrong: "marginal",
  slightlySmall: "marginal",
  tooLight: "noGo",
  tooStrong: "noGo",
  tooSmall: "noGo",
  wrongDirection: "noGo",
  noWaveData: "unknown",
  noForecast: "unknown",
  stale: "unknown",
} as const satisfies Record<string, Verdict>;

export type VerdictReason = keyof typeof VERDICTS_BY_REASON;

export type VerdictResult = {
  verdict: Verdict;
  reason: VerdictReason;
  /** The three-hour means and the highest gust; null without a current forecast. */
  mean: Conditions | null;
};

export type VerdictInput = {
  sport: Sport;
  /** Surf and wake ignore it. Without it, kite and wing use their default range. */
  windRange?: WindRange | null;
  snapshot: ConditionsSnapshot | null;
  now: number;
};

/** Bounds are inclusive, so a floating-point error in a mean must not push it across one. */
function isAbove(value: number, bound: number): boolean {
  return value > bound + 1e-9;
}

function getWindReason(mean: Conditions, { minKt, maxKt, goodDirs }: WindRange): VerdictReason {
  const { windKt, gustKt, windDir } = mean;
  if (isAbove(minKt * (1 - MARGIN_FRACTION), windKt)) return "tooLight";
  if (isAbove(windKt, maxKt * (1 + MARGIN_FRACTION))) return "tooStrong";

  const isFarFromWind = (direction: number): boolean =>
    isAbove(getAngleBetween(direction, windDir), DIRECTION_TOLERANCE_DEG);
  if (goodDirs.length > 0 && goodDirs.every(isFarFromWind)) return "wrongDirection";

  if (isAbove(minKt, windKt)) return "slightlyLight";
  if (isAbove(windKt, maxKt)) return "slightlyStrong";
  return isAbove(gustKt, windKt * MAX_GUST_FACTOR) ? "gusty" : "inRange";
}

function getSurfReason({ waveM }: Conditions): VerdictReason {
  if (waveM === null) return "noWaveData";
  if (isAbove(MIN_SURF_WAVE_M * (1 - MARGIN_FRACTION), waveM)) return "tooSmall";
  return isAbove(MIN_SURF_WAVE_M, waveM) ? "slightlySmall" : "enoughSwell";
}

function getReason(sport: Sport, mean: Conditions, windRange?: WindRange | null): VerdictReason {
  if (sport === "wake") return "anyConditions";
  if (sport === "surf") return getSurfReason(mean);
  return getWindReason(mean, windRange ?? DEFAULT_WIND_RANGES[sport]);
}

function createResult(reason: VerdictReason, mean: Conditions | null): VerdictResult {
  return { verdict: VERDICTS_BY_REASON[reason], reason, mean };
}

/** Returns the verdict of the three hours from `time`, whatever the age of `hours`. */
export function computeVerdictAt(
  { sport, windRange }: Pick<VerdictInput, "sport" | "windRange">,
  hours: readonly ForecastHour[],
  time: number,
): VerdictResult {
  const nextHours = listHoursFrom(hours, time, VERDICT_HOUR_COUNT);
  if (nextHours.length === 0) return createResult("noForecast", null);
  const mean = averageHours(nextHours);
  return createResult(getReason(sport, mean, windRange), mean);
}

/** Returns the verdict of the current hour and the two after it. */
export function computeVerdict(input: VerdictInput): VerdictResult {
  const { snapshot, now } = input;
  if (!snapshot) return createResult("noForecast", null);
  if (isSnapshotStale(snapshot, now)) return createResult("stale", null);
  return computeVerdictAt(input, snapshot.hours, now);
}
