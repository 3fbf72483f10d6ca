import { FlashList } from "@shopify/flash-list";
import { getDeck } from "@spindrift/catalog";
import { computeTrickProgress, isTrickOpen } from "@spindrift/domain";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, Screen, SectionHeader, TrickRow } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { useIsPaid } from "../../../hooks/useIsPaid";
import type { RootScreenProps } from "../../../navigation/params";
import { useTrickStates } from "../useTrickStates";
import { DeckFilters } from "./DeckFilters";
import { DeckSummary } from "./DeckSummary";
import { type DeckRow, listDeckRows, NO_FILTER } from "./deckRows";
import { EarlyAccessBanner } from "./EarlyAccessBanner";

export function DeckScreen({ navigation, route }: RootScreenProps<"Deck">): ReactElement {
  const { t } = useTranslation("tricks");
  const deck = getDeck(route.params.deckId);
  const bag = useBag();
  const getState = useTrickStates();
  const isPreview = !isTrickOpen(deck, useIsPaid());
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(() => listDeckRows(deck, bag, filter), [deck, bag, filter]);

  function renderRow(row: DeckRow): ReactElement {
    if (row.kind === "set") {
      const progress = computeTrickProgress(row.set.tricks, bag);
      return (
        <View className="pb-1 pt-5">
          <SectionHeader title={row.set.name} detail={t("progress", progress)} />
        </View>
      );
    }
    return (
      <TrickRow
        trick={row.trick}
        state={getState(row.trick)}
        onPress={() => navigation.navigate("TrickDetail", { trickId: row.id })}
      />
    );
  }

  return (
    <Screen title={deck.name} onBack={navigation.goBack} layout="bare">
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="gap-3">
            <DeckSummary deck={deck} />
            {isPreview ? (
              <EarlyAccessBanner />
            ) : (
              <DeckFilters filter={filter} onChange={setFilter} />
            )}
          </View>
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
