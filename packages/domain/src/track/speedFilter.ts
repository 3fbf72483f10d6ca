import {
  type Fix,
  getStep,
  hasGoodAccuracy,
  MAX_SAMPLE_INTERVAL_S,
  MAX_SPEED,
  type Step,
} from "./fix";
import { StepWindow } from "./stepWindow";

/** In m/s². Only increases are limited, because a crash stops a rider at once. */
const MAX_ACCELERATION = 4;

/** How long a receiver may stay wrong after a gap or a spike. */
const SETTLING_TIME_MS = 5000;

/**
 * In m/s. Android reports an unknown speed as 0; positions that move faster reveal it. The limit is
 * lower for a receiver that has never measured a speed, so that paddling counts.
 */
const MAX_STATIONARY_SPEED = { withDoppler: 2, withoutDoppler: 0.3 };

/** Net speed over step speed. Below it, the steps are jitter around one position. */
const MIN_STRAIGHTNESS = 0.5;

/** Doppler speed counts for top speed only up to this multiple of the speed between positions. */
const MAX_DOPPLER_RATIO = 1.5;

type Motion = {
  /** In m/s, at the previous fix. The speed changes linearly from there. */
  startSpeed: number;
  /** In m/s. */
  speed: number;
  /** The distance since the previous fix; 0 after a gap. */
  distanceM: number;
  countsForTopSpeed: boolean;
};

export type SpeedEstimate = Motion & {
  durationS: number;
  isAfterGap: boolean;
  /** The measurement was implausible, and `speed` is the last plausible one. */
  isSpike: boolean;
};

/** Estimates speed and distance from fixes in time order, preferring the receiver's Doppler speed. */
export class SpeedFilter {
  private previousFix: Fix | null = null;
  private stepWindow = new StepWindow();
  private lastPlausible: { t: number; speed: number } | null = null;
  private settledAt = Number.NEGATIVE_INFINITY;
  /** Whether the receiver has ever reported a speed above 0. */
  private hasDoppler = false;

  addFix(fix: Fix): SpeedEstimate {
    const { previousFix } = this;
    this.previousFix = fix;
    this.hasDoppler ||= (fix.speed ?? 0) > 0;
    if (!previousFix) return this.restart(fix, false);
    const step = getStep(previousFix, fix);
    if (step.durationS > MAX_SAMPLE_INTERVAL_S) return this.restart(fix, true);

    const dopplerSpeed = this.getDopplerSpeed(fix);
    const measuredSpeed = dopplerSpeed ?? step.speed;
    const isSpike = !this.isPlausible(fix.t, measuredSpeed);
    if (!isSpike) this.stepWindow.addStep(previousFix, fix);
    const motion = isSpike ? this.holdLastSpeed(step) : this.measureMotion(fix, step, dopplerSpeed);
    if (!isSpike) this.lastPlausible = { t: fix.t, speed: measuredSpeed };
    // A receiver whose position jumps can also report a wrong speed that looks plausible.
    if (isSpike || step.speed > MAX_SPEED) this.settledAt = fix.t + SETTLING_TIME_MS;
    return {
      startSpeed: motion.startSpeed,
      speed: motion.speed,
      distanceM: motion.distanceM,
      countsForTopSpeed: motion.countsForTopSpeed && fix.t >= this.settledAt,
      durationS: step.durationS,
      isAfterGap: false,
      isSpike,
    };
  }

  private restart(fix: Fix, isAfterGap: boolean): SpeedEstimate {
    this.stepWindow = new StepWindow();
    if (isAfterGap) this.settledAt = fix.t + SETTLING_TIME_MS;
    const dopplerSpeed = this.getDopplerSpeed(fix);
    const isSpike = dopplerSpeed !== null && dopplerSpeed > MAX_SPEED;
    // An initial 0 may mean "unknown", so it must not limit the next speed.
    this.lastPlausible = dopplerSpeed && !isSpike ? { t: fix.t, speed: dopplerSpeed } : null;
    const speed = this.lastPlausible?.speed ?? 0;
    return {
      startSpeed: speed,
      speed,
      distanceM: 0,
      countsForTopSpeed: false,
      durationS: 0,
      isAfterGap,
      isSpike,
    };
  }

  private getDopplerSpeed(fix: Fix): number | null {
    if (fix.speed === null || !(fix.speed >= 0)) return null;
    return fix.speed === 0 && this.isMovingByPosition(fix) ? null : fix.speed;
  }

  /** Jitter gives long steps but no net displacement; a jump gives displacement in one step. */
  private isMovingByPosition(fix: Fix): boolean {
    if (!hasGoodAccuracy(fix) || !this.stepWindow.hasEnoughSteps()) return false;
    const netSpeed = this.stepWindow.getNetSpeed(fix);
    const medianSpeed = this.stepWindow.getMedianSpeed();
    const limit = MAX_STATIONARY_SPEED[this.hasDoppler ? "withDoppler" : "withoutDoppler"];
    return Math.min(netSpeed, medianSpeed) > limit && netSpeed >= MIN_STRAIGHTNESS * medianSpeed;
  }

  private isPlausible(t: number, speed: number): boolean {
    if (speed > MAX_SPEED) return false;
    if (!this.lastPlausible) return true;
    // At least 1 s, because at higher sample rates noise exceeds real acceleration.
    const elapsedS = Math.max(1, (t - this.lastPlausible.t) / 1000);
    return speed - this.lastPlausible.speed <= MAX_ACCELERATION * elapsedS;
  }

  private holdLastSpeed(step: Step): Motion {
    const speed = this.lastPlausible?.speed ?? 0;
    const distanceM = speed * step.durationS;
    return { startSpeed: speed, speed, distanceM, countsForTopSpeed: false };
  }

  private measureMotion(fix: Fix, step: Step, dopplerSpeed: number | null): Motion {
    if (dopplerSpeed === null) {
      const speed = this.stepWindow.getMedianSpeed();
      // Where a working receiver says 0, moving positions may be the ones that are wrong.
      const isContradicted = this.hasDoppler && fix.speed === 0;
      const countsForTopSpeed = !isContradicted && this.stepWindow.hasEnoughSteps();
      return { startSpeed: speed, speed, distanceM: step.distanceM, countsForTopSpeed };
    }
    const startSpeed = this.lastPlausible?.speed ?? dopplerSpeed;
    return {
      startSpeed,
      speed: dopplerSpeed,
      distanceM: ((startSpeed + dopplerSpeed) / 2) * step.durationS,
      countsForTopSpeed: Math.max(startSpeed, dopplerSpeed) <= MAX_DOPPLER_RATIO * step.speed,
    };
  }
}
