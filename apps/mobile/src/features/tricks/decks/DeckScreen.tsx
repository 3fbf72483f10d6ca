import { FlashList } from "@shopify/flash-list";
import { getDeck } from "@spindrift/catalog";
import { computeTrickProgress, isTrickOpen } from "@spindrift/domain";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CARD_GAP,
  EmptyState,
  HeroBar,
  Screen,
  SectionHeader,
  useCardGrid,
} from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import type { RootScreenProps } from "../../../navigation/params";
import { SPORT_COLORS } from "../../../theme";
import { useTrickStates } from "../useTrickStates";
import { DeckCard } from "./DeckCard";
import { DeckFilters } from "./DeckFilters";
import { DeckHero } from "./DeckHero";
import { type DeckRow, listDeckRows, NO_FILTER } from "./deckRows";
import { EarlyAccessBanner } from "./EarlyAccessBanner";

export function DeckScreen({ navigation, route }: RootScreenProps<"Deck">): ReactElement {
  const { t } = useTranslation("tricks");
  const deck = getDeck(route.params.deckId);
  const bag = useBag();
  const getState = useTrickStates();
  const isPreview = !isTrickOpen(deck, useIsPaid());
  const { columnCount, cardWidth } = useCardGrid();
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(
    () => listDeckRows({ deck, bag, filter, columnCount }),
    [deck, bag, filter, columnCount],
  );
  const heroColor = SPORT_COLORS[deck.sport].deep;

  function renderRow(row: DeckRow): ReactElement {
    if (row.kind === "set") {
      const progress = computeTrickProgress(row.set.tricks, bag);
      return (
        <View className="px-4 pt-5">
          <SectionHeader title={row.set.name} detail={t("progress", progress)} />
        </View>
      );
    }
    return (
      <View className="flex-row px-4 pt-5" style={{ gap: CARD_GAP }}>
        {row.tricks.map((trick, columnIndex) => (
          <DeckCard
            // biome-ignore lint/suspicious/noArrayIndexKey: FlashList recycles a row's cards only under stable keys.
            key={columnIndex}
            trick={trick}
            state={getState(trick)}
            width={cardWidth}
            isPreview={isPreview}
            onPress={() => navigation.navigate("TrickDetail", { trickId: trick.id })}
          />
        ))}
      </View>
    );
  }

  return (
    <Screen
      layout="bare"
      hero={<HeroBar title={deck.name} onBack={navigation.goBack} color={heroColor} />}
      heroColor={heroColor}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListHeaderComponent={
          <>
            <DeckHero deck={deck} />
            <View className="px-4 pt-3">
              {isPreview ? (
                <EarlyAccessBanner />
              ) : (
                <DeckFilters deck={deck} filter={filter} onChange={setFilter} />
              )}
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListFilter}
            title={t("decks.noMatchTitle")}
            message={t("decks.noMatchMessage")}
            action={{ label: t("decks.clearFilters"), onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
