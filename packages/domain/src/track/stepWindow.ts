import { type Fix, getStep, MAX_SPEED } from "./fix";

/** The window spans both, so that its median ignores one displaced fix at any sample rate. */
const STEP_COUNT = 5;
const DURATION_MS = 5000;

const MIN_STEP_COUNT = 3;
const MIN_DURATION_MS = 3000;

type TimedStep = { from: Fix; to: Fix; speed: number };

/** The latest steps between positions, from which a speed is derived without Doppler. */
export class StepWindow {
  /** Oldest first. */
  private steps: TimedStep[] = [];

  /** Ignores a step that is faster than any rider. */
  addStep(from: Fix, to: Fix): void {
    const { speed } = getStep(from, to);
    if (speed > MAX_SPEED) return;
    this.steps = [...this.steps, { from, to, speed }].filter(
      (step, index, steps) => steps.length - index <= STEP_COUNT || to.t - step.to.t < DURATION_MS,
    );
  }

  /** In m/s. The lower of the two middle values for an even number of steps. */
  getMedianSpeed(): number {
    const speeds = this.steps.map(({ speed }) => speed).sort((a, b) => a - b);
    return speeds[Math.floor((speeds.length - 1) / 2)] ?? 0;
  }

  /** In m/s, along the straight line from the window's first position to `fix`. */
  getNetSpeed(fix: Fix): number {
    return this.steps[0] ? getStep(this.steps[0].from, fix).speed : 0;
  }

  hasEnoughSteps(): boolean {
    const durationMs = this.steps.reduce((sum, { from, to }) => sum + to.t - from.t, 0);
    return this.steps.length >= MIN_STEP_COUNT && durationMs >= MIN_DURATION_MS;
  }
}
