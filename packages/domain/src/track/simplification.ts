import simplify from "simplify-js";

import type { Computation } from "../computation";
import type { Position } from "../types";
import { getMetresPerLonDegree, METRES_PER_DEGREE } from "./position";

const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_FACTOR = 1.5;

/** Douglas-Peucker is quadratic on a route that goes back and forth, so it runs on short chunks. */
const CHUNK_POINT_COUNT = 256;

/** Keeps the ends of `route` and its sharpest turns, up to `maxPointCount` (at least 2) points. */
export function* simplifyRoute<Point extends Position>(
  route: readonly Point[],
  maxPointCount: number,
): Computation<Point[]> {
  const metresPerLonDegree = getMetresPerLonDegree(route[0]?.lat ?? 0);
  let projected = route.map((point) => ({
    x: point.lon * metresPerLonDegree,
    y: point.lat * METRES_PER_DEGREE,
    point,
  }));
  let toleranceM = INITIAL_TOLERANCE_M;
  while (projected.length > Math.max(2, maxPointCount)) {
    const kept = projected.slice(0, 1);
    // Each chunk starts with the last point of the previous one.
    for (let start = 0; start < projected.length - 1; start += CHUNK_POINT_COUNT - 1) {
      yield;
      const chunk = projected.slice(start, start + CHUNK_POINT_COUNT);
      // simplify-js returns a subset of the objects that it is given.
      kept.push(...(simplify(chunk, toleranceM, true) as typeof chunk).slice(1));
    }
    projected = kept;
    toleranceM *= TOLERANCE_FACTOR;
  }
  return projected.map(({ point }) => point);
}
