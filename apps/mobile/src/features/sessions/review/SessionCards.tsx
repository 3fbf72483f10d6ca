import { useNavigation } from "@react-navigation/native";
import { getTrick } from "@spindrift/catalog";
import { type CardAward, formatPoints, getAwardPoints } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, useWindowDimensions, View } from "react-native";

import { Text, TrickCard } from "../../../components";
import { ThemeScope } from "../../../theme";

const SCREEN_MARGIN = 16;
const CARD_GAP = 8;
/** Leaves the edge of the next card in view. */
const SCROLLING_WIDTH_FRACTION = 0.72;

function AwardPanel({ award, width }: { award: CardAward; width: number }): ReactElement {
  const { trickId, kind } = award;
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const trick = getTrick(trickId);
  const points = formatPoints(getAwardPoints(kind, trick.band));
  return (
    <ThemeScope
      palette="dark"
      className="grow rounded-panel border border-border bg-surface"
      style={{ width }}
    >
      <Pressable
        role="button"
        aria-label={t("cards.label", { kind: t(`cards.${kind}`), trick: trick.name, points })}
        onPress={() => navigation.navigate("TrickDetail", { trickId })}
        className="grow flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      >
        <TrickCard trick={trick} state={kind === "gold" ? "mastered" : "landed"} width={36} />
        <View className="flex-1">
          <Text variant="overline" tone={kind === "gold" ? "gold" : "link"}>
            {t(`cards.${kind}`)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {trick.name}
          </Text>
        </View>
        <Text variant="number">{t("cards.points", { points })}</Text>
      </Pressable>
    </ThemeScope>
  );
}

/** One row for any number of cards, so that the attempts below stay in view. */
export function SessionCards({ cards }: { cards: readonly CardAward[] }): ReactElement | null {
  const windowWidth = useWindowDimensions().width;
  if (cards.length === 0) return null;

  const width =
    cards.length === 1 ? windowWidth - 2 * SCREEN_MARGIN : windowWidth * SCROLLING_WIDTH_FRACTION;
  return (
    <FlatList
      horizontal
      data={cards}
      keyExtractor={({ kind, trickId }) => `${kind}:${trickId}`}
      renderItem={({ item }) => <AwardPanel award={item} width={width} />}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP }}
    />
  );
}
