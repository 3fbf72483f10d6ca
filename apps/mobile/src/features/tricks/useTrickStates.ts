import { getTrickState, isTrickOpen, type Trick, type TrickState } from "@spindrift/domain";

import { useBag } from "../../hooks/riderData";
import { useIsPaid } from "../../hooks/useIsPaid";

/** Returns each trick's state for this rider: without a membership, early access is never "Up next". */
export function useTrickStates(): (trick: Trick) => TrickState {
  const bag = useBag();
  const isPaid = useIsPaid();
  return (trick) => {
    const state = getTrickState(trick, bag);
    return state === "available" && !isTrickOpen(trick, isPaid) ? "locked" : state;
  };
}
