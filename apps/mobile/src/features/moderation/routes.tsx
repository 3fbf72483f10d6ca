import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";

export const moderationRoutes: ReactElement = <RootStack.Group>{null}</RootStack.Group>;
