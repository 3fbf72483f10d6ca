import type { TrackPoint } from "../types";

/** Keeps every nth point, with the smallest n that leaves at most `maxPointCount` points. */
export function thinTrack<Point extends TrackPoint>(
  track: readonly Point[],
  maxPointCount: number,
): Point[] {
  const stride = Math.ceil(track.length / maxPointCount);
  return track.filter((_, index) => index % stride === 0);
}
