import { Linking, Platform } from "react-native";

import { StoreUnavailableError, type SubscriptionService } from "../services/subscription";

const MANAGEMENT_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError());
}

/** The app ships without a billing library, so it reports the store as unavailable. */
export const subscriptionService: SubscriptionService = {
  getOffers: rejectAsUnavailable,
  purchasePlan: rejectAsUnavailable,
  restorePurchases: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
  openManagement: async () => {
    await Linking.openURL(MANAGEMENT_URL);
  },
};
