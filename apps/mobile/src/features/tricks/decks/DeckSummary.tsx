import { listDeckTricks } from "@spindrift/catalog";
import { computeTrickProgress, type Deck } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, ProgressBar, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import { DeckCover } from "./DeckCover";

export function DeckSummary({ deck }: { deck: Deck }): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const progress = computeTrickProgress(listDeckTricks(deck), useBag());
  const { deep, base } = SPORT_COLORS[deck.sport];
  return (
    <Hero shape="panel" colors={[deep, base]} className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text variant="overline" tone="muted">
          {`${t(`shared:sport.${deck.sport}`)} · ${t("decks.sets", { count: deck.sets.length })}`}
        </Text>
        <Text variant="number">{`${progress.landedCount}/${progress.totalCount}`}</Text>
        <Text variant="captionStrong" className="mb-1">
          {t("decks.landedCaption", { count: progress.masteredCount })}
        </Text>
        <ProgressBar
          fraction={progress.fraction}
          label={t("progress", progress)}
          color={FIXED_COLORS.accent}
        />
      </View>
      <DeckCover deck={deck} />
    </Hero>
  );
}
