import type { Bounds, RoutePoint } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MapPin } from "../../../services/map";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";

const TITLE_HEIGHT = 150;

export type StoryMapContent = { bounds: Bounds; route: RoutePoint[]; pins: MapPin[] };

type StoryMapProps = StoryMapContent & {
  /** The height of the text and cards that cover the bottom of the map. */
  bottomInset: number;
  height: number;
  onReady: () => void;
};

/** The map behind the story, darkened under the text but not under Mapbox's attribution. */
export function StoryMap({
  bounds,
  route,
  pins,
  bottomInset,
  height,
  onReady,
}: StoryMapProps): ReactElement {
  const { t } = useTranslation("sessions");
  const { MapView } = useServices().map;
  const { ink } = FIXED_COLORS;
  const fadeStart = 1 - bottomInset / height;
  return (
    <>
      <MapView
        mode="snapshot"
        accessibilityLabel={t("review.map")}
        style={StyleSheet.absoluteFill}
        camera={{
          bounds,
          padding: { top: TITLE_HEIGHT, right: 36, bottom: bottomInset + 24, left: 36 },
        }}
        route={route}
        pins={pins}
        bottomInset={bottomInset}
        onReady={onReady}
      />
      <LinearGradient
        colors={[`${ink}F2`, `${ink}99`, `${ink}00`, `${ink}00`, `${ink}F2`, ink]}
        locations={[0, 0.16, 0.3, fadeStart - 0.02, Math.min(0.86, fadeStart + 0.16), 1]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
