import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { FIXED_COLORS, useThemeColors } from "../../../theme";

const WIDTH = 260;
const HEIGHT = 150;
const HEART = "M130 116C92 90 82 73 82 59c0-25 35-32 48-7c13-25 48-18 48 7c0 14-10 31-48 57z";
const OUTER_TRACE = "M4 76q9-10 18 0t18 0t18 0H86M174 76H202q9-10 18 0t18 0t18 0";
const INNER_TRACE = "M86 76h24l7-14l12 32l9-26l5 8h31";

/** A heart whose pulse line runs out into waves. */
export function PulseArt(): ReactElement {
  const { link } = useThemeColors();
  const { bailed, ink } = FIXED_COLORS;
  const line = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={74} fill={bailed} opacity={0.12} />
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={60} fill={bailed} opacity={0.16} />
        <Path d={OUTER_TRACE} stroke={link} strokeWidth={3.5} {...line} />
        <Path d={HEART} fill={bailed} />
        <Path d={INNER_TRACE} stroke={ink} strokeWidth={3.5} {...line} />
      </Svg>
    </View>
  );
}
