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
  { kind: "set"; id: string; set: TrickSet } | { kind: "trick"; id: string; trick: Trick };

function matchesFilter(trick: Trick, bag: Bag, { band, state }: DeckFilter): boolean {
  if (band !== null && trick.band !== band) return false;
  // A mastered trick is landed too, as in the deck's progress.
  if (state === "landed") return bag.has(trick.id);
  return state === null || getTrickState(trick, bag) === state;
}

/** Lists the matching tricks of `deck`, each set's under its header. */
export function listDeckRows(deck: Deck, bag: Bag, filter: DeckFilter): DeckRow[] {
  return deck.sets.flatMap((set): DeckRow[] => {
    const trickRows = set.tricks
      .filter((trick) => matchesFilter(trick, bag, filter))
      .map((trick): DeckRow => ({ kind: "trick", id: trick.id, trick }));
    return trickRows.length > 0 ? [{ kind: "set", id: set.id, set }, ...trickRows] : [];
  });
}
