export {
  FIXED_COLORS,
  type GradientColors,
  HERO_GRADIENT,
  SPORT_COLORS,
  type ThemeColors,
} from "./colors";
export { FONTS } from "./fonts";
export { ThemeScope, useSystemPalette, useThemeColors } from "./ThemeScope";
