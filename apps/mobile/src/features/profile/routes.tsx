import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const profileRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
