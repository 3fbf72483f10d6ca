import type { ReactElement } from "react";
import { View } from "react-native";

type CardFanProps = {
  /** From left to right, each with a `key`. */
  cards: readonly ReactElement[];
  /** The width that two neighbours share. */
  overlap: number;
  /** The angle between two neighbours. */
  angleStepDeg: number;
  /** How far a neighbour of the middle card lies below it. */
  arcDrop: number;
  /** Without it, the last card is on top. */
  isMiddleOnTop?: boolean;
};

/** Overlapping cards on an arc, rotated away from the middle one. */
export function CardFan({
  cards,
  overlap,
  angleStepDeg,
  arcDrop,
  isMiddleOnTop = false,
}: CardFanProps): ReactElement {
  const middleIndex = (cards.length - 1) / 2;
  return (
    <View className="flex-row items-center">
      {cards.map((card, index) => {
        const offset = index - middleIndex;
        return (
          <View
            key={card.key}
            style={{
              marginLeft: index === 0 ? 0 : -overlap,
              zIndex: isMiddleOnTop && offset === 0 ? 1 : 0,
              transform: [
                { translateY: offset ** 2 * arcDrop },
                { rotate: `${offset * angleStepDeg}deg` },
              ],
            }}
          >
            {card}
          </View>
        );
      })}
    </View>
  );
}
