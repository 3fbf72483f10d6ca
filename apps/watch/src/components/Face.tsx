import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { HOLD_DURATION_MS } from "../input/GestureRecognizer";
import { COLORS, FACE_SIZE } from "../theme/theme";
import { useController } from "../WatchContext";

/** The whole display. It scales its children from FACE_SIZE and reports touches. */
export function Face({ children }: { children: ReactNode }): ReactElement {
  const controller = useController();
  const [size, setSize] = useState(FACE_SIZE);
  return (
    <Pressable
      testID="watch-face"
      accessible={false}
      focusable={false}
      delayLongPress={HOLD_DURATION_MS}
      onPress={() => controller.handleGesture("tap")}
      onLongPress={() => controller.handleGesture("longPress")}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      style={styles.display}
    >
      <View style={[styles.face, { transform: [{ scale: size / FACE_SIZE }] }]}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: COLORS.background,
  },
  face: { width: FACE_SIZE, height: FACE_SIZE },
});
