import { getSportTricks } from "@spindrift/catalog";
import { rankUpNext, type Sport, type Trick } from "@spindrift/domain";
import { useMemo } from "react";

import { useBag, useGoals } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";

/** The rider's available tricks in `sport`, best first. */
export function useUpNext(sport: Sport): Trick[] {
  const bag = useBag();
  const isPaid = useIsPaid();
  const goalTrickId = useGoals().find((goal) => goal.sport === sport)?.trickId;
  return useMemo(
    () => rankUpNext({ tricks: getSportTricks(sport), bag, goalTrickId, isPaid }),
    [sport, bag, goalTrickId, isPaid],
  );
}
