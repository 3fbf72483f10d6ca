import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { DeleteAccountRow } from "../deletion/DeleteAccountRow";
import { ExportRow } from "../ExportRow";
import { SettingsGroup } from "../SettingsGroup";
import { PrivacySummary } from "./PrivacySummary";

export function PrivacyScreen({ navigation }: RootScreenProps<"Privacy">): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("privacy.title")} onBack={navigation.goBack}>
      <PrivacySummary />
      <SettingsGroup title={t("privacy.control")}>
        <ExportRow />
        <DeleteAccountRow />
      </SettingsGroup>
    </Screen>
  );
}
