import { getTrick } from "@spindrift/catalog";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CardFan, TrickCard } from "../../components";

const ANGLE_STEP_DEG = 10;
const OVERLAP_FRACTION = 0.3;
const ARC_DROP_FRACTION = 1 / 14;

type CardHandProps = { trickIds: readonly string[]; cardWidth: number };

/** Decorative cards that overlap and fan out from the middle one. */
export function CardHand({ trickIds, cardWidth }: CardHandProps): ReactElement {
  const cards = trickIds.map((trickId) => (
    <TrickCard key={trickId} trick={getTrick(trickId)} state="landed" width={cardWidth} />
  ));
  return (
    <View aria-hidden>
      <CardFan
        cards={cards}
        overlap={cardWidth * OVERLAP_FRACTION}
        angleStepDeg={ANGLE_STEP_DEG}
        arcDrop={cardWidth * ARC_DROP_FRACTION}
      />
    </View>
  );
}
