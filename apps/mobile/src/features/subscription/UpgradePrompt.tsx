import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Dialog, Hero, Text } from "../../components";
import { FeatureArt } from "./FeatureArt";
import type { PaidFeature } from "./paidFeatures";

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
        <FeatureArt feature={feature} />
        <Text variant="titleSmall" className="text-center">
          {t(`benefits.${feature}.title`)}
        </Text>
      </Hero>
      <Text>{t(`upgrade.reason.${feature}`)}</Text>
    </Dialog>
  );
}
