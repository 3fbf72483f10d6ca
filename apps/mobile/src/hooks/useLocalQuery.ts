import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount } from "../account/AccountContext";
import { getLocalQueryOptions, type LocalQuery } from "../db/localQuery";

export function useLocalQuery<Data>(query: LocalQuery<Data>): UseQueryResult<Data> {
  return useQuery(getLocalQueryOptions(useAccount().database, query));
}
