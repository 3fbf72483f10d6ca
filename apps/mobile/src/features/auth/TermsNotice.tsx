import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../components";
import { useOpenTerms } from "../../hooks/useOpenTerms";

/** Says that signing in accepts the terms. Renders nothing if the build has no `termsUrl`. */
export function TermsNotice({ onOpenPrivacy }: { onOpenPrivacy: () => void }): ReactElement | null {
  const { t } = useTranslation(["auth", "settings", "shared"]);
  const openTerms = useOpenTerms();
  if (!openTerms) return null;
  return (
    <View className="-mb-3">
      <Text variant="caption" tone="muted" className="text-center">
        {t("termsNotice")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Button variant="text" label={t("shared:terms.title")} onPress={openTerms} />
        <Button variant="text" label={t("settings:privacy.title")} onPress={onOpenPrivacy} />
      </View>
    </View>
  );
}
