import { type Fix, getStep, MAX_SPEED, type Step } from "./fix";

/** Five steps at 1 Hz. Sparse fixes keep fewer, so that a short run is not averaged away. */
const DURATION_MS = 4500;
const MIN_STEP_COUNT = 3;

export type WindowMotion = {
  startedAt: number;
  /** In m/s. The median of the steps, which ignores a jump. */
  medianSpeed: number;
  /** In m/s, along the straight line across the window, which ignores jitter. */
  netSpeed: number;
  hasEnoughSteps: boolean;
};

/** The latest steps between positions, from which a speed is derived without Doppler. */
export class StepWindow {
  /** Oldest first. */
  private readonly steps: { from: Fix; speed: number }[] = [];

  /** Ignores a step that is faster than any rider. */
  addStep(from: Fix, to: Fix, { speed }: Step): void {
    if (speed > MAX_SPEED) return;
    const { steps } = this;
    steps.push({ from, speed });
    while (steps.length > MIN_STEP_COUNT && steps[1] && to.t - steps[1].from.t >= DURATION_MS) {
      steps.shift();
    }
  }

  /** From the window's first position to `fix`. */
  getMotion(fix: Fix): WindowMotion {
    const start = this.steps[0]?.from;
    const speeds = this.steps.map(({ speed }) => speed).sort((a, b) => a - b);
    return {
      startedAt: (start ?? fix).t,
      medianSpeed: speeds[Math.floor((speeds.length - 1) / 2)] ?? 0,
      netSpeed: start ? getStep(start, fix).speed : 0,
      hasEnoughSteps: speeds.length >= MIN_STEP_COUNT,
    };
  }
}
