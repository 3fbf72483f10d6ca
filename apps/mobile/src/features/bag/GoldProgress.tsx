import { type BagEntry, MASTERY_LAND_COUNT, MASTERY_SESSION_COUNT } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components";

const SEGMENT_INDEXES = Array.from({ length: MASTERY_LAND_COUNT }, (_, index) => index);

/** A trick's landings and sessions, against those that its gold card needs. */
export function GoldProgress({ entry }: { entry: BagEntry | undefined }): ReactElement {
  const { t } = useTranslation("bag");
  const landCount = entry?.landCount ?? 0;
  const sessionCount = entry?.sessionCount ?? 0;
  const isMastered = entry?.state === "mastered";
  const progressText = isMastered
    ? t("gold.totals", { landCount, sessionCount })
    : t("gold.progress", {
        landCount: Math.min(landCount, MASTERY_LAND_COUNT),
        landTarget: MASTERY_LAND_COUNT,
        sessionCount: Math.min(sessionCount, MASTERY_SESSION_COUNT),
        sessionTarget: MASTERY_SESSION_COUNT,
      });
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="bodyStrong" role="heading" tone={isMastered ? "gold" : "default"}>
          {t(isMastered ? "gold.earned" : "gold.title")}
        </Text>
        <Text variant="caption" tone="muted">
          {progressText}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {SEGMENT_INDEXES.map((segmentIndex) => (
          <View
            key={segmentIndex}
            className={`h-2.5 flex-1 rounded ${segmentIndex < landCount ? "bg-gold" : "bg-text/15"}`}
          />
        ))}
      </View>
    </View>
  );
}
