import {
  type Bag,
  type Band,
  type Deck,
  getTrickState,
  type Trick,
  type TrickSet,
  type TrickState,
} from "@spindrift/domain";

/** A null field does not filter. */
export type DeckFilter = { band: Band | null; state: TrickState | null };

export const NO_FILTER: DeckFilter = { band: null, state: null };

export type DeckRow =
  { kind: "set"; id: string; set: TrickSet } | { kind: "cards"; id: string; tricks: Trick[] };

type DeckRowOptions = { deck: Deck; bag: Bag; filter: DeckFilter; columnCount: number };

function matchesFilter(trick: Trick, bag: Bag, { band, state }: DeckFilter): boolean {
  if (band !== null && trick.band !== band) return false;
  // A mastered trick is landed too, as in the deck's progress.
  if (state === "landed") return bag.has(trick.id);
  return state === null || getTrickState(trick, bag) === state;
}

/** Lists the matching tricks of `deck` in rows of `columnCount`, each set's under its header. */
export function listDeckRows({ deck, bag, filter, columnCount }: DeckRowOptions): DeckRow[] {
  return deck.sets.flatMap((set): DeckRow[] => {
    const tricks = set.tricks.filter((trick) => matchesFilter(trick, bag, filter));
    const cardRows = Array.from(
      { length: Math.ceil(tricks.length / columnCount) },
      (_, rowIndex): DeckRow => ({
        kind: "cards",
        id: `${set.id} ${rowIndex}`,
        tricks: tricks.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      }),
    );
    return cardRows.length > 0 ? [{ kind: "set", id: set.id, set }, ...cardRows] : [];
  });
}
