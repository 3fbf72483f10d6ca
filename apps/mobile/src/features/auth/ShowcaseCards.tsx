import { getTrick } from "@spindrift/catalog";
import { type ReactElement, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { CARD_ASPECT_RATIO, TrickCard } from "../../components";

// Drawn in this order, so the centre card is on top. `offset` counts from the centre.
const CARDS = [
  { trickId: "wing-backflip", offset: -2 },
  { trickId: "kite-megaloop", offset: 2 },
  { trickId: "surf-pig-dog", offset: -1 },
  { trickId: "wake-tantrum", offset: 1 },
  { trickId: "kite-back-roll", offset: 0 },
];
const MIN_CARD_WIDTH = 68;
const WAVE_CLEARANCE = 64;

function computeCardWidth({ width, height }: LayoutRectangle): number {
  return Math.floor(Math.min(width * 0.44, (height - WAVE_CLEARANCE) / CARD_ASPECT_RATIO));
}

/** A fan of cards, sized to the space that is left and omitted when they would be illegible. */
export function ShowcaseCards(): ReactElement {
  const [centerWidth, setCenterWidth] = useState(0);
  const visibleCards = centerWidth >= MIN_CARD_WIDTH ? CARDS : [];
  return (
    <View
      aria-hidden
      className="min-h-[72px] flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setCenterWidth(computeCardWidth(nativeEvent.layout))}
    >
      {visibleCards.map(({ trickId, offset }) => {
        const distance = Math.abs(offset);
        const transform = [
          { translateX: offset * centerWidth * 0.5 },
          { translateY: distance ** 1.6 * centerWidth * 0.13 - 14 },
          { rotate: `${offset * 11}deg` },
          { scale: 1 - distance * 0.12 },
        ];
        return (
          <View key={trickId} className="absolute" style={{ transform }}>
            <Animated.View entering={FadeInDown.delay(distance * 120).duration(450)}>
              <TrickCard
                trick={getTrick(trickId)}
                state={offset === 0 ? "mastered" : "landed"}
                width={centerWidth}
                hasLabel={offset === 0}
              />
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}
