import { StackActions, useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { compareBands, type Trick } from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { SCREEN_PADDING, SectionHeader, Text, TrickCard } from "../../components";
import type { ProfileCard } from "./ProfileHero";

const CARD_COUNT = 4;
const CARD_GAP = 8;
/** In a narrower row, cards with the full gap would be too small for their names. */
const MIN_FULL_GAP_ROW_WIDTH = 300;

type RankedCard = ProfileCard & { trick: Trick };

/** The hardest band first, and gold before landed within a band. */
function selectBestCards(cards: readonly ProfileCard[]): RankedCard[] {
  return cards
    .flatMap((card) => {
      const trick = findTrick(card.trickId);
      return trick ? [{ ...card, trick }] : [];
    })
    .sort(
      (first, second) =>
        compareBands(second.trick, first.trick) ||
        Number(second.state === "mastered") - Number(first.state === "mastered") ||
        (first.trickId < second.trickId ? -1 : 1),
    )
    .slice(0, CARD_COUNT);
}

type BestCardsProps = { cards: readonly ProfileCard[]; isOwn: boolean };

export function BestCards({ cards, isOwn }: BestCardsProps): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const bestCards = useMemo(() => selectBestCards(cards), [cards]);
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const gap = rowWidth < MIN_FULL_GAP_ROW_WIDTH ? CARD_GAP / 2 : CARD_GAP;
  const cardWidth = (rowWidth - (CARD_COUNT - 1) * gap) / CARD_COUNT;
  const openBagAction = {
    label: t("bestCards.openBag"),
    onPress: () => navigation.navigate("Tabs", { screen: "Bag" }, { pop: true }),
  };
  return (
    <View className="mt-1 gap-2">
      <SectionHeader title={t("bestCards.title")} action={isOwn ? openBagAction : undefined} />
      {bestCards.length === 0 && (
        <Text tone="muted">{t(isOwn ? "bestCards.emptyOwn" : "bestCards.emptyOther")}</Text>
      )}
      <View testID="best-cards" className="flex-row" style={{ gap }}>
        {bestCards.map(({ trickId, trick, state }) => (
          <TrickCard
            key={trickId}
            trick={trick}
            state={state}
            width={cardWidth}
            onPress={() => navigation.dispatch(StackActions.push("TrickDetail", { trickId }))}
          />
        ))}
      </View>
    </View>
  );
}
