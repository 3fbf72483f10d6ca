import {
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import { getErrorCode } from "../../api/apiError";
import { callApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import type { RootStackParams } from "../../navigation/params";

/** A player that has buffered a clip makes no request that the server could refuse. */
const AVAILABILITY_POLL_INTERVAL_MS = 5_000;

export type Clip = Schemas["Clip"];

export type ClipSource = RootStackParams["ClipGallery"];

export function useClips(source: ClipSource): UseInfiniteQueryResult<Clip[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ["clips", source],
    queryFn: ({ pageParam }) => {
      const query = { cursor: pageParam };
      return callApi(
        "trickId" in source
          ? api.GET("/tricks/{trickId}/clips", { params: { path: source, query } })
          : api.GET("/riders/{userId}/clips", { params: { path: source, query } }),
      );
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.clips),
  });
}

export function useClipUsage(): UseQueryResult<Schemas["ClipUsage"]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["clips", "usage"],
    queryFn: () => callApi(api.GET("/me/clip-usage")),
    gcTime: 0,
  });
}

export function usePlayableClip(
  id: string,
  isPolling: boolean,
): UseQueryResult<Schemas["PlayableClip"]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["clip", id],
    queryFn: () => callApi(api.GET("/clips/{id}", { params: { path: { id } } })),
    refetchInterval: ({ state }) =>
      isPolling && getErrorCode(state.error) !== "not_found" && AVAILABILITY_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

export function invalidateClipLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["clips"] });
}
