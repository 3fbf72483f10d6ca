import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const plannerRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
