import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemeColors } from "../../theme";
import { useExport } from "./useExport";

export function ExportRow(): ReactElement {
  const { t } = useTranslation("settings");
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const { exportData, isExporting } = useExport();
  const row = { icon: Download, title: t("export.title") };

  if (isExporting) {
    const spinner = <ActivityIndicator color={colors.link} />;
    return <ListRow {...row} subtitle={t("export.busy")} trailing={spinner} />;
  }
  if (isOffline) return <ListRow {...row} subtitle={t("export.offline")} />;
  return <ListRow {...row} subtitle={t("export.hint")} onPress={exportData} />;
}
