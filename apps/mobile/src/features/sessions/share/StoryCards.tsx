import { findTrick } from "@spindrift/catalog";
import type { CardAward } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TrickCard } from "../../../components";

const MAX_CARD_COUNT = 3;
const ROTATION_STEP_DEG = 8;

type StoryCardsProps = { cards: readonly CardAward[]; cardWidth: number; overlap: number };

/** The last three of `cards`, fanned out with the last one on top. */
export function StoryCards({ cards, cardWidth, overlap }: StoryCardsProps): ReactElement {
  const visibleCards = cards.slice(-MAX_CARD_COUNT);
  const middleIndex = (visibleCards.length - 1) / 2;
  return (
    <View className="flex-row">
      {visibleCards.map(({ trickId, kind }, index) => {
        const trick = findTrick(trickId);
        const offset = index - middleIndex;
        const transform = [
          { translateY: offset ** 2 * 8 },
          { rotate: `${offset * ROTATION_STEP_DEG}deg` },
        ];
        return (
          <View
            key={`${kind}:${trickId}`}
            style={{ marginLeft: index > 0 ? -overlap : 0, transform }}
          >
            {trick && (
              <TrickCard
                trick={trick}
                state={kind === "gold" ? "mastered" : "landed"}
                width={cardWidth}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
