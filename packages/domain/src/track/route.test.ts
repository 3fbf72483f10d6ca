import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  computeRoute,
  createFix,
  createRun,
  displaceNorth,
  ORIGIN,
  repeatSpeed,
} from "../../test/tracks";
import { runAtOnce } from "../computation";
import type { TrackPoint } from "../types";
import { getDistanceM, offsetPosition } from "./position";
import { createDrawnRoute, decodeRoutePreview, findRoutePointAt, summarizeTrack } from "./route";
import { simplifyRoute } from "./simplification";

const run = createRun(repeatSpeed(8, 31));
const windingTrack = repeatSpeed(0, 14_400).map((_, second) =>
  createFix(
    second,
    0,
    offsetPosition(ORIGIN, 300 * Math.sin(second / 30), 400 * Math.sin(second / 211)),
  ),
);

describe("the filtered route", () => {
  it("gives each position its speed", () => {
    const { t, lat, lon } = run[3]!;
    expect(computeRoute(run)[3]).toEqual({ t, lat, lon, speedKmh: 28.8 });
  });

  it("omits a spike", () => {
    const route = computeRoute(run.with(15, displaceNorth(run[15]!, 100)));
    expect(route.map(({ t }) => t)).toEqual(run.toSpliced(15, 1).map(({ t }) => t));
  });

  it("omits a cached first fix", () => {
    expect(computeRoute([createFix(-600, 5000), ...run])).toEqual(computeRoute(run));
  });

  it("follows a receiver that corrects its position for good", () => {
    const track = run.map((point, index) => (index < 10 ? point : displaceNorth(point, 200)));
    expect(computeRoute(track).at(-1)?.lat).toBe(track.at(-1)?.lat);
  });
});

describe("simplifyRoute", () => {
  it("keeps the corner of a route", () => {
    const eastLeg = repeatSpeed(0, 50).map((_, index) => offsetPosition(ORIGIN, index * 10, 0));
    const northLeg = repeatSpeed(0, 50).map((_, index) => offsetPosition(ORIGIN, 500, index * 10));
    expect(runAtOnce(simplifyRoute([...eastLeg, ...northLeg], 10))).toEqual([
      eastLeg[0],
      northLeg[0],
      northLeg[49],
    ]);
  });

  it("keeps both ends within any budget", () => {
    const offset = fc.integer({ min: -5000, max: 5000 });
    const routeArbitrary = fc.array(
      fc.tuple(offset, offset).map(([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM)),
      { maxLength: 300, size: "max" },
    );
    fc.assert(
      fc.property(routeArbitrary, fc.integer({ min: 2, max: 100 }), (route, maxPointCount) => {
        const simplified = runAtOnce(simplifyRoute(route, maxPointCount));
        expect(simplified.length).toBeLessThanOrEqual(maxPointCount);
        expect([simplified[0], simplified.at(-1)]).toEqual([route[0], route.at(-1)]);
      }),
    );
  });
});

describe("createDrawnRoute", () => {
  const route = computeRoute(windingTrack);

  it("keeps at most 1,500 points of a 4-hour ride", () => {
    const { length } = runAtOnce(createDrawnRoute(route));
    expect(length).toBeGreaterThan(500);
    expect(length).toBeLessThanOrEqual(1500);
  });

  it("keeps the fastest point of a straight run, in time order", () => {
    const straightRoute = computeRoute(createRun(repeatSpeed(8, 2000).with(700, 10)));
    const drawnRoute = runAtOnce(createDrawnRoute(straightRoute));
    expect(drawnRoute).toContain(straightRoute[700]);
    expect(drawnRoute).toEqual(drawnRoute.toSorted((a, b) => a.t - b.t));
  });
});

describe("the route preview", () => {
  function createRoutePreview(track: TrackPoint[]): string {
    return runAtOnce(summarizeTrack(track)).routePreview;
  }

  it("is empty without positions", () => {
    expect(createRoutePreview([createFix(0, 0, { lat: null, lon: null })])).toBe("");
  });

  it("decodes to within about a metre of the route", () => {
    const end = decodeRoutePreview(createRoutePreview(run)).at(-1)!;
    expect(getDistanceM(end, computeRoute(run).at(-1)!)).toBeLessThan(1.2);
  });

  it("fits a winding 4-hour track in 1000 characters", () => {
    const { length } = createRoutePreview(windingTrack);
    expect(length).toBeGreaterThan(300);
    expect(length).toBeLessThanOrEqual(1000);
  });
});

describe("findRoutePointAt", () => {
  const route = computeRoute(run);

  it("returns the point nearest in time", () => {
    expect(findRoutePointAt(route, 10_400)?.t).toBe(10_000);
  });

  it("agrees with a linear search", () => {
    fc.assert(
      fc.property(fc.integer({ min: -15_000, max: 45_000 }), (t) => {
        const [nearest] = route.toSorted((a, b) => Math.abs(a.t - t) - Math.abs(b.t - t));
        expect(findRoutePointAt(route, t)).toBe(nearest);
      }),
    );
  });

  it("returns null without a fix within 15 s", () => {
    expect(findRoutePointAt(route, 45_001)).toBeNull();
  });
});
