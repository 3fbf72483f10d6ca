import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsShortScreen } from "../screenSize";
import type { CardTrick } from "./art/poses";
import { CardArt } from "./CardArt";
import { CardFrame } from "./CardFrame";

const FAN_HEIGHT = 168;
const SHORT_SCREEN_SCALE = 0.65;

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
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  return (
    <View
      aria-hidden
      className="w-[270px] items-center justify-center"
      style={{ height: FAN_HEIGHT * scale, transform: [{ scale }] }}
    >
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
