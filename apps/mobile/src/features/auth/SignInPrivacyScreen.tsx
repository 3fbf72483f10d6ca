import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components";
import { PrivacySummary } from "../settings";
import type { SignInScreenProps } from "./params";

export function SignInPrivacyScreen({ navigation }: SignInScreenProps<"Privacy">): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("privacy.title")} onBack={navigation.goBack}>
      <PrivacySummary />
    </Screen>
  );
}
