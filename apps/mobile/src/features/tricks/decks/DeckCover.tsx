import type { Deck } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { CARD_ASPECT_RATIO, CardFan, TrickCard } from "../../../components";
import { listCoverTricks } from "./coverTricks";

const MAX_CARD_WIDTH = 64;
/** Keeps the fan inside half of the window. */
const CARD_WINDOW_RATIO = 0.16;

/** A fan of three of the deck's cards, in colour whatever the rider has landed. */
export function DeckCover({ deck }: { deck: Deck }): ReactElement {
  const tricks = useMemo(() => listCoverTricks(deck), [deck]);
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width * CARD_WINDOW_RATIO);
  const cards = tricks.map((trick) => (
    <TrickCard key={trick.id} trick={trick} state="landed" width={cardWidth} />
  ));
  return (
    <View
      aria-hidden
      className="items-center"
      style={{ width: cardWidth * 2.25, height: cardWidth * CARD_ASPECT_RATIO + 12 }}
    >
      <CardFan cards={cards} overlap={cardWidth / 2} angleStepDeg={12} arcDrop={7} isMiddleOnTop />
    </View>
  );
}
