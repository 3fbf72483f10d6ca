import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { TrickDetailScreen } from "../tricks/detail/TrickDetailScreen";

export const bagRoutes: ReactElement = (
  <RootStack.Screen name="TrickDetail" component={TrickDetailScreen} />
);
