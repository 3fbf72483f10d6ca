import { findTrick } from "@spindrift/catalog";
import type { Attempt, CardAward } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TrickCard } from "../../components";

const MAX_CARD_COUNT = 3;
const ROTATION_STEP_DEG = 8;
/** How far a neighbour of the middle card hangs below it, relative to the card width. */
const ARC_DROP_FRACTION = 0.07;

/** One card for each trick that `attempts` has a landing of. */
export function listLandedCards(attempts: readonly Attempt[]): CardAward[] {
  const landings = attempts.filter(({ result }) => result === "landed");
  const trickIds = new Set(landings.map(({ trickId }) => trickId));
  return [...trickIds].map((trickId) => ({ trickId, kind: "card" }));
}

type AwardFanProps = { cards: readonly CardAward[]; cardWidth: number; overlap: number };

/** The last three of `cards`, fanned out with the last one on top. */
export function AwardFan({ cards, cardWidth, overlap }: AwardFanProps): ReactElement {
  const visibleCards = cards.slice(-MAX_CARD_COUNT);
  const middleIndex = (visibleCards.length - 1) / 2;
  return (
    <View className="flex-row">
      {visibleCards.map(({ trickId, kind }, index) => {
        const trick = findTrick(trickId);
        const offset = index - middleIndex;
        const transform = [
          { translateY: offset ** 2 * cardWidth * ARC_DROP_FRACTION },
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
