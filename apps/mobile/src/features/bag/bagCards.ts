import { findTrick } from "@spindrift/catalog";
import {
  type Bag,
  type BagEntry,
  type Band,
  compareBands,
  type Sport,
  type Trick,
} from "@spindrift/domain";

export type BagCard = { trick: Trick; entry: BagEntry };

export const SORT_ORDERS = ["newest", "hardest", "mostLanded", "name"] as const;

type SortOrder = (typeof SORT_ORDERS)[number];

export type BagFilter = {
  /** Null shows every sport. */
  sport: Sport | null;
  /** Empty shows every band. */
  bands: Band[];
  isGoldOnly: boolean;
  sortOrder: SortOrder;
};

export const DEFAULT_FILTER: BagFilter = {
  sport: null,
  bands: [],
  isGoldOnly: false,
  sortOrder: "newest",
};

type Comparator = (first: BagCard, second: BagCard) => number;

// localeCompare is slow on Hermes, and code unit order is enough for the catalogue's names.
const compareNames: Comparator = (first, second) => {
  const firstName = first.trick.name.toLowerCase();
  const secondName = second.trick.name.toLowerCase();
  return Number(firstName > secondName) - Number(firstName < secondName);
};

const COMPARATORS: Record<SortOrder, Comparator> = {
  newest: (first, second) => second.entry.firstLandedAt - first.entry.firstLandedAt,
  hardest: (first, second) => compareBands(second.trick, first.trick),
  mostLanded: (first, second) => second.entry.landCount - first.entry.landCount,
  name: compareNames,
};

export function listBagCards(bag: Bag, sports: readonly Sport[]): BagCard[] {
  return [...bag.values()].flatMap((entry) => {
    const trick = findTrick(entry.trickId);
    return trick && sports.includes(trick.sport) ? [{ trick, entry }] : [];
  });
}

/** Ties are ordered by name. */
export function filterBagCards(
  cards: readonly BagCard[],
  { sport, bands, isGoldOnly, sortOrder }: BagFilter,
): BagCard[] {
  return cards
    .filter(({ trick }) => sport === null || trick.sport === sport)
    .filter(({ trick }) => bands.length === 0 || bands.includes(trick.band))
    .filter(({ entry }) => !isGoldOnly || entry.state === "mastered")
    .sort((first, second) => COMPARATORS[sortOrder](first, second) || compareNames(first, second));
}
