import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const tricksRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
