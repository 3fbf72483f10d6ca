import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const settingsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
