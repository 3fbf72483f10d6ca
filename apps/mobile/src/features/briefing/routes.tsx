import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { BriefingScreen } from "./BriefingScreen";

export const briefingRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Briefing" component={BriefingScreen} />
  </RootStack.Group>
);
