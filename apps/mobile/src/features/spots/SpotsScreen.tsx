import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Screen } from "../../components";
import { useProfile, useSpots } from "../../hooks/riderData";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { RootScreenProps } from "../../navigation/params";
import { NoSpotState } from "../conditions";
import { SpotRow } from "./SpotRow";
import { SpotsMap } from "./SpotsMap";

export function SpotsScreen({ navigation }: RootScreenProps<"Spots">): ReactElement {
  const { t } = useTranslation("spots");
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
    <Screen
      title={t("title")}
      layout="fixed"
      onBack={navigation.goBack}
      footer={
        <Button icon={Plus} label={t("add")} onPress={() => navigation.navigate("SpotEditor")} />
      }
    >
      {isOffline && <Banner kind="offline" message={t("offline")} />}
      <SpotsMap spots={spots} onSpotPress={openConditions} />
      <FlashList
        data={homeFirst}
        keyExtractor={(spot) => spot.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: spot }) => (
          <SpotRow
            spot={spot}
            onOpen={() => openConditions(spot.id)}
            onEdit={() => navigation.navigate("SpotEditor", { spotId: spot.id })}
          />
        )}
      />
    </Screen>
  );
}
