import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const briefingRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
