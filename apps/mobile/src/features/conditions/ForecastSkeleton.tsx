import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, SectionHeader, Skeleton, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";

const CHARTS = [
  { name: "wind", height: 190 },
  { name: "swell", height: 96 },
  { name: "tide", height: 80 },
] as const;

/** Has the panels of the loaded forecast, so that little moves when it arrives. */
export function ForecastSkeleton(): ReactElement {
  const { t } = useTranslation(["conditions", "shared"]);
  const { sports } = useProfile();
  return (
    <View accessible role="progressbar" aria-label={t("shared:loading")} className="gap-3">
      <SectionHeader title={t("nextHours")} />
      <Panel className="gap-4">
        {sports.map((sport) => (
          <View key={sport} className="flex-row justify-between">
            <View className="gap-2">
              <Skeleton height={18} width={120} />
              <Skeleton height={14} width={180} />
            </View>
            <Skeleton height={22} width={52} radius={8} />
          </View>
        ))}
      </Panel>
      {CHARTS.map(({ name, height }) => (
        <Panel key={name} className="gap-2">
          <Text variant="heading">{t(`${name}.title`)}</Text>
          <Skeleton height={height} radius={12} />
        </Panel>
      ))}
    </View>
  );
}
