import { type BagEntry, MASTERY_LAND_COUNT, MASTERY_SESSION_COUNT } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Panel, Skeleton, Stat, Text } from "../../../components";
import { useTrickHistory } from "../../bag";

const SEGMENT_INDEXES = Array.from({ length: MASTERY_LAND_COUNT }, (_, index) => index);

function AttemptStats({ trickId }: { trickId: string }): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const history = useTrickHistory(trickId);
  if (history.isError) {
    return (
      <Banner
        kind="error"
        message={t("detail.statsFailed")}
        action={{ label: t("shared:action.retry"), onPress: history.refetch }}
      />
    );
  }
  if (history.isPending) return <Skeleton height={36} radius={10} />;

  const { tryCount, landCount } = history.data;
  if (tryCount === 0)
    return (
      <Text variant="caption" tone="muted">
        {t("detail.noAttempts")}
      </Text>
    );
  return (
    <View className="flex-row">
      <Stat label={t("detail.tries")} value={tryCount} className="flex-1" />
      <Stat label={t("detail.landed")} value={landCount} className="flex-1" />
      <Stat
        label={t("detail.rate")}
        value={Math.round((100 * landCount) / tryCount)}
        unit="%"
        className="flex-1"
      />
    </View>
  );
}

export function RoadToGold({
  trickId,
  entry,
}: {
  trickId: string;
  entry: BagEntry | undefined;
}): ReactElement {
  const { t } = useTranslation("tricks");
  const landCount = entry?.landCount ?? 0;
  const sessionCount = entry?.sessionCount ?? 0;
  const isMastered = entry?.state === "mastered";
  const progressText = isMastered
    ? t("detail.goldTotals", { landCount, sessionCount })
    : t("detail.goldProgress", {
        landCount: Math.min(landCount, MASTERY_LAND_COUNT),
        landTarget: MASTERY_LAND_COUNT,
        sessionCount: Math.min(sessionCount, MASTERY_SESSION_COUNT),
        sessionTarget: MASTERY_SESSION_COUNT,
      });
  return (
    <Panel className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="bodyStrong" role="heading" tone={isMastered ? "gold" : "default"}>
          {t(isMastered ? "detail.mastered" : "detail.roadToGold")}
        </Text>
        <Text variant="caption" tone="muted">
          {progressText}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {SEGMENT_INDEXES.map((segmentIndex) => (
          <View
            key={segmentIndex}
            className={`h-2.5 flex-1 rounded ${segmentIndex < landCount ? "bg-gold" : "bg-border"}`}
          />
        ))}
      </View>
      <AttemptStats trickId={trickId} />
    </Panel>
  );
}
