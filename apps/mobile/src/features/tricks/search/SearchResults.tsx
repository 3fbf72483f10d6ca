import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { findMatchedAlias, getDeck, searchTricks } from "@spindrift/catalog";
import type { Trick } from "@spindrift/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Badge, EmptyState, TrickRow } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import { joinDetails } from "../../../i18n/details";
import { useTrickStates } from "../useTrickStates";

type SearchResultsProps = {
  query: string;
  /** The tricks to search, in the order shown for a blank `query`. */
  tricks: readonly Trick[];
  onPick: (trick: Trick) => void;
  showsSport?: boolean;
  noMatchAction?: { label: string; onPress: () => void };
};

export function SearchResults({
  query,
  tricks,
  onPick,
  showsSport = false,
  noMatchAction,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(["tricks", "shared"]);
  const bag = useBag();
  const getState = useTrickStates();
  const listRef = useRef<FlashListRef<Trick>>(null);
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchTricks(deferredQuery, tricks), [deferredQuery, tricks]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each new query starts at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  function describeTrick(trick: Trick): string {
    const alias = findMatchedAlias(deferredQuery, trick);
    const details = [
      showsSport && t(`shared:sport.${trick.sport}`),
      t(`shared:band.${trick.band}`),
      alias ? t("search.alias", { alias }) : getDeck(trick.deckId).name,
    ];
    return joinDetails(details);
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={(trick) => trick.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 16 }}
      renderItem={({ item: trick }) => (
        <TrickRow
          trick={trick}
          state={getState(trick)}
          subtitle={describeTrick(trick)}
          trailing={
            trick.earlyAccess && !bag.has(trick.id) ? (
              <Badge kind="neutral" label={t("decks.earlyAccess")} />
            ) : undefined
          }
          onPress={() => onPick(trick)}
        />
      )}
      ListEmptyComponent={
        tricks.length === 0 ? (
          <EmptyState title={t("picker.emptyTitle")} message={t("picker.emptyMessage")} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t("search.noMatchTitle")}
            message={t("search.noMatchMessage", { query: deferredQuery.trim() })}
            action={noMatchAction}
          />
        )
      }
    />
  );
}
