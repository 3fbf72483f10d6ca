import { decodeRoutePreview, getBounds, type Session } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import RouteOff from "lucide-react-native/icons/route-off";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { createViewport, projectPosition } from "../../../components/map/viewport";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";

const MAX_SIZE = 84;
const SIZE_FRACTION = 0.215;
const PADDING = { top: 9, right: 9, bottom: 9, left: 9 };

/** The `points` attribute of a polyline that fills the thumbnail, or null without a route. */
function projectRoutePreview(routePreview: string, size: number): string | null {
  const positions = decodeRoutePreview(routePreview);
  const bounds = getBounds(positions);
  if (!bounds || positions.length < 2) return null;
  const viewport = createViewport({ bounds, padding: PADDING }, { width: size, height: size });
  return positions
    .map((position) => projectPosition(viewport, position))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(" ");
}

export const RouteThumbnail = memo(function RouteThumbnail({
  routePreview,
  sport,
  source,
}: Pick<Session, "routePreview" | "sport" | "source">): ReactElement {
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().width * SIZE_FRACTION));
  const points = projectRoutePreview(routePreview, size);
  const { light, deep } = SPORT_COLORS[sport];
  const Icon = source === "manual" ? NotebookPen : RouteOff;
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-[14px]"
      style={{ width: size, height: size }}
    >
      <LinearGradient colors={[FIXED_COLORS.ink, deep]} style={StyleSheet.absoluteFill} />
      <View className="flex-1 items-center justify-center">
        {points ? (
          <Svg testID="route-thumbnail" width={size} height={size}>
            <Polyline
              points={points}
              fill="none"
              stroke={light}
              strokeWidth={1}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        ) : (
          <Icon size={28} color={light} />
        )}
      </View>
    </View>
  );
});
