import { getTrickState, type Trick } from "@spindrift/domain";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { CARD_ASPECT_RATIO, TrickCard } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useServices } from "../../../services/ServicesContext";
import type { TrickSelection } from "./useTrickSelection";

const MAX_CARD_WIDTH = 152;
const RING_INSET = 4;
const NEIGHBOUR_SCALE = 0.68;
const CARD_GAP = 12;
const RENDERED_NEIGHBOUR_COUNT = 3;
const MIN_SWIPE_DISTANCE = 16;
/** How far ahead a swipe's velocity is projected, in seconds. */
const SWIPE_PROJECTION_S = 0.1;

type CarouselCardProps = {
  trick: Trick;
  index: number;
  /** The fractional index at the centre. */
  position: SharedValue<number>;
  width: number;
  isSelected: boolean;
  onPress: () => void;
};

function getCardPitch(cardWidth: number): number {
  return (cardWidth * (1 + NEIGHBOUR_SCALE)) / 2 + CARD_GAP;
}

function CarouselCard({
  trick,
  index,
  position,
  width,
  isSelected,
  onPress,
}: CarouselCardProps): ReactElement {
  const state = getTrickState(trick, useBag());
  const pitch = getCardPitch(width);
  const outerPitch = width * NEIGHBOUR_SCALE + CARD_GAP;
  const style = useAnimatedStyle(() => {
    const offset = index - position.get();
    const distance = Math.min(1, Math.abs(offset));
    const translateX = interpolate(
      offset,
      [-2, -1, 1, 2],
      [-pitch - outerPitch, -pitch, pitch, pitch + outerPitch],
    );
    return {
      opacity: 1 - 0.45 * distance,
      transform: [{ translateX }, { scale: 1 - (1 - NEIGHBOUR_SCALE) * distance }],
    };
  });
  return (
    <Animated.View style={[styles.card, style]}>
      <View
        className={`border-2 p-0.5 ${isSelected ? "border-accent" : "border-transparent"}`}
        style={{ borderRadius: width * 0.09 + RING_INSET }}
      >
        {/* Every card is shown in colour: a locked trick can be attempted too. */}
        <TrickCard
          trick={trick}
          state={state === "locked" ? "available" : state}
          width={width}
          onPress={isSelected ? undefined : onPress}
        />
      </View>
    </Animated.View>
  );
}

/** The selected trick's card between its neighbours. Swiping or tapping a neighbour selects it. */
export function TrickCarousel({
  entries,
  selectedIndex,
  selectTrick,
}: TrickSelection): ReactElement {
  const { haptics } = useServices();
  const [height, setHeight] = useState(200);
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    Math.floor((height - 2 * RING_INSET) / CARD_ASPECT_RATIO),
  );
  const pitch = getCardPitch(cardWidth);
  const position = useSharedValue(selectedIndex);

  useEffect(() => position.set(withTiming(selectedIndex)), [position, selectedIndex]);

  function selectIndex(index: number): void {
    const entry = entries[Math.max(0, Math.min(entries.length - 1, index))];
    if (!entry || entry === entries[selectedIndex]) {
      position.set(withTiming(selectedIndex));
      return;
    }
    haptics.play("selection");
    selectTrick(entry.trick.id);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onUpdate(({ translationX }) => position.set(selectedIndex - translationX / pitch))
    .onEnd(({ translationX, velocityX }) =>
      selectIndex(
        Math.round(selectedIndex - (translationX + velocityX * SWIPE_PROJECTION_S) / pitch),
      ),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        testID="trick-carousel"
        className="-mx-4 min-h-[60px] grow items-center justify-center overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        {entries.map(({ trick }, index) =>
          Math.abs(index - selectedIndex) > RENDERED_NEIGHBOUR_COUNT ? null : (
            <CarouselCard
              key={trick.id}
              trick={trick}
              index={index}
              position={position}
              width={cardWidth}
              isSelected={index === selectedIndex}
              onPress={() => selectIndex(index)}
            />
          ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ card: { position: "absolute" } });
