import type { ReactElement } from "react";
import { View } from "react-native";

import { analyticsRoutes } from "../features/analytics/routes";
import { useIsRevealing } from "../features/bag";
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
  const isRevealing = useIsRevealing();
  return (
    // TalkBack ignores the reveal's `aria-modal` and would read the screen under it.
    <View
      collapsable={false}
      importantForAccessibility={isRevealing ? "no-hide-descendants" : "auto"}
      className="flex-1"
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {analyticsRoutes}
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
    </View>
  );
}
