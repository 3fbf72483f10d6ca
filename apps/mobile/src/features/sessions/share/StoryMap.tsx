import type { Bounds, RoutePoint } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MapPin } from "../../../services/map";
import { useServices } from "../../../services/ServicesContext";
import { FIXED_COLORS } from "../../../theme";
import { getStorySize, toPoints } from "./storyLayout";

/** In story units. */
const TITLE_HEIGHT = 150;

export type StoryMapContent = { bounds: Bounds; route: RoutePoint[]; pins: MapPin[] };

type StoryMapProps = StoryMapContent & {
  /** The height in points of the text and cards that cover the bottom of the map. */
  bottomInset: number;
  onReady: () => void;
};

/** The map behind the story, darkened under the text but not under Mapbox's attribution. */
export function StoryMap({
  bounds,
  route,
  pins,
  bottomInset,
  onReady,
}: StoryMapProps): ReactElement {
  const { t } = useTranslation("sessions");
  const { MapView } = useServices().map;
  const { ink } = FIXED_COLORS;
  const fadeStart = 1 - bottomInset / getStorySize().height;
  return (
    <>
      <MapView
        mode="snapshot"
        accessibilityLabel={t("review.map")}
        style={StyleSheet.absoluteFill}
        camera={{
          bounds,
          padding: {
            top: toPoints(TITLE_HEIGHT),
            right: toPoints(36),
            bottom: bottomInset + toPoints(24),
            left: toPoints(36),
          },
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
