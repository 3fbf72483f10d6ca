import { randomUUID } from "node:crypto";

import {
  type Attempt,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Plan,
  type Spot,
  type TrackPoint,
  type TrickMark,
} from "@spindrift/domain";

import type { Profile, Schemas } from "../src/api/types";

const SESSION_START = Date.parse("2026-05-16T12:05:00Z");

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: "0194a000-0000-7000-8000-000000000001",
    email: "rider@spindrift.test",
    displayName: "Test Rider",
    avatarUrl: null,
    sports: ["kite"],
    homeSpotId: null,
    travelMode: false,
    units: "metric",
    isOnboarded: true,
    notifyCrewMessages: true,
    showMessagePreviews: true,
    isPaid: false,
    paidUntil: null,
    createdAt: Date.parse("2026-01-01T00:00:00Z"),
    ...overrides,
  };
}

export function buildPaidProfile(overrides: Partial<Profile> = {}): Profile {
  return buildProfile({ isPaid: true, paidUntil: Date.now() + 30 * DAY_MS, ...overrides });
}

export function buildMark(trickId: string, overrides: Partial<TrickMark> = {}): TrickMark {
  return { trickId, source: "manual", markedAt: SESSION_START - DAY_MS, ...overrides };
}

export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  const sportRanges = [{ sport: "kite" as const, minKt: 15, maxKt: 25, goodDirs: [] }];
  return {
    id: randomUUID(),
    name: "Los Lances",
    lat: 36.02,
    lon: -5.63,
    tideStationId: null,
    sportRanges,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  const trickIds = ["kite-pop", "kite-sent-jump", "kite-back-roll"];
  return {
    id: randomUUID(),
    name: "Rolls",
    sport: "kite",
    trickIds,
    createdAt: SESSION_START,
    plannedAt: null,
    sentToWatchAt: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Schemas["Session"]> = {}): Schemas["Session"] {
  const startedAt = overrides.startedAt ?? SESSION_START;
  return {
    id: randomUUID(),
    sport: "kite",
    spotId: null,
    name: "",
    source: "phone",
    state: "reviewed",
    startedAt,
    endedAt: startedAt + HOUR_MS,
    timeZone: "Europe/Madrid",
    distanceM: 0,
    maxSpeedKmh: 0,
    avgHr: null,
    conditions: null,
    routePreview: "",
    pointCount: 0,
    ...overrides,
  };
}

export function buildAttempt(
  session: { id: string; startedAt: number },
  overrides: Partial<Attempt> = {},
): Attempt {
  return {
    id: randomUUID(),
    sessionId: session.id,
    trickId: "kite-back-roll",
    result: "landed",
    at: session.startedAt + MINUTE_MS,
    lat: null,
    lon: null,
    edited: false,
    ...overrides,
  };
}

/** A straight run north at about 8 m/s, one fix a second. */
export function buildTrack(startedAt: number, pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    t: startedAt + index * 1000,
    lat: (36_020_000 + index * 72) / 1e6,
    lon: -5.63,
    speed: 8,
    accuracyM: 4,
    hr: 140,
  }));
}
