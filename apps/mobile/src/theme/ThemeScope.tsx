import { vars } from "nativewind";
import { createContext, type ReactElement, use } from "react";
import { useColorScheme, View, type ViewProps } from "react-native";

import { PALETTES, type PaletteName, type ThemeColors } from "./colors";

const PaletteContext = createContext<PaletteName | null>(null);

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createVariables(colors: ThemeColors): Record<string, string> {
  const entries = Object.entries(colors).map(([name, hexColor]) => [
    `--${name.toLowerCase()}`,
    toRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES: Record<PaletteName, Record<string, string>> = {
  light: createVariables(PALETTES.light),
  dark: createVariables(PALETTES.dark),
  hero: createVariables(PALETTES.hero),
};

export function useSystemPalette(): PaletteName {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function usePaletteName(): PaletteName {
  const systemPalette = useSystemPalette();
  return use(PaletteContext) ?? systemPalette;
}

/** The nearest scope's colours, for props that take no class name (icons, SVG). */
export function useThemeColors(): ThemeColors {
  return PALETTES[usePaletteName()];
}

type ThemeScopeProps = ViewProps & { palette?: PaletteName };

/** A view that sets the colour tokens of its subtree. `palette` defaults to the inherited one. */
export function ThemeScope({ palette, style, ...viewProps }: ThemeScopeProps): ReactElement {
  const inheritedPalette = usePaletteName();
  const paletteName = palette ?? inheritedPalette;
  return (
    <PaletteContext value={paletteName}>
      <View {...viewProps} style={[VARIABLES[paletteName], style]} />
    </PaletteContext>
  );
}
