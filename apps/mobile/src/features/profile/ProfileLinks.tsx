import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import Sparkles from "lucide-react-native/icons/sparkles";
import Watch from "lucide-react-native/icons/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, Text, useIsNarrowScreen } from "../../components";
import { useThemeColors } from "../../theme";

const LINKS = [
  { name: "spots", Icon: MapPin, routeName: "Spots" },
  { name: "watch", Icon: Watch, routeName: "WatchPairing" },
  { name: "membership", Icon: Sparkles, routeName: "Subscription" },
] as const;

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const colors = useThemeColors();
  // Equal widths would truncate a label.
  const basisClass = useIsNarrowScreen() ? "" : "basis-0";
  return (
    <View className="flex-row gap-2">
      {LINKS.map(({ name, Icon, routeName }) => (
        <Panel
          key={name}
          padding="none"
          accessibilityLabel={t(`links.${name}`)}
          onPress={() => navigation.navigate(routeName)}
          className={`grow items-center gap-1 px-2 py-3 ${basisClass}`}
        >
          <Icon size={22} color={colors.link} />
          <Text variant="captionStrong" numberOfLines={1}>
            {t(`links.${name}`)}
          </Text>
        </Panel>
      ))}
    </View>
  );
}
