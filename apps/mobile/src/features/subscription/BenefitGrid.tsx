import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Panel, Text } from "../../components";
import { HERO_GRADIENT, ThemeScope } from "../../theme";
import { FeatureArt } from "./FeatureArt";
import { PAID_FEATURES } from "./paidFeatures";

export function BenefitGrid(): ReactElement {
  const { t } = useTranslation("subscription");
  return (
    <View className="flex-row flex-wrap gap-3">
      {PAID_FEATURES.map((feature) => (
        <Panel key={feature} padding="none" className="grow basis-[40%]">
          <ThemeScope palette="hero" className="py-2">
            <LinearGradient colors={HERO_GRADIENT} style={StyleSheet.absoluteFill} />
            <FeatureArt feature={feature} />
          </ThemeScope>
          <View accessible className="gap-0.5 p-3">
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
              {t(`benefits.${feature}.title`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`benefits.${feature}.message`)}
            </Text>
          </View>
        </Panel>
      ))}
    </View>
  );
}
