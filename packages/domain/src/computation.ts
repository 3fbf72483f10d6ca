/**
 * Long work that yields every few milliseconds, so that its caller can pause it to keep the
 * JavaScript thread responsive.
 */
export type Computation<Result> = Generator<void, Result, void>;

/** Runs `computation` without pausing. */
export function runAtOnce<Result>(computation: Computation<Result>): Result {
  let state = computation.next();
  while (!state.done) state = computation.next();
  return state.value;
}
