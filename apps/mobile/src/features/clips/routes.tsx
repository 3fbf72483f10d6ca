import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const clipsRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
