import { findTrick } from "@spindrift/catalog";
import { findGoalPath, type Sport, type Trick } from "@spindrift/domain";
import { useMemo } from "react";

import { useBag, useGoals } from "../../../hooks/riderData";

export type GoalPath = {
  goal: Trick | undefined;
  /** The tricks left to land, ending with the goal. Empty without a goal and once it is landed. */
  steps: Trick[];
  /** The completed share of the goal's path from an empty bag. */
  fraction: number;
};

export function useGoalPath(sport: Sport): GoalPath {
  const bag = useBag();
  const goalTrickId = useGoals().find((goal) => goal.sport === sport)?.trickId;
  return useMemo(() => {
    const goal = goalTrickId ? findTrick(goalTrickId) : undefined;
    if (!goal) return { goal, steps: [], fraction: 0 };
    const steps = findGoalPath(goal, bag, findTrick);
    const totalCount = findGoalPath(goal, new Set(), findTrick).length;
    return { goal, steps, fraction: 1 - steps.length / totalCount };
  }, [goalTrickId, bag]);
}
