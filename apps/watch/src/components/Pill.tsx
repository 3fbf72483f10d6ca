import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { HOLD_DURATION_MS } from "../input/GestureRecognizer";
import { COLORS } from "../theme/theme";
import { useController } from "../WatchContext";
import { Text } from "./Text";

type PillProps = { label: string; isDestructive?: boolean };

/** The current option's action. In a ride it is only a hint, because taps are ignored. */
export function Pill({ label, isDestructive }: PillProps): ReactElement {
  const controller = useController();
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={10}
      delayLongPress={HOLD_DURATION_MS}
      onPress={() => controller.handleGesture("buttonTap")}
      onLongPress={() => controller.handleGesture("longPress")}
      style={({ pressed }) => [
        styles.pill,
        isDestructive && styles.destructive,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="label" color={COLORS.ink}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 84,
    height: 30,
    justifyContent: "center",
    marginTop: 4,
    paddingHorizontal: 14,
    borderRadius: 15,
    backgroundColor: COLORS.accent,
  },
  destructive: { backgroundColor: COLORS.bailed },
  pressed: { opacity: 0.7 },
});
