import type { Deck } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { CARD_ASPECT_RATIO, TrickCard } from "../../../components";
import { listCoverTricks } from "./coverTricks";

const MAX_CARD_WIDTH = 64;
/** Keeps the fan inside half of the window. */
const CARD_WINDOW_RATIO = 0.16;

/** A fan of three of the deck's cards, in colour whatever the rider has landed. */
export function DeckCover({ deck }: { deck: Deck }): ReactElement {
  const tricks = useMemo(() => listCoverTricks(deck), [deck]);
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width * CARD_WINDOW_RATIO);
  return (
    <View
      aria-hidden
      className="items-center"
      style={{ width: cardWidth * 2.25, height: cardWidth * CARD_ASPECT_RATIO + 12 }}
    >
      {tricks.map((trick, index) => {
        const side = index - 1;
        return (
          <View
            key={trick.id}
            className="absolute"
            style={{
              zIndex: side === 0 ? 1 : 0,
              transform: [
                { translateX: (side * cardWidth) / 2 },
                { translateY: Math.abs(side) * 7 },
                { rotate: `${side * 12}deg` },
              ],
            }}
          >
            <TrickCard trick={trick} state="landed" width={cardWidth} />
          </View>
        );
      })}
    </View>
  );
}
