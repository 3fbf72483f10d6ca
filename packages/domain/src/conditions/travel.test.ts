import { describe, expect, it } from "vitest";

import { TARIFA } from "../../test/snapshots";
import { offsetPosition } from "../track/position";
import { resolveActiveSpot, updateTravelPosition } from "./travel";

const getPositionAtKm = (km) => offsetPosition(TARIFA, 0, km * 1000);
const createSpot = (id, km) => ({
  ...getPositionAtKm(km),
  id,
  name: id,
  tideStationId: null,
  sportRanges: [],
});

describe("resolveActiveSpot", () => {
  const spots = [createSpot("far", 200), createSpot("farther", 206), createSpot("home", 0)];

  it.each([
    [49.9, { id: "home", isTravel: false }],
    [50.1, { id: null, isTravel: true, ...getPositionAtKm(50.1) }],
    [189.9, { id: null, isTravel: true }],
    [190.1, { id: "far", isTravel: true }],
    [204, { id: "farther", isTravel: true }],
  ])("at %d km from home gives %j", (km, expected) => {
    const travelPosition = getPositionAtKm(km);

    expect(resolveActiveSpot({ spots, homeSpotId: "home", travelPosition })).toMatchObject(
      expected,
    );
  });

  it("stays on the home spot without a position", () => {
    expect(resolveActiveSpot({ spots, homeSpotId: "home", travelPosition: null })?.id).toBe("home");
  });

  it("uses the first saved spot without a home spot", () => {
    expect(resolveActiveSpot({ spots, homeSpotId: null, travelPosition: null })?.id).toBe("far");
  });

  it("uses the device's position without any spot", () => {
    const activeSpot = resolveActiveSpot({ spots: [], homeSpotId: null, travelPosition: TARIFA });

    expect(activeSpot).toMatchObject({ ...TARIFA, isTravel: true });
  });

  it("returns null without a spot or a position", () => {
    expect(resolveActiveSpot({ spots: [], homeSpotId: null, travelPosition: null })).toBeNull();
  });
});

describe("updateTravelPosition", () => {
  it("keeps the position within 10 km", () => {
    expect(updateTravelPosition(TARIFA, getPositionAtKm(9.9))).toBe(TARIFA);
  });

  it("moves beyond 10 km", () => {
    expect(updateTravelPosition(TARIFA, getPositionAtKm(10.1))).toEqual(getPositionAtKm(10.1));
  });
});
