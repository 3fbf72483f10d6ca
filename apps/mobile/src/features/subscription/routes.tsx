import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const subscriptionRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
