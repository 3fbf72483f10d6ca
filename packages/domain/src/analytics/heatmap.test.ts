import { expect, it } from "vitest";

import { TARIFA } from "../../test/snapshots";
import { offsetPosition } from "../track/position";
import { computeSpotHeatmap, countSamples, sampleTrack, selectHeatmapSessions } from "./heatmap";

const createSample = (eastM, count = 1) => ({ ...offsetPosition(TARIFA, eastM, 0), count });
const createTrack = (pointCount, intervalS, overrides = {}) =>
  Array.from({ length: pointCount }, (_, index) => ({
    t: index * intervalS * 1000,
    ...TARIFA,
    speed: 8,
    accuracyM: 5,
    ...overrides,
  }));

it("weighs each cell against the densest", () => {
  const { cells } = computeSpotHeatmap(
    [createSample(-400, 6), createSample(-398, 2), createSample(-100, 2)],
    TARIFA,
  );
  expect(cells.map(({ weight }) => weight)).toEqual([0.25, 1]);
});

it("locates the densest cell from the spot's pin", () => {
  const { peak } = computeSpotHeatmap([createSample(-400, 8), createSample(100, 2)], TARIFA);
  expect([Math.round(peak.distanceM), peak.bearingDeg]).toEqual([400, 270]);
});

it("finds no distinct peak among scattered attempts", () => {
  const samples = Array.from({ length: 10 }, (_, index) => createSample(index * 100));
  expect(computeSpotHeatmap(samples, TARIFA).peak.isDistinct).toBe(false);
});

it("withholds a heatmap of nine attempts", () => {
  expect(computeSpotHeatmap([createSample(-400, 9)], TARIFA)).toBeNull();
});

it("ignores a position spike", () => {
  const samples = [...Array.from({ length: 200 }, () => createSample(-100)), createSample(50_000)];
  expect(computeSpotHeatmap(samples, TARIFA).cells).toHaveLength(1);
});

it("samples at most 400 fixes of a track, which weigh its duration", () => {
  const samples = sampleTrack(createTrack(14_400, 1));
  expect([samples.length, Math.round(countSamples(samples))]).toEqual([400, 14_399]);
});

it.each([{ lat: null, lon: null }, { lat: 0, lon: 0 }, { accuracyM: 80 }])(
  "takes no sample from a fix with %o",
  (overrides) => {
    expect(sampleTrack(createTrack(20, 1, overrides))).toEqual([]);
  },
);

it.each([
  ["standing", 0],
  ["walking", 1.4],
])("takes no sample while %s", (_, speed) => {
  expect(sampleTrack(createTrack(600, 1, { speed }))).toEqual([]);
});

it("peaks on the water after a longer break on the beach", () => {
  const onBeach = createTrack(3000, 1, { speed: 0.1 });
  const onWater = createTrack(3600, 1, offsetPosition(TARIFA, -400, 0)).slice(3000);
  const { peak } = computeSpotHeatmap(sampleTrack([...onBeach, ...onWater]), TARIFA);
  expect(Math.round(peak.distanceM)).toBe(400);
});

it.each([null, 0])("takes the speed from the positions when the receiver reports %s", (speed) => {
  const track = createTrack(68, 1, { speed }).map((point, index) => ({
    ...point,
    ...offsetPosition(TARIFA, index * 8, 0),
  }));
  expect(countSamples(sampleTrack(track))).toBe(60);
});

it("does not count position jitter as riding", () => {
  const track = createTrack(600, 1, { speed: null }).map((point, index) => ({
    ...point,
    ...offsetPosition(TARIFA, 4 * Math.sin(index * 2), 0),
  }));
  expect(countSamples(sampleTrack(track))).toBe(0);
});

it("does not count a loss of signal as riding", () => {
  const track = createTrack(1000, 1).filter((_, index) => index <= 20 || index >= 979);
  expect(countSamples(sampleTrack(track))).toBe(40);
});

it("selects the five newest sessions that have a track", () => {
  const sessions = Array.from({ length: 12 }, (_, id) => ({ id, pointCount: id === 10 ? 0 : 60 }));
  expect(selectHeatmapSessions(sessions).map(({ id }) => id)).toEqual([6, 7, 8, 9, 11]);
});
