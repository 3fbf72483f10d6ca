import { HOUR_MS } from "../time";

// The server refuses a session above any of these.
export const MAX_ATTEMPT_COUNT = 2000;
export const MAX_POINT_COUNT = 100_000;
export const MAX_SESSION_DURATION_MS = 48 * HOUR_MS;
