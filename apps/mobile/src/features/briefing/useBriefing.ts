import { getSportTricks } from "@spindrift/catalog";
import {
  createBriefing,
  getDeviceTimeZone,
  getLocalDayKey,
  listOutlooks,
  type Sport,
} from "@spindrift/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBag, useGoals, useProfile } from "../../hooks/riderData";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useNow } from "../../hooks/useNow";
import { useTodaysPlan } from "../../hooks/useTodaysPlan";
import { listRecentAttempts } from "../../repositories/attempts";
import { historyQuery } from "../analytics";
import { type SpotConditions, useActiveConditions } from "../conditions";
import type { BriefingView } from "./briefingView";

type BriefingState = {
  sport: Sport;
  sports: readonly Sport[];
  setSport: (sport: Sport) => void;
  conditions: SpotConditions | null;
  /** Null until the history has loaded. It never waits for the forecast. */
  view: BriefingView | null;
  isError: boolean;
  retry: () => void;
};

/** Opens on the sport of today's plan, or else the sport with the best verdict. */
export function useBriefing(): BriefingState {
  const { t } = useTranslation("conditions");
  const { sports } = useProfile();
  const bag = useBag();
  const goals = useGoals();
  const now = useNow();
  const conditions = useActiveConditions();
  const latestPlan = useTodaysPlan();
  const plannedSport = sports.find((riderSport) => riderSport === latestPlan?.sport);
  const [chosenSport, setSport] = useState<Sport | null>(null);
  const sport =
    chosenSport ?? plannedSport ?? conditions?.summary.best.sport ?? sports[0] ?? "kite";
  const plan = useTodaysPlan(sport);
  const history = useLocalQuery(historyQuery);
  const tallies = useLocalQuery({
    key: ["briefing", "recentAttempts", getLocalDayKey(now, getDeviceTimeZone())],
    tableNames: ["sessions", "attempts"],
    read: (reader) => listRecentAttempts(reader, now),
  });

  function createView(): BriefingView | null {
    if (!history.data || !tallies.data) return null;
    const outlooks = conditions ? listOutlooks(conditions.summary) : [];
    const outlook = outlooks.find((candidate) => candidate.sport === sport) ?? null;
    const briefing = createBriefing({
      sport,
      tricks: getSportTricks(sport),
      bag,
      history: history.data,
      tallies: tallies.data,
      outlook,
      planTrickIds: plan?.trickIds ?? null,
      goalTrickId: goals.find((goal) => goal.sport === sport)?.trickId ?? null,
    });
    const forecast = conditions &&
      outlook && { ...conditions, spotName: conditions.spot.name ?? t("unsavedSpot"), outlook };
    return { sport, briefing, bag, forecast, planId: plan?.id ?? null, isExample: false };
  }

  return {
    sport,
    sports,
    setSport,
    conditions,
    view: createView(),
    isError: history.isError || tallies.isError,
    retry: () => void Promise.all([history.refetch(), tallies.refetch()]),
  };
}
