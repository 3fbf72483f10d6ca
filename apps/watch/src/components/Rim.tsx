import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { COLORS, FACE_SIZE } from "../theme/theme";

const CENTER = FACE_SIZE / 2;
const DOT_RADIUS = CENTER - 7;
const MAX_DOT_STEP_RAD = 0.1;
const MAX_DOT_ARC_RAD = 1.4;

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

export function Ring({ color }: { color: string }): ReactElement {
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} style={styles.overlay}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER - 2} stroke={color} strokeWidth={4} fill="none" />
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute", pointerEvents: "none" } });
