import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { ConditionsScreen } from "./ConditionsScreen";

export const conditionsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Conditions" component={ConditionsScreen} />
  </RootStack.Group>
);
