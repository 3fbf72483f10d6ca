import { getDecks, getSet, getTrick } from "@spindrift/catalog";
import {
  type Bag,
  type Deck,
  getTrickState,
  isTrickOpen,
  type Sport,
  type Trick,
  type TrickSet,
} from "@spindrift/domain";

/** Another set, and those of its tricks that link to the current one. */
export type SetLink = { set: TrickSet; tricks: Trick[] };

/** Returns the prerequisites in other sets that keep `trick` locked. */
export function listExternalBlockers(trick: Trick, bag: Bag): Trick[] {
  if (bag.has(trick.id)) return [];
  return trick.prerequisiteIds
    .filter((id) => !bag.has(id))
    .map(getTrick)
    .filter((prerequisite) => prerequisite.setId !== trick.setId);
}

export function listSetLinks(
  set: TrickSet,
  direction: "prerequisiteIds" | "nextIds",
  isPaid: boolean,
): SetLink[] {
  const tricks = [...new Set(set.tricks.flatMap((trick) => trick[direction]))]
    .map(getTrick)
    .filter((trick) => trick.setId !== set.id && isTrickOpen(trick, isPaid));
  return [...new Set(tricks.map((trick) => trick.setId))].map((setId) => ({
    set: getSet(setId),
    tricks: tricks.filter((trick) => trick.setId === setId),
  }));
}

export function listOpenDecks(sport: Sport, isPaid: boolean): Deck[] {
  return getDecks(sport).filter((deck) => isTrickOpen(deck, isPaid));
}

/** Returns the trick of `tricks` to open the path at: the first available one, else the first. */
export function findEntryTrick(tricks: readonly Trick[], bag: Bag): Trick | undefined {
  return tricks.find((trick) => getTrickState(trick, bag) === "available") ?? tricks[0];
}
