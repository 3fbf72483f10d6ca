import type { Trick } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { BrandMark, CARD_ASPECT_RATIO, CardFrame, TrickCard } from "../../../components";
import { HERO_GRADIENT } from "../../../theme";
import { FlipCard } from "../FlipCard";

/** The fan position of each card from the top one down, in steps from the centre. */
const FAN_POSITIONS = [0, -1, 1, -2, 2];
const FAN_STEP_DEG = 9;
const DEAL_INTERVAL_MS = 110;
const FLIP_DELAY_MS = 380;

type DealtCardProps = {
  trick: Trick;
  isGold: boolean;
  isOnTop: boolean;
  width: number;
  offsetX: number;
  tiltDeg: number;
  delayMs: number;
};

function CardBack({ width }: { width: number }): ReactElement {
  return (
    <CardFrame width={width} isGold={false}>
      <LinearGradient
        colors={HERO_GRADIENT}
        style={{ flex: 1, alignItems: "center", justifyContent: "center" }}
      >
        <BrandMark size={width * 0.5} />
      </LinearGradient>
    </CardFrame>
  );
}

/** Rises into its position and turns over. A gold card turns over from its regular face. */
function DealtCard({
  trick,
  isGold,
  isOnTop,
  width,
  offsetX,
  tiltDeg,
  delayMs,
}: DealtCardProps): ReactElement {
  const progress = useSharedValue(0);
  const angleDeg = useSharedValue(180);

  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, { duration: 600, dampingRatio: 0.7 })));
    angleDeg.set(withDelay(delayMs + FLIP_DELAY_MS, withTiming(0, { duration: 520 })));
  }, [progress, angleDeg, delayMs]);

  const dealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: 160 * (1 - progress.get()) + Math.abs(offsetX) * 0.26 },
      { rotate: `${tiltDeg * progress.get()}deg` },
      { scale: 0.6 + 0.4 * progress.get() },
    ],
  }));

  return (
    <Animated.View style={[{ position: "absolute" }, dealStyle]}>
      <FlipCard
        angleDeg={angleDeg}
        activeFace="front"
        front={
          <TrickCard
            trick={trick}
            state={isGold ? "mastered" : "landed"}
            width={width}
            hasMovingSheen
            hasLabel={isOnTop}
          />
        }
        back={
          isGold ? (
            <TrickCard trick={trick} state="landed" width={width} />
          ) : (
            <CardBack width={width} />
          )
        }
      />
    </Animated.View>
  );
}

/** One large card, or a fan of the first few with `tricks[0]` on top. */
export function DealtCards({
  tricks,
  isGold = false,
}: {
  tricks: readonly Trick[];
  isGold?: boolean;
}): ReactElement {
  const window = useWindowDimensions();
  const fanTricks = tricks.slice(0, FAN_POSITIONS.length);
  // An even number of cards has no centre card.
  const positionOffset = fanTricks.length % 2 === 0 ? 0.5 : 0;
  const isSingle = fanTricks.length === 1;
  const width = Math.min(
    window.width * (isSingle ? 0.64 : 0.4),
    (window.height * 0.42) / CARD_ASPECT_RATIO,
  );
  const spacing = Math.min(
    width * 0.7,
    (window.width - width * 1.35 - 12) / Math.max(1, fanTricks.length - 1),
  );
  return (
    <View
      className="w-full items-center justify-center"
      style={{ height: width * CARD_ASPECT_RATIO + (isSingle ? 20 : 44) }}
    >
      {fanTricks
        .map((trick, index) => {
          const stepsFromCenter = (FAN_POSITIONS[index] ?? 0) + positionOffset;
          return (
            <DealtCard
              key={trick.id}
              trick={trick}
              isGold={isGold}
              isOnTop={index === 0}
              width={width}
              offsetX={stepsFromCenter * spacing}
              tiltDeg={isSingle ? 3 : stepsFromCenter * FAN_STEP_DEG}
              delayMs={(fanTricks.length - 1 - index) * DEAL_INTERVAL_MS}
            />
          );
        })
        .reverse()}
    </View>
  );
}
