import type { TrickState } from "@spindrift/domain";
import { type ReactElement, useId, useMemo } from "react";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import { FONTS } from "../../theme";
import { CANVAS_HEIGHT, CANVAS_WIDTH } from "./art/geometry";
import type { CardTrick } from "./art/poses";
import { createScene } from "./art/scene";

const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${CANVAS_WIDTH} 0)`;
const IDENTITY_TRANSFORM = "matrix(1 0 0 1 0 0)";

type CardArtProps = { trick: CardTrick; state?: TrickState };

/** The artwork alone. It fills its parent and is cropped to it. */
export function CardArt({ trick, state = "landed" }: CardArtProps): ReactElement {
  const gradientId = useId();
  const { sky, shapes, isMirrored, numeral } = useMemo(
    () => createScene(trick, state),
    [trick, state],
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky.top} />
          <Stop offset="0.62" stopColor={sky.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
      <G
        transform={isMirrored ? MIRROR_TRANSFORM : IDENTITY_TRANSFORM}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes.map(({ name, fill = "none", ...pathProps }) => (
          <Path key={name} fill={fill} {...pathProps} />
        ))}
      </G>
      {numeral !== "" && (
        <Text
          x={isMirrored ? CANVAS_WIDTH - 12 : 9}
          y={46}
          textAnchor={isMirrored ? "end" : "start"}
          fontFamily={FONTS.title}
          fontSize={46}
          fill={sky.line}
          opacity={0.3}
        >
          {numeral}
        </Text>
      )}
    </Svg>
  );
}
