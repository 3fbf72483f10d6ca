import { type Analytics, addDays, formatDayKey, joinMeasurement } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Stat, Text } from "../../../components";
import { describeSessionCount, formatRidingTime } from "../formatFigures";
import { InsightPanel } from "../InsightPanel";
import { CalendarGrid, CalendarLegend } from "./CalendarGrid";

/** A year is two grids, so that its cells stay legible. */
const MAX_GRID_WEEK_COUNT = 27;

export function CalendarPanel({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const { weeks, ridingDayCount, currentStreakWeekCount, longestStreakWeekCount } =
    analytics.calendar;
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const gridCount = Math.ceil(weeks.length / MAX_GRID_WEEK_COUNT);
  const columnCount = Math.ceil(weeks.length / gridCount);

  function describeWeek(): string {
    const week = weeks[selectedIndex];
    if (!week) return "";
    const days = week.durationsMs.flatMap((durationMs, index) => {
      if (!durationMs) return [];
      const weekday = formatDayKey(addDays(week.firstDayKey, index), "ddd");
      return `${weekday}\u00a0${joinMeasurement(formatRidingTime(durationMs))}`;
    });
    return t("calendar.week", {
      day: formatDayKey(week.firstDayKey, "D MMM"),
      detail: days.join(", ") || t("calendar.noRiding"),
    });
  }

  const weekText = describeWeek();
  return (
    <InsightPanel
      title={t("calendar.title")}
      sample={describeSessionCount(analytics.totals.sessionCount)}
    >
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Stat label={t("calendar.days")} value={ridingDayCount} />
        <Stat label={t("calendar.streak")} value={currentStreakWeekCount} />
        <Stat
          label={t("calendar.longest")}
          value={longestStreakWeekCount}
          unit={t("calendar.weeks", { count: longestStreakWeekCount })}
        />
      </View>
      {Array.from({ length: gridCount }, (_, gridIndex) => gridIndex * columnCount).map(
        (offset) => (
          <CalendarGrid
            key={offset}
            weeks={weeks.slice(offset, offset + columnCount)}
            selectedIndex={selectedIndex - offset}
            onSelect={(index) => setSelectedIndex(offset + index)}
            valueText={weekText}
          />
        ),
      )}
      <Text aria-hidden variant="captionStrong">
        {weekText}
      </Text>
      <CalendarLegend />
    </InsightPanel>
  );
}
