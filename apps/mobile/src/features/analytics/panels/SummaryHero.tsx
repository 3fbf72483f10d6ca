import { type Analytics, formatDayKey } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Stat, Text, useIsNarrowScreen } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import {
  formatMetric,
  formatRidingTime,
  formatWindBin,
  getLowerSportName,
  getMetricValue,
} from "../formatFigures";

const SECONDARY_METRICS = ["distance", "topSpeed", "landingRate", "points"] as const;

/** The period's totals, and its findings in one line each. */
export function SummaryHero({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const { units } = useProfile();
  const isNarrow = useIsNarrowScreen();
  const { totals, range, winds, spots } = analytics;
  const findings = [
    ...winds.flatMap(({ sport, comparison: { leader } }) =>
      leader
        ? t("summary.wind", { sport: getLowerSportName(sport), wind: formatWindBin(leader.key) })
        : [],
    ),
    ...(spots.leader ? [t("summary.spot", { spot: spots.leader.key.name })] : []),
  ];
  return (
    <Hero shape="panel" className="gap-3">
      <Text variant="captionStrong" tone="muted">
        {`${formatDayKey(range.firstDayKey, "D MMM YYYY")} – ${formatDayKey(range.lastDayKey, "D MMM YYYY")}`}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-6">
        <Stat size="large" label={t("summary.onWater")} {...formatRidingTime(totals.durationMs)} />
        <Stat
          size="large"
          label={t("summary.sessions")}
          value={totals.sessionCount}
          className="items-end"
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {SECONDARY_METRICS.map((metric) => {
          const { value, unit } = formatMetric(metric, getMetricValue(metric, totals), units);
          return (
            <Stat
              key={metric}
              label={t(`metric.${metric}`)}
              value={value}
              unit={unit || undefined}
              className={isNarrow ? "grow basis-2/5" : undefined}
            />
          );
        })}
      </View>
      {findings.length > 0 && (
        <View className="gap-0.5 border-t border-text/20 pt-3">
          {findings.map((finding) => (
            <Text key={finding} variant="label">
              {finding}
            </Text>
          ))}
        </View>
      )}
    </Hero>
  );
}
