import { getDistanceM, KMH_PER_MPS, type Position, type RoutePoint } from "@spindrift/domain";

import { MAP_COLORS } from "../../theme/mapColors";

/** A longer step has had points removed, so its end's speed does not describe it. */
const MAX_UNSIMPLIFIED_STEP_S = 3;

export type RouteSegment = { color: string; positions: Position[] };

function getStepSpeedKmh(from: RoutePoint, to: RoutePoint): number {
  const durationS = (to.t - from.t) / 1000;
  if (durationS <= MAX_UNSIMPLIFIED_STEP_S) return to.speedKmh;
  return (getDistanceM(from, to) / durationS) * KMH_PER_MPS;
}

/** Splits `route` into runs of one colour, scaled to the route's top speed. */
export function createRouteSegments(route: readonly RoutePoint[]): RouteSegment[] {
  const topSpeedKmh = route.reduce((top, point) => Math.max(top, point.speedKmh), 1);
  const { speeds } = MAP_COLORS;
  const segments: RouteSegment[] = [];
  let previous: RoutePoint | undefined;
  for (const point of route) {
    if (previous) {
      // Squared, because most of a ride is close to its top speed.
      const fraction = Math.min(1, getStepSpeedKmh(previous, point) / topSpeedKmh) ** 2;
      const color = speeds[Math.round(fraction * (speeds.length - 1))] ?? speeds[0];
      const segment = segments.at(-1);
      if (segment?.color === color) segment.positions.push(point);
      else segments.push({ color, positions: [previous, point] });
    }
    previous = point;
  }
  return segments;
}
