import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { WatchPairingScreen } from "./pairing/WatchPairingScreen";

export const watchRoutes: ReactElement = (
  <RootStack.Screen name="WatchPairing" component={WatchPairingScreen} />
);
