import { findTrick, getTrickBand } from "@spindrift/catalog";

import { computeAnalytics } from "../src/analytics/analytics";
import { createHistory } from "../src/analytics/history";
import { createTally, RATED_TALLIES } from "./history";

/** A Wednesday. */
export const TODAY = "2026-06-17";
const SPOTS = ["bay", "reef", "unridden"].map((id) => ({ id }));
export const TALLIES = [
  ...RATED_TALLIES,
  createTally("2026-05-01", { maxSpeedKmh: 50, landedCount: 2 }),
  createTally("2026-06-16", {
    sport: "wake",
    endedAt: Date.parse("2026-06-16T12:00Z"),
    distanceM: 25_000,
    attemptCount: 0,
    landedCount: 0,
  }),
];
export const AWARDS = [
  { sessionId: "2026-06-01", trickId: "kite-back-roll", kind: "card" },
  { sessionId: "2026-06-09", trickId: "kite-back-roll", kind: "gold" },
  { sessionId: "2026-06-09", trickId: "kite-pop", kind: "card" },
  { sessionId: "2026-06-09", trickId: "kite-from-a-later-release", kind: "card" },
];

export function computeTestAnalytics({ tallies = TALLIES, awards = AWARDS, ...overrides } = {}) {
  return computeAnalytics({
    history: createHistory(tallies, awards, getTrickBand),
    bag: new Map(),
    spots: SPOTS,
    riderSports: ["kite", "wake"],
    findTrick,
    todayKey: TODAY,
    period: "month",
    sport: null,
    ...overrides,
  });
}
