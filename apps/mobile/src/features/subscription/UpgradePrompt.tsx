import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Dialog, Text } from "../../components";

type PaidFeature = "plans" | "clips" | "watch" | "briefing" | "analytics" | "earlyAccess";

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
      <Text>{t(`upgrade.reason.${feature}`)}</Text>
    </Dialog>
  );
}
