import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const watchRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
