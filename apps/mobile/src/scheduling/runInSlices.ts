import type { Computation } from "@spindrift/domain";

/** Half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;
const IDLE_TIMEOUT_MS = 50;

/** Prefers an idle callback, because Android suspends timers while the app is in the background. */
function waitForIdleThread(): Promise<unknown> {
  return new Promise((resolve) =>
    typeof requestIdleCallback === "function"
      ? requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS })
      : setTimeout(resolve),
  );
}

/**
 * Runs `computation`, and lets input and rendering run between its slices. Call it outside a
 * transaction, which would hold the database's queue meanwhile.
 */
export async function runInSlices<Result>(computation: Computation<Result>): Promise<Result> {
  let deadline = performance.now() + SLICE_DURATION_MS;
  let state = computation.next();
  while (!state.done) {
    if (performance.now() >= deadline) {
      await waitForIdleThread();
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    state = computation.next();
  }
  return state.value;
}
