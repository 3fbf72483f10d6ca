import type { Deck } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { CARD_ASPECT_RATIO, TrickCard } from "../../../components";
import { listCoverTricks } from "./coverTricks";

const CARD_WIDTH = 64;
const CARD_OFFSET = 34;

/** A fan of three of the deck's cards, in colour whatever the rider has landed. */
export function DeckCover({ deck }: { deck: Deck }): ReactElement {
  const tricks = useMemo(() => listCoverTricks(deck), [deck]);
  return (
    <View
      aria-hidden
      className="items-center"
      style={{
        width: CARD_WIDTH + CARD_OFFSET * 2 + 12,
        height: CARD_WIDTH * CARD_ASPECT_RATIO + 12,
      }}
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
                { translateX: side * CARD_OFFSET },
                { translateY: Math.abs(side) * 7 },
                { rotate: `${side * 12}deg` },
              ],
            }}
          >
            <TrickCard trick={trick} state="landed" width={CARD_WIDTH} />
          </View>
        );
      })}
    </View>
  );
}
