import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { COLORS, FACE_SIZE } from "../theme/theme";

const CENTER = FACE_SIZE / 2;
const DOT_RADIUS = CENTER - 7;
const MAX_DOT_STEP_RAD = 0.1;
const MAX_DOT_ARC_RAD = 1.4;

const GAUGE_RADIUS = CENTER - 5;
/** The angle from the top of the face to each end of the gauge. */
const GAUGE_HALF_ARC_RAD = 2.1;
const GAUGE_LENGTH = 2 * GAUGE_HALF_ARC_RAD * GAUGE_RADIUS;
const GAUGE_END_OFFSET_X = GAUGE_RADIUS * Math.sin(GAUGE_HALF_ARC_RAD);
const GAUGE_END_Y = CENTER - GAUGE_RADIUS * Math.cos(GAUGE_HALF_ARC_RAD);
const GAUGE_PATH = `M${CENTER - GAUGE_END_OFFSET_X} ${GAUGE_END_Y}A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 1 1 ${CENTER + GAUGE_END_OFFSET_X} ${GAUGE_END_Y}`;

/** One dot per option, along the right edge. */
export function CursorDots({ count, cursor }: { count: number; cursor: number }): ReactElement {
  const step = Math.min(MAX_DOT_STEP_RAD, MAX_DOT_ARC_RAD / count);
  const angles = Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * step);
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} style={styles.overlay}>
      {angles.map((angle, index) => (
        <Circle
          key={angle}
          cx={CENTER + DOT_RADIUS * Math.cos(angle)}
          cy={CENTER + DOT_RADIUS * Math.sin(angle)}
          r={index === cursor ? 3.5 : 2}
          fill={index === cursor ? COLORS.accent : COLORS.borderStrong}
        />
      ))}
    </Svg>
  );
}

type GaugeProps = { fraction: number; color: string };

/** An arc along the rim that is open at the bottom. It fills clockwise to `fraction`, from 0 to 1. */
export function Gauge({ fraction, color }: GaugeProps): ReactElement {
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} style={styles.overlay}>
      <G fill="none" stroke={color} strokeWidth={5} strokeLinecap="round">
        <Path d={GAUGE_PATH} opacity={0.18} />
        {fraction > 0 && (
          <Path d={GAUGE_PATH} strokeDasharray={[fraction * GAUGE_LENGTH, 2 * GAUGE_LENGTH]} />
        )}
      </G>
    </Svg>
  );
}

export function Ring({ color }: { color: string }): ReactElement {
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} style={styles.overlay}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER - 2} stroke={color} strokeWidth={4} fill="none" />
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute", pointerEvents: "none" } });
