import { formatDayKey, formatSessionDuration, joinMeasurement } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader } from "../../../components";
import type { HistoryMonthItem } from "./useSessionHistory";

export function MonthHeader({ month: { id, totals } }: { month: HistoryMonthItem }): ReactElement {
  const { t } = useTranslation("sessions");
  const detail =
    totals &&
    t("history.monthSummary", {
      count: totals.sessionCount,
      duration: joinMeasurement(formatSessionDuration(totals.durationMs)),
    });
  return (
    <View className="pb-2 pt-3">
      <SectionHeader title={formatDayKey(id, "MMMM YYYY")} detail={detail ?? undefined} />
    </View>
  );
}
