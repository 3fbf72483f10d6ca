import { expect, it } from "vitest";

import { HOUR_MS } from "../time";
import { computeSessionSeries } from "./series";

const session = { startedAt: 0, endedAt: 30_000 };
const buildRoutePoint = (t: number, speedKmh: number) => ({ t, speedKmh, lat: 36, lon: -5 });

it("averages each interval and leaves one without a fix empty", () => {
  const route = [buildRoutePoint(0, 10), buildRoutePoint(5000, 20), buildRoutePoint(30_000, 40)];
  expect(computeSessionSeries(session, [], route).speedsKmh).toEqual([15, null, 40]);
});

it("ignores heart-rate dropouts", () => {
  const track = [140, 0, 160].map((hr, t) => ({
    t,
    hr,
    lat: null,
    lon: null,
    speed: null,
    accuracyM: null,
  }));
  expect(computeSessionSeries(session, track, []).heartRates).toEqual([150, null, null]);
});

it("has 90 intervals for a session of 48 hours", () => {
  expect(computeSessionSeries({ startedAt: 0, endedAt: 48 * HOUR_MS }, [], []).times).toHaveLength(
    90,
  );
});
