import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const SHEEN_COLORS = ["#FFFFFF00", "#FFFFFF8C", "#FFFFFF00", "#FFFFFF47", "#FFFFFF00"] as const;
const SHEEN_LOCATIONS = [0.26, 0.38, 0.47, 0.53, 0.6] as const;

function StaticSheen(): ReactElement {
  return (
    <LinearGradient
      colors={SHEEN_COLORS}
      locations={SHEEN_LOCATIONS}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

function MovingSheen({ width }: { width: number }): ReactElement {
  const offset = useSharedValue(-1);
  useEffect(() => {
    offset.set(withRepeat(withDelay(500, withTiming(1, { duration: 2200 })), -1));
  }, [offset]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * width * 1.4 }],
  }));
  return (
    <Animated.View
      style={[
        { position: "absolute", top: 0, bottom: 0, left: -width / 4, right: -width / 4 },
        sweepStyle,
      ]}
    >
      <StaticSheen />
    </Animated.View>
  );
}

export function GoldSheen({ width, isMoving }: { width: number; isMoving: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return isMoving && !isMotionReduced ? <MovingSheen width={width} /> : <StaticSheen />;
}
