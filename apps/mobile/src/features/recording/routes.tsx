import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const recordingRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
