import { getSportTricks } from "@spindrift/catalog";
import { listOutlooks, type PlanInput, type Sport, type SportOutlook } from "@spindrift/domain";

import { useBag, useGoals } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useServices } from "../../services/ServicesContext";
import { useActiveConditions } from "../conditions";
import { findRecentlyBailedIds } from "./queries";

export type PlanInputs = {
  isLoading: boolean;
  /** The sport with the best verdict; undefined without a spot. */
  bestSport: Sport | undefined;
  findOutlook: (sport: Sport) => SportOutlook | undefined;
  getInput: (sport: Sport) => PlanInput;
};

/** Collects what the planner needs: the bag, goals, recent bails and the current conditions. */
export function usePlanInputs(): PlanInputs {
  const { clock } = useServices();
  const bag = useBag();
  const goals = useGoals();
  const isPaid = useIsPaid();
  const conditions = useActiveConditions();
  const bails = useLocalQuery({
    key: ["planner", "recentBails"],
    tableNames: ["sessions", "attempts"],
    read: (reader) => findRecentlyBailedIds(reader, clock.getTime()),
  });

  const outlooks = conditions ? listOutlooks(conditions.summary) : [];
  const findOutlook = (sport: Sport): SportOutlook | undefined =>
    outlooks.find((outlook) => outlook.sport === sport);

  function getInput(sport: Sport): PlanInput {
    const outlook = findOutlook(sport);
    return {
      tricks: getSportTricks(sport),
      bag,
      conditions: outlook && outlook.verdict !== "unknown" ? outlook.mean : null,
      goalTrickId: goals.find((goal) => goal.sport === sport)?.trickId,
      recentlyBailedIds: bails.data ?? new Set(),
      isPaid,
    };
  }

  return {
    isLoading: bails.isPending || (conditions?.isLoading ?? false),
    bestSport: outlooks[0]?.sport,
    findOutlook,
    getInput,
  };
}
