import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsShortScreen } from "../screenSize";
import type { CardTrick } from "./art/poses";
import { CardArt } from "./CardArt";
import { CardFan } from "./CardFan";
import { CardFrame } from "./CardFrame";

const FAN_HEIGHT = 168;
const SHORT_SCREEN_SCALE = 0.65;

const TRICKS: CardTrick[] = [
  {
    id: "fan-surf",
    name: "",
    sport: "surf",
    band: "am",
    motion: { kind: "carve", spinDeg: 0, flipCount: 0, terrain: "lip" },
  },
  {
    id: "fan-kite",
    name: "",
    sport: "kite",
    band: "grom",
    motion: { kind: "air", spinDeg: 0, flipCount: 0, grab: "tail" },
  },
  {
    id: "fan-wake",
    name: "",
    sport: "wake",
    band: "advanced",
    motion: { kind: "invert", spinDeg: 0, flipCount: 1 },
  },
];

/** The artwork of an empty state: a landed card between two locked ones. */
export function EmptyStateCards(): ReactElement {
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  const cards = TRICKS.map((trick, index) => {
    const isMiddle = index === 1;
    return (
      <CardFrame key={trick.id} width={isMiddle ? 114 : 92} isGold={false}>
        <CardArt trick={trick} state={isMiddle ? "landed" : "locked"} />
      </CardFrame>
    );
  });
  return (
    <View
      aria-hidden
      className="w-[270px] items-center justify-center"
      style={{ height: FAN_HEIGHT * scale, transform: [{ scale }] }}
    >
      <CardFan cards={cards} overlap={25} angleStepDeg={12} arcDrop={10} isMiddleOnTop />
    </View>
  );
}
