import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type GradientColors, HERO_GRADIENT, ThemeScope } from "../theme";

/** Light status bar icons while the enclosing screen has focus. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

type HeroProps = {
  children: ReactNode;
  /** `header` is for the `hero` prop of Screen; `panel` is a rounded block inside a screen. */
  shape?: "header" | "panel";
  colors?: GradientColors;
  className?: string;
};

/** A gradient block whose children use the hero palette in both themes. */
export function Hero({
  children,
  shape = "header",
  colors = HERO_GRADIENT,
  className = "",
}: HeroProps): ReactElement {
  const isHeader = shape === "header";
  return (
    <ThemeScope
      palette="hero"
      className={`overflow-hidden px-4 pb-4 ${isHeader ? "rounded-b-[28px] pt-2" : "rounded-panel pt-4"} ${className}`}
    >
      <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
      {children}
    </ThemeScope>
  );
}
