import type { ReactElement } from "react";

import { RootStack } from "../../navigation/RootStack";
import { LogPastSessionScreen } from "./logPast/LogPastSessionScreen";
import { SessionReviewScreen } from "./review/SessionReviewScreen";
import { ShareSessionScreen } from "./share/ShareSessionScreen";

export const sessionsRoutes: ReactElement = (
  <RootStack.Group>
    <RootStack.Screen
      name="SessionReview"
      component={SessionReviewScreen}
      getId={({ params }) => params.sessionId}
    />
    <RootStack.Screen name="ShareSession" component={ShareSessionScreen} />
    <RootStack.Screen name="LogPastSession" component={LogPastSessionScreen} />
  </RootStack.Group>
);
