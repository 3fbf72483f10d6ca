import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useThemeColors } from "../theme";

/** The track is the text colour at 15%, so that it suits panels and gradients alike. */
const TRACK_ALPHA_HEX = "26";

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
  height?: number;
};

export function ProgressBar({
  fraction,
  label,
  color,
  height = 8,
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color ?? colors.progress}
        unfilledColor={`${colors.text}${TRACK_ALPHA_HEX}`}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
}
