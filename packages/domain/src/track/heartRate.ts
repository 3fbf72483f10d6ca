import type { TrackPoint } from "../types";

const MIN_HEART_RATE = 30;
const MAX_HEART_RATE = 230;

/** How long a reading stands for the current heart rate. */
export const MAX_HEART_RATE_AGE_MS = 5000;

/** Without a fix for this long, heart rate is stored in points of its own. */
const FIX_TIMEOUT_MS = 3000;
const MIN_POINT_INTERVAL_MS = 1000;

/** A value outside 30-230 bpm is a sensor dropout. */
export function isValidHeartRate(hr: number | null): hr is number {
  return hr !== null && hr >= MIN_HEART_RATE && hr <= MAX_HEART_RATE;
}

/** Joins the streams of a GPS receiver and a heart-rate sensor into track points. */
export class HeartRateMerger {
  private reading: { t: number; hr: number } | null = null;
  private lastFixAt = Number.NEGATIVE_INFINITY;
  private lastPointAt = Number.NEGATIVE_INFINITY;

  /** Returns a point without a position when no fix is arriving to carry the reading. */
  addReading(t: number, hr: number): TrackPoint | null {
    if (!isValidHeartRate(hr)) return null;
    this.reading = { t, hr };
    if (t - this.lastFixAt < FIX_TIMEOUT_MS) return null;
    if (t - this.lastPointAt < MIN_POINT_INTERVAL_MS) return null;
    this.lastPointAt = t;
    return { t, lat: null, lon: null, speed: null, accuracyM: null, hr };
  }

  /** Returns `fix` with the reading taken at about the same time, if there is one. */
  addFix(fix: Omit<TrackPoint, "hr">): TrackPoint {
    this.lastFixAt = Math.max(this.lastFixAt, fix.t);
    const { reading } = this;
    const isCurrent = reading && Math.abs(fix.t - reading.t) <= MAX_HEART_RATE_AGE_MS;
    return { ...fix, hr: isCurrent ? reading.hr : null };
  }
}
