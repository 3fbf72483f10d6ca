import {
  formatDistance,
  formatNumber,
  formatPoints,
  formatSpeed,
  getLandingRate,
  HOUR_MS,
  joinMeasurement,
  type Measurement,
  type RidingTotals,
  type Sport,
  type Units,
  type WindBin,
} from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";

export const METRICS = ["duration", "distance", "topSpeed", "landingRate", "points"] as const;
export type Metric = (typeof METRICS)[number];

export const NO_VALUE = "–";

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "45 min", "12.4 h" or "120 h". */
export function formatRidingTime(durationMs: number): Measurement {
  const hours = durationMs / HOUR_MS;
  return hours < 1
    ? { value: formatNumber(Math.floor(hours * 60)), unit: i18n.t("analytics:unit.minutes") }
    : { value: formatNumber(hours, hours < 100 ? 1 : 0), unit: i18n.t("analytics:unit.hours") };
}

/** "16–19" or "28+". */
export function formatKnotRange({ minKt, maxKt }: WindBin): string {
  return maxKt === null ? `${minKt}+` : `${minKt}–${maxKt}`;
}

export function formatWindBin(bin: WindBin): string {
  return joinMeasurement({ value: formatKnotRange(bin), unit: i18n.t("analytics:unit.knots") });
}

export function getLowerSportName(sport: Sport): string {
  return i18n.t(`sport.${sport}`).toLowerCase();
}

export function describeSessionCount(count: number): string {
  return i18n.t("analytics:count.sessions", { count });
}

export function describeAttemptCount(count: number): string {
  return i18n.t("analytics:count.attempts", { count, formattedCount: formatNumber(count) });
}

/** "142 attempts in 9 sessions". */
export function describeSample(
  totals: Pick<RidingTotals, "attemptCount" | "sessionCount">,
): string {
  return i18n.t("analytics:sample", {
    attempts: describeAttemptCount(totals.attemptCount),
    sessions: describeSessionCount(totals.sessionCount),
  });
}

/** Null for a top speed without GPS and for a landing rate from too few attempts. */
export function getMetricValue(metric: Metric, totals: RidingTotals): number | null {
  switch (metric) {
    case "duration":
      return totals.durationMs;
    case "distance":
      return totals.distanceM;
    case "topSpeed":
      return totals.maxSpeedKmh || null;
    case "landingRate":
      return getLandingRate(totals);
    case "points":
      return totals.points;
  }
}

/** A landing rate of 0% is a result, whereas a sum of zero means that nothing was recorded. */
export function hasMetricValue(metric: Metric, totals: RidingTotals): boolean {
  const value = getMetricValue(metric, totals);
  return value !== null && (value > 0 || metric === "landingRate");
}

export function formatMetric(metric: Metric, value: number | null, units: Units): Measurement {
  if (value === null) return { value: NO_VALUE, unit: "" };
  switch (metric) {
    case "duration":
      return formatRidingTime(value);
    case "distance":
      return formatDistance(value, units);
    case "topSpeed":
      return formatSpeed(value, units);
    case "landingRate":
      return { value: formatPercent(value), unit: "" };
    case "points":
      return { value: formatPoints(value), unit: "" };
  }
}

export function describeMetric(metric: Metric, value: number | null, units: Units): string {
  if (metric === "points" && value !== null) return i18n.t("points", { count: value });
  return joinMeasurement(formatMetric(metric, value, units)).trim();
}
