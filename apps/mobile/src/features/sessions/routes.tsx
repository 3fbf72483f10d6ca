import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const sessionsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
