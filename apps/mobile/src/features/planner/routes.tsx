import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { PlannerScreen } from "./PlannerScreen";
import { SavedPlansScreen } from "./SavedPlansScreen";

export const plannerRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Planner" component={PlannerScreen} />
    <RootStack.Screen name="SavedPlans" component={SavedPlansScreen} />
  </RootStack.Group>
);
