import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { BagScreen } from "../features/bag/BagScreen";
import { CrewsScreen } from "../features/crews/CrewsScreen";
import { HomeScreen } from "../features/home/HomeScreen";
import { SessionsScreen } from "../features/sessions/SessionsScreen";
import { TricksScreen } from "../features/tricks/TricksScreen";
import type { TabParams } from "./params";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Tricks" component={TricksScreen} />
      <Tabs.Screen name="Bag" component={BagScreen} />
      <Tabs.Screen name="Sessions" component={SessionsScreen} />
      <Tabs.Screen name="Crews" component={CrewsScreen} />
    </Tabs.Navigator>
  );
}
