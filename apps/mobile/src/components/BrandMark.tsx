import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { FIXED_COLORS } from "../theme";
import brandMark from "./brandMark.json";

type BrandMarkProps = { size: number; color?: string };

/** A wave with spray leaving its crest. The app icons are drawn from the same paths. */
export function BrandMark({ size, color = FIXED_COLORS.accent }: BrandMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={brandMark.wave} fill={color} />
      <Path d={brandMark.spray} fill="none" stroke={color} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
