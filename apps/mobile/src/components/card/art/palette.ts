import type { Band, Sport, TrickState } from "@spindrift/domain";

import { type ColorRamp, FIXED_COLORS, SPORT_COLORS } from "../../../theme/colors";

type Sky = { top: string; bottom: string; sun: string; line: string; rider: string };

export type CardPalette = {
  sky: Sky;
  water: ColorRamp;
  foam: string;
  outline: string;
  mark: string;
};

const { ink, white } = FIXED_COLORS;

const BAND_SKIES: Record<Band, Sky> = {
  grom: { top: "#FFC4A6", bottom: "#FFF6E3", sun: white, line: ink, rider: ink },
  am: { top: "#5FBCF2", bottom: "#DFF5FF", sun: "#FFF7D1", line: ink, rider: ink },
  advanced: { top: "#4A2A86", bottom: "#FFA45F", sun: "#FFE08A", line: white, rider: ink },
  pro: { top: "#050B1E", bottom: "#2C3A7A", sun: "#44529A", line: white, rider: white },
};

const GOLD_PALETTE: CardPalette = {
  sky: { top: "#E2B240", bottom: "#FFF4C9", sun: white, line: "#3D2800", rider: "#3D2800" },
  water: { light: "#F3CE6B", base: "#A87412", deep: "#5E3E06" },
  foam: white,
  outline: "#3D2800",
  mark: "#B57F16",
};

const LOCKED_PALETTE: CardPalette = {
  sky: { top: "#AEB5B9", bottom: "#D9DCDD", sun: "#E6E8E9", line: "#626C71", rider: "#535C61" },
  water: { light: "#9AA2A6", base: "#6D767B", deep: "#535C61" },
  foam: "#EEF0F0",
  outline: "#535C61",
  mark: "#868F94",
};

export function getCardPalette(sport: Sport, band: Band, state: TrickState): CardPalette {
  if (state === "mastered") return GOLD_PALETTE;
  if (state === "locked") return LOCKED_PALETTE;
  const water = SPORT_COLORS[sport];
  const mark = band === "pro" ? FIXED_COLORS.accent : water.base;
  return { sky: BAND_SKIES[band], water, foam: white, outline: ink, mark };
}
