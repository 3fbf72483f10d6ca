import type { Position, TrackPoint, TrackStats } from "../types";
import { hasGoodAccuracy, isUsableFix, KMH_PER_MPS, MAX_SAMPLE_INTERVAL_S } from "./fix";
import { GapBridge } from "./gapBridge";
import { isValidHeartRate, MAX_HEART_RATE_AGE_MS } from "./heartRate";
import { hasValidPosition } from "./position";
import { type PositionEstimate, PositionFilter } from "./positionFilter";
import { SpeedFilter } from "./speedFilter";
import { TopSpeedTracker } from "./topSpeed";

/** An attempt gets no pin from a fix that is further from it in time. */
export const MAX_PIN_AGE_MS = 15_000;

/**
 * A faster receiver is filtered at about 1 Hz. Between closer fixes, noise exceeds real motion,
 * and a spike can pass the acceleration limit in small steps.
 */
const MIN_FIX_INTERVAL_MS = 900;

export type GpsQuality = "searching" | "weak" | "good";

/** The present values for a live screen. Each is null when its source has gone silent. */
export type LiveReading = {
  speedKmh: number | null;
  hr: number | null;
  position: Position | null;
  gpsQuality: GpsQuality;
};

/** Computes a track's statistics one point at a time, in constant time and memory per point. */
export class TrackAccumulator {
  private readonly speedFilter = new SpeedFilter();
  private readonly positionFilter = new PositionFilter();
  private readonly topSpeedTracker = new TopSpeedTracker();
  private readonly gapBridge = new GapBridge();
  private distanceM = 0;
  private heartRateSum = 0;
  private heartRateCount = 0;
  private lastHeartRate: { t: number; hr: number } | null = null;
  private lastSpeed: { t: number; speed: number } | null = null;
  private lastSignal: TrackPoint | null = null;

  /**
   * Returns what `point` adds to the route, or null. A position that is not later than the
   * previous one is ignored.
   */
  addPoint(point: TrackPoint): PositionEstimate | null {
    const { t, hr } = point;
    if (isValidHeartRate(hr)) {
      this.heartRateSum += hr;
      this.heartRateCount += 1;
      this.lastHeartRate = { t, hr };
    }
    if (!hasValidPosition(point) || (this.lastSignal && t <= this.lastSignal.t)) return null;
    this.lastSignal = point;
    if (!isUsableFix(point)) return null;
    if (this.lastSpeed && t - this.lastSpeed.t < MIN_FIX_INTERVAL_MS) return null;

    const speedEstimate = this.speedFilter.addFix(point);
    const positionEstimate = this.positionFilter.addFix(point, speedEstimate);
    this.topSpeedTracker.addEstimate(speedEstimate);
    this.distanceM += speedEstimate.distanceM;
    this.distanceM += this.gapBridge.addFix(point, speedEstimate, positionEstimate);
    this.lastSpeed = { t, speed: speedEstimate.speed };
    return positionEstimate;
  }

  getStats(): TrackStats {
    return {
      distanceM: this.distanceM,
      maxSpeedKmh: this.topSpeedTracker.topSpeed * KMH_PER_MPS,
      avgHr: this.heartRateCount ? Math.round(this.heartRateSum / this.heartRateCount) : null,
    };
  }

  getLiveReading(now: number): LiveReading {
    const speed = getIfRecent(this.lastSpeed, now, MAX_SAMPLE_INTERVAL_S * 1000);
    const signal = getIfRecent(this.lastSignal, now, MAX_SAMPLE_INTERVAL_S * 1000);
    const routePoint = getIfRecent(this.positionFilter.lastRoutePoint, now, MAX_PIN_AGE_MS);
    return {
      speedKmh: speed && speed.speed * KMH_PER_MPS,
      hr: getIfRecent(this.lastHeartRate, now, MAX_HEART_RATE_AGE_MS)?.hr ?? null,
      position: routePoint && { lat: routePoint.lat, lon: routePoint.lon },
      gpsQuality: getGpsQuality(signal),
    };
  }
}

function getIfRecent<Value extends { t: number }>(
  value: Value | null,
  now: number,
  maxAgeMs: number,
): Value | null {
  return value && now - value.t <= maxAgeMs ? value : null;
}

function getGpsQuality(signal: TrackPoint | null): GpsQuality {
  if (!signal) return "searching";
  return hasGoodAccuracy(signal) ? "good" : "weak";
}
