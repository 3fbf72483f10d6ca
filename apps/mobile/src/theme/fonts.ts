import tokens from "@spindrift/theme/tokens.json";

/** Font families for props that take no class name, such as SVG text. */
export const FONTS = tokens.fonts;
