import { formatPoints, MASTERY_LAND_COUNT, MASTERY_SESSION_COUNT } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, type TextTone } from "../../../components";
import { LevelBar, RemainingPoints } from "../LevelPanel";
import { DealtCards } from "./DealtCards";
import { LevelMedal } from "./LevelMedal";
import { RevealStage } from "./RevealStage";
import type { RevealStep } from "./revealSteps";

const MAX_LISTED_NAME_COUNT = 3;

type StepProps<Kind extends RevealStep["kind"]> = {
  step: Extract<RevealStep, { kind: Kind }>;
  onContinue: () => void;
};

function AwardedPoints({ points, tone }: { points: number; tone: TextTone }): ReactElement {
  const { t } = useTranslation("bag");
  return (
    <Text variant="number" tone={tone}>
      {t("reveal.points", { count: points, points: formatPoints(points) })}
    </Text>
  );
}

function CardsStep({
  step: { tricks, points, unlockedCount },
  onContinue,
}: StepProps<"cards">): ReactElement {
  const { t } = useTranslation("bag");
  const isBatch = tricks.length > 1;
  // Two sports can have a trick of the same name.
  const listedNames = [...new Set(tricks.map(({ name }) => name))].slice(0, MAX_LISTED_NAME_COUNT);
  const names = listedNames.join(", ");
  const unlistedCount = tricks.length - listedNames.length;
  return (
    <RevealStage
      overline={t(isBatch ? "reveal.batchOverline" : "reveal.cardOverline")}
      title={isBatch ? t("reveal.batchTitle", { count: tricks.length }) : t("reveal.cardTitle")}
      buttonLabel={t("reveal.addToBag")}
      onContinue={onContinue}
      caption={
        <>
          {isBatch && (
            <Text className="text-center">
              {unlistedCount > 0 ? t("reveal.batchMore", { names, count: unlistedCount }) : names}
            </Text>
          )}
          <AwardedPoints points={points} tone="link" />
          {unlockedCount > 0 && (
            <Text tone="muted">{t("reveal.unlocked", { count: unlockedCount })}</Text>
          )}
        </>
      }
    >
      <DealtCards tricks={tricks} />
    </RevealStage>
  );
}

function GoldStep({ step: { trick, points }, onContinue }: StepProps<"gold">): ReactElement {
  const { t } = useTranslation("bag");
  return (
    <RevealStage
      isGold
      overline={t("reveal.goldOverline")}
      title={t("reveal.goldTitle")}
      buttonLabel={t("reveal.addToBag")}
      onContinue={onContinue}
      caption={
        <>
          <Text className="text-center">
            {t("reveal.goldMessage", {
              landCount: MASTERY_LAND_COUNT,
              sessionCount: MASTERY_SESSION_COUNT,
            })}
          </Text>
          <AwardedPoints points={points} tone="gold" />
        </>
      }
    >
      <DealtCards tricks={[trick]} isGold />
    </RevealStage>
  );
}

function LevelStep({ step: { progress }, onContinue }: StepProps<"level">): ReactElement {
  const { t } = useTranslation("bag");
  return (
    <RevealStage
      overline={t("reveal.levelOverline")}
      title={t("reveal.levelTitle")}
      buttonLabel={t("reveal.keepRiding")}
      onContinue={onContinue}
      caption={
        <>
          <Text variant="number">{t("level.name", { level: progress.level })}</Text>
          <View className="w-56 py-1">
            <LevelBar progress={progress} />
          </View>
          <RemainingPoints progress={progress} />
        </>
      }
    >
      <LevelMedal level={progress.level} />
    </RevealStage>
  );
}

export function RevealStepView({ step, onContinue }: StepProps<RevealStep["kind"]>): ReactElement {
  switch (step.kind) {
    case "cards":
      return <CardsStep step={step} onContinue={onContinue} />;
    case "gold":
      return <GoldStep step={step} onContinue={onContinue} />;
    case "level":
      return <LevelStep step={step} onContinue={onContinue} />;
  }
}
