export {
  FIXED_COLORS,
  type GradientColors,
  HERO_GRADIENT,
  type PaletteName,
  SPORT_COLORS,
  type ThemeColors,
} from "./colors";
export { FONTS } from "./fonts";
export { ThemeScope, useSystemPalette, useThemeColors } from "./ThemeScope";
