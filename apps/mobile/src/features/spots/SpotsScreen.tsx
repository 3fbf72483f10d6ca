import { FlashList } from "@shopify/flash-list";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner, Button, IconButton, LightStatusBar, Screen, Text } from "../../components";
import { useProfile, useSpots } from "../../hooks/riderData";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { RootScreenProps } from "../../navigation/params";
import { NoSpotState } from "../conditions";
import { SpotCard } from "./SpotCard";
import { SHEET_OVERLAP, SpotsMap } from "./SpotsMap";

export function SpotsScreen({ navigation }: RootScreenProps<"Spots">): ReactElement {
  const { t } = useTranslation(["spots", "shared"]);
  const insets = useSafeAreaInsets();
  const { homeSpotId } = useProfile();
  const spots = useSpots();
  const isOffline = useIsOffline();
  const openConditions = (spotId: string): void =>
    navigation.navigate("Conditions", { spotId }, { pop: true });

  if (spots.length === 0) {
    return (
      <Screen title={t("title")} onBack={navigation.goBack}>
        <NoSpotState />
      </Screen>
    );
  }

  const homeFirst = [...spots].sort(
    (first, second) => Number(second.id === homeSpotId) - Number(first.id === homeSpotId),
  );
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <SpotsMap spots={spots} onSpotPress={openConditions} />
      <View className="absolute left-4" style={{ top: insets.top + 8 }}>
        <IconButton
          icon={ChevronLeft}
          label={t("shared:action.back")}
          onPress={navigation.goBack}
        />
      </View>
      <View
        className="flex-1 gap-3 rounded-t-3xl bg-background px-4 pt-3"
        style={{ marginTop: -SHEET_OVERLAP }}
      >
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="title" role="heading">
            {t("title")}
          </Text>
          <Button
            size="small"
            icon={Plus}
            label={t("add")}
            className="shrink"
            onPress={() => navigation.navigate("SpotEditor")}
          />
        </View>
        {isOffline && <Banner kind="offline" message={t("offline")} />}
        <FlashList
          data={homeFirst}
          keyExtractor={(spot) => spot.id}
          getItemType={(spot) => (spot.id === homeSpotId ? "home" : "other")}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          renderItem={({ item: spot }) => (
            <SpotCard
              spot={spot}
              onOpen={() => openConditions(spot.id)}
              onEdit={() => navigation.navigate("SpotEditor", { spotId: spot.id })}
            />
          )}
        />
      </View>
    </View>
  );
}
