import { decode, encode } from "@googlemaps/polyline-codec";
import simplify from "simplify-js";

import type { Position, TrackPoint } from "../types";
import { MAX_PIN_AGE_MS, TrackAccumulator } from "./accumulator";
import { getMetresPerLonDegree, METRES_PER_DEGREE } from "./position";
import type { RoutePoint } from "./positionFilter";

const MAX_PREVIEW_LENGTH = 1000;
const MAX_PREVIEW_POINT_COUNT = 240;
const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_FACTOR = 1.5;

/** The positions of `track` without spikes, with filtered speeds. */
export function computeRoute(track: readonly TrackPoint[]): RoutePoint[] {
  const accumulator = new TrackAccumulator();
  const route: RoutePoint[] = [];
  for (const point of track) {
    const estimate = accumulator.addPoint(point);
    if (estimate?.link === "replaces") route.pop();
    if (estimate) route.push(estimate.routePoint);
  }
  return route;
}

/** Keeps the ends of `route` and its sharpest turns, up to `maxPointCount` (at least 2) points. */
export function simplifyRoute<Point extends Position>(
  route: readonly Point[],
  maxPointCount: number,
): Point[] {
  const metresPerLonDegree = getMetresPerLonDegree(route[0]?.lat ?? 0);
  let projected = route.map((point) => ({
    x: point.lon * metresPerLonDegree,
    y: point.lat * METRES_PER_DEGREE,
    point,
  }));
  let toleranceM = INITIAL_TOLERANCE_M;
  while (projected.length > Math.max(2, maxPointCount)) {
    // simplify-js returns a subset of the objects that it is given.
    projected = simplify(projected, toleranceM, true) as typeof projected;
    toleranceM *= TOLERANCE_FACTOR;
  }
  return projected.map(({ point }) => point);
}

/** The route as an encoded polyline of at most 1000 characters; empty without a route. */
export function createRoutePreview(track: readonly TrackPoint[]): string {
  let route = simplifyRoute(computeRoute(track), MAX_PREVIEW_POINT_COUNT);
  for (;;) {
    const preview = encode(route.map(({ lat, lon }) => [lat, lon]));
    if (preview.length <= MAX_PREVIEW_LENGTH) return preview;
    route = simplifyRoute(route, route.length - 1);
  }
}

export function decodeRoutePreview(preview: string): Position[] {
  return decode(preview).map(([lat, lon]) => ({ lat, lon }));
}

/** The point of `route` nearest in time to `t`, or null when none is within 15 s. */
export function findRoutePointAt(route: readonly RoutePoint[], t: number): RoutePoint | null {
  let nearest: RoutePoint | null = null;
  for (const point of route) {
    if (!nearest || Math.abs(point.t - t) < Math.abs(nearest.t - t)) nearest = point;
  }
  return nearest && Math.abs(nearest.t - t) <= MAX_PIN_AGE_MS ? nearest : null;
}
