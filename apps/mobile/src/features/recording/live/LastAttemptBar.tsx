import { getTrick } from "@spindrift/catalog";
import type { Attempt } from "@spindrift/domain";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text, useIsNarrowScreen } from "../../../components";

type LastAttemptBarProps = { attempts: readonly Attempt[]; onUndo: (attemptId: string) => void };

export function LastAttemptBar({ attempts, onUndo }: LastAttemptBarProps): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const isNarrow = useIsNarrowScreen();
  const attempt = attempts.at(-1);
  if (!attempt) {
    return (
      <View className="min-h-[46px] justify-center">
        <Text variant="label" tone="muted" numberOfLines={1} className="text-center">
          {t("live.hint")}
        </Text>
      </View>
    );
  }

  // The count changes with every press, also when the same result is logged twice.
  const tries = attempts.filter(({ trickId }) => trickId === attempt.trickId);
  const landCount = tries.filter(({ result }) => result === "landed").length;
  return (
    <View className="min-h-[46px] flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4 pr-2">
      <Text variant="label" aria-live="polite" numberOfLines={1} className="flex-1">
        {t("live.attempt", {
          result: t(`shared:result.${attempt.result}`),
          trickName: getTrick(attempt.trickId).name,
        })}
      </Text>
      <Text
        variant="captionStrong"
        tone="muted"
        aria-label={t("live.tallyLabel", { landCount, count: tries.length })}
      >
        {`${landCount}/${tries.length}`}
      </Text>
      <Button
        variant="text"
        icon={isNarrow ? undefined : Undo2}
        label={t("live.undo")}
        onPress={() => onUndo(attempt.id)}
      />
    </View>
  );
}
