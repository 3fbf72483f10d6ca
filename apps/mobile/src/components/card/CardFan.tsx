import type { ReactElement } from "react";
import { View } from "react-native";

import type { CardTrick } from "./art/poses";
import { CardArt } from "./CardArt";
import { CardFrame } from "./CardFrame";

type FanCard = { trick: CardTrick; offsetX: number; angleDeg: number };

// Drawn in this order, so the centre card is last.
const FAN_CARDS: FanCard[] = [
  {
    trick: {
      id: "fan-surf",
      name: "",
      sport: "surf",
      band: "am",
      motion: { kind: "carve", spinDeg: 0, flipCount: 0, terrain: "lip" },
    },
    offsetX: -78,
    angleDeg: -12,
  },
  {
    trick: {
      id: "fan-wake",
      name: "",
      sport: "wake",
      band: "advanced",
      motion: { kind: "invert", spinDeg: 0, flipCount: 1 },
    },
    offsetX: 78,
    angleDeg: 12,
  },
  {
    trick: {
      id: "fan-kite",
      name: "",
      sport: "kite",
      band: "grom",
      motion: { kind: "air", spinDeg: 0, flipCount: 0, grab: "tail" },
    },
    offsetX: 0,
    angleDeg: 0,
  },
];

/** The artwork of an empty state. */
export function CardFan(): ReactElement {
  return (
    <View aria-hidden className="h-[168px] w-[270px] items-center justify-center">
      {FAN_CARDS.map(({ trick, offsetX, angleDeg }) => {
        const isCenter = offsetX === 0;
        const transform = [
          { translateX: offsetX },
          { translateY: isCenter ? 0 : 10 },
          { rotate: `${angleDeg}deg` },
        ];
        return (
          <View key={trick.id} className="absolute" style={{ transform }}>
            <CardFrame width={isCenter ? 114 : 92} isGold={false}>
              <CardArt trick={trick} state={isCenter ? "landed" : "locked"} />
            </CardFrame>
          </View>
        );
      })}
    </View>
  );
}
