import type { SpeedEstimate } from "./speedFilter";

const WINDOW_S = 2;

/** Tolerates timestamps that make two 1 s samples add up to slightly less than the window. */
const WINDOW_TOLERANCE_S = 0.05;

/** The mean speed over the last `durationS` of the interval that `estimate` covers. */
function getFinalMeanSpeed(estimate: SpeedEstimate, durationS: number): number {
  const acceleration = (estimate.speed - estimate.startSpeed) / estimate.durationS;
  return estimate.speed - (acceleration * durationS) / 2;
}

/** The best time-weighted mean speed over 2 s of consecutive trusted estimates. */
export class TopSpeedTracker {
  /** In m/s. */
  topSpeed = 0;
  /** Newest first. */
  private window: SpeedEstimate[] = [];

  addEstimate(estimate: SpeedEstimate): void {
    const candidates = estimate.countsForTopSpeed ? [estimate, ...this.window] : [];
    this.window = [];
    let coveredS = 0;
    let distanceM = 0;
    for (const candidate of candidates) {
      const durationS = Math.min(candidate.durationS, WINDOW_S - coveredS);
      coveredS += durationS;
      distanceM += getFinalMeanSpeed(candidate, durationS) * durationS;
      this.window.push(candidate);
      if (coveredS >= WINDOW_S - WINDOW_TOLERANCE_S) {
        this.topSpeed = Math.max(this.topSpeed, distanceM / coveredS);
        return;
      }
    }
  }
}
