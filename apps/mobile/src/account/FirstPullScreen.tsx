import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { describeErrorCode } from "../api/describeError";
import { Button, ErrorState, Screen } from "../components";
import { useAccount, useAccountStore } from "./AccountContext";
import { LaunchScreen } from "./LaunchScreen";

export function FirstPullScreen(): ReactElement {
  const { t } = useTranslation("account");
  const { sync } = useAccount();
  const { signOut } = useAccountStore();
  const { errorCode, isSyncing } = useStore(sync.status);

  if (errorCode === null) return <LaunchScreen message={t("fetchingBag")} />;
  return (
    <Screen
      footer={<Button variant="text" label={t("useAnotherAccount")} onPress={() => signOut()} />}
    >
      <ErrorState
        message={errorCode === "storage" ? t("storageFailed") : describeErrorCode(errorCode)}
        isOffline={errorCode === "network"}
        isRetrying={isSyncing}
        onRetry={sync.syncNow}
      />
    </Screen>
  );
}
