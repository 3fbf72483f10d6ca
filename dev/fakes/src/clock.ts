import type { Clock } from "@spindrift/mobile/src/services/services";

export type FakeClock = Clock & {
  advance: (durationMs: number) => void;
  /** Jumps to `time` (epoch milliseconds) and keeps running from there. */
  setTime: (time: number) => void;
  getOffsetMs: () => number;
};

/** The system clock plus an offset. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advance: (durationMs) => {
      offsetMs += durationMs;
    },
    setTime: (time) => {
      offsetMs = time - Date.now();
    },
    getOffsetMs: () => offsetMs,
  };
}
