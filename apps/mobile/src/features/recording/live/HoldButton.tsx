import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { FIXED_COLORS } from "../../../theme";

const HOLD_DURATION_MS = 1200;
const RELEASE_DURATION_MS = 150;

type HoldButtonProps = {
  label: string;
  onHold: () => void;
  /** A short press. A screen reader's activation calls it too, or `onHold` when it is absent. */
  onPress?: () => void;
  isDisabled?: boolean;
  className: string;
  children: ReactNode;
};

/** A button that splashes cannot trigger: it fills while held, and acts when full. */
export function HoldButton({
  label,
  onHold,
  onPress,
  isDisabled,
  className,
  children,
}: HoldButtonProps): ReactElement {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  // The fill reports progress, so it also runs with reduced motion.
  function animateFill(target: number, duration: number): void {
    progress.set(
      withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => (onPress ?? onHold)()}
      disabled={isDisabled}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => animateFill(1, HOLD_DURATION_MS)}
      onPressOut={() => animateFill(0, RELEASE_DURATION_MS)}
      onPress={() => onPress?.()}
      onLongPress={() => onHold()}
      className={`items-center justify-center overflow-hidden border border-border bg-surface ${className}`}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    opacity: 0.35,
    backgroundColor: FIXED_COLORS.accent,
  },
});
