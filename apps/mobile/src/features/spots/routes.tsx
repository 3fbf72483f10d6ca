import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { SpotEditorScreen } from "./SpotEditorScreen";
import { SpotsScreen } from "./SpotsScreen";

export const spotsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen name="Spots" component={SpotsScreen} />
    <RootStack.Screen name="SpotEditor" component={SpotEditorScreen} />
  </RootStack.Group>
);
