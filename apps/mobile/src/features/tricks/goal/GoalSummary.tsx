import { BAND_POINTS, type Trick } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, ProgressBar, Text, TrickCard } from "../../../components";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";

type GoalSummaryProps = { goal: Trick; steps: readonly Trick[]; fraction: number };

export function GoalSummary({ goal, steps, fraction }: GoalSummaryProps): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const { deep, base } = SPORT_COLORS[goal.sport];
  const points = steps.reduce((total, step) => total + BAND_POINTS[step.band], 0);
  const remaining = t("goal.remaining", { count: steps.length });
  return (
    <Hero shape="panel" colors={[deep, base]} className="flex-row items-center gap-4">
      {/* The goal is drawn in colour, as the card that the rider will earn. */}
      <View aria-hidden style={{ transform: [{ rotate: "-4deg" }] }}>
        <TrickCard trick={goal} state="landed" width={96} />
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="overline" tone="muted">
          {`${t(`shared:sport.${goal.sport}`)} · ${t(`shared:band.${goal.band}`)}`}
        </Text>
        <Text variant="titleSmall">{goal.name}</Text>
        <Text variant="captionStrong">
          {`${remaining} · +${t("shared:points", { count: points })}`}
        </Text>
        <ProgressBar fraction={fraction} label={remaining} color={FIXED_COLORS.accent} />
      </View>
    </Hero>
  );
}
