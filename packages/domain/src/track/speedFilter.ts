import {
  type Fix,
  getStep,
  hasGoodAccuracy,
  MAX_SAMPLE_INTERVAL_S,
  MAX_SPEED,
  type Step,
} from "./fix";
import { getDistanceM } from "./position";
import { StepWindow, type WindowMotion } from "./stepWindow";

/** In m/s². Only increases are limited, because a crash stops a rider at once. */
const MAX_ACCELERATION = 4;

/** How long a receiver may stay wrong after a gap or a spike. */
const SETTLING_TIME_MS = 5000;

/** In m/s. Android reports an unknown speed as 0; positions that move faster reveal it. */
const MIN_SPEED_AGAINST_DOPPLER = 2;

/** In m/s. Low enough for paddling. */
const MIN_MOVING_SPEED = 0.3;

/** The positions of a rider at rest stay within this distance, or within their accuracy. */
const JITTER_RADIUS_M = 5;

/**
 * Net speed over median step speed. Below `moving`, the steps are jitter around one position.
 * Below `topSpeed`, noise or a displaced fix may have lengthened them.
 */
const MIN_STRAIGHTNESS = { moving: 0.5, topSpeed: 0.9 };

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

function isStraight(motion: WindowMotion, minStraightness: number): boolean {
  return motion.hasEnoughSteps && motion.netSpeed >= minStraightness * motion.medianSpeed;
}

function isMoving(fix: Fix, motion: WindowMotion, minSpeed: number): boolean {
  return (
    hasGoodAccuracy(fix) &&
    Math.min(motion.netSpeed, motion.medianSpeed) > minSpeed &&
    isStraight(motion, MIN_STRAIGHTNESS.moving)
  );
}

/** Estimates speed and distance from fixes in time order, preferring the receiver's Doppler speed. */
export class SpeedFilter {
  private previousFix: Fix | null = null;
  private stepWindow = new StepWindow();
  private lastPlausible: { t: number; speed: number } | null = null;
  private settledAt = Number.NEGATIVE_INFINITY;
  /** Whether the receiver has ever reported a speed above 0. Until then, 0 means "unknown". */
  private hasDoppler = false;
  /** The fix up to which distance has been counted. */
  private lastCountedFix: Fix | null = null;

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
    if (!isSpike) this.stepWindow.addStep(previousFix, fix, step);
    const motion = isSpike ? this.holdLastSpeed(step) : this.measureMotion(fix, step, dopplerSpeed);
    if (isSpike || dopplerSpeed !== null || motion.distanceM > 0) this.lastCountedFix = fix;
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
    this.lastCountedFix = fix;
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
    if (!this.hasDoppler || fix.speed === null || !(fix.speed >= 0)) return null;
    if (fix.speed > 0) return fix.speed;
    return isMoving(fix, this.stepWindow.getMotion(fix), MIN_SPEED_AGAINST_DOPPLER) ? null : 0;
  }

  private isPlausible(t: number, speed: number): boolean {
    if (speed > MAX_SPEED) return false;
    if (!this.lastPlausible) return true;
    const elapsedS = (t - this.lastPlausible.t) / 1000;
    return speed - this.lastPlausible.speed <= MAX_ACCELERATION * elapsedS;
  }

  private holdLastSpeed(step: Step): Motion {
    const speed = this.lastPlausible?.speed ?? 0;
    const distanceM = speed * step.durationS;
    return { startSpeed: speed, speed, distanceM, countsForTopSpeed: false };
  }

  private measureMotion(fix: Fix, step: Step, dopplerSpeed: number | null): Motion {
    if (dopplerSpeed === null) return this.measureMotionByPosition(fix);
    const startSpeed = this.lastPlausible?.speed ?? dopplerSpeed;
    return {
      startSpeed,
      speed: dopplerSpeed,
      distanceM: ((startSpeed + dopplerSpeed) / 2) * step.durationS,
      countsForTopSpeed: Math.max(startSpeed, dopplerSpeed) <= MAX_DOPPLER_RATIO * step.speed,
    };
  }

  private measureMotionByPosition(fix: Fix): Motion {
    const motion = this.stepWindow.getMotion(fix);
    // Jitter adds no distance. Slow progress adds it on leaving the jitter's radius.
    const displacementM = getDistanceM(this.lastCountedFix ?? fix, fix);
    const isProgress =
      displacementM > Math.max(JITTER_RADIUS_M, fix.accuracyM ?? 0) ||
      isMoving(fix, motion, MIN_MOVING_SPEED);
    // Where a working receiver says 0, moving positions may be the ones that are wrong.
    const isContradicted = this.hasDoppler && fix.speed === 0;
    return {
      startSpeed: motion.medianSpeed,
      speed: motion.medianSpeed,
      distanceM: isProgress ? displacementM : 0,
      countsForTopSpeed:
        !isContradicted &&
        motion.startedAt >= this.settledAt &&
        isStraight(motion, MIN_STRAIGHTNESS.topSpeed),
    };
  }
}
