import { formatLocalTime, getDeviceTimeZone } from "@spindrift/domain";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import { describeErrorCode } from "../../../api/describeError";
import { Banner, Button, EmptyState, Screen, SkeletonList, Text } from "../../../components";
import type { LocalQuery } from "../../../db/localQuery";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import type { RootScreenProps } from "../../../navigation/params";
import { getSyncState, type SyncState } from "../../../sync/pull";
import { requestUploadRun } from "../../clips";
import { SyncItemList } from "./SyncItemList";
import { type SyncOverview, useSyncOverview } from "./useSyncOverview";

const syncStateQuery: LocalQuery<SyncState> = {
  key: ["syncState"],
  tableNames: ["sync_state"],
  read: getSyncState,
};

function ProblemBanner({ isOffline, errorCode }: SyncOverview): ReactElement | null {
  const { t } = useTranslation(["settings", "account"]);
  if (isOffline) return <Banner kind="offline" message={t("sync.offlineMessage")} />;
  if (errorCode === null) return null;
  const message =
    errorCode === "storage" ? t("account:storageFailed") : describeErrorCode(errorCode);
  return <Banner kind="error" message={message} />;
}

function SyncContent(overview: SyncOverview): ReactElement {
  const { t } = useTranslation("settings");
  const { failedItems, pendingItems } = overview;
  if (overview.isLoading) return <SkeletonList />;
  if (failedItems.length + pendingItems.length > 0)
    return <SyncItemList failedItems={failedItems} pendingItems={pendingItems} />;

  const state = overview.isOffline || overview.errorCode ? "idle" : "synced";
  return (
    <EmptyState
      icon={CloudCheck}
      title={t(`sync.${state}Title`)}
      message={t(`sync.${state}Message`)}
    />
  );
}

export function SyncStatusScreen({ navigation }: RootScreenProps<"SyncStatus">): ReactElement {
  const { t } = useTranslation("settings");
  const { sync } = useAccount();
  const overview = useSyncOverview();
  const pulledAt = useLocalQuery(syncStateQuery).data?.pulledAt;

  function sendEverything(): void {
    void sync.syncNow();
    requestUploadRun();
  }

  return (
    <Screen
      title={t("sync.title")}
      onBack={navigation.goBack}
      layout="fixed"
      footer={
        <>
          {!!pulledAt && (
            <Text variant="caption" tone="muted" className="text-center">
              {t("sync.lastSynced", {
                time: formatLocalTime(pulledAt, getDeviceTimeZone(), "ddd D MMM, HH:mm"),
              })}
            </Text>
          )}
          <Button
            icon={RefreshCw}
            label={t("sync.syncNow")}
            isBusy={overview.isSyncing}
            isDisabled={overview.isOffline}
            onPress={sendEverything}
          />
        </>
      }
    >
      <ProblemBanner {...overview} />
      <SyncContent {...overview} />
    </Screen>
  );
}
