import { getTrick } from "@spindrift/catalog";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TrickCard } from "../../components";

const ANGLE_STEP_DEG = 10;
const OVERLAP_FRACTION = 0.3;

type CardHandProps = { trickIds: readonly string[]; cardWidth: number };

/** Decorative cards that overlap and fan out from the middle one. */
export function CardHand({ trickIds, cardWidth }: CardHandProps): ReactElement {
  const middleIndex = (trickIds.length - 1) / 2;
  return (
    <View aria-hidden className="flex-row">
      {trickIds.map((trickId, index) => (
        <View
          key={trickId}
          style={{
            marginLeft: index === 0 ? 0 : -cardWidth * OVERLAP_FRACTION,
            transform: [
              { translateY: (Math.abs(index - middleIndex) * cardWidth) / 14 },
              { rotate: `${(index - middleIndex) * ANGLE_STEP_DEG}deg` },
            ],
          }}
        >
          <TrickCard trick={getTrick(trickId)} state="landed" width={cardWidth} />
        </View>
      ))}
    </View>
  );
}
