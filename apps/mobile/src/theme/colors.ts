import type { Sport } from "@spindrift/domain";
import tokens from "@spindrift/theme/tokens.json";

export type ThemeColors = typeof tokens.light & typeof tokens.fixed;

/** `hero` is the dark palette with text that keeps its contrast on the hero gradients. */
export type PaletteName = "light" | "dark" | "hero";

export type GradientColors = readonly [string, string, ...string[]];

export type ColorRamp = { light: string; base: string; deep: string };

export const FIXED_COLORS = tokens.fixed;

export const PALETTES: Record<PaletteName, ThemeColors> = {
  light: { ...tokens.light, ...tokens.fixed },
  dark: { ...tokens.dark, ...tokens.fixed },
  hero: { ...tokens.dark, ...tokens.fixed, text: "#FFFFFF", textMuted: "#E6F1F4" },
};

/** White text has a contrast of at least 4.5 on `base` and `deep`. */
export const SPORT_COLORS: Record<Sport, ColorRamp> = tokens.sports;

export const HERO_GRADIENT: GradientColors = ["#07202E", "#0A4B5E", "#0C7480"];
