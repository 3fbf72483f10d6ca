import { type Analytics, joinMeasurement } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar, Text } from "../../../components";
import {
  describeSample,
  describeSessionCount,
  formatPercent,
  formatRidingTime,
  NO_VALUE,
} from "../formatFigures";
import { InsightPanel, WithheldNote } from "../InsightPanel";
import { ComparisonNote, sumGroups } from "./ComparisonNote";

export function SpotsPanel({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const { spots: comparison, sessions } = analytics;
  const comparedSessions = sessions.filter(
    ({ spotId, attemptCount }) => spotId && attemptCount > 0,
  );
  const hasMixedSports = new Set(comparedSessions.map(({ sport }) => sport)).size > 1;
  return (
    <InsightPanel
      title={t("spots.title")}
      sample={describeSessionCount(sumGroups(comparison).sessionCount)}
    >
      {comparison.groups.map(({ key: spot, totals, rate }) => (
        <View key={spot.id} className="gap-1.5">
          <View accessible className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="bodyStrong">{spot.name}</Text>
              <Text variant="caption" tone="muted">
                {`${describeSample(totals)} · ${rate === null ? t("tooFew") : joinMeasurement(formatRidingTime(totals.durationMs))}`}
              </Text>
            </View>
            <Text variant="number">{rate === null ? NO_VALUE : formatPercent(rate)}</Text>
          </View>
          {rate !== null && (
            <ProgressBar fraction={rate} label={t("spots.rate", { spot: spot.name })} />
          )}
        </View>
      ))}
      {comparison.groups.length === 0 ? (
        <WithheldNote text={t("spots.none")} />
      ) : (
        <ComparisonNote
          subject="spots"
          comparison={comparison}
          getName={({ name }) => name}
          advice={t(hasMixedSports ? "spots.mixedSports" : "spots.advice")}
        />
      )}
    </InsightPanel>
  );
}
