import type { Bag, Briefing, ConditionsSnapshot, Sport, SportOutlook } from "@spindrift/domain";

export type BriefingForecast = {
  spotName: string;
  snapshot: ConditionsSnapshot | null;
  outlook: SportOutlook;
  clock: { now: number; timeZone: string };
};

/** What the sections show: a member's own briefing, or the example that a free rider sees. */
export type BriefingView = {
  sport: Sport;
  briefing: Briefing;
  bag: Bag;
  /** Null without a spot. */
  forecast: BriefingForecast | null;
  /** Null when the plan is a suggestion. */
  planId: string | null;
  /** An example has no links to the rider's own plans and goal. */
  isExample: boolean;
};
