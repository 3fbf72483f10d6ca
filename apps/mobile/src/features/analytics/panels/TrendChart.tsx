import { type Analytics, type BucketUnit, formatDayKey } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle } from "react-native-svg";

import {
  AxisLabels,
  BarSeries,
  ChartFrame,
  type ChartScale,
  GridLines,
  LineSeries,
} from "../../../components/charts";
import { useProfile } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";
import {
  describeMetric,
  describeSample,
  describeSessionCount,
  getMetricValue,
  hasMetricValue,
  type Metric,
} from "../formatFigures";
import { ChartReadout } from "./ChartReadout";

const AXIS_LABEL_COUNT = 4;
/** Leaves room above the best bucket for its label. */
const HEADROOM_FACTOR = 1.18;
/** Clears the marker of a point that lies on the best line. */
const BEST_LABEL_OFFSET = 8;

const DATE_TEMPLATES: Record<BucketUnit, { axis: string; readout: string }> = {
  day: { axis: "D MMM", readout: "dddd D MMM" },
  week: { axis: "D MMM", readout: "D MMM" },
  month: { axis: "MMM ’YY", readout: "MMMM YYYY" },
  year: { axis: "YYYY", readout: "YYYY" },
};

type TrendChartProps = { analytics: Analytics; metric: Metric };

/** Sums are bars; a speed or a rate is a line. */
export function TrendChart({ analytics, metric }: TrendChartProps): ReactElement {
  const { t } = useTranslation("analytics");
  const colors = useThemeColors();
  const { units } = useProfile();
  const { buckets, bucketUnit } = analytics;
  const values = buckets.map(({ totals }) => getMetricValue(metric, totals));
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex =
    touchedIndex ?? buckets.map(({ totals }) => hasMetricValue(metric, totals)).lastIndexOf(true);
  const { firstDayKey, totals } = buckets[selectedIndex] ?? { ...analytics.range, ...analytics };

  const isLine = metric === "topSpeed" || metric === "landingRate";
  const bestValue = Math.max(...values.map((value) => value ?? 0));
  const templates = DATE_TEMPLATES[bucketUnit];
  const day = formatDayKey(firstDayKey, templates.readout);
  const readout = {
    value: describeMetric(metric, values[selectedIndex] ?? null, units),
    label: bucketUnit === "week" ? t("trend.weekOf", { day }) : day,
    detail:
      metric === "landingRate" ? describeSample(totals) : describeSessionCount(totals.sessionCount),
  };
  const labelInterval = Math.ceil(buckets.length / AXIS_LABEL_COUNT);
  const axisLabels = buckets.flatMap((bucket, index) =>
    index % labelInterval === 0
      ? { index, text: formatDayKey(bucket.firstDayKey, templates.axis) }
      : [],
  );

  function renderLine(scale: ChartScale): ReactElement {
    return (
      <>
        {buckets.map((bucket, index) => {
          const value = values[index] ?? null;
          if (value === null) return null;
          const center = { cx: scale.getX(index), cy: scale.getY(value) };
          return <Circle key={bucket.firstDayKey} {...center} r={3.5} fill={colors.progress} />;
        })}
        <LineSeries
          scale={scale}
          values={values}
          color={colors.progress}
          hasArea
          markedIndex={selectedIndex}
        />
      </>
    );
  }

  function renderBars(scale: ChartScale): ReactElement {
    const bars = values.map((value, index) => {
      const restingColor = value ? colors.progress : colors.border;
      return {
        index,
        value: value ?? 0,
        color: index === selectedIndex ? colors.text : restingColor,
      };
    });
    return <BarSeries scale={scale} bars={bars} />;
  }

  return (
    <View>
      <ChartReadout {...readout} />
      <ChartFrame
        label={t("trend.label", {
          title: t(`trend.title.${metric}`),
          unit: t(`trend.bucketUnit.${bucketUnit}`),
        })}
        height={140}
        domain={{ pointCount: buckets.length, min: 0, max: bestValue * HEADROOM_FACTOR }}
        scrubber={{
          index: selectedIndex,
          onChange: setTouchedIndex,
          valueText: `${readout.label}: ${readout.value}, ${readout.detail}`,
          isCursorHidden: true,
        }}
      >
        {(scale) => (
          <>
            <GridLines
              scale={scale}
              labelOffset={BEST_LABEL_OFFSET}
              lines={[
                {
                  value: bestValue,
                  label: t("trend.best", { value: describeMetric(metric, bestValue, units) }),
                },
              ]}
            />
            {isLine ? renderLine(scale) : renderBars(scale)}
          </>
        )}
      </ChartFrame>
      <AxisLabels labels={axisLabels} pointCount={buckets.length} />
    </View>
  );
}
