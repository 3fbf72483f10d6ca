import tokens from "@spindrift/theme/tokens.json";

/** Screens are laid out for this diameter, and scaled to the display. */
export const FACE_SIZE = 220;

export const FONTS = tokens.fonts;
export const SPORT_COLORS = tokens.sports;

/** The dark palette on true black, which costs an OLED display no power. */
export const COLORS = { ...tokens.dark, ...tokens.fixed, background: tokens.fixed.black };
