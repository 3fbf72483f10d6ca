import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { BarlowCondensed_800ExtraBold_Italic } from "@expo-google-fonts/barlow-condensed/800ExtraBold_Italic";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";

import { ToastHost } from "../components/Toast";
import { ThemeScope } from "./ThemeScope";

const FONT_FILES = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the app renders in the system font.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    // While the fonts load it has the splash screen's colour, so a light theme does not flash at launch.
    <ThemeScope testID="theme-root" className={`flex-1 ${isReady ? "bg-background" : "bg-ink"}`}>
      <StatusBar style="auto" />
      {isReady && children}
      <ToastHost />
    </ThemeScope>
  );
}
