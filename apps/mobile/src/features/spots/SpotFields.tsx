import { isWindSport, type Position } from "@spindrift/domain";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider, ListRow, Panel, SwitchRow, TextField } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useServices } from "../../services/ServicesContext";
import { SPOT_ZOOM } from "./PositionPicker";
import type { SpotEditor } from "./useSpotEditor";
import { WindRangePanel } from "./WindRangePanel";

const MAX_TIDE_STATION_ID_LENGTH = 64;

type SpotFieldsProps = { editor: SpotEditor; position: Position; onMovePin: () => void };

export function SpotFields({ editor, position, onMovePin }: SpotFieldsProps): ReactElement {
  const { t } = useTranslation("spots");
  const { MapView } = useServices().map;
  const { form, nameError, isSavedAsHome, updateForm } = editor;
  const [firstWindSport, ...otherWindSports] = useProfile().sports.filter(isWindSport);
  const camera = useMemo(() => ({ center: position, zoom: SPOT_ZOOM }), [position]);
  return (
    <>
      <TextField
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        autoCapitalize="words"
        value={form.name}
        error={nameError}
        onChangeText={(name) => updateForm({ name })}
      />
      <Panel padding="none">
        <MapView
          accessibilityLabel={t("picker.map")}
          mode="static"
          camera={camera}
          hasCenterPin
          style={{ height: 140 }}
        />
        <View className="px-4 py-1">
          <ListRow icon={MapPin} title={t("editor.movePin")} onPress={onMovePin} />
          <Divider />
          <SwitchRow
            icon={House}
            title={t("homeSpot")}
            subtitle={t(isSavedAsHome ? "editor.isHomeHint" : "editor.homeHint")}
            value={form.isHome}
            isDisabled={isSavedAsHome}
            onChange={(isHome) => updateForm({ isHome })}
          />
        </View>
      </Panel>
      {firstWindSport && (
        <WindRangePanel
          sports={[firstWindSport, ...otherWindSports]}
          sportRanges={form.sportRanges}
          onChange={(sportRanges) => updateForm({ sportRanges })}
        />
      )}
      <TextField
        label={t("editor.tideStation")}
        hint={t("editor.tideStationHint")}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_TIDE_STATION_ID_LENGTH}
        value={form.tideStationId}
        onChangeText={(tideStationId) => updateForm({ tideStationId })}
      />
    </>
  );
}
