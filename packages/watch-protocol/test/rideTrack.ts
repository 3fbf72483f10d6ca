import type { TrackPoint } from "@spindrift/domain";

const METRES_PER_DEGREE = 111_320;

/** A 1 Hz ride of reaches and turns, with sensor noise and timestamp jitter in every field. */
export function createRideTrack(pointCount: number): TrackPoint[] {
  let seed = 1;
  const drawNoise = (amplitude: number): number => {
    seed = (seed * 48_271) % 2_147_483_647;
    return (seed / 2_147_483_647 - 0.5) * 2 * amplitude;
  };
  let lat = 36.02;
  let lon = -5.62;

  return Array.from({ length: pointCount }, (_, second) => {
    const heading = 1.5 * Math.tanh(4 * Math.sin(second / 25));
    const speed = 7 + 3 * Math.abs(Math.sin(second / 25)) + drawNoise(0.6);
    lat += (speed * Math.cos(heading)) / METRES_PER_DEGREE;
    lon += (speed * Math.sin(heading)) / METRES_PER_DEGREE;
    return {
      t: 1_780_000_000_000 + second * 1_000 + Math.round(drawNoise(30)),
      lat: lat + drawNoise(1.5) / METRES_PER_DEGREE,
      lon: lon + drawNoise(1.5) / METRES_PER_DEGREE,
      speed,
      accuracyM: 5 + drawNoise(2),
      hr: Math.round(140 + 20 * Math.sin(second / 90) + drawNoise(2)),
    };
  });
}
