import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { showToast } from "../../../components";

export type SyncRefresh = { isRefreshing: boolean; refresh: () => Promise<void> };

export function useSyncRefresh(): SyncRefresh {
  const { t } = useTranslation("sessions");
  const { sync } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
    if (sync.status.getState().errorCode) showToast(t("history.refreshFailed"), { kind: "error" });
  }

  return { isRefreshing, refresh };
}
