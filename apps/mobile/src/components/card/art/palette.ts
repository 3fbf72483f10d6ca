import type { Band, TrickState } from "@spindrift/domain";

import { type ColorRamp, FIXED_COLORS, SPORT_COLORS } from "../../../theme/colors";
import { createRandom } from "../random";
import type { CardTrick } from "./poses";

type Sky = { top: string; bottom: string; sun: string; line: string; rider: string };

export type CardPalette = {
  sky: Sky;
  water: ColorRamp;
  foam: string;
  outline: string;
  mark: string;
};

const { ink, white } = FIXED_COLORS;

type SkyGradient = Pick<Sky, "top" | "bottom" | "sun">;

type BandSky = Pick<Sky, "line" | "rider"> & {
  gradients: readonly [SkyGradient, ...SkyGradient[]];
};

// Dawn, noon, sunset and night. The trick id selects one of a band's gradients.
const BAND_SKIES: Record<Band, BandSky> = {
  grom: {
    line: ink,
    rider: ink,
    gradients: [
      { top: "#FFC4A6", bottom: "#FFF6E3", sun: white },
      { top: "#F7B5C6", bottom: "#FFF1E0", sun: white },
      { top: "#D3C2EC", bottom: "#FFE3CC", sun: "#FFF9EC" },
      { top: "#C4DDD9", bottom: "#FFE0C2", sun: "#FFF9EC" },
    ],
  },
  am: {
    line: ink,
    rider: ink,
    gradients: [
      { top: "#5FBCF2", bottom: "#DFF5FF", sun: "#FFF7D1" },
      { top: "#3E96EC", bottom: "#CDEBFF", sun: white },
      { top: "#45CCE0", bottom: "#E6FCF6", sun: "#FFF1B0" },
      { top: "#8FB4F7", bottom: "#EAF6FF", sun: "#FFEFC2" },
    ],
  },
  advanced: {
    line: white,
    rider: ink,
    gradients: [
      { top: "#4A2A86", bottom: "#FFA45F", sun: "#FFE08A" },
      { top: "#8E2568", bottom: "#FFB36B", sun: "#FFE9A8" },
      { top: "#2B3F92", bottom: "#FF8F8A", sun: "#FFD9A0" },
      { top: "#1F5876", bottom: "#FFAE57", sun: "#FFE7A0" },
    ],
  },
  pro: {
    line: white,
    rider: white,
    gradients: [
      { top: "#050B1E", bottom: "#2C3A7A", sun: "#44529A" },
      { top: "#0D0620", bottom: "#4A2670", sun: "#6A4196" },
      { top: "#02121A", bottom: "#0F5262", sun: "#1E6C7C" },
      { top: "#0A0A1C", bottom: "#582848", sun: "#7A3C62" },
    ],
  },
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

export function getCardPalette(
  { id, sport, band }: Pick<CardTrick, "id" | "sport" | "band">,
  state: TrickState,
): CardPalette {
  if (state === "mastered") return GOLD_PALETTE;
  if (state === "locked") return LOCKED_PALETTE;
  const water = SPORT_COLORS[sport];
  const mark = band === "pro" ? FIXED_COLORS.accent : water.base;
  const { gradients, line, rider } = BAND_SKIES[band];
  const gradient =
    gradients[Math.floor(createRandom(`${id} sky`)(0, gradients.length))] ?? gradients[0];
  return { sky: { ...gradient, line, rider }, water, foam: white, outline: ink, mark };
}
