import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { MAP_COLORS } from "../../theme/mapColors";

/** Covers the map. The pin's tip is at the centre. */
export function CenterPin(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center" pointerEvents="none">
      <Svg width={40} height={100} viewBox="-20 -50 40 100">
        <Circle r={5} fill={MAP_COLORS.scrim} />
        <Path
          d="M0 0C-5 -10 -17 -18 -17 -30a17 17 0 0 1 34 0C17 -18 5 -10 0 0Z"
          fill={MAP_COLORS.pins.spot}
          stroke={MAP_COLORS.outline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cy={-30} r={6} fill={MAP_COLORS.ink} />
      </Svg>
    </View>
  );
}
