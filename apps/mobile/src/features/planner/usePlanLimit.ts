import { usePlans } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";
import { getAggregateSyncState, useOutboxEntries } from "../../hooks/useOutbox";

export const FREE_PLAN_LIMIT = 3;

type PlanLimit = {
  /** A draft was saved on this phone and then refused by the server at the free limit. */
  isDraft: (planId: string) => boolean;
  /** Drafts are not counted. */
  savedCount: number;
  canAddPlan: boolean;
};

export function usePlanLimit(): PlanLimit {
  const plans = usePlans();
  const entries = useOutboxEntries();
  const isPaid = useIsPaid();

  function isDraft(planId: string): boolean {
    const syncState = getAggregateSyncState(entries, { kind: "plan", id: planId });
    return syncState.state === "failed" && syncState.errorCode === "free_limit_reached";
  }

  const savedCount = plans.filter((plan) => !isDraft(plan.id)).length;
  return { isDraft, savedCount, canAddPlan: isPaid || savedCount < FREE_PLAN_LIMIT };
}
