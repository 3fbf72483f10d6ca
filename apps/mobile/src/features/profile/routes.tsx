import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { ProfileScreen } from "./ProfileScreen";

export const profileRoutes: ReactElement = (
  <RootStack.Screen name="Profile" component={ProfileScreen} />
);
