import type { Band, Deck, Sport, Trick, TrickSet } from "@spindrift/domain";

import { buildDecks, listDeckTricks } from "./buildDecks";
import { deckFiles } from "./deckFiles";

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function indexBySport<Item extends { sport: Sport }>(
  items: readonly Item[],
): Record<Sport, Item[]> {
  const index: Record<Sport, Item[]> = { kite: [], wing: [], wake: [], surf: [] };
  for (const item of items) index[item.sport].push(item);
  return index;
}

function getById<Item>(index: Map<string, Item>, kind: string, id: string): Item {
  const item = index.get(id);
  if (!item) throw new Error(`The catalogue has no ${kind} with id "${id}"`);
  return item;
}

const decks = buildDecks(deckFiles);

/** In catalogue order: by sport, deck and set, and easiest first inside a set. */
export const allTricks: readonly Trick[] = decks.flatMap(listDeckTricks);

const tricksById = indexById(allTricks);
const decksById = indexById(decks);
const setsById = indexById(decks.flatMap((deck) => deck.sets));
const tricksBySport = indexBySport(allTricks);
const decksBySport = indexBySport(decks);

/** For an id from stored or synced data, which a later release may have added. */
export function findTrick(id: string): Trick | undefined {
  return tricksById.get(id);
}

/** For an id from the catalogue itself. Throws for an unknown id. */
export function getTrick(id: string): Trick {
  return getById(tricksById, "trick", id);
}

export function getTrickBand(id: string): Band | undefined {
  return tricksById.get(id)?.band;
}

export function getSportTricks(sport: Sport): readonly Trick[] {
  return tricksBySport[sport];
}

export function getDecks(sport: Sport): readonly Deck[] {
  return decksBySport[sport];
}

export function getDeck(id: string): Deck {
  return getById(decksById, "deck", id);
}

export function getSet(id: string): TrickSet {
  return getById(setsById, "set", id);
}
