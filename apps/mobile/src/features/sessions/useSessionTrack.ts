import {
  computeRoute,
  decodeRoutePreview,
  type RoutePoint,
  type Session,
  type TrackPoint,
} from "@spindrift/domain";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "../../account/AccountContext";
import { loadTrack } from "../../repositories/tracks";

/** A track takes megabytes of memory, so it leaves the cache soon after its screens close. */
const CACHE_DURATION_MS = 10_000;

export type LoadedTrack = { points: TrackPoint[]; route: RoutePoint[] };

export type SessionTrack = {
  query: UseQueryResult<LoadedTrack>;
  /** Until the track has loaded, the session's route preview, which has no times or speeds. */
  drawnRoute: RoutePoint[];
};

export function useSessionTrack(session: Session): SessionTrack {
  const { api, database } = useAccount();
  const query = useQuery({
    queryKey: ["track", session.id],
    queryFn: async (): Promise<LoadedTrack> => {
      const points = await loadTrack(database, api, session);
      return { points, route: computeRoute(points) };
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
  return { query, drawnRoute: query.data?.route ?? previewRoute };
}
