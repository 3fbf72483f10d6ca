import { describe, expect, it } from "vitest";

import { getBounds, getDistanceM, hasValidPosition } from "./position";

describe("hasValidPosition", () => {
  it.each([
    [36, -5.6, true],
    [0, 9, true],
    [0, 0, false],
    [null, 9, false],
    [91, 9, false],
    [36, 181, false],
    [Number.NaN, 9, false],
  ])("(%s, %s) is %s", (lat, lon, expected) => {
    expect(hasValidPosition({ lat, lon })).toBe(expected);
  });
});

describe("getDistanceM", () => {
  it("measures one degree of latitude", () => {
    expect(getDistanceM({ lat: 36, lon: 5 }, { lat: 37, lon: 5 })).toBeCloseTo(111_195, 0);
  });

  it("takes the short way across the antimeridian", () => {
    expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
  });
});

describe("getBounds", () => {
  it("encloses every position", () => {
    const positions = [
      { lat: 36, lon: -5 },
      { lat: -33, lon: 18 },
    ];
    expect(getBounds(positions)).toEqual({ south: -33, west: -5, north: 36, east: 18 });
  });

  it("is null without positions", () => {
    expect(getBounds([])).toBeNull();
  });
});
