import { listDeckTricks } from "@spindrift/catalog";
import { computeTrickProgress, type Deck } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Hero, Stat, Text } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { SPORT_COLORS } from "../../../theme";
import { DeckCover } from "./DeckCover";
import { DifficultyBars } from "./DifficultyBars";

export function DeckHero({ deck }: { deck: Deck }): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const tricks = listDeckTricks(deck);
  const { landedCount, masteredCount, totalCount } = computeTrickProgress(tricks, useBag());
  const { deep, base } = SPORT_COLORS[deck.sport];
  return (
    <View>
      {/* Continues the hero when iOS overscrolls the list. */}
      <View className="absolute inset-x-0 bottom-full h-96" style={{ backgroundColor: deep }} />
      <Hero colors={[deep, base]} className="gap-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-2">
            <Text variant="label" tone="muted">
              {`${t(`shared:sport.${deck.sport}`)} · ${t("decks.sets", { count: deck.sets.length })}`}
            </Text>
            <View className="flex-row flex-wrap gap-x-5">
              <Stat
                label={t("decks.landed")}
                value={landedCount}
                unit={t("decks.total", { totalCount })}
                size="medium"
              />
              {masteredCount > 0 && (
                <Stat label={t("decks.gold")} value={masteredCount} size="medium" tone="gold" />
              )}
            </View>
          </View>
          <DeckCover deck={deck} />
        </View>
        <DifficultyBars tricks={tricks} />
      </Hero>
    </View>
  );
}
