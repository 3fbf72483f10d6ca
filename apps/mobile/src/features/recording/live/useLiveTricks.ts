import type { Sport } from "@spindrift/domain";
import { useMemo } from "react";

import { useBag } from "../../../hooks/riderData";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import { useUpNext } from "../../tricks";
import { type LiveTrick, listLiveTricks } from "./liveTricks";

/** The tricks that the rider is most likely to attempt in `sport`, in the live screen's order. */
export function useLiveTricks(sport: Sport): LiveTrick[] {
  const bag = useBag();
  const upNext = useUpNext(sport);
  const planTrickIds = useTodaysPlan(sport)?.trickIds;
  return useMemo(
    () => listLiveTricks({ sport, planTrickIds: planTrickIds ?? [], bag, upNext }),
    [sport, planTrickIds, bag, upNext],
  );
}
