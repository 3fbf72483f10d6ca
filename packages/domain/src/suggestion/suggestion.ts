import { type Attempt, BANDS, type Bag, type Trick } from "../types";

const BAIL_COUNT_BEFORE_RESET = 2;

export type SuggestionTrick = Pick<Trick, "id" | "sport" | "deckId" | "setId" | "band" | "nextIds">;

/** `next` follows a landing; `reset` is a solid trick after repeated bails. */
export type Suggestion = { kind: "next" | "reset"; trickId: string };

type SuggestionInput = {
  /** The attempts of the current session, oldest first. */
  attempts: readonly Pick<Attempt, "trickId" | "result">[];
  tricksById: ReadonlyMap<string, SuggestionTrick>;
  bag: Bag;
};

function suggestNext(landed: SuggestionTrick, input: SuggestionInput): Suggestion | null {
  const trickId = landed.nextIds.find(
    (id) => input.tricksById.has(id) && input.bag.get(id)?.state !== "mastered",
  );
  return trickId ? { kind: "next", trickId } : null;
}

function suggestReset(bailed: SuggestionTrick, input: SuggestionInput): Suggestion | null {
  const getLandCount = ({ id }: SuggestionTrick): number => input.bag.get(id)?.landCount ?? 0;
  const candidates = [...input.tricksById.values()]
    .filter(({ id }) => id !== bailed.id && input.bag.has(id))
    .sort(
      (a, b) => getLandCount(b) - getLandCount(a) || BANDS.indexOf(a.band) - BANDS.indexOf(b.band),
    );
  const trick =
    candidates.find(({ setId }) => setId === bailed.setId) ??
    candidates.find(({ deckId }) => deckId === bailed.deckId) ??
    candidates.find(({ sport }) => sport === bailed.sport);
  return trick ? { kind: "reset", trickId: trick.id } : null;
}

export function suggestTrick(input: SuggestionInput): Suggestion | null {
  const lastAttempt = input.attempts.at(-1);
  const trick = lastAttempt && input.tricksById.get(lastAttempt.trickId);
  if (!trick) return null;
  if (lastAttempt.result === "landed") return suggestNext(trick, input);

  const bails = input.attempts
    .slice(-BAIL_COUNT_BEFORE_RESET)
    .filter(({ trickId, result }) => trickId === trick.id && result === "bailed");
  return bails.length === BAIL_COUNT_BEFORE_RESET ? suggestReset(trick, input) : null;
}
