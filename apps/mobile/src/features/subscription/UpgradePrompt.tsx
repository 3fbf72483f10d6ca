import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";

import { Dialog, Hero, Text } from "../../components";
import { FIXED_COLORS } from "../../theme";
import { FEATURE_ICONS, type PaidFeature } from "./benefits";

const usePromptedFeature = create<PaidFeature | null>(() => null);

export function showUpgradePrompt(feature: PaidFeature): void {
  usePromptedFeature.setState(feature, true);
}

function closeUpgradePrompt(): void {
  usePromptedFeature.setState(null, true);
}

export function UpgradePromptHost(): ReactElement | null {
  const { t } = useTranslation("subscription");
  const navigation = useNavigation();
  const feature = usePromptedFeature();
  // A sign-out unmounts the host, and the next rider must not see the prompt.
  useEffect(() => closeUpgradePrompt, []);
  if (!feature) return null;
  const Icon = FEATURE_ICONS[feature];

  function openOffers(): void {
    closeUpgradePrompt();
    navigation.navigate("Subscription");
  }

  return (
    <Dialog
      isOpen
      title={t("upgrade.title")}
      cancelLabel={t("upgrade.cancel")}
      confirm={{ label: t("upgrade.confirm"), onPress: openOffers }}
      onClose={closeUpgradePrompt}
    >
      <Hero shape="panel" className="items-center gap-2">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-white/10">
          <Icon size={40} color={FIXED_COLORS.accent} />
        </View>
        <Text variant="titleSmall" className="text-center">
          {t(`benefits.${feature}.title`)}
        </Text>
      </Hero>
      <Text>{t(`upgrade.reason.${feature}`)}</Text>
    </Dialog>
  );
}
