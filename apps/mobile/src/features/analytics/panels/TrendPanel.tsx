import { type Analytics, MIN_RATE_ATTEMPT_COUNT } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import {
  describeMetric,
  describeSample,
  describeSessionCount,
  getMetricValue,
  hasMetricValue,
  METRICS,
  type Metric,
} from "../formatFigures";
import { InsightPanel, Takeaway, WithheldNote } from "../InsightPanel";
import { TrendChart } from "./TrendChart";

export function TrendPanel({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const { units } = useProfile();
  const [metric, setMetric] = useState<Metric>("duration");
  const { totals, previousTotals, buckets, bucketUnit, range } = analytics;
  const hasData = buckets.some((bucket) => hasMetricValue(metric, bucket.totals));

  function describeChange(): string {
    const value = getMetricValue(metric, totals) ?? 0;
    const current = describeMetric(metric, value, units);
    const previousValue = previousTotals && getMetricValue(metric, previousTotals);
    if (previousValue === null) return t("trend.total", { current });
    const previous = describeMetric(metric, previousValue, units);
    if (previous === current) return t("trend.same", { current });
    return t(value > previousValue ? "trend.up" : "trend.down", { current, previous });
  }

  return (
    <>
      <ChipRow>
        {METRICS.map((option) => (
          <Chip
            key={option}
            label={option === "topSpeed" ? t("trend.speedChip") : t(`metric.${option}`)}
            isSelected={option === metric}
            onPress={() => setMetric(option)}
          />
        ))}
      </ChipRow>
      <InsightPanel
        title={t(`trend.title.${metric}`)}
        sample={
          metric === "landingRate"
            ? describeSample(totals)
            : describeSessionCount(totals.sessionCount)
        }
      >
        {hasData ? (
          <>
            <TrendChart
              key={`${bucketUnit} ${range.firstDayKey}`}
              analytics={analytics}
              metric={metric}
            />
            <Takeaway text={describeChange()} />
          </>
        ) : (
          <WithheldNote
            text={t(`trend.withheld.${metric}`, {
              minimum: MIN_RATE_ATTEMPT_COUNT,
              unit: t(`trend.bucketUnit.${bucketUnit}`),
            })}
          />
        )}
      </InsightPanel>
    </>
  );
}
