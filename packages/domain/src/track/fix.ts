import type { Position, TrackPoint } from "../types";
import { getDistanceM, hasValidPosition } from "./position";

/** A track point with a position that is accurate enough to use. */
export type Fix = TrackPoint & Position;

/** The movement between two fixes. */
export type Step = { distanceM: number; durationS: number; speed: number };

export const KMH_PER_MPS = 3.6;

/** A longer interval is a loss of signal. Some watches sample as slowly as every 9 s. */
export const MAX_SAMPLE_INTERVAL_S = 10;

/** In m/s. The fastest real runs pass 25 m/s. */
export const MAX_SPEED = 35;

const MAX_ACCURACY_M = 50;
const MAX_GOOD_ACCURACY_M = 15;

export function isUsableFix(point: TrackPoint): point is Fix {
  return hasValidPosition(point) && (point.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

export function hasGoodAccuracy(point: TrackPoint): boolean {
  return (point.accuracyM ?? 0) <= MAX_GOOD_ACCURACY_M;
}

export function getStep(from: Position & { t: number }, to: Position & { t: number }): Step {
  const distanceM = getDistanceM(from, to);
  const durationS = (to.t - from.t) / 1000;
  return { distanceM, durationS, speed: distanceM / durationS };
}
