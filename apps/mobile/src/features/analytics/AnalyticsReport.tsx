import { findTrick } from "@spindrift/catalog";
import {
  computeAnalytics,
  getDeviceTimeZone,
  getLocalDayKey,
  PERIODS,
  type Period,
  SPORTS,
  type Sport,
} from "@spindrift/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, EmptyState, Panel, SegmentedControl, Text } from "../../components";
import type { AnalyticsSource } from "./analyticsSource";
import { BalancePanel } from "./panels/BalancePanel";
import { CalendarPanel } from "./panels/CalendarPanel";
import { CrossTrainingPanel } from "./panels/CrossTrainingPanel";
import { HeatmapPanel } from "./panels/HeatmapPanel";
import { LevelForecastPanel } from "./panels/LevelForecastPanel";
import { RecordsPanel } from "./panels/RecordsPanel";
import { SpotsPanel } from "./panels/SpotsPanel";
import { SummaryHero } from "./panels/SummaryHero";
import { TrendPanel } from "./panels/TrendPanel";
import { WindowsPanel } from "./panels/WindowsPanel";
import { WindPanel } from "./panels/WindPanel";

type Filter = { period: Period; sport: Sport | null };

function SectionTitle({ name }: { name: "trends" | "where" | "ahead" | "cross" }): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <Text variant="titleSmall" role="heading" className="mt-3">
      {t(`section.${name}`)}
    </Text>
  );
}

export function AnalyticsReport({ source }: { source: AnalyticsSource }): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const { history, bag, spots, riderSports, now, isExample } = source;
  const [filter, setFilter] = useState<Filter>({ period: "quarter", sport: null });
  const todayKey = getLocalDayKey(now, getDeviceTimeZone());
  const analytics = useMemo(
    () => computeAnalytics({ history, bag, spots, riderSports, findTrick, todayKey, ...filter }),
    [history, bag, spots, riderSports, todayKey, filter],
  );
  const riddenSports = SPORTS.filter(
    (sport) => sport === filter.sport || history.some((session) => session.sport === sport),
  );
  const hasSessions = analytics.sessions.length > 0;
  // A chart's selection is an index into its buckets, so another filter resets it.
  const filterKey = `${filter.period} ${filter.sport}`;

  return (
    <>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        className="flex-wrap"
        value={filter.period}
        onChange={(period) => setFilter({ ...filter, period })}
      />
      {riddenSports.length > 1 && (
        <ChipRow>
          {[null, ...riddenSports].map((sport) => (
            <Chip
              key={sport ?? "all"}
              label={sport ? t(`shared:sport.${sport}`) : t("allSports")}
              isSelected={sport === filter.sport}
              onPress={() => setFilter({ ...filter, sport })}
            />
          ))}
        </ChipRow>
      )}
      {hasSessions ? (
        <>
          <SummaryHero analytics={analytics} />
          <SectionTitle name="trends" />
          <TrendPanel analytics={analytics} />
          <CalendarPanel key={filterKey} analytics={analytics} />
        </>
      ) : (
        <Panel padding="none">
          <EmptyState
            icon={CalendarX}
            title={t("emptyPeriod.title")}
            message={t("emptyPeriod.message")}
            action={{
              label: t("emptyPeriod.action"),
              onPress: () => setFilter({ period: "all", sport: null }),
            }}
          />
        </Panel>
      )}
      <RecordsPanel records={analytics.records} isExample={isExample} />
      {hasSessions && (
        <>
          <SectionTitle name="where" />
          {analytics.winds.map((wind) => (
            <WindPanel key={`${filterKey} ${wind.sport}`} {...wind} />
          ))}
          <SpotsPanel analytics={analytics} />
          <HeatmapPanel analytics={analytics} source={source} />
        </>
      )}
      <SectionTitle name="ahead" />
      <WindowsPanel source={source} sport={filter.sport} />
      <LevelForecastPanel level={analytics.level} forecast={analytics.levelForecast} />
      <SectionTitle name="cross" />
      <CrossTrainingPanel links={analytics.links} />
      <BalancePanel balance={analytics.balance} />
    </>
  );
}
