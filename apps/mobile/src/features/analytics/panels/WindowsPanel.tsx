import { useNavigation } from "@react-navigation/native";
import {
  findBestWindows,
  formatHeight,
  getCompassPoint,
  isSnapshotStale,
  isWindSport,
  joinMeasurement,
  type Sport,
  type SpotWindow,
} from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Button, SkeletonList, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { formatWindow, getForecastTimeZone } from "../../conditions";
import type { AnalyticsSource } from "../analyticsSource";
import { describeAttemptCount, formatPercent, formatWindBin } from "../formatFigures";
import { InsightPanel, WithheldNote } from "../InsightPanel";

type WindowRowProps = { window: SpotWindow; source: AnalyticsSource };

function WindowRow({ window, source: { now, isExample } }: WindowRowProps): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const navigation = useNavigation();
  const { units } = useProfile();
  const { sport, spot, snapshot, mean, windGroup, isBestWind } = window;
  const time = formatWindow(window, { now, timeZone: getForecastTimeZone(snapshot) });
  const reading =
    sport === "surf"
      ? formatHeight(mean.waveM ?? 0, units)
      : { value: String(Math.round(mean.windKt)), unit: t("unit.knots") };
  const windDirection = t("windows.windFrom", { direction: getCompassPoint(mean.windDir) });
  const details = [spot.name, t(`shared:sport.${sport}`), windDirection];
  return (
    <Pressable
      role={isExample ? undefined : "button"}
      disabled={isExample}
      onPress={() => navigation.navigate("Conditions", { spotId: spot.id })}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <View
        aria-label={joinMeasurement(reading)}
        className={`min-h-14 min-w-14 items-center justify-center rounded-2xl ${isBestWind ? "bg-go" : "bg-background"}`}
      >
        <Text variant="number" tone={isBestWind ? "ink" : "default"}>
          {reading.value}
        </Text>
        <Text variant="caption" tone={isBestWind ? "ink" : "muted"} className="-mt-1.5">
          {reading.unit}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">{time.charAt(0).toUpperCase() + time.slice(1)}</Text>
          {isBestWind && <Badge kind="neutral" label={t("windows.bestWind")} />}
        </View>
        <Text variant="captionStrong">{details.join(" · ")}</Text>
        {windGroup && (
          <Text variant="caption" tone="muted">
            {t("windows.record", {
              rate: formatPercent(windGroup.rate),
              wind: formatWindBin(windGroup.key),
              attempts: describeAttemptCount(windGroup.totals.attemptCount),
            })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

type WindowsPanelProps = { source: AnalyticsSource; sport: Sport | null };

function WindowList({ source, sport }: WindowsPanelProps): ReactElement {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const { history, forecasts, riderSports, now } = source;
  if (forecasts.length === 0) {
    const addSpot = (): void => navigation.navigate("SpotEditor");
    return (
      <>
        <WithheldNote text={t("windows.noSpots")} />
        <Button variant="outline" icon={Plus} label={t("windows.addSpot")} onPress={addSpot} />
      </>
    );
  }
  if (source.isForecastLoading) return <SkeletonList rowCount={3} rowHeight={56} />;

  const missingCount = forecasts.filter(
    ({ snapshot }) => !snapshot || isSnapshotStale(snapshot, now),
  ).length;
  if (missingCount === forecasts.length) return <WithheldNote text={t("windows.noForecast")} />;

  const windows = findBestWindows({
    history,
    forecasts,
    sports: sport ? [sport] : riderSports,
    now,
  });
  const isUnmatched =
    windows.some((window) => isWindSport(window.sport)) &&
    windows.every(({ windGroup }) => windGroup === null);
  return (
    <>
      {windows.map((window) => (
        <WindowRow
          key={`${window.spot.id} ${window.sport} ${window.startsAt}`}
          window={window}
          source={source}
        />
      ))}
      {windows.length === 0 && <Text tone="muted">{t("windows.none")}</Text>}
      {isUnmatched && <WithheldNote text={t("windows.unmatched")} />}
      {missingCount > 0 && <WithheldNote text={t("windows.partial", { count: missingCount })} />}
    </>
  );
}

export function WindowsPanel(props: WindowsPanelProps): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <InsightPanel title={t("windows.title")} sample={t("windows.detail")}>
      <WindowList {...props} />
    </InsightPanel>
  );
}
