import { findTideTurns, formatHeight, getTideTrend, joinMeasurement } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { LineSeries } from "../../../components/charts";
import { useProfile } from "../../../hooks/riderData";
import { formatForecastTime } from "../forecastTime";
import { ForecastPanel, type ForecastView } from "./ForecastPanel";
import { useWaterColor } from "./SwellPanel";

const PADDING_M = 0.15;

export function TidePanel({ view }: { view: ForecastView }): ReactElement {
  const { t } = useTranslation("conditions");
  const { units } = useProfile();
  const color = useWaterColor();
  const { timeline, selectedIndex, clock } = view;
  const formatTide = (tideM: number): string => joinMeasurement(formatHeight(tideM, units));

  const hours = timeline.flatMap((column) => column.hour ?? []);
  const heights = hours.flatMap((hour) => hour.tideM ?? []);
  const hour = timeline[selectedIndex]?.hour;
  const trend = hour && getTideTrend(hours, hours.indexOf(hour));
  const nextTurns = findTideTurns(hours)
    .filter((turn) => turn.time >= Math.max(clock.now, hour?.time ?? 0))
    .slice(0, 2);

  return (
    <ForecastPanel
      view={view}
      title={t("tide.title")}
      height={72}
      range={
        heights.length > 0
          ? { min: Math.min(...heights) - PADDING_M, max: Math.max(...heights) }
          : null
      }
      reading={
        hour && hour.tideM !== null
          ? { value: formatTide(hour.tideM), detail: trend ? t(`tide.trend.${trend}`) : "" }
          : null
      }
      renderChart={(scale) => (
        <LineSeries
          scale={scale}
          values={timeline.map((column) => column.hour?.tideM ?? null)}
          color={color}
          hasArea
          markedIndex={selectedIndex}
        />
      )}
      footer={
        <View className="min-h-[18px] flex-row flex-wrap gap-x-4">
          {nextTurns.map(({ kind, time, tideM }) => (
            <Text key={time} variant="captionStrong">
              {t(`tide.turn.${kind}`)} {formatForecastTime(time, clock)}
              <Text variant="caption" tone="muted">{` · ${formatTide(tideM)}`}</Text>
            </Text>
          ))}
        </View>
      }
    />
  );
}
