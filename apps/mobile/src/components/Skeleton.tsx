import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({ height, width = "100%", radius = 20 }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ height, width }, pulseStyle]}>
      <View className="flex-1 bg-text/10" style={{ borderRadius: radius }} />
    </Animated.View>
  );
}

type SkeletonListProps = { rowCount?: number; rowHeight?: number };

export function SkeletonList({ rowCount = 5, rowHeight = 72 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <View accessible role="progressbar" aria-label={t("loading")} className="gap-3">
      {rowIndexes.map((rowIndex) => (
        <Skeleton key={rowIndex} height={rowHeight} />
      ))}
    </View>
  );
}
