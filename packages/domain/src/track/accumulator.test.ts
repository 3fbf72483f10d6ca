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
import { TrackAccumulator } from "./accumulator";

const NO_POSITION = { lat: null, lon: null };

describe.each([
  ["with a speed field", true],
  ["without a speed field", false],
])("track statistics %s", (_, hasSpeed) => {
  const steadyRun = createRun(repeatSpeed(8, 31), { hasSpeed });

  it("measures a steady run", () => {
    const stats = computeTrackStats(steadyRun);
    expect(stats.distanceM).toBeCloseTo(240, 0);
    expect(stats.maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it.each([1, 2, 15, 30])("ignores a 100 m position spike at index %i", (index) => {
    const stats = computeTrackStats(steadyRun.with(index, displaceNorth(steadyRun[index]!, 100)));
    expect(stats.maxSpeedKmh).toBeCloseTo(28.8, 1);
    expect(Math.abs(stats.distanceM - 240)).toBeLessThan(index < 3 ? 20 : 1);
  });

  it("treats a 9 s sample interval as continuous", () => {
    const stats = computeTrackStats(createRun(repeatSpeed(8, 11), { hasSpeed, intervalS: 9 }));
    expect(stats.distanceM).toBeCloseTo(720, 0);
    expect(stats.maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it("counts paddling", () => {
    const stats = computeTrackStats(createRun(repeatSpeed(0.6, 101), { hasSpeed }));
    expect(stats.distanceM).toBeCloseTo(60, 0);
  });

  it("keeps a real run of 26 m/s", () => {
    const speeds = [...Array.from({ length: 13 }, (_, index) => 2 * index), ...repeatSpeed(26, 8)];
    expect(computeTrackStats(createRun(speeds, { hasSpeed })).maxSpeedKmh).toBeCloseTo(93.6, 1);
  });

  it("bridges a gap with a straight line", () => {
    const track = createRun(repeatSpeed(8, 81), { hasSpeed }).toSpliced(10, 60);
    expect(computeTrackStats(track).distanceM).toBeCloseTo(640, 0);
  });

  it("takes no top speed across a gap", () => {
    const speeds = [...repeatSpeed(4, 10), ...repeatSpeed(12, 60), ...repeatSpeed(4, 10)];
    const track = createRun(speeds, { hasSpeed }).toSpliced(10, 60);
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(14.4, 1);
  });

  it("does not bridge a gap that no rider could cross", () => {
    const track = createRun(repeatSpeed(8, 91), { hasSpeed })
      .map((point, index) => (index < 40 ? point : displaceNorth(point, 20_000)))
      .toSpliced(11, 29);
    expect(computeTrackStats(track).distanceM).toBeCloseTo(480, -1);
  });
});

describe("track statistics", () => {
  it("returns zeros for an empty track", () => {
    expect(computeTrackStats([])).toEqual({ distanceM: 0, maxSpeedKmh: 0, avgHr: null });
  });

  it("takes the best 2 s mean of the interpolated speed as top speed", () => {
    const stats = computeTrackStats(createRun([8, 8, 8, 9, 11, 9, 8]));
    expect(stats.maxSpeedKmh).toBeCloseTo(36, 1);
  });

  it("does not hold one sparse speed sample for the whole 2 s", () => {
    const stats = computeTrackStats(createRun([8, 8, 8, 12, 8, 8], { intervalS: 4 }));
    expect(stats.maxSpeedKmh).toBeCloseTo(39.6, 1);
  });

  it("ignores positions that run off for 1 s at 10 Hz without a speed field", () => {
    const speeds = [...repeatSpeed(8, 100), ...repeatSpeed(11, 10), ...repeatSpeed(8, 100)];
    const track = createRun(speeds, { hasSpeed: false, intervalS: 0.1 });
    expect(computeTrackStats(track).maxSpeedKmh).toBeLessThan(28.9);
  });

  it("takes no top speed from positions that slide while the receiver reports a stop", () => {
    const dopplerSpeeds = [...repeatSpeed(0.5, 15), ...repeatSpeed(0, 5)];
    const track = createRun([...repeatSpeed(0.5, 10), ...repeatSpeed(3, 10)]).map(
      (point, index) => ({ ...point, speed: dopplerSpeeds[index]! }),
    );
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(1.8, 1);
  });

  it("ignores a rising Doppler speed while the positions jump", () => {
    const speeds = [...repeatSpeed(8, 10), 11, 14, 17, 19, ...repeatSpeed(8, 10)];
    const track = createRun(speeds).map((point, index) =>
      displaceNorth(point, 60 * Math.min(4, Math.max(0, index - 9))),
    );
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it("counts paddling when the receiver always reports a speed of 0", () => {
    const track = createRun(repeatSpeed(0.6, 101)).map((point) => ({ ...point, speed: 0 }));
    expect(computeTrackStats(track).distanceM).toBeGreaterThan(57);
  });

  it("ignores a cached first fix", () => {
    const track = [createFix(-600, 5000), createFix(0, 0), createFix(1, 10)];
    expect(computeTrackStats(track).distanceM).toBeCloseTo(10, 1);
  });

  it("ignores Null Island", () => {
    const track = [
      createFix(0, 0, { lat: 36, lon: -5.6 }),
      createFix(1, 0, { lat: 0, lon: 0 }),
      createFix(2, 0, { lat: 36.0001, lon: -5.6 }),
    ];
    expect(computeTrackStats(track).distanceM).toBeCloseTo(11.1, 1);
  });

  it("ignores position drift while the receiver reports no speed", () => {
    const track = repeatSpeed(0, 60).map((speed, index) =>
      createFix(index, (index % 2) * 3, { speed }),
    );
    expect(computeTrackStats(track).distanceM).toBe(0);
  });

  it("uses positions when a moving receiver reports a speed of 0", () => {
    const track = createRun(repeatSpeed(8, 101)).map((point) => ({ ...point, speed: 0 }));
    const stats = computeTrackStats(track);
    expect(stats.distanceM).toBeGreaterThan(750);
    expect(stats.maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it.each([25, 204])("ignores a Doppler speed of %i m/s that lasts 8 s", (speed) => {
    const track = createRun(repeatSpeed(8, 40)).map((point, index) =>
      index >= 10 && index < 18 ? { ...point, speed } : point,
    );
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it("excludes the first seconds after a gap from top speed", () => {
    const speeds = [...repeatSpeed(8, 40), 20, 20, 20, ...repeatSpeed(8, 10)];
    const track = createRun(speeds).toSpliced(10, 30);
    expect(computeTrackStats(track).maxSpeedKmh).toBeCloseTo(28.8, 1);
  });

  it("accepts the abrupt stop of a crash", () => {
    const track = createRun([12, 12, 12, 0, 0, 0]);
    expect(computeTrackStats(track).distanceM).toBeCloseTo(30, 0);
  });

  it("ignores fixes with poor accuracy", () => {
    const track = repeatSpeed(0, 20).map((_, index) =>
      createFix(index, index * 9, { accuracyM: 300 }),
    );
    expect(computeTrackStats(track).distanceM).toBe(0);
  });

  it.each([
    [[140, 0, 0, 160], 150],
    [[0, 0, 0], null],
    [[29, 30, 230, 231], 130],
  ])("averages the heart rates %j without a position as %s", (heartRates, expected) => {
    const track = heartRates.map((hr, index) => createFix(index, 0, { ...NO_POSITION, hr }));
    expect(computeTrackStats(track).avgHr).toBe(expected);
  });

  it("gives finite, bounded values for any input", () => {
    fc.assert(
      fc.property(faultyTrackArbitrary, (track) => {
        const { distanceM, maxSpeedKmh } = computeTrackStats(track.toSorted((a, b) => a.t - b.t));
        expect(distanceM).toBeGreaterThanOrEqual(0);
        expect(distanceM).toBeLessThanOrEqual(35 * 120);
        expect(maxSpeedKmh).toBeLessThanOrEqual(126);
      }),
    );
  });

  it("counts a repeated fix once", () => {
    fc.assert(
      fc.property(faultyTrackArbitrary, (track) => {
        const repeated = track.flatMap((point) => [point, point]);
        expect(computeTrackStats(repeated)).toEqual(computeTrackStats(track));
      }),
    );
  });
});

describe("TrackAccumulator.getLiveReading", () => {
  function getReading(track: ReturnType<typeof createRun>, now: number) {
    const accumulator = new TrackAccumulator();
    for (const point of track) accumulator.addPoint(point);
    return accumulator.getLiveReading(now);
  }
  const run = createRun(repeatSpeed(8, 6)).map((point) => ({ ...point, hr: 148 }));

  it("reports the latest values", () => {
    const { lat, lon } = run[5]!;
    expect(getReading(run, 6000)).toEqual({
      speedKmh: 28.8,
      hr: 148,
      position: { lat, lon },
      gpsQuality: "good",
    });
  });

  it("reports nothing after the sources go silent", () => {
    expect(getReading(run, 21_000)).toEqual({
      speedKmh: null,
      hr: null,
      position: null,
      gpsQuality: "searching",
    });
  });

  it("reports a weak signal for poor accuracy", () => {
    expect(getReading([createFix(0, 0, { accuracyM: 80 })], 0).gpsQuality).toBe("weak");
  });

  it("does not report a spike as the position", () => {
    const track = run.with(5, displaceNorth(run[5]!, 100));
    expect(getReading(track, 5000).position).toEqual({ lat: run[4]!.lat, lon: run[4]!.lon });
  });
});
