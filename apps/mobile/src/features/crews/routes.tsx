import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const crewsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
