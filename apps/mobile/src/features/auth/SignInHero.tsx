import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BrandMark, Text } from "../../components";
import { HERO_GRADIENT, ThemeScope, useThemeColors } from "../../theme";
import { ShowcaseCards } from "./ShowcaseCards";

const MIN_TALL_SCREEN_HEIGHT = 700;

/** The hero's lower edge. The front wave has the colour of the form's background. */
function Waves(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="absolute inset-x-0 -bottom-px h-16">
      <Svg width="100%" height="100%" viewBox="0 0 390 64" preserveAspectRatio="none">
        <Path d="M0 14C60-6 110 0 180 18S320 30 390 4V64H0Z" fill={colors.progress} />
        <Path d="M0 22C70 44 130 38 200 26S330 14 390 32V64H0Z" fill={colors.accent} />
        <Path d="M0 46C60 28 120 32 190 46S320 56 390 38V64H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

/** Takes the height that the form leaves. The cards give way first when the keyboard opens. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation("auth");
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  return (
    <View className="grow overflow-hidden">
      <LinearGradient colors={HERO_GRADIENT} style={StyleSheet.absoluteFill} />
      <ThemeScope
        palette="hero"
        className={`items-center px-4 ${isTallScreen ? "gap-2 pt-4" : "gap-1 pt-2"}`}
      >
        <View className="flex-row items-center gap-1.5 pb-1">
          <BrandMark size={34} />
          <Text variant="titleSmall">{t("appName")}</Text>
        </View>
        <Text variant={isTallScreen ? "display" : "title"} role="heading" className="text-center">
          {t("headline")}
        </Text>
        <Text tone="muted" className="max-w-[290px] text-center">
          {t("tagline")}
        </Text>
      </ThemeScope>
      <ShowcaseCards />
      <Waves />
    </View>
  );
}
