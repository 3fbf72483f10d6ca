import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const analyticsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
