import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";

function getFaceStyle(angleDeg: number): ViewStyle {
  "worklet";
  return {
    opacity: Math.abs(angleDeg) < 90 ? 1 : 0,
    transform: [{ perspective: 1000 }, { rotateY: `${angleDeg}deg` }],
  };
}

type FlipCardProps = {
  front: ReactNode;
  back: ReactNode;
  /** 0 shows the front and 180 the back. */
  angleDeg: DerivedValue<number>;
  /** The face that screen readers read. */
  activeFace: "front" | "back";
};

export function FlipCard({ front, back, angleDeg, activeFace }: FlipCardProps): ReactElement {
  const frontStyle = useAnimatedStyle(() => getFaceStyle(angleDeg.get()));
  const backStyle = useAnimatedStyle(() => getFaceStyle(angleDeg.get() - 180));
  return (
    <View>
      <Animated.View aria-hidden={activeFace !== "front"} style={frontStyle}>
        {front}
      </Animated.View>
      <Animated.View
        aria-hidden={activeFace !== "back"}
        style={[StyleSheet.absoluteFill, backStyle]}
      >
        {back}
      </Animated.View>
    </View>
  );
}
