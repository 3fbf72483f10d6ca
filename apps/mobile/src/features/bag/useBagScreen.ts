import type { Sport } from "@spindrift/domain";
import { useMemo, useState } from "react";

import { useBag, useProfile } from "../../hooks/riderData";
import {
  type BagCard,
  type BagFilter,
  DEFAULT_FILTER,
  filterBagCards,
  listBagCards,
} from "./bagCards";

type BagScreenState = {
  sports: Sport[];
  /** The cards of the sports that the rider rides. */
  cards: BagCard[];
  filteredCards: BagCard[];
  hiddenCardCount: number;
  filter: BagFilter;
  setFilter: (filter: BagFilter) => void;
};

export function useBagScreen(): BagScreenState {
  const bag = useBag();
  const { sports } = useProfile();
  const [storedFilter, setFilter] = useState(DEFAULT_FILTER);

  // The rider can drop the selected sport while this tab stays mounted.
  const filter = useMemo(
    () => ({
      ...storedFilter,
      sport: sports.find((sport) => sport === storedFilter.sport) ?? null,
    }),
    [storedFilter, sports],
  );
  const cards = useMemo(() => listBagCards(bag, sports), [bag, sports]);
  const filteredCards = useMemo(() => filterBagCards(cards, filter), [cards, filter]);

  return {
    sports,
    cards,
    filteredCards,
    hiddenCardCount: bag.size - cards.length,
    filter,
    setFilter,
  };
}
