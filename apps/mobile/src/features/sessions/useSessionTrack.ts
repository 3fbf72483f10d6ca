import {
  createDrawnRoute,
  decodeRoutePreview,
  filterTrack,
  type RoutePoint,
  type Session,
  type TrackPoint,
} from "@spindrift/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "../../account/AccountContext";
import { loadTrack } from "../../repositories/tracks";
import { runInSlices } from "../../scheduling/runInSlices";

/** A track takes megabytes of memory, so it leaves the cache soon after its screens close. */
const CACHE_DURATION_MS = 10_000;

export type LoadedTrack = { points: TrackPoint[]; route: RoutePoint[]; drawnRoute: RoutePoint[] };

export type SessionTrack = {
  query: UseQueryResult<LoadedTrack>;
  /** Simplified for a map. Until the track has loaded, the preview, which has no times or speeds. */
  drawnRoute: RoutePoint[];
};

export function useSessionTrack(session: Session): SessionTrack {
  const { api, database } = useAccount();
  const query = useQuery({
    queryKey: ["track", session.id],
    queryFn: async (): Promise<LoadedTrack> => {
      const points = await loadTrack(database, api, session);
      const { route } = await runInSlices(filterTrack(points));
      return { points, route, drawnRoute: await runInSlices(createDrawnRoute(route)) };
    },
    staleTime: Infinity,
    gcTime: CACHE_DURATION_MS,
  });
  const previewRoute = useMemo(
    () =>
      decodeRoutePreview(session.routePreview).map((position) => ({
        ...position,
        t: 0,
        speedKmh: 0,
      })),
    [session.routePreview],
  );
  return { query, drawnRoute: query.data?.drawnRoute ?? previewRoute };
}
