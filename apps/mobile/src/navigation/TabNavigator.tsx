import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import Route from "lucide-react-native/icons/route";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type IconComponent, Text } from "../components";
import { BagScreen } from "../features/bag/BagScreen";
import { useUnreadLabel } from "../features/crews";
import { CrewsScreen } from "../features/crews/CrewsScreen";
import { HomeScreen } from "../features/home/HomeScreen";
import { SessionsScreen } from "../features/sessions/history/SessionsScreen";
import { TricksScreen } from "../features/tricks/TricksScreen";
import { FONTS, useThemeColors } from "../theme";
import type { TabParams } from "./params";

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;
/** The largest scale at which "Sessions" fits a fifth of the narrowest phone. */
export const MAX_TAB_LABEL_SCALE = 1.1;

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Home: House,
  Tricks: Route,
  Bag: Layers,
  Sessions: History,
  Crews: Users,
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const unreadLabel = useUnreadLabel();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name];
        const label = t(`tabs.${route.name}`);
        return {
          headerShown: false,
          title: label,
          tabBarAccessibilityLabel: label,
          tabBarIcon: ({ color, focused }) => (
            <Icon size={23} color={color} strokeWidth={focused ? 2.4 : 1.8} />
          ),
          tabBarActiveTintColor: colors.link,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarLabelPosition: "below-icon",
          tabBarLabel: ({ focused }) => (
            <Text
              variant="tab"
              tone={focused ? "link" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TAB_LABEL_SCALE}
            >
              {label}
            </Text>
          ),
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        };
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Tricks" component={TricksScreen} />
      <Tabs.Screen name="Bag" component={BagScreen} />
      <Tabs.Screen name="Sessions" component={SessionsScreen} />
      <Tabs.Screen
        name="Crews"
        component={CrewsScreen}
        options={{
          tabBarBadge: unreadLabel,
          tabBarBadgeStyle: {
            backgroundColor: colors.accent,
            color: colors.ink,
            fontFamily: FONTS.strong,
          },
        }}
      />
    </Tabs.Navigator>
  );
}
