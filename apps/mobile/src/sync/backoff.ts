const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter spreads phones that failed at the same time. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return Math.round(delayMs * (0.75 + Math.random() / 4));
}
