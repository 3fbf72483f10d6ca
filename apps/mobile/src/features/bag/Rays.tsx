import { type ReactElement, useEffect, useId } from "react";
import { useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

const RAY_COUNT = 16;
const RADIUS = 100;
const REVOLUTION_MS = 90_000;

function formatRimPoint(stepIndex: number): string {
  const angle = (stepIndex * Math.PI) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(1)},${(RADIUS * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0,0L${formatRimPoint(2 * index)}L${formatRimPoint(2 * index + 0.8)}Z`,
).join("");

/** Slowly rotating light rays behind a card. They fade out towards the rim. */
export function Rays({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  const { width, height } = useWindowDimensions();
  const size = height * 1.15;
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    angleDeg.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_MS, easing: Easing.linear }), -1),
    );
  }, [angleDeg]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        { position: "absolute", left: (width - size) / 2, top: height * 0.46 - size / 2 },
        rotationStyle,
      ]}
    >
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="0.45" stopColor={color} stopOpacity={0.1} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill={`url(#${gradientId})`} opacity={0.6} />
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
