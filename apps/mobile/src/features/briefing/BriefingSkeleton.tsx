import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Panel, Skeleton } from "../../components";

export function ConditionsHeroSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero shape="panel">
      <View accessible role="progressbar" aria-label={t("loading")} className="gap-3">
        <Skeleton height={22} width={140} />
        <Skeleton height={48} width="80%" radius={12} />
        <Skeleton height={64} radius={12} />
        <Skeleton height={72} width="65%" radius={12} />
      </View>
    </Hero>
  );
}

/** The outline of the conditions and the first trick. */
export function BriefingSkeleton(): ReactElement {
  return (
    <>
      <ConditionsHeroSkeleton />
      <Panel className="gap-3">
        <View className="flex-row items-center gap-4">
          <Skeleton height={132} width={94} radius={12} />
          <View className="flex-1 gap-2">
            <Skeleton height={14} width="45%" />
            <Skeleton height={28} radius={8} />
            <Skeleton height={40} radius={8} />
          </View>
        </View>
        <Skeleton height={40} radius={8} />
      </Panel>
    </>
  );
}
