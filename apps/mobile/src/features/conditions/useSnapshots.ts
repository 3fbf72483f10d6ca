import { type ConditionsSnapshot, MINUTE_MS, type Spot } from "@spindrift/domain";
import { useQueries } from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import type { LocalQuery } from "../../db/localQuery";
import { useSpots } from "../../hooks/riderData";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { downloadSnapshot } from "./downloadSnapshot";
import {
  type ForecastLocation,
  getLocationKey,
  listSnapshots,
  type StoredSnapshot,
} from "./snapshotRepository";

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

const storedSnapshotsQuery: LocalQuery<StoredSnapshot[]> = {
  key: ["snapshots"],
  tableNames: ["snapshots"],
  read: listSnapshots,
};

export type SnapshotState = {
  /** The last snapshot, however old. */
  snapshot: ConditionsSnapshot | null;
  /** True while there is no snapshot and one may still arrive. */
  isLoading: boolean;
  isFetching: boolean;
  /** The failure of the last refresh. */
  error: Error | null;
  /** Never rejects. */
  refresh: () => Promise<unknown>;
};

/** Returns the stored snapshot of each of `locations`, in order, and keeps them up to date. */
export function useSnapshots(locations: readonly ForecastLocation[]): SnapshotState[] {
  const account = useAccount();
  const isOffline = useIsOffline();
  const stored = useLocalQuery(storedSnapshotsQuery);
  // Two spots can share a location key, and a list of queries must not repeat one.
  const locationsByKey = new Map(locations.map((location) => [getLocationKey(location), location]));
  const keys = [...locationsByKey.keys()];
  const downloads = useQueries({
    queries: [...locationsByKey].map(([locationKey, location]) => ({
      queryKey: ["conditions", locationKey],
      queryFn: () => downloadSnapshot(account, location),
      staleTime: REFRESH_INTERVAL_MS,
      refetchInterval: REFRESH_INTERVAL_MS,
    })),
  });

  return locations.map(getLocationKey).flatMap((key) => {
    const download = downloads[keys.indexOf(key)];
    if (!download) return [];
    const snapshot =
      download.data ?? stored.data?.find((row) => row.locationKey === key)?.snapshot ?? null;
    return {
      snapshot,
      isLoading: !snapshot && (stored.isPending || (download.isPending && !isOffline)),
      isFetching: download.isFetching,
      error: download.error,
      refresh: download.refetch,
    };
  });
}

/** Every saved spot with its snapshot. */
export function useSpotSnapshots(): (SnapshotState & { spot: Spot })[] {
  const spots = useSpots();
  return useSnapshots(spots).flatMap((state, index) => {
    const spot = spots[index];
    return spot ? { ...state, spot } : [];
  });
}
