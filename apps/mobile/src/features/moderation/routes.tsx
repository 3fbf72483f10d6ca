import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { BlockedRidersScreen } from "./BlockedRidersScreen";

export const moderationRoutes: ReactElement = (
  <RootStack.Screen name="BlockedRiders" component={BlockedRidersScreen} />
);
