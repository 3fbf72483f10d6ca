import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Layers from "lucide-react-native/icons/layers";
import Route from "lucide-react-native/icons/route";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CARD_GAP,
  EmptyState,
  IconButton,
  SCREEN_PADDING,
  Screen,
  Text,
  TrickCard,
  useCardGrid,
} from "../../components";
import { BagFilterDialog } from "./BagFilterDialog";
import { BagHeader } from "./BagHeader";
import { type BagCard, DEFAULT_FILTER } from "./bagCards";
import { CardViewer } from "./history/CardViewer";
import { useBagScreen } from "./useBagScreen";

/** Each cell has half a gap on both sides, so the list's own padding is that much smaller. */
const LIST_STYLE = {
  paddingHorizontal: SCREEN_PADDING - CARD_GAP / 2,
  paddingBottom: SCREEN_PADDING,
};
const CELL_STYLE = { padding: CARD_GAP / 2 };

export function BagScreen(): ReactElement {
  const { t } = useTranslation("bag");
  const navigation = useNavigation();
  const { sports, cards, filteredCards, hiddenCardCount, filter, setFilter } = useBagScreen();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // The viewer keeps its own list, so that a sync cannot replace the card on screen.
  const [viewer, setViewer] = useState<{ cards: BagCard[]; initialIndex: number } | null>(null);

  const { columnCount, cardWidth } = useCardGrid();
  const isFiltered = filter.bands.length > 0 || filter.isGoldOnly;

  function openTrick(trickId: string): void {
    setViewer(null);
    navigation.navigate("TrickDetail", { trickId });
  }

  const emptyState =
    cards.length === 0 ? (
      <EmptyState
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("empty.action"),
          icon: Route,
          onPress: () => navigation.navigate("Tabs", { screen: "Tricks" }),
        }}
      />
    ) : (
      <EmptyState
        icon={Layers}
        title={t("noMatch.title")}
        message={t("noMatch.message")}
        action={{ label: t("noMatch.action"), onPress: () => setFilter(DEFAULT_FILTER) }}
      />
    );

  if (cards.length + hiddenCardCount === 0) return <Screen title={t("title")}>{emptyState}</Screen>;
  return (
    <Screen
      title={t("title")}
      layout="bare"
      actions={
        cards.length > 0 && (
          <IconButton
            icon={SlidersHorizontal}
            label={t("filter.title")}
            variant={isFiltered ? "primary" : "surface"}
            onPress={() => setIsFilterOpen(true)}
          />
        )
      }
    >
      <FlashList
        data={filteredCards}
        numColumns={columnCount}
        keyExtractor={({ trick }) => trick.id}
        getItemType={({ entry }) => entry.state}
        // Sorting reorders the cards, and the list must not follow the one that was visible.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_STYLE}
        renderItem={({ item: card, index }) => (
          <View testID="bag-card" style={CELL_STYLE}>
            <TrickCard
              trick={card.trick}
              state={card.entry.state}
              width={cardWidth}
              onPress={() => setViewer({ cards: filteredCards, initialIndex: index })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View className="pb-2" style={{ paddingHorizontal: CARD_GAP / 2 }}>
            <BagHeader
              cards={cards}
              sports={sports}
              selectedSport={filter.sport}
              onSelectSport={(sport) => setFilter({ ...filter, sport })}
            />
          </View>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          hiddenCardCount > 0 ? (
            <Text variant="caption" tone="muted" className="px-6 pt-3 text-center">
              {t("hiddenCards", { count: hiddenCardCount })}
            </Text>
          ) : null
        }
      />
      <BagFilterDialog
        isOpen={isFilterOpen}
        filter={filter}
        matchCount={filteredCards.length}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
      {viewer && <CardViewer {...viewer} onOpenTrick={openTrick} onClose={() => setViewer(null)} />}
    </Screen>
  );
}
