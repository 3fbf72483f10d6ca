import {
  formatDayKey,
  formatDistance,
  formatSessionDuration,
  type RecentActivity,
  type Sport,
} from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Skeleton, Stat, Text, useIsNarrowScreen } from "../../../components";
import { BarSeries, ChartFrame } from "../../../components/charts";
import { useProfile } from "../../../hooks/riderData";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import { StartSessionButton } from "../../recording";
import { useRecentActivity } from "./useRecentActivity";

const CHART_HEIGHT = 40;
const SUMMARY_HEIGHT = 114;
const REST_DAY_STYLE = { color: FIXED_COLORS.white, opacity: 0.25 };

function ActivitySummary({ activity }: { activity: RecentActivity }): ReactElement {
  const { t } = useTranslation("sessions");
  const { units } = useProfile();
  const size = useIsNarrowScreen() ? "small" : "regular";
  const { days, sessionCount, durationMs, distanceM } = activity;
  if (sessionCount === 0)
    return (
      <Text variant="titleSmall" className="mb-2">
        {t("recent.none")}
      </Text>
    );

  const bars = days.map(({ durationMs: value, sport }, index) => ({
    index,
    value,
    ...(sport ? { color: SPORT_COLORS[sport].light } : REST_DAY_STYLE),
  }));
  const max = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Stat size={size} label={t("recent.sessions")} value={sessionCount} />
        <Stat size={size} label={t("stat.time")} {...formatSessionDuration(durationMs)} />
        {distanceM > 0 && (
          <Stat size={size} label={t("stat.distance")} {...formatDistance(distanceM, units)} />
        )}
      </View>
      <ChartFrame
        label={t("recent.chart", { count: days.filter(({ sport }) => sport).length })}
        height={CHART_HEIGHT}
        domain={{ pointCount: days.length, min: 0, max }}
      >
        {(scale) => <BarSeries scale={scale} bars={bars} />}
      </ChartFrame>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" tone="muted">
          {formatDayKey(activity.firstDayKey, "D MMM")}
        </Text>
        <Text variant="caption" tone="muted">
          {t("recent.today")}
        </Text>
      </View>
    </View>
  );
}

/** The last four weeks of `sport`, or of every sport when it is null. */
export function RecentActivityHero({ sport }: { sport: Sport | null }): ReactElement {
  const { t } = useTranslation("sessions");
  const { data: activity, isPending } = useRecentActivity(sport);
  return (
    <Hero shape="panel" className="gap-2">
      <Text variant="overline" tone="link" role="heading">
        {t("recent.title")}
      </Text>
      {isPending && <Skeleton height={SUMMARY_HEIGHT} />}
      {activity && <ActivitySummary activity={activity} />}
      <StartSessionButton variant="accent" size="small" params={sport ? { sport } : undefined} />
    </Hero>
  );
}
