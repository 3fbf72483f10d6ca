import { type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAccount } from "../../account/AccountContext";
import { ApiError } from "../../api/apiError";
import { useServices } from "../../services/ServicesContext";
import {
  type Entitlement,
  type Offer,
  type PlanId,
  StoreUnavailableError,
} from "../../services/subscription";
import type { subscriptionStrings } from "./strings";
import { submitReceipt } from "./submitReceipt";
import { useStoreStatus } from "./useStoreStatus";

export type Notice = keyof typeof subscriptionStrings.notice;

type StoreAction = "purchase" | "restore" | "manage";

type SubscriptionScreenState = {
  offers: UseQueryResult<Offer[]>;
  entitlement: Entitlement | undefined;
  planId: PlanId;
  selectPlan: (planId: PlanId) => void;
  runAction: (action: StoreAction) => void;
  runningAction: StoreAction | null;
  notice: Notice | null;
};

export function getFailureNotice(error: unknown): Notice {
  if (error instanceof StoreUnavailableError) return "storeUnavailable";
  if (!(error instanceof ApiError)) return "failed";
  if (error.code === "invalid_receipt") return "invalidReceipt";
  return error.code === "receipt_in_use" ? "receiptInUse" : "unconfirmed";
}

export function useSubscriptionScreen(): SubscriptionScreenState {
  const account = useAccount();
  const { subscription } = useServices();
  const status = useStoreStatus();
  const offers = useQuery({
    queryKey: ["subscription", "offers"],
    queryFn: subscription.getOffers,
  });
  const [planId, selectPlan] = useState<PlanId>("annual");

  async function confirmEntitlement({ isPaid, receipt }: Entitlement): Promise<Notice> {
    if (!isPaid || !receipt) return "nothingToRestore";
    // The store's copy on the phone can predate a refund.
    return (await submitReceipt(account, receipt)).isPaid ? "joined" : "nothingToRestore";
  }

  async function performAction(action: StoreAction): Promise<Notice | null> {
    if (action === "manage") return subscription.openManagement().then(() => null);
    if (action === "restore") return confirmEntitlement(await subscription.restorePurchases());
    const result = await subscription.purchasePlan(planId);
    return result.outcome === "purchased" ? confirmEntitlement(result) : result.outcome;
  }

  const mutation = useMutation({ mutationFn: performAction, onSettled: () => status.refetch() });

  return {
    offers,
    entitlement: status.data,
    planId,
    selectPlan,
    runAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : null,
    notice: mutation.isError ? getFailureNotice(mutation.error) : (mutation.data ?? null),
  };
}
