import { decode, encode } from "@googlemaps/polyline-codec";

import type { Computation } from "../computation";
import type { Position, TrackPoint, TrackStats } from "../types";
import { MAX_PIN_AGE_MS, TrackAccumulator } from "./accumulator";
import type { RoutePoint } from "./positionFilter";
import { simplifyRoute } from "./simplification";

const POINTS_PER_YIELD = 128;
const MAX_DRAWN_POINT_COUNT = 1500;
const MAX_PREVIEW_LENGTH = 1000;
const MAX_PREVIEW_POINT_COUNT = 240;

export type FilteredTrack = {
  stats: TrackStats;
  /** The positions without spikes, with filtered speeds, in time order. */
  route: RoutePoint[];
};

export type TrackSummary = TrackStats & { routePreview: string };

export function* filterTrack(track: readonly TrackPoint[]): Computation<FilteredTrack> {
  const accumulator = new TrackAccumulator();
  const route: RoutePoint[] = [];
  for (let start = 0; start < track.length; start += POINTS_PER_YIELD) {
    yield;
    for (const point of track.slice(start, start + POINTS_PER_YIELD)) {
      const estimate = accumulator.addPoint(point);
      if (estimate?.link === "replaces") route.pop();
      if (estimate) route.push(estimate.routePoint);
    }
  }
  return { stats: accumulator.getStats(), route };
}

/** At most 1,500 points of `route`. They include its fastest, which scales the map's colours. */
export function* createDrawnRoute(route: readonly RoutePoint[]): Computation<RoutePoint[]> {
  if (route.length <= MAX_DRAWN_POINT_COUNT) return [...route];
  const fastest = route.reduce((best, point) => (point.speedKmh > best.speedKmh ? point : best));
  const simplified = yield* simplifyRoute(route, MAX_DRAWN_POINT_COUNT - 1);
  return [...new Set(simplified).add(fastest)].sort((first, second) => first.t - second.t);
}

/** An encoded polyline of at most 1000 characters; empty without a route. */
function* createRoutePreview(route: readonly RoutePoint[]): Computation<string> {
  let simplified = yield* simplifyRoute(route, MAX_PREVIEW_POINT_COUNT);
  for (;;) {
    const preview = encode(simplified.map(({ lat, lon }) => [lat, lon]));
    if (preview.length <= MAX_PREVIEW_LENGTH) return preview;
    simplified = yield* simplifyRoute(simplified, simplified.length - 1);
  }
}

/** The fields of an ended session that its track determines. */
export function* summarizeTrack(track: readonly TrackPoint[]): Computation<TrackSummary> {
  const { stats, route } = yield* filterTrack(track);
  return { ...stats, routePreview: yield* createRoutePreview(route) };
}

export function decodeRoutePreview(preview: string): Position[] {
  return decode(preview).map(([lat, lon]) => ({ lat, lon }));
}

/** The point of `route`, which is in time order, nearest to `t`; null when none is within 15 s. */
export function findRoutePointAt(route: readonly RoutePoint[], t: number): RoutePoint | null {
  let low = 0;
  let high = route.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((route[middle]?.t ?? t) < t) low = middle + 1;
    else high = middle;
  }
  const [before, after] = [route[low - 1], route[low]];
  const nearest = before && (!after || t - before.t <= after.t - t) ? before : after;
  return nearest && Math.abs(nearest.t - t) <= MAX_PIN_AGE_MS ? nearest : null;
}
