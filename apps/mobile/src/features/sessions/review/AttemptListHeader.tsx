import { type Attempt, formatNumber, MAX_ATTEMPT_COUNT } from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, SectionHeader, Text } from "../../../components";
import { LandingBar } from "../LandingBar";

type AttemptListHeaderProps = { attempts: readonly Attempt[]; onAdd: () => void };

export function AttemptListHeader({ attempts, onAdd }: AttemptListHeaderProps): ReactElement {
  const { t } = useTranslation("sessions");
  const attemptCount = attempts.length;
  const landedCount = attempts.filter(({ result }) => result === "landed").length;
  const isFull = attemptCount >= MAX_ATTEMPT_COUNT;
  return (
    <View className="gap-0.5 pt-1">
      <SectionHeader
        title={t("attempts.title")}
        action={isFull ? undefined : { label: t("attempts.add"), icon: Plus, onPress: onAdd }}
      />
      {attemptCount > 0 ? (
        <LandingBar landedCount={landedCount} attemptCount={attemptCount} />
      ) : (
        <EmptyState title={t("attempts.emptyTitle")} message={t("attempts.empty")} />
      )}
      {isFull && (
        <Text variant="caption" tone="muted">
          {t("attempts.full", { limit: formatNumber(MAX_ATTEMPT_COUNT) })}
        </Text>
      )}
    </View>
  );
}
