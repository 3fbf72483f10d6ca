import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";
import { i18n } from "../../../i18n/i18n";
import { type SyncOverview, useSyncOverview } from "./useSyncOverview";

function describeOverview(overview: SyncOverview): string {
  const { failedItems, pendingItems } = overview;
  if (failedItems.length > 0) return i18n.t("settings:sync.failed", { count: failedItems.length });
  if (pendingItems.length > 0)
    return i18n.t("settings:sync.pending", { count: pendingItems.length });
  if (overview.isOffline) return i18n.t("settings:sync.offline");
  return i18n.t(overview.errorCode ? "settings:sync.interrupted" : "settings:sync.synced");
}

export function SyncRow(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const overview = useSyncOverview();
  const hasFailures = overview.failedItems.length > 0;
  return (
    <ListRow
      icon={hasFailures ? CircleAlert : RefreshCw}
      title={t("sync.title")}
      value={describeOverview(overview)}
      isDestructive={hasFailures}
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );
}
