import { PERIODS } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Panel, Skeleton } from "../../components";

const BAR_HEIGHTS = [48, 84, 66, 112, 58, 96, 128, 76];

/** The outline of the report: the periods, the totals and the trend chart. */
export function AnalyticsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} className="gap-3">
      <View className="flex-row justify-between">
        {PERIODS.map((period) => (
          <Skeleton key={period} height={44} width="23%" radius={22} />
        ))}
      </View>
      <Hero shape="panel" className="gap-4">
        <Skeleton height={16} width={160} />
        <View className="flex-row justify-between">
          <Skeleton height={68} width={132} radius={12} />
          <Skeleton height={68} width={76} radius={12} />
        </View>
        <Skeleton height={48} radius={12} />
      </Hero>
      <View className="mt-3">
        <Skeleton height={28} width={96} radius={8} />
      </View>
      <Panel className="gap-3">
        <Skeleton height={20} width={150} />
        <Skeleton height={36} width={88} radius={8} />
        <View className="flex-row items-end justify-between">
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} width="10%" radius={4} />
          ))}
        </View>
      </Panel>
    </View>
  );
}
