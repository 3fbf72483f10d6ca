import { type ActiveSpot, type ConditionsSummary, summarizeConditions } from "@spindrift/domain";
import { useMemo } from "react";

import { useProfile } from "../../hooks/riderData";
import { useNow } from "../../hooks/useNow";
import { type ForecastClock, getForecastTimeZone } from "./forecastTime";
import { useActiveSpot } from "./travel/useTravel";
import { type SnapshotState, useSnapshots } from "./useSnapshots";

export type SpotConditions = SnapshotState & {
  spot: ActiveSpot;
  /** The rider's sports, ranked. Every verdict is Unknown without a current snapshot. */
  summary: ConditionsSummary;
  clock: ForecastClock;
};

/** Null when `spot` is null. */
export function useSpotConditions(spot: ActiveSpot | null): SpotConditions | null {
  const { sports } = useProfile();
  const now = useNow();
  const [state] = useSnapshots(spot ? [spot] : []);
  const snapshot = state?.snapshot ?? null;
  const summary = useMemo(
    () => spot && summarizeConditions(sports, { spot, snapshot, now }),
    [sports, spot, snapshot, now],
  );
  const timeZone = useMemo(() => getForecastTimeZone(snapshot), [snapshot]);

  if (!spot || !state || !summary) return null;
  return { ...state, spot, summary, clock: { now, timeZone } };
}

/** The conditions at the home spot, or where travel mode puts the rider. Null without either. */
export function useActiveConditions(): SpotConditions | null {
  return useSpotConditions(useActiveSpot());
}
