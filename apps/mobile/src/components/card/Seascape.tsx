import { type ReactElement, type ReactNode, useId, useMemo } from "react";
import { View } from "react-native";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { ThemeScope } from "../../theme";
import { createSeascape, SEASCAPE_HEIGHT, SEASCAPE_WIDTH } from "./art/seascape";

type SeascapeProps = { seed: string; riderCount: number; children: ReactNode; className?: string };

/** A strip of sky with riders, in the style of the cards. The children lie on the water below it, with light text. */
export function Seascape({
  seed,
  riderCount,
  children,
  className = "",
}: SeascapeProps): ReactElement {
  const gradientId = useId();
  const { palette, shapes } = useMemo(() => createSeascape(seed, riderCount), [seed, riderCount]);
  return (
    <ThemeScope
      palette="hero"
      className={`overflow-hidden ${className}`}
      style={{ backgroundColor: palette.water.deep }}
    >
      <View aria-hidden style={{ aspectRatio: SEASCAPE_WIDTH / SEASCAPE_HEIGHT }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SEASCAPE_WIDTH} ${SEASCAPE_HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.sky.top} />
              <Stop offset="0.85" stopColor={palette.sky.bottom} />
            </LinearGradient>
          </Defs>
          {/* It ends under the water, or a hairline of sky would show at the lower edge. */}
          <Rect width={SEASCAPE_WIDTH} height={SEASCAPE_HEIGHT - 8} fill={`url(#${gradientId})`} />
          <G strokeLinecap="round" strokeLinejoin="round">
            {shapes.map(({ name, fill = "none", ...pathProps }) => (
              <Path key={name} fill={fill} {...pathProps} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </ThemeScope>
  );
}
