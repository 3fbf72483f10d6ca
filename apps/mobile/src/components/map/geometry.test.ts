import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";

import type { MapPin } from "../../services/map";
import { MAP_COLORS } from "../../theme/mapColors";
import { layOutCaptions } from "./captionLayout";
import { createRouteSegments } from "./routeSegments";
import { createViewport, MAX_ZOOM, projectPosition, unprojectPoint } from "./viewport";

const SIZE = { width: 400, height: 400 };
const CENTER = { lat: 36, lon: -5.6 };
const padding = { top: 100, right: 10, bottom: 20, left: 10 };

describe("viewport", () => {
  it("unprojects a point to the position that projects onto it", () => {
    const coordinate = fc.integer({ min: 0, max: 400 });
    fc.assert(
      fc.property(coordinate, coordinate, fc.integer({ min: 2, max: MAX_ZOOM }), (x, y, zoom) => {
        const viewport = createViewport({ center: CENTER, zoom }, SIZE);
        const point = projectPosition(viewport, unprojectPoint(viewport, { x, y }));
        expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(0.01);
      }),
    );
  });

  it("fits bounds inside the padding", () => {
    const viewport = createViewport(
      { bounds: { south: 36, west: -5.6, north: 36.1, east: -5.59 }, padding },
      SIZE,
    );
    expect(projectPosition(viewport, { lat: 36.1, lon: -5.6 }).y).toBeCloseTo(100);
    expect(projectPosition(viewport, CENTER).y).toBeCloseTo(380);
  });

  it("limits the zoom for the bounds of one position", () => {
    const bounds = { south: 36, west: -5.6, north: 36, east: -5.6 };
    expect(createViewport({ bounds, padding }, SIZE).zoom).toBe(MAX_ZOOM);
  });
});

describe("createRouteSegments", () => {
  it("colours slow and fast runs differently", () => {
    const route = [5, 5, 5, 40, 40].map((speedKmh, index) => ({
      ...CENTER,
      t: index * 1000,
      speedKmh,
    }));
    expect(createRouteSegments(route).map(({ color }) => color)).toEqual([
      MAP_COLORS.speeds[0],
      MAP_COLORS.speeds.at(-1),
    ]);
  });
});

describe("layOutCaptions", () => {
  const viewport = createViewport({ center: CENTER, zoom: 10 }, SIZE);
  const coveredAreas = [{ x: 0, y: 350, width: 100, height: 50 }];

  function createPin(id: string, x: number, y: number): MapPin {
    const position = unprojectPoint(viewport, { x, y });
    return { ...position, id, kind: "spot", caption: "Los Lances", accessibilityLabel: id };
  }

  function getCaptionTops(pins: MapPin[]): Record<string, number> {
    const captions = layOutCaptions(pins, viewport, coveredAreas);
    return Object.fromEntries(captions.map(({ pinId, bounds }) => [pinId, Math.round(bounds.y)]));
  }

  it("positions a caption below its pin", () => {
    expect(getCaptionTops([createPin("a", 200, 200)])).toEqual({ a: 220 });
  });

  it("positions a caption above its pin when another pin is below", () => {
    const pins = [createPin("a", 200, 200), createPin("b", 230, 230)];
    expect(getCaptionTops(pins)).toEqual({ a: 160, b: 250 });
  });

  it("positions a caption above its pin when a covered area is below", () => {
    expect(getCaptionTops([createPin("a", 120, 340)])).toEqual({ a: 300 });
  });

  it("omits a caption when earlier captions occupy both sides", () => {
    const pins = ["a", "b", "c"].map((id) => createPin(id, 200, 200));
    expect(getCaptionTops(pins)).toEqual({ a: 220, b: 160 });
  });
});
