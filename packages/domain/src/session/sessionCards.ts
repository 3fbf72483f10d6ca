import { type BagAttempt, type CardAward, deriveBagEntry, findCardAwards } from "../bag/bag";
import type { BagEntry, TrickMark } from "../types";

type TrickHistory = {
  entry: BagEntry | undefined;
  firstLandedAt: number;
  landCount: number;
  sessionIds: Set<string>;
};

/**
 * The cards that the landings of `sessionId` earned, in order. It replays `attempts`, which hold
 * the landings of every session, so a correction moves a card to the session that now earns it.
 */
export function findSessionCards(
  sessionId: string,
  marks: readonly TrickMark[],
  attempts: readonly BagAttempt[],
): CardAward[] {
  const marksByTrickId = new Map(marks.map((mark) => [mark.trickId, mark]));
  const landings = attempts.filter(({ result }) => result === "landed").sort((a, b) => a.at - b.at);
  const histories = new Map<string, TrickHistory>();
  const awards: CardAward[] = [];

  for (const landing of landings) {
    const { trickId, at } = landing;
    const mark = marksByTrickId.get(trickId);
    const history = histories.get(trickId) ?? {
      entry: undefined,
      firstLandedAt: at,
      landCount: 0,
      sessionIds: new Set(),
    };
    histories.set(trickId, history);
    history.landCount += 1;
    history.sessionIds.add(landing.sessionId);

    const sessionCount = history.sessionIds.size;
    const entry = deriveBagEntry(trickId, mark, { ...history, sessionCount });
    if (!entry) continue;
    // An earlier mark dealt the first card.
    const previous = history.entry ?? (entry.source === "session" ? undefined : entry);
    if (landing.sessionId === sessionId) awards.push(...findCardAwards(previous, entry));
    history.entry = entry;
  }
  return awards;
}
