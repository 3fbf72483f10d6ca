import { listDeckTricks } from "@spindrift/catalog";
import { compareBands, type Deck, type Trick } from "@spindrift/domain";

/** Returns an easy, a typical and a hard trick, so that a cover shows the range of `deck`. */
export function listCoverTricks(deck: Deck): Trick[] {
  const tricks = listDeckTricks(deck).sort(compareBands);
  return [0.1, 0.5, 0.9].flatMap((quantile) => tricks[Math.floor(tricks.length * quantile)] ?? []);
}
