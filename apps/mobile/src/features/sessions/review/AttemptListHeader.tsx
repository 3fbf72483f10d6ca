import { type Attempt, formatNumber, MAX_ATTEMPT_COUNT } from "@spindrift/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader, Text } from "../../../components";

type AttemptListHeaderProps = { attempts: readonly Attempt[]; onAdd: () => void };

export function AttemptListHeader({ attempts, onAdd }: AttemptListHeaderProps): ReactElement {
  const { t } = useTranslation("sessions");
  const attemptCount = attempts.length;
  const landedCount = attempts.filter(({ result }) => result === "landed").length;
  const isFull = attemptCount >= MAX_ATTEMPT_COUNT;
  return (
    <View className="pt-1">
      <SectionHeader
        title={t("attempts.title")}
        action={isFull ? undefined : { label: t("attempts.add"), icon: Plus, onPress: onAdd }}
      />
      <Text variant="caption" tone="muted">
        {attemptCount > 0 ? t("landedOfTotal", { landedCount, attemptCount }) : t("attempts.empty")}
      </Text>
      {isFull && (
        <Text variant="caption" tone="muted">
          {t("attempts.full", { limit: formatNumber(MAX_ATTEMPT_COUNT) })}
        </Text>
      )}
    </View>
  );
}
