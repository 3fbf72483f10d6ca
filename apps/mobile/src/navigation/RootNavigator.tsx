import type { ReactElement } from "react";

import { analyticsRoutes } from "../features/analytics/routes";
import { bagRoutes } from "../features/bag/routes";
import { briefingRoutes } from "../features/briefing/routes";
import { clipsRoutes } from "../features/clips/routes";
import { conditionsRoutes } from "../features/conditions/routes";
import { crewsRoutes } from "../features/crews/routes";
import { moderationRoutes } from "../features/moderation/routes";
import { plannerRoutes } from "../features/planner/routes";
import { profileRoutes } from "../features/profile/routes";
import { recordingRoutes } from "../features/recording/routes";
import { sessionsRoutes } from "../features/sessions/routes";
import { settingsRoutes } from "../features/settings/routes";
import { spotsRoutes } from "../features/spots/routes";
import { subscriptionRoutes } from "../features/subscription/routes";
import { tricksRoutes } from "../features/tricks/routes";
import { watchRoutes } from "../features/watch/routes";
import { RootStack } from "./RootStack";
import { TabNavigator } from "./TabNavigator";

export function RootNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {analyticsRoutes}
      {bagRoutes}
      {briefingRoutes}
      {clipsRoutes}
      {conditionsRoutes}
      {crewsRoutes}
      {moderationRoutes}
      {plannerRoutes}
      {profileRoutes}
      {recordingRoutes}
      {sessionsRoutes}
      {settingsRoutes}
      {spotsRoutes}
      {subscriptionRoutes}
      {tricksRoutes}
      {watchRoutes}
    </RootStack.Navigator>
  );
}
