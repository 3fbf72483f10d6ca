import { isWindSport } from "@spindrift/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Chip, ListRow, Panel, Screen } from "../../components";
import { useProfile, useSpots } from "../../hooks/riderData";
import type { RootScreenProps } from "../../navigation/params";
import { ForecastContent } from "./ForecastContent";
import { NoSpotState } from "./NoSpotState";
import { SpotPickerDialog } from "./SpotPickerDialog";
import { TravelNotice } from "./travel/TravelNotice";
import { TravelSwitch } from "./travel/TravelSwitch";
import { useActiveSpot } from "./travel/useTravel";
import { usePullToRefresh } from "./usePullToRefresh";
import { useSpotConditions } from "./useSpotConditions";

// The spot's name gets the width that the padding, the back button and the title leave.
const HEADER_CHROME_WIDTH = 96;
const TITLE_WIDTH = 120;
/** With less room in the header, the spot's name gets its own row. */
const MIN_SPOT_CHIP_WIDTH = 130;

/** Shows the active spot, or the saved spot that `spotId` names. */
export function ConditionsScreen({
  navigation,
  route,
}: RootScreenProps<"Conditions">): ReactElement {
  const { t } = useTranslation("conditions");
  const { width, fontScale } = useWindowDimensions();
  const hasWindSport = useProfile().sports.some(isWindSport);
  const activeSpot = useActiveSpot();
  const pickedSpot = useSpots().find(({ id }) => id === route.params?.spotId);
  const spot = useMemo(
    () => (pickedSpot ? { ...pickedSpot, isTravel: false } : activeSpot),
    [pickedSpot, activeSpot],
  );
  const conditions = useSpotConditions(spot);
  const refreshControl = usePullToRefresh(() => conditions?.refresh());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = spot?.name ?? t("unsavedSpot");
  const spotId = spot?.id ?? null;

  function selectSpot(selectedId: string | null): void {
    navigation.setParams({ spotId: selectedId ?? undefined });
    setIsPickerOpen(false);
  }

  function openSpots(): void {
    setIsPickerOpen(false);
    navigation.navigate("Spots", undefined, { pop: true });
  }

  const headerChipWidth = width - HEADER_CHROME_WIDTH - TITLE_WIDTH * fontScale;
  const isChipInHeader = headerChipWidth >= MIN_SPOT_CHIP_WIDTH;
  const spotChip = spot && (
    <Chip
      icon={MapPin}
      label={name}
      accessibilityLabel={t("picker.open", { name })}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen
      title={t("title")}
      onBack={navigation.goBack}
      refreshControl={refreshControl}
      actions={isChipInHeader && <View style={{ maxWidth: headerChipWidth }}>{spotChip}</View>}
    >
      {!isChipInHeader && spotChip}
      {!pickedSpot && <TravelNotice />}
      {conditions ? <ForecastContent conditions={conditions} /> : <NoSpotState />}
      <TravelSwitch onChange={() => selectSpot(null)} />
      {spotId && hasWindSport && (
        <Panel padding="rows">
          <ListRow
            icon={SlidersHorizontal}
            title={t("editRanges")}
            onPress={() => navigation.navigate("SpotEditor", { spotId })}
          />
        </Panel>
      )}
      {activeSpot && (
        <SpotPickerDialog
          isOpen={isPickerOpen}
          activeSpot={activeSpot}
          selectedId={spotId}
          onSelect={selectSpot}
          onManage={openSpots}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
