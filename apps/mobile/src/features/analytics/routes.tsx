import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { AnalyticsScreen } from "./AnalyticsScreen";

export const analyticsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Analytics" component={AnalyticsScreen} />
  </RootStack.Group>
);
