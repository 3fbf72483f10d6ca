import {
  type Bounds,
  getBounds,
  getDistanceM,
  getMetresPerLonDegree,
  hasValidPosition,
  METRES_PER_DEGREE,
} from "../track/position";
import type { Position, TrackPoint } from "../types";
import type { HistoryEntry } from "./history";

export const MAX_HEATMAP_TRACK_COUNT = 5;
export const MIN_HEATMAP_SAMPLE_COUNT = 10;
const MIN_PEAK_SAMPLE_COUNT = 3;
const MAX_TRACK_SAMPLE_COUNT = 400;
const MAX_ACCURACY_M = 50;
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

/** Takes evenly spaced, accurate fixes, which together weigh the track's duration in seconds. */
export function sampleTrack(track: readonly TrackPoint[]): PositionSample[] {
  const stride = Math.ceil(track.length / MAX_TRACK_SAMPLE_COUNT);
  const durationS = ((track.at(-1)?.t ?? 0) - (track[0]?.t ?? 0)) / 1000;
  const count = Math.max(1, durationS / Math.ceil(track.length / stride));
  const samples: PositionSample[] = [];
  for (let index = 0; index < track.length; index += stride) {
    const point = track[index];
    if (point && hasValidPosition(point) && (point.accuracyM ?? 0) <= MAX_ACCURACY_M) {
      samples.push({ lat: point.lat, lon: point.lon, count });
    }
  }
  return samples;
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
