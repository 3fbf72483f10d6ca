import type { BagEntry } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Panel, Skeleton, Stat, Text } from "../../../components";
import { GoldProgress, useTrickHistory } from "../../bag";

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
  return (
    <Panel className="gap-3">
      <GoldProgress entry={entry} />
      <AttemptStats trickId={trickId} />
    </Panel>
  );
}
