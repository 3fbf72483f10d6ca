import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import type { Schemas } from "../../api/types";

export type BlockedRider = Schemas["BlockedRider"];

export function useBlockedRiders(): UseQueryResult<BlockedRider[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["blocks"],
    queryFn: async () => (await callApi(api.GET("/blocks"))).riders,
    staleTime: 60_000,
  });
}
