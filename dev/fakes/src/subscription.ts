import { DAY_MS } from "@spindrift/domain";
import type { Clock } from "@spindrift/mobile/src/services/services";
import {
  type Entitlement,
  type Offer,
  type PlanId,
  type PurchaseResult,
  StoreUnavailableError,
  type SubscriptionService,
} from "@spindrift/mobile/src/services/subscription";
import { createStore, type StoreApi } from "zustand/vanilla";

const PERIOD_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };
const OFFERS: Offer[] = [
  { planId: "annual", price: 49.99, priceText: "€49.99" },
  { planId: "monthly", price: 6.99, priceText: "€6.99" },
];

type Purchase = { id: string; planId: PlanId; purchasedAt: number; cancelledAt: number | null };

type BillingState = {
  isAvailable: boolean;
  /** What the next call of `purchasePlan` does. */
  outcome: PurchaseResult["outcome"];
  purchase: Purchase | null;
  isManagementOpened: boolean;
};

export type FakeSubscription = SubscriptionService & {
  store: StoreApi<BillingState>;
  /** Completes a purchase outside the app: an approval, or a purchase on another phone. */
  grantPurchase: (planId: PlanId) => void;
  cancelRenewal: () => void;
};

/** A store that renews a purchase by `clock` until it is cancelled. */
export function createFakeSubscription(clock: Clock, createId: () => string): FakeSubscription {
  const store = createStore<BillingState>(() => ({
    isAvailable: true,
    outcome: "purchased",
    purchase: null,
    isManagementOpened: false,
  }));

  function assertAvailable(): void {
    if (!store.getState().isAvailable) throw new StoreUnavailableError();
  }

  async function getStatus(): Promise<Entitlement> {
    assertAvailable();
    const { purchase } = store.getState();
    if (!purchase) return { isPaid: false, paidUntil: null, willRenew: false, receipt: null };

    const periodMs = PERIOD_MS[purchase.planId];
    const elapsedMs = (purchase.cancelledAt ?? clock.getTime()) - purchase.purchasedAt;
    const paidUntil = purchase.purchasedAt + (Math.floor(elapsedMs / periodMs) + 1) * periodMs;
    const receipt = JSON.stringify({ purchaseId: purchase.id, paidUntil });
    return {
      isPaid: paidUntil > clock.getTime(),
      paidUntil,
      willRenew: purchase.cancelledAt === null,
      receipt,
    };
  }

  function grantPurchase(planId: PlanId): void {
    store.setState({
      purchase: { id: createId(), planId, purchasedAt: clock.getTime(), cancelledAt: null },
    });
  }

  return {
    store,
    getStatus,
    grantPurchase,
    restorePurchases: getStatus,
    getOffers: async () => {
      assertAvailable();
      return OFFERS;
    },
    purchasePlan: async (planId) => {
      assertAvailable();
      const { outcome } = store.getState();
      if (outcome === "purchased") grantPurchase(planId);
      return { ...(await getStatus()), outcome };
    },
    openManagement: async () => store.setState({ isManagementOpened: true }),
    cancelRenewal: () =>
      store.setState(({ purchase }) => ({
        purchase: purchase && { ...purchase, cancelledAt: clock.getTime() },
      })),
  };
}
