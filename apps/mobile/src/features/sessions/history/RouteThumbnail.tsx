import { decodeRoutePreview, getBounds, type Session } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import RouteOff from "lucide-react-native/icons/route-off";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { createViewport, projectPosition } from "../../../components/map/viewport";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";

const SIZE = 76;
const PADDING = { top: 9, right: 9, bottom: 9, left: 9 };

/** The `points` attribute of a polyline that fills the thumbnail, or null without a route. */
function projectRoutePreview(routePreview: string): string | null {
  const positions = decodeRoutePreview(routePreview);
  const bounds = getBounds(positions);
  if (!bounds || positions.length < 2) return null;
  const viewport = createViewport({ bounds, padding: PADDING }, { width: SIZE, height: SIZE });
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
  const points = projectRoutePreview(routePreview);
  const { base, deep } = SPORT_COLORS[sport];
  const Icon = source === "manual" ? NotebookPen : RouteOff;
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-[14px]"
      style={{ width: SIZE, height: SIZE }}
    >
      <LinearGradient colors={[deep, base]} style={StyleSheet.absoluteFill} />
      <View className="flex-1 items-center justify-center">
        {points ? (
          <Svg testID="route-thumbnail" width={SIZE} height={SIZE}>
            <Polyline
              points={points}
              fill="none"
              stroke={FIXED_COLORS.white}
              strokeOpacity={0.9}
              strokeWidth={0.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        ) : (
          <Icon size={26} color={FIXED_COLORS.white} />
        )}
      </View>
    </View>
  );
});
