import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { TrickCard } from "../../../components";
import type { BagCard } from "../bagCards";
import { FlipCard } from "../FlipCard";
import { CardHistory } from "./CardHistory";

const FLIP_DURATION_MS = 450;

type ViewerCardProps = {
  card: BagCard;
  width: number;
  /** Only the card in the centre is at full size and read by screen readers. */
  isCurrent: boolean;
  isFlipped: boolean;
  onPress: () => void;
};

export function ViewerCard({
  card,
  width,
  isCurrent,
  isFlipped,
  onPress,
}: ViewerCardProps): ReactElement {
  const angleDeg = useDerivedValue<number>(() =>
    withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS }),
  );
  const emphasisStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent ? 1 : 0.55),
    transform: [{ scale: withTiming(isCurrent ? 1 : 0.88) }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={emphasisStyle}>
      {/* Screen readers read the faces and use the viewer's buttons. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
        <FlipCard
          angleDeg={angleDeg}
          activeFace={isFlipped ? "back" : "front"}
          front={
            <TrickCard
              trick={card.trick}
              state={card.entry.state}
              width={width}
              hasMovingSheen={isCurrent}
            />
          }
          back={(isCurrent || isFlipped) && <CardHistory card={card} width={width} />}
        />
      </Pressable>
    </Animated.View>
  );
}
