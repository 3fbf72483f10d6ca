import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  computeTrackStats,
  createFix,
  createRun,
  displaceNorth,
  faultyTrackArbitrary,
  repeatSpeed,
} from "../../test/tracks";
import type { TrackPoint } from "../types";

const runSpeedArbitrary = fc.integer({ min: 3, max: 15 });

function setSpeed(track: TrackPoint[], speed: number | null): TrackPoint[] {
  return track.map((point) => ({ ...point, speed }));
}

/** Linear interpolation to 5 Hz, as some receivers and converters do. */
function interpolateTrack(track: TrackPoint[]): TrackPoint[] {
  return track.flatMap((from, index) => {
    const to = track[index + 1];
    if (!to) return [from];
    const pointCount = (to.t - from.t) / 200;
    return Array.from({ length: pointCount }, (_, pointIndex) => {
      const interpolate = (field: "lat" | "lon" | "speed"): number | null =>
        from[field] === null
          ? null
          : from[field] + ((to[field]! - from[field]) * pointIndex) / pointCount;
      const t = from.t + pointIndex * 200;
      return {
        ...from,
        t,
        lat: interpolate("lat"),
        lon: interpolate("lon"),
        speed: interpolate("speed"),
      };
    });
  });
}

describe("a receiver that always reports a speed of 0", () => {
  it("gives the same result as one without a speed field", () => {
    fc.assert(
      fc.property(faultyTrackArbitrary, (points) => {
        const track = points.toSorted((a, b) => a.t - b.t);
        expect(computeTrackStats(setSpeed(track, 0))).toEqual(
          computeTrackStats(setSpeed(track, null)),
        );
      }),
    );
  });

  it("counts paddling that is interrupted by rests", () => {
    const burstArbitrary = fc.record({
      speed: fc.double({ min: 0.2, max: 2, noNaN: true }),
      durationS: fc.integer({ min: 1, max: 8 }),
      restS: fc.integer({ min: 1, max: 10 }),
    });
    fc.assert(
      fc.property(fc.array(burstArbitrary, { minLength: 10, maxLength: 30 }), (bursts) => {
        const speeds = bursts.flatMap(({ speed, durationS, restS }) => [
          ...repeatSpeed(speed, durationS),
          ...repeatSpeed(0, restS),
        ]);
        const expectedM = speeds.reduce((sum, speed) => sum + speed);
        const { distanceM } = computeTrackStats(setSpeed(createRun([0, ...speeds]), 0));
        expect(Math.abs(distanceM - expectedM)).toBeLessThan(5.01);
      }),
    );
  });
});

describe("a receiver without a speed field", () => {
  it("counts no distance for jitter around one position", () => {
    const offsetsArbitrary = fc.array(fc.double({ min: 1, max: 2, noNaN: true }), {
      minLength: 20,
    });
    fc.assert(
      fc.property(offsetsArbitrary, (offsetsM) => {
        const track = offsetsM.map((offsetM, index) => createFix(index, offsetM * (-1) ** index));
        expect(computeTrackStats(track).distanceM).toBe(0);
      }),
    );
  });

  it("takes no top speed from one displaced fix, at any sample interval", () => {
    const intervalArbitrary = fc.integer({ min: 1, max: 5 });
    const offsetArbitrary = fc.integer({ min: 1, max: 200 });
    fc.assert(
      fc.property(
        runSpeedArbitrary,
        intervalArbitrary,
        offsetArbitrary,
        (speed, intervalS, offsetM) => {
          const run = createRun(repeatSpeed(speed, 30), { hasSpeed: false, intervalS });
          const { maxSpeedKmh } = computeTrackStats(run.with(15, displaceNorth(run[15]!, offsetM)));
          expect(maxSpeedKmh / 3.6 / speed).toBeLessThan(1.12);
        },
      ),
    );
  });

  it("measures a short run from sparse fixes", () => {
    const speeds = [...repeatSpeed(5, 8), 8, 8, 8, ...repeatSpeed(5, 8)];
    const track = createRun(speeds, { hasSpeed: false, intervalS: 4 });
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(28.8, 1);
  });
});

describe("a receiver faster than 1 Hz", () => {
  it("gives the result of the 1 Hz track that it interpolates", () => {
    const speedsArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), {
      maxLength: 60,
      size: "max",
    });
    fc.assert(
      fc.property(speedsArbitrary, fc.boolean(), (speeds, hasSpeed) => {
        const track = createRun(speeds, { hasSpeed });
        expect(computeTrackStats(interpolateTrack(track))).toEqual(computeTrackStats(track));
      }),
    );
  });

  it("takes no top speed from a position jump that it spreads over a dropout", () => {
    const dropoutArbitrary = fc.integer({ min: 2, max: 9 });
    const jumpSpeedArbitrary = fc.integer({ min: 6, max: 30 });
    fc.assert(
      fc.property(dropoutArbitrary, jumpSpeedArbitrary, (dropoutS, jumpSpeed) => {
        const track = createRun(repeatSpeed(1, 40), { hasSpeed: false })
          .map((point, index) => displaceNorth(point, index > 10 ? jumpSpeed * dropoutS : 0))
          .toSpliced(11, dropoutS - 1);
        expect(computeTrackStats(interpolateTrack(track)).maxSpeedKmh).toBeCloseTo(3.6, 1);
      }),
    );
  });

  it("adds no distance for noise between close fixes", () => {
    const track = createRun(repeatSpeed(4, 601), { hasSpeed: false, intervalS: 0.1 }).map(
      (point, index) => displaceNorth(point, 0.3 * Math.sin(index * 2)),
    );
    expect(computeTrackStats(track).distanceM).toBeCloseTo(240, -1);
  });
});
