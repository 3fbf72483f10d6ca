import { computeRevision, type WatchPlan } from "@spindrift/watch-protocol";
import { useMemo } from "react";

import { usePlans, useProfile } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { deliveredRevisionsQuery, requestedPlanIdsQuery } from "./planRepository";

/** The plans that belong on the watch: today's, then those the rider sent. Null while loading. */
export function useWatchPlans(): WatchPlan[] | null {
  const plans = usePlans();
  const { sports } = useProfile();
  const isPaid = useIsPaid();
  const todaysPlanId = useTodaysPlan()?.id;
  const { data: requestedIds } = useLocalQuery(requestedPlanIdsQuery);

  return useMemo(() => {
    if (!requestedIds) return null;
    if (!isPaid) return [];
    return [...new Set([todaysPlanId, ...requestedIds])]
      .flatMap((planId) => plans.filter(({ id, sport }) => id === planId && sports.includes(sport)))
      .map(({ id, name, sport, trickIds }) => ({ id, name, sport, trickIds }));
  }, [plans, sports, isPaid, todaysPlanId, requestedIds]);
}

/** `sentAt` is null while the plan, or its latest edit, waits for the watch. */
export type PlanDelivery = { plan: WatchPlan; sentAt: number | null };

export function usePlanDeliveries(): PlanDelivery[] {
  const plans = usePlans();
  const { data: deliveredRevisions = [] } = useLocalQuery(deliveredRevisionsQuery);
  return (useWatchPlans() ?? []).map((plan) => {
    const sentToWatchAt = plans.find(({ id }) => id === plan.id)?.sentToWatchAt ?? null;
    return {
      plan,
      sentAt: deliveredRevisions.includes(computeRevision(plan)) ? sentToWatchAt : null,
    };
  });
}
