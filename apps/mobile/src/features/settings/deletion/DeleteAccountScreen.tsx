import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, ListRow, Screen } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useIsPaid } from "../../../hooks/useIsPaid";
import type { RootScreenProps } from "../../../navigation/params";
import { ExportRow } from "../ExportRow";
import { SettingsGroup } from "../SettingsGroup";
import { useExport } from "../useExport";
import { useUnsentSummary } from "../useUnsentSummary";
import { ConfirmDeletionDialog } from "./ConfirmDeletionDialog";
import { DataCounts } from "./DataCounts";

const CONSEQUENCES = [
  { key: "devices", icon: Smartphone },
  { key: "crews", icon: Users },
  { key: "store", icon: CreditCard },
  { key: "purge", icon: CalendarClock },
] as const;

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<"DeleteAccount">): ReactElement {
  const { t } = useTranslation("settings");
  const isOffline = useIsOffline();
  const isPaid = useIsPaid();
  const unsentSummary = useUnsentSummary();
  const { isExporting } = useExport();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t("deletion.title")}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t("deletion.start")}
          isDisabled={isOffline || isExporting}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {isOffline && <Banner kind="offline" message={t("deletion.offline")} />}
      <DataCounts />
      {!!unsentSummary && (
        <Banner kind="warning" message={t("deletion.unsent", { summary: unsentSummary })} />
      )}
      {isPaid && (
        <Banner
          kind="warning"
          icon={CreditCard}
          message={t("deletion.subscribed")}
          action={{
            label: t("deletion.manage"),
            onPress: () => navigation.navigate("Subscription"),
          }}
        />
      )}
      <SettingsGroup>
        <ExportRow />
      </SettingsGroup>
      <SettingsGroup title={t("deletion.next")}>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deletion.${key}`)}
            subtitle={t(`deletion.${key}Detail`)}
          />
        ))}
      </SettingsGroup>
      {isConfirming && <ConfirmDeletionDialog onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
