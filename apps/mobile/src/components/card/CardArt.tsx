import type { Trick, TrickState } from "@spindrift/domain";
import { type ReactElement, useId } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { getCardPalette } from "./cardPalette";
import { createRandom } from "./random";

export type CardTrick = Pick<Trick, "id" | "name" | "sport" | "band" | "motion">;

type CardArtProps = { trick: CardTrick; state?: TrickState };

/** The artwork alone. It fills its parent and is cropped to it. */
export function CardArt({ trick, state = "landed" }: CardArtProps): ReactElement {
  const gradientId = useId();
  const random = createRandom(trick.id);
  const { sky, water } = getCardPalette(trick.sport, trick.band, state);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 280" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky.top} />
          <Stop offset="0.66" stopColor={sky.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={200} height={280} fill={`url(#${gradientId})`} />
      <Circle cx={random(50, 150)} cy={130} r={random(26, 38)} fill={sky.sun} />
      <Path
        d={`M16 176Q86 ${random(0, 60)} 156 176`}
        fill="none"
        stroke={sky.line}
        strokeWidth={3}
      />
      {Object.values(water).map((color, index) => (
        <Path
          key={color}
          d={`M0 ${176 + 16 * index}q50 ${random(-16, 16)} 100 0t100 0V280H0Z`}
          fill={color}
        />
      ))}
    </Svg>
  );
}
