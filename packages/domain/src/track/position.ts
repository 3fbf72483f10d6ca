import type { Position } from "../types";

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** False for missing or out-of-range coordinates, and for (0, 0), which receivers send for "no fix". */
export function hasValidPosition<Value extends { lat: number | null; lon: number | null }>(
  value: Value,
): value is Value & Position {
  const { lat, lon } = value;
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return false;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The great-circle (haversine) distance. */
export function getDistanceM(a: Position, b: Position): number {
  const latSine = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * lonSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The length of one degree of longitude at `lat`. */
export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Moves `origin` on a flat approximation of the Earth, which holds for tens of kilometres. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / getMetresPerLonDegree(origin.lat),
  };
}

export type Bounds = { south: number; west: number; north: number; east: number };

/** Returns null for an empty `positions`. */
export function getBounds(positions: readonly Position[]): Bounds | null {
  if (positions.length === 0) return null;
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
