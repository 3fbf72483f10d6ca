import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { PALETTES } from "./colors";
import { useSystemPalette } from "./ThemeScope";

export function useNavigationTheme(): Theme {
  const paletteName = useSystemPalette();
  return useMemo(() => {
    const { link, background, surface, text, border, danger } = PALETTES[paletteName];
    return {
      dark: paletteName === "dark",
      fonts: DefaultTheme.fonts,
      colors: { primary: link, background, card: surface, text, border, notification: danger },
    };
  }, [paletteName]);
}
