import { formatPoints, type LevelProgress } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Panel, ProgressBar, Text } from "../../components";
import { useLevelProgress } from "../../hooks/riderData";

export function LevelBar({ progress }: { progress: LevelProgress }): ReactElement {
  const { t } = useTranslation("bag");
  return (
    <ProgressBar
      fraction={progress.fraction}
      label={t("level.progress", { nextLevel: progress.level + 1 })}
    />
  );
}

export function RemainingPoints({ progress }: { progress: LevelProgress }): ReactElement {
  const { t } = useTranslation("bag");
  const { level, pointsToNextLevel } = progress;
  return (
    <Text variant="caption" tone="muted">
      {t("level.remaining", {
        count: pointsToNextLevel,
        points: formatPoints(pointsToNextLevel),
        nextLevel: level + 1,
      })}
    </Text>
  );
}

/** The signed-in rider's level and progress to the next. */
export function LevelPanel({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation("bag");
  const progress = useLevelProgress();
  return (
    <Panel onPress={onPress} className="flex-row items-center gap-3">
      <View
        aria-hidden
        className="min-h-12 min-w-12 items-center justify-center rounded-2xl bg-primary px-2"
      >
        <Text variant="titleSmall" tone="onPrimary">
          {progress.level}
        </Text>
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="bodyStrong">{t("level.name", { level: progress.level })}</Text>
          <RemainingPoints progress={progress} />
        </View>
        <LevelBar progress={progress} />
      </View>
    </Panel>
  );
}
