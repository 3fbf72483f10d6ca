import { describe, expect, it } from "@jest/globals";

import { FIXED_COLORS, HERO_GRADIENT, PALETTES, SPORT_COLORS } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2.2 relative luminance.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function findLowContrastPairs(textColors: readonly string[], backgroundColors: readonly string[]) {
  return textColors
    .flatMap((textColor) => backgroundColors.map((backgroundColor) => [textColor, backgroundColor]))
    .filter((pair) => {
      const luminances = pair.map((color) => getLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
    });
}

describe("text contrast is at least 4.5", () => {
  it.each(["light", "dark"] as const)("on the %s grounds", (paletteName) => {
    const { text, textMuted, link, danger, success, warning, goldText, background, surface } =
      PALETTES[paletteName];

    expect(
      findLowContrastPairs(
        [text, textMuted, link, danger, success, warning, goldText],
        [background, surface],
      ),
    ).toEqual([]);
  });

  it.each(["light", "dark"] as const)("on the %s buttons", (paletteName) => {
    const { onPrimary, primary, danger } = PALETTES[paletteName];

    expect(findLowContrastPairs([onPrimary], [primary, danger])).toEqual([]);
  });

  it("on badges", () => {
    const { ink, accent, go, marginal, noGo, gold } = FIXED_COLORS;

    expect(findLowContrastPairs([ink], [accent, go, marginal, noGo, gold])).toEqual([]);
  });

  it("on hero gradients", () => {
    const sportColors = Object.values(SPORT_COLORS).flatMap(({ base, deep }) => [base, deep]);

    expect(
      findLowContrastPairs(
        [PALETTES.hero.text, PALETTES.hero.textMuted],
        [...HERO_GRADIENT, ...sportColors],
      ),
    ).toEqual([]);
  });
});
