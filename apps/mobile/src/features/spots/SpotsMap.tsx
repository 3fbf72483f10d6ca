import { getBounds, type Spot } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MapCamera, MapPin } from "../../services/map";
import { useServices } from "../../services/ServicesContext";
import { SPOT_ZOOM } from "./PositionPicker";

const PADDING = { top: 32, right: 72, bottom: 72, left: 72 };

function getCamera(spots: readonly Spot[]): MapCamera | null {
  const bounds = getBounds(spots);
  if (!bounds) return null;
  const isOnePosition = bounds.north === bounds.south && bounds.east === bounds.west;
  return isOnePosition
    ? { center: { lat: bounds.north, lon: bounds.east }, zoom: SPOT_ZOOM }
    : { bounds, padding: PADDING };
}

type SpotsMapProps = { spots: readonly Spot[]; onSpotPress: (spotId: string) => void };

export function SpotsMap({ spots, onSpotPress }: SpotsMapProps): ReactElement | null {
  const { t } = useTranslation("spots");
  const { MapView } = useServices().map;
  const camera = useMemo(() => getCamera(spots), [spots]);
  const pins = spots.map(
    ({ id, lat, lon, name }): MapPin => ({
      id,
      lat,
      lon,
      kind: "spot",
      caption: name,
      accessibilityLabel: t("pin", { name }),
    }),
  );
  if (!camera) return null;
  return (
    <View className="h-[40%] overflow-hidden rounded-panel">
      <MapView accessibilityLabel={t("map")} camera={camera} pins={pins} onPinPress={onSpotPress} />
    </View>
  );
}
