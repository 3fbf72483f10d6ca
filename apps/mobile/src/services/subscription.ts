export type PlanId = "monthly" | "annual";

/** `priceText` is the store's localized price. `price` is the same amount, for comparing offers. */
export type Offer = { planId: PlanId; price: number; priceText: string };

/** The store's view. The app is unlocked by the server's, after it has verified `receipt`. */
export type Entitlement = {
  isPaid: boolean;
  paidUntil: number | null;
  willRenew: boolean;
  receipt: string | null;
};

/** `pending` awaits approval or payment outside the app. `refused` is a declined payment. */
export type PurchaseResult = Entitlement & {
  outcome: "purchased" | "pending" | "cancelled" | "refused";
};

export class StoreUnavailableError extends Error {
  constructor() {
    super("The app store's billing is not available.");
    this.name = "StoreUnavailableError";
  }
}

/** Every method but `openManagement` rejects with `StoreUnavailableError` when there is no store. */
export type SubscriptionService = {
  getOffers: () => Promise<Offer[]>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<Entitlement>;
  getStatus: () => Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling subscriptions. */
  openManagement: () => Promise<void>;
};
