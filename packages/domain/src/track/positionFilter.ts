import type { Position } from "../types";
import { type Fix, getStep, KMH_PER_MPS, MAX_SAMPLE_INTERVAL_S } from "./fix";
import type { SpeedEstimate } from "./speedFilter";

/** A position that passed the filter, with the filtered speed. */
export type RoutePoint = Position & { t: number; speedKmh: number };

/** In m/s. The fastest straight line across a gap, unless the rider was faster at either end. */
const MAX_GAP_SPEED = 15;

/** A fix may lie this far beyond the distance that the speed explains. */
const POSITION_TOLERANCE_M = 25;

/** When consecutive fixes disagree with the route beyond both limits, the route was wrong. */
const MAX_OUTLIER_COUNT = 8;
const MAX_OUTLIER_DURATION_S = 8;

export type PositionEstimate = {
  routePoint: RoutePoint;
  /**
   * `continues`: the rider moved here from the previous route point. `restarts`: the route jumps.
   * `replaces`: the previous point was a lone fix that nothing confirmed, such as a cached one.
   */
  link: "continues" | "restarts" | "replaces";
};

/** Drops the positions that the rider cannot have reached. */
export class PositionFilter {
  lastRoutePoint: RoutePoint | null = null;
  /** Whether two fixes have agreed with each other yet. */
  private isConfirmed = false;
  private outlierCount = 0;
  private distanceSinceLastM = 0;
  private hasGapSinceLast = false;

  /** Returns null for an outlier. */
  addFix(fix: Fix, estimate: SpeedEstimate): PositionEstimate | null {
    this.distanceSinceLastM += estimate.distanceM;
    this.hasGapSinceLast ||= estimate.isAfterGap;
    const link = estimate.isSpike ? null : this.findLink(fix, estimate);
    if (!link) return null;

    const { t, lat, lon } = fix;
    this.lastRoutePoint = { t, lat, lon, speedKmh: estimate.speed * KMH_PER_MPS };
    this.isConfirmed ||= link === "continues";
    this.outlierCount = 0;
    this.distanceSinceLastM = 0;
    this.hasGapSinceLast = false;
    return { routePoint: this.lastRoutePoint, link };
  }

  private findLink(fix: Fix, estimate: SpeedEstimate): PositionEstimate["link"] | null {
    const last = this.lastRoutePoint;
    if (!last) return "restarts";

    const step = getStep(last, fix);
    const isReachable = this.hasGapSinceLast
      ? step.speed <= Math.max(MAX_GAP_SPEED, last.speedKmh / KMH_PER_MPS, estimate.speed)
      : step.distanceM <= this.distanceSinceLastM + POSITION_TOLERANCE_M;
    if (!this.isConfirmed) {
      return isReachable && step.durationS <= MAX_SAMPLE_INTERVAL_S ? "continues" : "replaces";
    }
    if (isReachable) return "continues";
    this.outlierCount += 1;
    const isRouteWrong =
      this.outlierCount > MAX_OUTLIER_COUNT && step.durationS > MAX_OUTLIER_DURATION_S;
    return isRouteWrong ? "restarts" : null;
  }
}
