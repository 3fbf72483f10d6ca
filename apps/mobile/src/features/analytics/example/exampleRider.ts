import { getTrick, getTrickBand } from "@spindrift/catalog";
import {
  type Bag,
  type ConditionsSnapshot,
  createHistory,
  DAY_MS,
  deriveBagEntry,
  findMissingPrerequisites,
  type HistoryEntry,
  HOUR_MS,
  MINUTE_MS,
  type SessionAward,
  type SessionTally,
  type Sport,
  type Spot,
  type SpotForecast,
} from "@spindrift/domain";
import { useState } from "react";

import { i18n } from "../../../i18n/i18n";
import { useServices } from "../../../services/ServicesContext";

const TIME_ZONE = "Europe/Madrid";
const SESSION_COUNT = 56;
const WIND_CYCLE_KT = [21, 17, 14, 22, 25, 18, 13, 20, 17, 26, 15];
const INTERVAL_CYCLE_DAYS = [0, 2, 1, 0, 2, 0, 1];

export const EXAMPLE_POSITIONS = {
  home: { lat: 36.0265, lon: -5.6335 },
  away: { lat: 36.0645, lon: -5.6905 },
};

/** The landings and the sessions with a landing of each trick. Their prerequisites are landed too. */
const LANDINGS: Record<string, [landCount: number, sessionCount: number]> = {
  "kite-sent-jump": [46, 14],
  "kite-pop-to-toeside": [21, 8],
  "kite-back-roll": [24, 7],
  "kite-tail-grab": [9, 4],
  "kite-indy-grab": [7, 3],
  "kite-front-roll": [2, 2],
  "kite-mute-grab": [3, 2],
  "kite-stalefish-grab": [2, 1],
  "kite-toeside-jump": [4, 2],
  "kite-downloop-turn": [14, 5],
  "kite-hooked-raley": [5, 3],
  "kite-jump-transition": [11, 4],
  "kite-popped-back-roll": [3, 2],
  "wake-heelside-wake-jump": [18, 5],
  "wake-nose-grab": [12, 4],
  "wake-frontside-shifty": [8, 3],
};

/** The sample rider whom a free rider sees in place of their own insights. */
export type ExampleRider = {
  /** Late morning at the example's spots, on the current day. */
  now: number;
  riderSports: Sport[];
  history: HistoryEntry[];
  bag: Bag;
  spots: Spot[];
  forecasts: [home: SpotForecast, away: SpotForecast];
};

function createBag(): Bag {
  const trickIds = Object.keys(LANDINGS).flatMap((trickId) => [
    ...findMissingPrerequisites(getTrick(trickId), new Set(), getTrick).map(({ id }) => id),
    trickId,
  ]);
  return new Map(
    trickIds.flatMap((trickId) => {
      const [landCount, sessionCount] = LANDINGS[trickId] ?? [1, 1];
      const entry = deriveBagEntry(trickId, undefined, {
        landCount,
        sessionCount,
        firstLandedAt: 0,
      });
      return entry ? [[trickId, entry]] : [];
    }),
  );
}

/** `age` counts the newer sessions. The rider improves, and lands most near 21 kt and when away. */
function createTally(age: number, now: number): SessionTally {
  const windKt = WIND_CYCLE_KT[age % WIND_CYCLE_KT.length] ?? 0;
  const ageDays = 1 + age * 3 + (INTERVAL_CYCLE_DAYS[age % INTERVAL_CYCLE_DAYS.length] ?? 0);
  const startedAt = now - ageDays * DAY_MS;
  const durationMin = 50 + ((age * 37) % 85) - age / 3;
  const isAway = age % 3 === 0;
  const attemptCount = 14 + ((age * 5) % 9);
  const rate = 0.74 - Math.abs(windKt - 21) * 0.028 - age * 0.002 + (isAway ? 0.09 : 0);
  return {
    id: `example-${age}`,
    sport: age % 5 === 2 ? "wake" : "kite",
    spotId: isAway ? "away" : "home",
    startedAt,
    endedAt: startedAt + Math.round(durationMin) * MINUTE_MS,
    timeZone: TIME_ZONE,
    distanceM: durationMin * 290,
    maxSpeedKmh: 24 + windKt * 0.7 - age * 0.06,
    pointCount: 1,
    windKt,
    attemptCount,
    landedCount: Math.round(attemptCount * rate),
  };
}

/** A sea breeze that peaks at `peakKt` three hours after `now` on each day. */
function createSnapshot(now: number, peakKt: number): ConditionsSnapshot {
  const hours = Array.from({ length: 50 }, (_, index) => {
    const windKt = peakKt - 7 + 7 * Math.cos(((index - 3) * Math.PI) / 12);
    const water = { waveM: 0.6, periodS: 7, tideM: null };
    return { time: now + index * HOUR_MS, windKt, gustKt: windKt * 1.2, windDir: 265, ...water };
  });
  return { fetchedAt: now, timeZone: TIME_ZONE, hours };
}

function createSpot(id: "home" | "away"): Spot {
  const name = i18n.t(`analytics:example.spots.${id}`);
  return { id, name, ...EXAMPLE_POSITIONS[id], tideStationId: null, sportRanges: [] };
}

function createExampleRider(currentTime: number): ExampleRider {
  const now = currentTime - (currentTime % DAY_MS) + 10 * HOUR_MS;
  const tallies = Array.from({ length: SESSION_COUNT }, (_, age) => createTally(age, now));
  const awards = Object.keys(LANDINGS).map(
    (trickId, index): SessionAward => ({
      trickId,
      kind: "card",
      sessionId: `example-${index * 2}`,
    }),
  );
  const [home, away] = [createSpot("home"), createSpot("away")];
  return {
    now,
    riderSports: ["kite", "wake"],
    history: createHistory(tallies, awards, getTrickBand),
    bag: createBag(),
    spots: [home, away],
    forecasts: [
      { spot: home, snapshot: createSnapshot(now, 22) },
      { spot: away, snapshot: createSnapshot(now, 18) },
    ],
  };
}

export function useExampleRider(): ExampleRider {
  const { clock } = useServices();
  const [rider] = useState(() => createExampleRider(clock.getTime()));
  return rider;
}
