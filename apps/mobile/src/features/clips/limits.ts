export const MAX_DURATION_S = 60;
export const MAX_SIZE_BYTES = 50_000_000;

/** Rounds as the server does, so a video that a phone's gallery shows as 1:00 is accepted. */
export function isTooLong(durationMs: number): boolean {
  return Math.round(durationMs / 1000) > MAX_DURATION_S;
}
