import type { Position } from "../types";
import { type Fix, getStep, KMH_PER_MPS, MAX_SAMPLE_INTERVAL_S } from "./fix";
import type { SpeedEstimate } from "./speedFilter";

/** A position that passed the filter, with the filtered speed. */
export type RoutePoint = Position & { t: number; speedKmh: number };

/** In m/s. The fastest straight line across a gap, unless the rider was faster at either end. */
const MAX_GAP_SPEED = 15;

/** A fix may lie this far beyond the distance that the speed explains. */
const POSITION_TOLERANCE_M = 25;

/** After this many consecutive fixes that disagree with the route, the route was the wrong one. */
const MAX_OUTLIER_COUNT = 8;

export type PositionEstimate = {
  routePoint: RoutePoint;
  /** The straight line across the gap that this fix ends, or 0. */
  gapDistanceM: number;
  /** The previous route point was a lone fix that nothing confirmed, such as a cached one. */
  replacesPrevious: boolean;
};

/** Drops the positions that the rider cannot have reached, and bridges gaps. */
export class PositionFilter {
  lastRoutePoint: RoutePoint | null = null;
  /** Whether two fixes have agreed with each other yet. */
  private isConfirmed = false;
  private outlierCount = 0;
  private distanceSinceLastM = 0;
  private isGapOpen = false;

  /** Returns null for an outlier. */
  addFix(fix: Fix, estimate: SpeedEstimate): PositionEstimate | null {
    this.distanceSinceLastM += estimate.distanceM;
    this.isGapOpen ||= estimate.durationS === 0;
    if (estimate.isSpike) return null;

    const last = this.lastRoutePoint;
    if (!last) return this.acceptFix(fix, estimate, 0, false);

    const step = getStep(last, fix);
    const isReachable = this.isGapOpen
      ? step.speed <= Math.max(MAX_GAP_SPEED, last.speedKmh / KMH_PER_MPS, estimate.speed)
      : step.distanceM <= this.distanceSinceLastM + POSITION_TOLERANCE_M;

    if (!this.isConfirmed) {
      this.isConfirmed = isReachable && step.durationS <= MAX_SAMPLE_INTERVAL_S;
      return this.acceptFix(fix, estimate, 0, !this.isConfirmed);
    }
    if (isReachable) {
      const gapDistanceM = this.isGapOpen
        ? Math.max(0, step.distanceM - this.distanceSinceLastM)
        : 0;
      return this.acceptFix(fix, estimate, gapDistanceM, false);
    }
    this.outlierCount += 1;
    return this.outlierCount > MAX_OUTLIER_COUNT ? this.acceptFix(fix, estimate, 0, false) : null;
  }

  private acceptFix(
    { t, lat, lon }: Fix,
    { speed }: SpeedEstimate,
    gapDistanceM: number,
    replacesPrevious: boolean,
  ): PositionEstimate {
    this.lastRoutePoint = { t, lat, lon, speedKmh: speed * KMH_PER_MPS };
    this.outlierCount = 0;
    this.distanceSinceLastM = 0;
    this.isGapOpen = false;
    return { routePoint: this.lastRoutePoint, gapDistanceM, replacesPrevious };
  }
}
