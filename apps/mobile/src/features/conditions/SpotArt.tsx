import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from "react-native-svg";

import { FIXED_COLORS, HERO_GRADIENT, useThemeColors } from "../../theme";

const WIDTH = 240;
const HEIGHT = 176;
const DISC = { cx: 132, cy: 88, r: 84 };
const SAND_COLOR = "#E9D8AE";
const LAND_COLOR = "#6E9A62";

/** The artwork of the empty state: a pin off a beach, with wind blowing in. */
export function SpotArt(): ReactElement {
  const clipId = useId();
  const colors = useThemeColors();
  const { accent, ink, progress, white } = FIXED_COLORS;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            <Circle {...DISC} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={WIDTH} height={HEIGHT} fill={HERO_GRADIENT[1]} />
          <Path d="M112 0c-26 44 22 66 2 106s-28 50-22 70h148V0z" fill={HERO_GRADIENT[2]} />
          <Path d="M148 0c-22 44 24 66 6 106s-26 50-20 70h106V0z" fill={progress} />
          <Path
            d="M170 0c-20 44 24 66 7 106s-24 50-19 70h86V0z"
            fill={SAND_COLOR}
            stroke={white}
            strokeWidth={3}
          />
          <Path d="M188 0c-18 44 24 66 8 106s-22 50-18 70h62V0z" fill={LAND_COLOR} />
        </G>
        <G fill="none" stroke={colors.progress} strokeWidth={4} strokeLinecap="round">
          <Path d="M14 66h62a10 10 0 1 0-10-10" />
          <Path d="M4 88h88" />
          <Path d="M24 110h50a10 10 0 1 1-10 10" />
        </G>
        <Ellipse cx={132} cy={116} rx={16} ry={5} fill={ink} opacity={0.35} />
        <Path
          d="M132 114c-14-16-25-29-25-43a25 25 0 0 1 50 0c0 14-11 27-25 43z"
          fill={accent}
          stroke={white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={132} cy={71} r={9} fill={ink} />
      </Svg>
    </View>
  );
}
