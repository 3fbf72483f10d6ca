import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountStore } from "../../account/AccountContext";
import { Banner, Dialog, ListRow, Text } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useUnsentSummary } from "./useUnsentSummary";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { signOut } = useAccountStore();
  const isOffline = useIsOffline();
  const unsentSummary = useUnsentSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title={t("signOut.title")} onPress={() => setIsConfirming(true)} />
      <Dialog
        isOpen={isConfirming}
        title={t("signOut.question")}
        onClose={() => setIsConfirming(false)}
        confirm={{
          label: t("signOut.title"),
          variant: unsentSummary ? "danger" : "primary",
          onPress: () => void signOut(),
        }}
      >
        {!!unsentSummary && <Banner kind="warning" message={unsentSummary} />}
        <Text>{t(unsentSummary ? "signOut.unsent" : "signOut.synced")}</Text>
        {isOffline && <Banner kind="offline" message={t("signOut.offline")} />}
      </Dialog>
    </>
  );
}
