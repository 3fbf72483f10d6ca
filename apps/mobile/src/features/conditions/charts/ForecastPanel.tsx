import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Rect } from "react-native-svg";

import { Panel, Text } from "../../../components";
import { ChartFrame, type ChartScale } from "../../../components/charts";
import { useThemeColors } from "../../../theme";
import { type ForecastClock, formatForecastTime } from "../forecastTime";
import { TimeAxis } from "./TimeAxis";
import type { TimelineColumn } from "./timeline";

/** What the charts of one screen share, so that they scrub together. */
export type ForecastView = {
  timeline: TimelineColumn[];
  clock: ForecastClock;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

type ForecastPanelProps = {
  view: ForecastView;
  title: string;
  /** The selected hour's figures; null when it has none. */
  reading: { value: string; detail?: string } | null;
  /** Null when no hour has a value. */
  range: { min: number; max: number } | null;
  height: number;
  renderChart: (scale: ChartScale) => ReactNode;
  /** Between the chart and its time labels. */
  belowChart?: ReactNode;
  footer?: ReactNode;
};

function listNights(timeline: readonly TimelineColumn[]): { index: number; length: number }[] {
  const nights: { index: number; length: number }[] = [];
  timeline.forEach(({ hour }, index) => {
    if (hour?.isDaylight !== false) return;
    const night = nights.at(-1);
    if (night && night.index + night.length === index) night.length += 1;
    else nights.push({ index, length: 1 });
  });
  return nights;
}

export function ForecastPanel(props: ForecastPanelProps): ReactElement {
  const { view, title, reading, range, height, renderChart, belowChart, footer } = props;
  const { timeline, clock, selectedIndex, onSelect } = view;
  const { t } = useTranslation("conditions");
  const colors = useThemeColors();
  const time = timeline[selectedIndex]?.time ?? clock.now;
  const timeLabel = time <= clock.now ? t("now") : formatForecastTime(time, clock);
  const value = `${timeLabel} · ${reading?.value ?? t("notAvailable")}`;
  const detail = reading?.detail ? ` · ${reading.detail}` : "";
  return (
    <Panel className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="captionStrong" tone={range ? "default" : "muted"}>
          {range ? value : t("notAvailable")}
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </Text>
      </View>
      {range && (
        <View>
          <ChartFrame
            label={t("chartLabel", { title })}
            height={height}
            domain={{ pointCount: timeline.length, ...range }}
            scrubber={{ index: selectedIndex, onChange: onSelect, valueText: value + detail }}
          >
            {(scale) => (
              <>
                {listNights(timeline).map(({ index, length }) => (
                  <Rect
                    key={index}
                    x={index * scale.columnWidth}
                    width={length * scale.columnWidth}
                    height={scale.height}
                    fill={colors.background}
                    opacity={0.6}
                  />
                ))}
                {renderChart(scale)}
              </>
            )}
          </ChartFrame>
          {belowChart}
          <TimeAxis timeline={timeline} clock={clock} />
        </View>
      )}
      {range && footer}
    </Panel>
  );
}
