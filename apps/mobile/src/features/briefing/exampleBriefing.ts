import { getSportTricks } from "@spindrift/catalog";
import {
  type AttemptResult,
  computeOutlook,
  createBriefing,
  DAY_MS,
  type RecentAttempts,
} from "@spindrift/domain";

import type { ExampleRider } from "../analytics";
import { getForecastTimeZone } from "../conditions";
import type { BriefingView } from "./briefingView";

const RECENT_ATTEMPTS: [
  trickId: string,
  attemptCount: number,
  landedCount: number,
  lastResult: AttemptResult,
][] = [
  ["kite-back-roll", 14, 11, "landed"],
  ["kite-back-roll-to-toeside", 9, 0, "bailed"],
  ["kite-front-roll", 8, 2, "bailed"],
  ["kite-tail-grab", 6, 5, "landed"],
];

export function createExampleBriefing(rider: ExampleRider): BriefingView {
  const { now, bag, history } = rider;
  const [{ spot, snapshot }] = rider.forecasts;
  const outlook = computeOutlook("kite", { spot, snapshot, now });
  const tallies = RECENT_ATTEMPTS.map(
    ([trickId, attemptCount, landedCount, lastResult], index): RecentAttempts => ({
      trickId,
      attemptCount,
      landedCount,
      lastResult,
      lastAttemptAt: now - (index * 2 + 1) * DAY_MS,
    }),
  );
  const briefing = createBriefing({
    sport: "kite",
    tricks: getSportTricks("kite"),
    bag,
    history,
    tallies,
    outlook,
    planTrickIds: null,
    goalTrickId: "kite-double-back-roll",
  });
  const clock = { now, timeZone: getForecastTimeZone(snapshot) };
  const forecast = { spotName: spot.name, snapshot, outlook, clock };
  return { sport: "kite", briefing, bag, forecast, planId: null, isExample: true };
}
