import type {
  Attempt,
  BagEntry,
  Goal,
  Plan,
  Session,
  Spot,
  TrackPoint,
  TrickMark,
} from "@spindrift/domain";

import type { Profile } from "../api/types";
import type { Table } from "./table";

export const profileTable: Table<{ id: string; data: Profile }> = {
  name: "profile",
  keyColumn: "id",
  columns: { id: "scalar", data: "json" },
};

export const markTable: Table<TrickMark> = {
  name: "marks",
  keyColumn: "trickId",
  columns: { trickId: "scalar", source: "scalar", markedAt: "scalar" },
};

export const bagEntryTable: Table<BagEntry> = {
  name: "bag_entries",
  keyColumn: "trickId",
  columns: {
    trickId: "scalar",
    state: "scalar",
    firstLandedAt: "scalar",
    landCount: "scalar",
    sessionCount: "scalar",
    source: "scalar",
  },
};

export const goalTable: Table<Goal> = {
  name: "goals",
  keyColumn: "sport",
  columns: { sport: "scalar", trickId: "scalar" },
};

export const spotTable: Table<Spot> = {
  name: "spots",
  keyColumn: "id",
  columns: {
    id: "scalar",
    name: "scalar",
    lat: "scalar",
    lon: "scalar",
    tideStationId: "scalar",
    sportRanges: "json",
  },
};

export const planTable: Table<Plan> = {
  name: "plans",
  keyColumn: "id",
  columns: {
    id: "scalar",
    name: "scalar",
    sport: "scalar",
    trickIds: "json",
    createdAt: "scalar",
    plannedAt: "scalar",
    sentToWatchAt: "scalar",
  },
};

export const sessionTable: Table<Session> = {
  name: "sessions",
  keyColumn: "id",
  columns: {
    id: "scalar",
    sport: "scalar",
    spotId: "scalar",
    name: "scalar",
    source: "scalar",
    state: "scalar",
    startedAt: "scalar",
    endedAt: "scalar",
    timeZone: "scalar",
    distanceM: "scalar",
    maxSpeedKmh: "scalar",
    avgHr: "scalar",
    conditions: "json",
    routePreview: "scalar",
    pointCount: "scalar",
  },
};

export const attemptTable: Table<Attempt> = {
  name: "attempts",
  keyColumn: "id",
  columns: {
    id: "scalar",
    sessionId: "scalar",
    trickId: "scalar",
    result: "scalar",
    at: "scalar",
    lat: "scalar",
    lon: "scalar",
    edited: "boolean",
  },
};

/** The points of the running session. Ending it moves them to `tracks`. */
export const recordingPointTable: Table<TrackPoint & { sessionId: string }> = {
  name: "recording_points",
  keyColumn: "sessionId",
  columns: {
    sessionId: "scalar",
    t: "scalar",
    lat: "scalar",
    lon: "scalar",
    speed: "scalar",
    accuracyM: "scalar",
    hr: "scalar",
  },
};
