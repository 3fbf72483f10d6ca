import { computeLevelProgress, computePoints, type LevelProgress } from "../bag/level";
import { WIND_SPORTS, type WindSport } from "../conditions/windRange";
import type { TrickLookup } from "../progression/prerequisites";
import type { Bag, Sport, Spot } from "../types";
import { computeCalendar, type RidingCalendar } from "./calendar";
import { compareSpots, compareWinds, type LandingComparison, type WindBin } from "./comparison";
import {
  type CrossTrainingLink,
  computeSportBalance,
  findCrossTrainingLinks,
  type SportShare,
} from "./crossTraining";
import { type HistoryEntry, type RidingTotals, sumSessions } from "./history";
import { forecastNextLevel, type LevelForecast } from "./levelForecast";
import {
  type BucketUnit,
  type DayRange,
  filterByDays,
  getPeriodBuckets,
  getPreviousRange,
  type Period,
} from "./periods";
import { findPersonalRecords, type PersonalRecord } from "./records";

export type AnalyticsInput = {
  /** Oldest first. */
  history: readonly HistoryEntry[];
  bag: Bag;
  spots: readonly Spot[];
  riderSports: readonly Sport[];
  findTrick: TrickLookup;
  /** The phone's local day. */
  todayKey: string;
  period: Period;
  /** Null for every sport. */
  sport: Sport | null;
};

export type Analytics = {
  range: DayRange;
  /** The sessions of the period and the sport, oldest first. */
  sessions: HistoryEntry[];
  totals: RidingTotals;
  /** The equally long range before; null when it has no session. */
  previousTotals: RidingTotals | null;
  bucketUnit: BucketUnit;
  buckets: (DayRange & { totals: RidingTotals })[];
  /** Of all time. */
  records: PersonalRecord[];
  calendar: RidingCalendar;
  spots: LandingComparison<Spot>;
  /** For each wind sport with a session. */
  winds: { sport: WindSport; comparison: LandingComparison<WindBin> }[];
  level: LevelProgress;
  /** Of every sport, whatever the period. */
  levelForecast: LevelForecast;
  /** Of every sport. */
  balance: SportShare[];
  links: CrossTrainingLink[];
};

export function computeAnalytics(input: AnalyticsInput): Analytics {
  const { history, bag, riderSports, findTrick, period, sport } = input;
  // After a flight west, the latest session's local day can be the phone's tomorrow.
  const dayKeys = [input.todayKey, ...history.map(({ dayKey }) => dayKey)].sort();
  const todayKey = dayKeys.at(-1) ?? input.todayKey;

  const { unit, range, buckets } = getPeriodBuckets(period, todayKey, dayKeys[0] ?? todayKey);
  const sportHistory = history.filter((session) => !sport || session.sport === sport);
  const sessions = filterByDays(sportHistory, range);
  const previousSessions = filterByDays(sportHistory, getPreviousRange(range));
  const periodSessions = filterByDays(history, range);
  const level = computeLevelProgress(computePoints(bag, (id) => findTrick(id)?.band));
  return {
    range,
    sessions,
    totals: sumSessions(sessions),
    previousTotals: previousSessions.length > 0 ? sumSessions(previousSessions) : null,
    bucketUnit: unit,
    buckets: buckets.map((days) => ({
      ...days,
      totals: sumSessions(filterByDays(sessions, days)),
    })),
    records: findPersonalRecords(sportHistory),
    calendar: computeCalendar(sportHistory, range),
    spots: compareSpots(sessions, input.spots),
    winds: WIND_SPORTS.filter((windSport) =>
      sessions.some((session) => session.sport === windSport),
    ).map((windSport) => ({ sport: windSport, comparison: compareWinds(sessions, windSport) })),
    level,
    levelForecast: forecastNextLevel(history, level.pointsToNextLevel, todayKey),
    balance: computeSportBalance({ history, periodSessions, riderSports, todayKey }),
    links: findCrossTrainingLinks({ bag, findTrick, riderSports, sport }),
  };
}
