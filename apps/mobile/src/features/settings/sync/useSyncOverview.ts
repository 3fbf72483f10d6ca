import { useStore } from "zustand";

import { useAccount } from "../../../account/AccountContext";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import type { SyncStatus } from "../../../sync/syncEngine";
import { type SyncItem, syncItemsQuery } from "./syncItems";

export type SyncOverview = SyncStatus & {
  isLoading: boolean;
  isOffline: boolean;
  failedItems: SyncItem[];
  pendingItems: SyncItem[];
};

export function useSyncOverview(): SyncOverview {
  const status = useStore(useAccount().sync.status);
  const { data: items = [], isPending, isError } = useLocalQuery(syncItemsQuery);
  return {
    isSyncing: status.isSyncing,
    errorCode: isError ? "storage" : status.errorCode,
    isLoading: isPending,
    isOffline: useIsOffline(),
    failedItems: items.filter(({ hasFailed }) => hasFailed),
    pendingItems: items.filter(({ hasFailed }) => !hasFailed),
  };
}
