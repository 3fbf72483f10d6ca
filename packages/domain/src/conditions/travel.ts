import { getDistanceM } from "../track/position";
import type { Position, Spot } from "../types";

export const TRAVEL_DISTANCE_M = 50_000;
const TRAVEL_REFRESH_DISTANCE_M = 10_000;
const NEARBY_DISTANCE_M = 10_000;

/** Where the conditions are shown for. Without an `id`, it is not saved and has default ranges. */
export type ActiveSpot = Omit<Spot, "id" | "name"> & {
  id: string | null;
  name: string | null;
  isTravel: boolean;
};

export type ActiveSpotInput = {
  spots: readonly Spot[];
  homeSpotId: string | null;
  /** Null when travel mode is off or the device has no position. */
  travelPosition: Position | null;
};

/** Returns the nearest of `candidates` within 10 km of `position`. */
export function findNearby<Candidate extends Position>(
  candidates: readonly Candidate[],
  position: Position,
): Candidate | null {
  const [nearest] = candidates
    .map((candidate) => ({ candidate, distanceM: getDistanceM(candidate, position) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.candidate ?? null;
}

/** Returns `previous` itself until the device is more than 10 km from it. */
export function updateTravelPosition(previous: Position | null, current: Position): Position {
  if (previous && getDistanceM(previous, current) <= TRAVEL_REFRESH_DISTANCE_M) return previous;
  return { lat: current.lat, lon: current.lon };
}

/** The first saved spot stands in for a missing home spot. */
export function resolveActiveSpot(input: ActiveSpotInput): ActiveSpot | null {
  const { spots, homeSpotId, travelPosition } = input;
  const homeSpot = spots.find((spot) => spot.id === homeSpotId);
  if (travelPosition && (!homeSpot || getDistanceM(homeSpot, travelPosition) > TRAVEL_DISTANCE_M)) {
    const unsaved = {
      ...travelPosition,
      id: null,
      name: null,
      tideStationId: null,
      sportRanges: [],
    };
    return { ...(findNearby(spots, travelPosition) ?? unsaved), isTravel: true };
  }
  const spot = homeSpot ?? spots[0];
  return spot ? { ...spot, isTravel: false } : null;
}
