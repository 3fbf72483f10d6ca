import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const conditionsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
