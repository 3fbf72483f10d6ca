import type { Band, Sport, TrickState } from "@spindrift/domain";

import { type ColorRamp, SPORT_COLORS } from "../../theme/colors";

type Sky = { top: string; bottom: string; sun: string; line: string };

export type CardPalette = { sky: Sky; water: ColorRamp };

const BAND_SKIES: Record<Band, Sky> = {
  grom: { top: "#FFCDB2", bottom: "#FFF6E3", sun: "#FFFFFF", line: "#07202E" },
  am: { top: "#6CC4F5", bottom: "#DFF5FF", sun: "#FFF7D1", line: "#07202E" },
  advanced: { top: "#40277A", bottom: "#FF9A5C", sun: "#FFE08A", line: "#FFFFFF" },
  pro: { top: "#050B1E", bottom: "#27346E", sun: "#55629C", line: "#FFFFFF" },
};

const GOLD_PALETTE: CardPalette = {
  sky: { top: "#E2B240", bottom: "#FFF4C9", sun: "#FFFFFF", line: "#3D2800" },
  water: { light: "#F3CE6B", base: "#B98318", deep: "#5E3E06" },
};

const LOCKED_PALETTE: CardPalette = {
  sky: { top: "#AEB5B9", bottom: "#D9DCDD", sun: "#E9EBEB", line: "#5A6469" },
  water: { light: "#9AA2A6", base: "#757E83", deep: "#535C61" },
};

export function getCardPalette(sport: Sport, band: Band, state: TrickState): CardPalette {
  if (state === "mastered") return GOLD_PALETTE;
  if (state === "locked") return LOCKED_PALETTE;
  return { sky: BAND_SKIES[band], water: SPORT_COLORS[sport] };
}
