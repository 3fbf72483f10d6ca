import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const spotsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
