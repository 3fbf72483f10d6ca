import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { SubscriptionScreen } from "./SubscriptionScreen";

export const subscriptionRoutes: ReactElement = (
  <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
);
