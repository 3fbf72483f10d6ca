import {
  type Fix,
  getStep,
  hasGoodAccuracy,
  MAX_SAMPLE_INTERVAL_S,
  MAX_SPEED,
  type Step,
} from "./fix";

/** In m/s². Only increases are limited, because a crash stops a rider at once. */
const MAX_ACCELERATION = 4;

/** How long a receiver may stay wrong after a gap or a spike. */
const SETTLING_TIME_MS = 5000;

const MEDIAN_STEP_COUNT = 5;
const MIN_MEDIAN_STEP_COUNT = 3;

/** In m/s. Android reports an unknown speed as 0; positions that move faster reveal it. */
const MAX_STATIONARY_SPEED = 2;

/** Doppler speed counts for top speed only up to this multiple of the speed between positions. */
const MAX_DOPPLER_RATIO = 1.5;

type Motion = {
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

function getLowerMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Estimates speed and distance from fixes in time order, preferring the receiver's Doppler speed. */
export class SpeedFilter {
  /** The latest fixes since the last gap, oldest first. */
  private recentFixes: Fix[] = [];
  private recentStepSpeeds: number[] = [];
  private lastPlausible: { t: number; speed: number } | null = null;
  private settledAt = Number.NEGATIVE_INFINITY;

  addFix(fix: Fix): SpeedEstimate {
    const previousFix = this.recentFixes.at(-1);
    const step = previousFix ? getStep(previousFix, fix) : null;
    if (!step || step.durationS > MAX_SAMPLE_INTERVAL_S) return this.restart(fix, step !== null);

    this.recentFixes = [...this.recentFixes.slice(-MEDIAN_STEP_COUNT), fix];
    const dopplerSpeed = this.getDopplerSpeed(fix);
    const measuredSpeed = dopplerSpeed ?? step.speed;
    const isSpike = !this.isPlausible(fix.t, measuredSpeed);
    const motion = isSpike ? this.holdLastSpeed(step) : this.measureMotion(step, dopplerSpeed);
    if (isSpike) this.settledAt = fix.t + SETTLING_TIME_MS;
    else this.lastPlausible = { t: fix.t, speed: measuredSpeed };
    return {
      speed: motion.speed,
      distanceM: motion.distanceM,
      countsForTopSpeed: motion.countsForTopSpeed && fix.t >= this.settledAt,
      durationS: step.durationS,
      isAfterGap: false,
      isSpike,
    };
  }

  private restart(fix: Fix, isAfterGap: boolean): SpeedEstimate {
    this.recentFixes = [fix];
    this.recentStepSpeeds = [];
    if (isAfterGap) this.settledAt = fix.t + SETTLING_TIME_MS;
    const speed = this.getDopplerSpeed(fix);
    const isSpike = speed !== null && speed > MAX_SPEED;
    // An initial 0 may mean "unknown", so it must not limit the next speed.
    this.lastPlausible = speed && !isSpike ? { t: fix.t, speed } : null;
    return {
      speed: this.lastPlausible?.speed ?? 0,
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
    const [oldestFix] = this.recentFixes;
    if (!oldestFix || !hasGoodAccuracy(fix)) return false;
    if (this.recentStepSpeeds.length < MIN_MEDIAN_STEP_COUNT) return false;
    const netSpeed = getStep(oldestFix, fix).speed;
    const medianSpeed = getLowerMedian(this.recentStepSpeeds);
    return Math.min(netSpeed, medianSpeed) > MAX_STATIONARY_SPEED;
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
    return { speed, distanceM: speed * step.durationS, countsForTopSpeed: false };
  }

  private measureMotion(step: Step, dopplerSpeed: number | null): Motion {
    if (step.speed <= MAX_SPEED) {
      this.recentStepSpeeds = [...this.recentStepSpeeds.slice(1 - MEDIAN_STEP_COUNT), step.speed];
    }
    if (dopplerSpeed === null) {
      return {
        speed: getLowerMedian(this.recentStepSpeeds),
        distanceM: step.distanceM,
        countsForTopSpeed: this.recentStepSpeeds.length >= MIN_MEDIAN_STEP_COUNT,
      };
    }
    const meanSpeed = ((this.lastPlausible?.speed ?? dopplerSpeed) + dopplerSpeed) / 2;
    return {
      speed: dopplerSpeed,
      distanceM: meanSpeed * step.durationS,
      countsForTopSpeed: dopplerSpeed <= MAX_DOPPLER_RATIO * step.speed,
    };
  }
}
