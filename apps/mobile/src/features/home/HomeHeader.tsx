import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Text, useIsNarrowScreen } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useThemeColors } from "../../theme";
import { OwnAvatar } from "../profile";

export function HomeHeader({ spotName }: { spotName: string }): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { travelMode } = useProfile();
  const isNarrowScreen = useIsNarrowScreen();
  // On a narrow screen the badge would truncate the name, so the icon shows travel mode.
  const SpotIcon = travelMode && isNarrowScreen ? Plane : MapPin;
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Pressable
        role="button"
        aria-label={t(travelMode ? "openSpotsTravelling" : "openSpots", { name: spotName })}
        onPress={() => navigation.navigate("Spots")}
        className="min-h-11 shrink flex-row items-center gap-2 active:opacity-60"
      >
        <SpotIcon size={18} color={colors.text} />
        <Text variant="heading" numberOfLines={1} className="shrink">
          {spotName}
        </Text>
        {travelMode && !isNarrowScreen && <Badge kind="neutral" icon={Plane} label={t("travel")} />}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t("openProfile")}
        onPress={() => navigation.navigate("Profile")}
        className="active:opacity-70"
      >
        <OwnAvatar size={44} />
      </Pressable>
    </View>
  );
}
