import { type Conditions, getCompassPoint } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Text } from "../../components";
import { useThemeColors } from "../../theme";
import { type CompassRing, createSectorPath, getRingPoint } from "./compassGeometry";

const RING: CompassRing = { size: 72, outerRadius: 32, innerRadius: 27 };
const CENTER = RING.size / 2;

/** An arrowhead on the side that the wind comes from, pointing the way it blows. */
function createPointerPath(windDir: number): string {
  const corners = [
    getRingPoint(RING, windDir, 19),
    getRingPoint(RING, windDir - 10, CENTER - 1),
    getRingPoint(RING, windDir, 30),
    getRingPoint(RING, windDir + 10, CENTER - 1),
  ];
  return `M${corners.join("L")}Z`;
}

type WindDialProps = {
  /** Null without a current forecast. */
  wind: Pick<Conditions, "windKt" | "windDir"> | null;
  goodDirs: readonly number[];
};

/** The wind's speed and direction, inside a ring that marks the spot's good directions. */
export function WindDial({ wind, goodDirs }: WindDialProps): ReactElement {
  const { t } = useTranslation("spots");
  const colors = useThemeColors();
  const speed = wind ? Math.round(wind.windKt) : "–";
  const label = wind
    ? t("dial.label", { speed, direction: getCompassPoint(wind.windDir) })
    : t("dial.unknown");
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: RING.size, height: RING.size }}
    >
      <View className="absolute inset-0">
        <Svg width={RING.size} height={RING.size}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={(RING.outerRadius + RING.innerRadius) / 2}
            fill="none"
            stroke={colors.text}
            strokeOpacity={0.14}
            strokeWidth={RING.outerRadius - RING.innerRadius}
          />
          {goodDirs.length > 0 && (
            <Path
              d={goodDirs.map((direction) => createSectorPath(RING, direction)).join("")}
              fill={colors.go}
            />
          )}
          {wind && <Path d={createPointerPath(wind.windDir)} fill={colors.text} />}
        </Svg>
      </View>
      <Text variant="number" tone={wind ? "default" : "muted"} allowFontScaling={false}>
        {speed}
      </Text>
      <Text variant="tab" tone="muted" allowFontScaling={false} className="-mt-1.5">
        {t("dial.unit")}
      </Text>
    </View>
  );
}
