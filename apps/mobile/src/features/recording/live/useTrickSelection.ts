import type { Attempt, Sport } from "@spindrift/domain";
import { useState } from "react";

import { addPickedTricks, type LiveTrick } from "./liveTricks";
import { useLiveTricks } from "./useLiveTricks";

export type TrickSelection = {
  entries: LiveTrick[];
  selectedIndex: number;
  selectTrick: (trickId: string) => void;
};

/** The order is fixed when the screen opens, so that a landing never moves the cards. */
export function useTrickSelection(
  sport: Sport,
  attempts: readonly Attempt[],
  firstTrickId: string | undefined,
): TrickSelection {
  const liveTricks = useLiveTricks(sport);
  const [selectedId, setSelectedId] = useState(firstTrickId ?? attempts.at(-1)?.trickId);
  const [entries, setEntries] = useState(() =>
    addPickedTricks(
      liveTricks,
      [...attempts.map(({ trickId }) => trickId), ...(firstTrickId ? [firstTrickId] : [])],
      sport,
    ),
  );

  return {
    entries,
    selectedIndex: Math.max(
      0,
      entries.findIndex(({ trick }) => trick.id === selectedId),
    ),
    selectTrick: (trickId) => {
      setEntries((previous) => addPickedTricks(previous, [trickId], sport));
      setSelectedId(trickId);
    },
  };
}
