import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";

import { FIXED_COLORS, FONTS } from "../../../theme";

const WIDTH = 176;
const HEIGHT = 196;
/** Below it, the full size would push the found watch out of view. */
const SHORT_WINDOW_HEIGHT = 700;
const CENTER_X = WIDTH / 2;
const CENTER_Y = HEIGHT / 2;
export const CASE_COLOR = "#64808F";
const STRAP_COLOR = "#33505F";
const CAPTION_COLOR = "#9DB2BE";

const GAUGE_RADIUS = 63;
/** Three quarters of a circle, open at the bottom. */
const GAUGE_PATH = `M43.5 142.5A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 1 1 132.5 142.5`;
const GAUGE_LENGTH = 1.5 * Math.PI * GAUGE_RADIUS;

/** `fraction` is from 0 to 1. */
type Gauge = { fraction: number; color: string };

type WatchArtProps = { heading: string; value: string; caption: string; gauge?: Gauge };

function GaugeArc({ fraction, color }: Gauge): ReactElement {
  return (
    <G fill="none" stroke={color} strokeWidth={4} strokeLinecap="round">
      <Path d={GAUGE_PATH} opacity={0.2} />
      <Path d={GAUGE_PATH} strokeDasharray={[fraction * GAUGE_LENGTH, 2 * GAUGE_LENGTH]} />
    </G>
  );
}

function Line(props: {
  y: number;
  size: number;
  font: string;
  color: string;
  children: ReactNode;
}): ReactElement {
  const { y, size, font, color, children } = props;
  return (
    <SvgText x={CENTER_X} y={y} textAnchor="middle" fontSize={size} fontFamily={font} fill={color}>
      {children}
    </SvgText>
  );
}

/** A drawn watch with three lines on its face. It is decorative: the screen repeats its text. */
export function WatchArt({ heading, value, caption, gauge }: WatchArtProps): ReactElement {
  const { accent, black, white } = FIXED_COLORS;
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 0.55 : 1;
  return (
    <View aria-hidden className="items-center">
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d="M58 8q0-8 8-8h44q8 0 8 8l8 90-8 90q0 8-8 8H66q-8 0-8-8l-8-90z"
          fill={STRAP_COLOR}
        />
        <Rect x={156} y={CENTER_Y - 13} width={14} height={26} rx={4} fill={accent} />
        <Circle cx={CENTER_X} cy={CENTER_Y} r={74} fill={CASE_COLOR} />
        <Circle cx={CENTER_X} cy={CENTER_Y} r={69} fill={black} />
        {gauge && <GaugeArc {...gauge} />}
        <Line y={70} size={11} font={FONTS.heading} color={accent}>
          {heading.toUpperCase()}
        </Line>
        <Line y={114} size={44} font={FONTS.number} color={white}>
          {value}
        </Line>
        <Line y={134} size={12} font={FONTS.regular} color={CAPTION_COLOR}>
          {caption}
        </Line>
      </Svg>
    </View>
  );
}
