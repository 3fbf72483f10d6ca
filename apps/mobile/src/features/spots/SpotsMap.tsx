import { getBounds, type Spot } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapCamera, MapPin } from "../../services/map";
import { useServices } from "../../services/ServicesContext";
import { SPOT_ZOOM } from "./PositionPicker";

/** How far the rounded top of the list covers the map. */
export const SHEET_OVERLAP = 24;

const MAP_HEIGHT_FRACTION = 0.27;

function getCamera(spots: readonly Spot[], topInset: number): MapCamera | null {
  const bounds = getBounds(spots);
  if (!bounds) return null;
  const isOnePosition = bounds.north === bounds.south && bounds.east === bounds.west;
  // Leaves room for the back button on the left, and for a caption under each pin.
  const padding = { top: topInset + 28, right: 64, bottom: SHEET_OVERLAP + 48, left: 88 };
  return isOnePosition
    ? { center: { lat: bounds.north, lon: bounds.east }, zoom: SPOT_ZOOM }
    : { bounds, padding };
}

type SpotsMapProps = { spots: readonly Spot[]; onSpotPress: (spotId: string) => void };

export function SpotsMap({ spots, onSpotPress }: SpotsMapProps): ReactElement | null {
  const { t } = useTranslation("spots");
  const { MapView } = useServices().map;
  const topInset = useSafeAreaInsets().top;
  const windowHeight = useWindowDimensions().height;
  const camera = useMemo(() => getCamera(spots, topInset), [spots, topInset]);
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
    <MapView
      accessibilityLabel={t("map")}
      style={{ height: topInset + windowHeight * MAP_HEIGHT_FRACTION + SHEET_OVERLAP }}
      camera={camera}
      pins={pins}
      bottomInset={SHEET_OVERLAP}
      onPinPress={onSpotPress}
    />
  );
}
