import { formatHeight, getCompassPoint, getTideTrend, type OutlookHour } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Stat, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";

function MissingReading({ label }: { label: string }): ReactElement {
  const { t } = useTranslation("conditions");
  return (
    <View accessible role="group" aria-label={`${label} ${t("notAvailable")}`} className="shrink">
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="captionStrong" tone="muted" className="pt-2.5">
        {t("notAvailable")}
      </Text>
    </View>
  );
}

/** Wind, swell and tide in the first of `hours`. */
export function CurrentReadings({ hours }: { hours: readonly OutlookHour[] }): ReactElement | null {
  const { t } = useTranslation(["home", "conditions"]);
  const { units } = useProfile();
  const [hour] = hours;
  if (!hour) return null;

  const wave = hour.waveM === null ? null : formatHeight(hour.waveM, units);
  const period = hour.periodS && t("conditions:swell.period", { period: Math.round(hour.periodS) });
  const tide = hour.tideM === null ? null : formatHeight(hour.tideM, units);
  const trend = getTideTrend(hours, 0);
  return (
    <View className="flex-row justify-between gap-2">
      <Stat
        label={`${t("conditions:wind.title")} · ${getCompassPoint(hour.windDir)}`}
        value={Math.round(hour.windKt)}
        unit={t("gusts", { gust: Math.round(hour.gustKt) })}
        className="min-w-[40%] shrink"
      />
      {wave ? (
        <Stat
          label={t("conditions:swell.title")}
          value={wave.value}
          unit={period ? `${wave.unit} · ${period}` : wave.unit}
          className="shrink"
        />
      ) : (
        <MissingReading label={t("conditions:swell.title")} />
      )}
      {tide ? (
        <Stat
          label={t("conditions:tide.title")}
          value={tide.value}
          unit={trend ? `${tide.unit}, ${t(`conditions:tide.trend.${trend}`)}` : tide.unit}
          className="shrink"
        />
      ) : (
        <MissingReading label={t("conditions:tide.title")} />
      )}
    </View>
  );
}
