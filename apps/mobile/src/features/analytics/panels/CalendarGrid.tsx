import { addDays, type CalendarWeek, formatDayKey, HOUR_MS } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { G, Rect } from "react-native-svg";

import { Text } from "../../../components";
import { AxisLabels, ChartFrame } from "../../../components/charts";
import { type ThemeColors, useThemeColors } from "../../../theme";

const CELL_INSET = 1.5;
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const SHADES = ["short", "medium", "long"] as const;

type Fill = { fill: string; opacity: number };

/** `hourCount` is the day's whole hours on the water. */
function getRiddenFill(hourCount: number, colors: ThemeColors): Fill {
  if (hourCount >= 2) return { fill: colors.text, opacity: 1 };
  return { fill: colors.progress, opacity: hourCount === 1 ? 1 : 0.5 };
}

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation("analytics");
  const colors = useThemeColors();
  return (
    <View aria-hidden className="-mt-1 flex-row flex-wrap gap-x-4">
      {SHADES.map((shade, hourCount) => {
        const { fill, opacity } = getRiddenFill(hourCount, colors);
        return (
          <View key={shade} className="flex-row items-center gap-1.5">
            <View className="h-3 w-3 rounded-sm" style={{ backgroundColor: fill, opacity }} />
            <Text variant="caption" tone="muted">
              {t(`calendar.shade.${shade}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

type CalendarGridProps = {
  weeks: readonly CalendarWeek[];
  /** Outside `weeks` while another grid holds the selection. */
  selectedIndex: number;
  onSelect: (index: number) => void;
  valueText: string;
};

/** One column for each week, Monday at the top. A touch selects a week. */
export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { weeks, selectedIndex, onSelect, valueText } = props;
  const { t } = useTranslation("analytics");
  const colors = useThemeColors();
  const rowHeight = weeks.length > 14 ? 14 : 22;
  const weekdayLetters = t("calendar.weekdays").split(" ");
  const hasSelection = selectedIndex >= 0 && selectedIndex < weeks.length;
  // A month is labelled at the week that holds its first day.
  const monthLabels = weeks.flatMap(({ firstDayKey }, index) => {
    const lastDayKey = addDays(firstDayKey, 6);
    const hasRoom = index < weeks.length * 0.9;
    return hasRoom && Number(lastDayKey.slice(8)) <= 7
      ? { index, text: formatDayKey(lastDayKey, "MMM") }
      : [];
  });

  return (
    <View className="flex-row gap-1.5">
      <View aria-hidden>
        {WEEKDAY_INDEXES.map((index) => (
          <View key={index} className="items-center justify-center" style={{ height: rowHeight }}>
            <Text
              variant="caption"
              tone="muted"
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 14 }}
            >
              {weekdayLetters[index]}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-1">
        <ChartFrame
          label={t("calendar.label")}
          height={rowHeight * 7}
          domain={{ pointCount: weeks.length, min: 0, max: 7 }}
          scrubber={{
            index: hasSelection ? selectedIndex : weeks.length - 1,
            onChange: onSelect,
            valueText,
            isCursorHidden: true,
          }}
        >
          {({ columnWidth, height }) => (
            <>
              {weeks.map(({ firstDayKey, durationsMs }, weekIndex) => (
                <G key={firstDayKey}>
                  {WEEKDAY_INDEXES.map((dayIndex) => {
                    const durationMs = durationsMs[dayIndex] ?? null;
                    if (durationMs === null) return null;
                    return (
                      <Rect
                        key={dayIndex}
                        x={weekIndex * columnWidth + CELL_INSET}
                        y={dayIndex * rowHeight + CELL_INSET}
                        width={columnWidth - 2 * CELL_INSET}
                        height={rowHeight - 2 * CELL_INSET}
                        rx={rowHeight / 5}
                        {...(durationMs > 0
                          ? getRiddenFill(Math.floor(durationMs / HOUR_MS), colors)
                          : { fill: colors.text, opacity: 0.07 })}
                      />
                    );
                  })}
                </G>
              ))}
              {hasSelection && (
                <Rect
                  x={selectedIndex * columnWidth + 0.5}
                  y={0.5}
                  width={columnWidth - 1}
                  height={height - 1}
                  rx={rowHeight / 4}
                  fill="none"
                  stroke={colors.text}
                />
              )}
            </>
          )}
        </ChartFrame>
        <AxisLabels labels={monthLabels} pointCount={weeks.length} />
      </View>
    </View>
  );
}
