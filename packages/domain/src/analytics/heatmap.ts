import {
  type Fix,
  getStep,
  hasGoodAccuracy,
  isUsableFix,
  MAX_SAMPLE_INTERVAL_S,
} from "../track/fix";
import {
  type Bounds,
  getBounds,
  getDistanceM,
  getMetresPerLonDegree,
  METRES_PER_DEGREE,
} from "../track/position";
import { thinTrack } from "../track/thinning";
import type { Position, TrackPoint } from "../types";
import type { HistoryEntry } from "./history";

export const MAX_HEATMAP_TRACK_COUNT = 5;
export const MIN_HEATMAP_SAMPLE_COUNT = 10;
const MIN_PEAK_SAMPLE_COUNT = 3;
const MAX_TRACK_SAMPLE_COUNT = 400;
/** In m/s. Walking, paddling and drifting are slower. */
const MIN_RIDING_SPEED = 2;
/** Speed from positions is measured across this many fixes, so that their jitter cancels out. */
const SPEED_WINDOW_FIX_COUNT = 8;
const GRID_CELL_COUNT = 22;
const MIN_CELL_SIZE_M = 15;
/** The share of samples on each side that the grid's extent ignores, so a spike cannot stretch it. */
const OUTLIER_FRACTION = 0.01;

/** `count` fixes or attempts at one position. */
export type PositionSample = Position & { count: number };

export type SpotHeatmap = {
  /** `weight` is 1 for the densest cell. */
  cells: (Position & { weight: number })[];
  bounds: Bounds;
  /** The densest cell, seen from the spot's pin. With fewer than 3 samples it is not distinct. */
  peak: { distanceM: number; bearingDeg: number; isDistinct: boolean };
};

/** The newest of `sessions` (oldest first) that have a track. No other track is loaded. */
export function selectHeatmapSessions(sessions: readonly HistoryEntry[]): HistoryEntry[] {
  return sessions.filter(({ pointCount }) => pointCount > 0).slice(-MAX_HEATMAP_TRACK_COUNT);
}

function isRiding(fix: Fix, laterFix: Fix | undefined): boolean {
  // A speed of 0 can mean "unknown", so the positions decide. Inaccurate ones jitter too much.
  if (fix.speed !== null && fix.speed > 0) return fix.speed >= MIN_RIDING_SPEED;
  if (!laterFix || !hasGoodAccuracy(fix) || !hasGoodAccuracy(laterFix)) return false;
  return getStep(fix, laterFix).speed >= MIN_RIDING_SPEED;
}

/**
 * Takes evenly spaced fixes at riding speed, which together weigh the riding time in seconds.
 * Standing, walking and a loss of signal weigh nothing.
 */
export function sampleTrack(track: readonly TrackPoint[]): PositionSample[] {
  const fixes = track.filter(isUsableFix);
  const ridingFixes: Fix[] = [];
  let ridingTimeS = 0;
  for (let index = 0; index < fixes.length; index += 1) {
    const fix = fixes[index];
    const nextFix = fixes[index + 1];
    const laterFix = fixes[index + SPEED_WINDOW_FIX_COUNT];
    if (!fix || !nextFix) break;
    const intervalS = (nextFix.t - fix.t) / 1000;
    if (intervalS > MAX_SAMPLE_INTERVAL_S || !isRiding(fix, laterFix)) continue;
    ridingFixes.push(fix);
    ridingTimeS += intervalS;
  }
  const samples = thinTrack(ridingFixes, MAX_TRACK_SAMPLE_COUNT);
  return samples.map(({ lat, lon }) => ({ lat, lon, count: ridingTimeS / samples.length }));
}

function getTrimmedExtent(values: readonly number[]): { min: number; max: number } {
  const sorted = Float64Array.from(values).sort();
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  return { min: sorted[outlierCount] ?? 0, max: sorted[sorted.length - 1 - outlierCount] ?? 0 };
}

/** Sums `samples` into square cells, each placed at the weighted mean of its samples. */
function sumIntoCells(samples: readonly PositionSample[], spot: Position): PositionSample[] {
  const lats = getTrimmedExtent(samples.map(({ lat }) => lat));
  const lons = getTrimmedExtent(samples.map(({ lon }) => lon));
  const metresPerLonDegree = getMetresPerLonDegree(spot.lat);
  const extentM = Math.max(
    (lats.max - lats.min) * METRES_PER_DEGREE,
    (lons.max - lons.min) * metresPerLonDegree,
  );
  const cellSizeM = Math.max(MIN_CELL_SIZE_M, extentM / GRID_CELL_COUNT);

  const cellsByIndex = new Map<number, PositionSample>();
  for (const { lat, lon, count } of samples) {
    if (lat < lats.min || lat > lats.max || lon < lons.min || lon > lons.max) continue;
    const row = Math.floor(((lat - lats.min) * METRES_PER_DEGREE) / cellSizeM);
    const column = Math.floor(((lon - lons.min) * metresPerLonDegree) / cellSizeM);
    const index = row * (GRID_CELL_COUNT + 1) + column;
    const cell = cellsByIndex.get(index) ?? { lat, lon, count: 0 };
    cell.count += count;
    cell.lat += ((lat - cell.lat) * count) / cell.count;
    cell.lon += ((lon - cell.lon) * count) / cell.count;
    cellsByIndex.set(index, cell);
  }
  return [...cellsByIndex.values()];
}

export function countSamples(samples: readonly PositionSample[]): number {
  return samples.reduce((sum, { count }) => sum + count, 0);
}

/** Null when `samples` count fewer than 10. The cells are ordered with the densest last. */
export function computeSpotHeatmap(
  samples: readonly PositionSample[],
  spot: Position,
): SpotHeatmap | null {
  if (countSamples(samples) < MIN_HEATMAP_SAMPLE_COUNT) return null;
  const cells = sumIntoCells(samples, spot).sort((first, second) => first.count - second.count);
  const peak = cells.at(-1);
  const bounds = getBounds(cells);
  if (!peak || !bounds) return null;

  const eastM = (peak.lon - spot.lon) * getMetresPerLonDegree(spot.lat);
  const northM = (peak.lat - spot.lat) * METRES_PER_DEGREE;
  return {
    cells: cells.map(({ lat, lon, count }) => ({ lat, lon, weight: count / peak.count })),
    bounds,
    peak: {
      isDistinct: peak.count >= MIN_PEAK_SAMPLE_COUNT,
      distanceM: getDistanceM(spot, peak),
      bearingDeg: ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360,
    },
  };
}
