import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { SPORTS } from "@spindrift/domain";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Screen, SportTabs } from "../../components";
import { useProfile } from "../../hooks/riderData";
import type { TabParams } from "../../navigation/params";
import { DeckGrid } from "./decks/DeckGrid";
import { PathView } from "./path/PathView";
import { ViewSwitch } from "./ViewSwitch";

/** The route params hold the selection, so any screen can link to a sport or a trick. */
export function TricksScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, "Tricks">): ReactElement {
  const { t } = useTranslation("tricks");
  const rootNavigation = useNavigation();
  const { view = "path", focusTrickId, sport: selectedSport } = route.params ?? {};
  const { sports } = useProfile();
  const linkedTrick = focusTrickId ? findTrick(focusTrickId) : undefined;
  // The rider can drop the selected sport while this tab keeps its params.
  const requestedSport = linkedTrick?.sport ?? selectedSport;
  const sport = sports.find((other) => other === requestedSport) ?? sports[0] ?? SPORTS[0];
  const focusTrick = linkedTrick?.sport === sport ? linkedTrick : undefined;

  return (
    <Screen
      title={t("title")}
      layout="bare"
      actions={
        <>
          <ViewSwitch view={view} onChange={(view) => navigation.setParams({ view })} />
          <IconButton
            icon={Search}
            label={t("search.label")}
            onPress={() => rootNavigation.navigate("TrickSearch", { sport })}
          />
        </>
      }
    >
      {sports.length > 1 && (
        <View className="px-4 pb-3">
          <SportTabs
            sports={sports}
            value={sport}
            onChange={(sport) => navigation.setParams({ sport, focusTrickId: undefined })}
          />
        </View>
      )}
      {view === "path" ? (
        <PathView
          key={sport}
          sport={sport}
          focusTrick={focusTrick}
          onFocus={(trick) => navigation.setParams({ focusTrickId: trick.id })}
        />
      ) : (
        <DeckGrid key={sport} sport={sport} />
      )}
    </Screen>
  );
}
