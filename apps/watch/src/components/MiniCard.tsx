import type { Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { COLORS, SPORT_COLORS } from "../theme/theme";

const GOLD = { light: COLORS.gold, base: COLORS.goldDark, deep: COLORS.goldDark };

/** A card's emblem, in its sport's water or in gold foil. The phone reveals the full artwork. */
export function MiniCard({ sport, isGold }: { sport: Sport; isGold: boolean }): ReactElement {
  const water = isGold ? GOLD : SPORT_COLORS[sport];
  return (
    <Svg width={80} height={92} viewBox="-15 -11 80 92">
      <Rect width={50} height={70} rx={7} fill={water.deep} transform="rotate(12 25 60)" />
      <G transform="rotate(-7 25 35)">
        <Rect width={50} height={70} rx={7} fill={isGold ? COLORS.goldLight : COLORS.text} />
        <Circle cx={27} cy={24} r={10} fill={isGold ? COLORS.white : COLORS.marginal} />
        <Path
          d="M7 42C10 26 18 14 25 14c8 0 6 12-1 11s-3-12 6-11c7 1 10 12 12 22"
          stroke={COLORS.ink}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M2 44q12-6 23-1t23-2v22a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5z" fill={water.light} />
        <Path d="M2 51q12 4 23 0t23 1v11a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5z" fill={water.base} />
        <Rect
          width={50}
          height={70}
          rx={7}
          fill="none"
          stroke={isGold ? COLORS.gold : COLORS.white}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
