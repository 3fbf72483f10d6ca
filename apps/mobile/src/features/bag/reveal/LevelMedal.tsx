import { type ReactElement, useEffect } from "react";
import { Text, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

export function LevelMedal({ level }: { level: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 800, dampingRatio: 0.5 }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${-40 + 36 * progress.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={entranceStyle}>
      <View className="rounded-[64px] bg-accent/20 p-3">
        <View className="h-44 w-44 items-center justify-center rounded-[52px] bg-accent">
          <Text
            allowFontScaling={false}
            className="px-4 font-title text-[124px] leading-[140px] text-ink"
          >
            {level}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}
