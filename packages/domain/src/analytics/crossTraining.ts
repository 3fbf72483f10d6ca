import { findMissingPrerequisites, type TrickLookup } from "../progression/prerequisites";
import { compareBands } from "../progression/trickState";
import { type Bag, type BagEntry, SPORTS, type Sport, type Trick } from "../types";
import { type HistoryEntry, type RidingTotals, sumSessions } from "./history";
import { countDaysBetween } from "./periods";

export type CrossTrainingLink = {
  /** Not in the bag. */
  target: Trick;
  source: Trick;
  sourceEntry: BagEntry;
  missingPrerequisiteCount: number;
};

export type SportShare = {
  sport: Sport;
  totals: RidingTotals;
  /** The fraction of the period's time on the water. */
  share: number;
  /** Since the sport's last session in any period; null without one. */
  idleDayCount: number | null;
};

type CrossTrainingInput = {
  bag: Bag;
  findTrick: TrickLookup;
  riderSports: readonly Sport[];
  /** Keeps the links that start or end in this sport. */
  sport: Sport | null;
};

/**
 * One link for each trick that the bag prepares in another sport. Best first: the rider's own
 * sports, the fewest missing prerequisites, the hardest band, then the most landed source.
 */
export function findCrossTrainingLinks(input: CrossTrainingInput): CrossTrainingLink[] {
  const { bag, findTrick, riderSports, sport } = input;
  const linksByTargetId = new Map<string, CrossTrainingLink>();
  for (const sourceEntry of bag.values()) {
    const source = findTrick(sourceEntry.trickId);
    if (!source) continue;
    for (const targetId of source.crossSportTrickIds) {
      const target = findTrick(targetId);
      if (!target || bag.has(targetId)) continue;
      if (sport && sport !== target.sport && sport !== source.sport) continue;
      const rivalLandCount = linksByTargetId.get(targetId)?.sourceEntry.landCount ?? -1;
      if (sourceEntry.landCount <= rivalLandCount) continue;
      const missingPrerequisiteCount = findMissingPrerequisites(target, bag, findTrick).length;
      linksByTargetId.set(targetId, { target, source, sourceEntry, missingPrerequisiteCount });
    }
  }
  const rankSport = ({ target }: CrossTrainingLink): number =>
    riderSports.includes(target.sport) ? 0 : 1;
  return [...linksByTargetId.values()].sort(
    (first, second) =>
      rankSport(first) - rankSport(second) ||
      first.missingPrerequisiteCount - second.missingPrerequisiteCount ||
      compareBands(second.target, first.target) ||
      second.sourceEntry.landCount - first.sourceEntry.landCount,
  );
}

type SportBalanceInput = {
  history: readonly HistoryEntry[];
  periodSessions: readonly HistoryEntry[];
  riderSports: readonly Sport[];
  todayKey: string;
};

/** The rider's sports and any other with a session in the period, largest share first. */
export function computeSportBalance(input: SportBalanceInput): SportShare[] {
  const { history, periodSessions, riderSports, todayKey } = input;
  const totalDurationMs = sumSessions(periodSessions).durationMs;
  return SPORTS.map((sport) => {
    const isOfSport = (session: HistoryEntry): boolean => session.sport === sport;
    const totals = sumSessions(periodSessions.filter(isOfSport));
    const lastSession = history.filter(isOfSport).at(-1);
    return {
      sport,
      totals,
      share: totalDurationMs > 0 ? totals.durationMs / totalDurationMs : 0,
      idleDayCount: lastSession ? countDaysBetween(lastSession.dayKey, todayKey) : null,
    };
  })
    .filter(({ sport, totals }) => totals.sessionCount > 0 || riderSports.includes(sport))
    .sort((first, second) => second.share - first.share);
}
