import type { Attempt, Sport } from "@spindrift/domain";
import { useState } from "react";

import { useBag } from "../../../hooks/riderData";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { useUpNext } from "../../tricks";
import { addPickedTricks, type LiveTrick, listLiveTricks } from "./liveTricks";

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
  const bag = useBag();
  const upNext = useUpNext(sport);
  const planTrickIds = useTodaysPlan(sport)?.trickIds ?? [];

  const [selectedId, setSelectedId] = useState(firstTrickId ?? attempts.at(-1)?.trickId);
  const [entries, setEntries] = useState(() =>
    addPickedTricks(
      listLiveTricks({ sport, planTrickIds, bag, upNext }),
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
