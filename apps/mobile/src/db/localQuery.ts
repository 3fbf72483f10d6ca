import type { Query, QueryClient, QueryKey, UseQueryOptions } from "@tanstack/react-query";

import type { Reader } from "./database";

/** A read of the rider's database that runs again whenever one of `tableNames` is written. */
export type LocalQuery<Data> = {
  key: QueryKey;
  tableNames: readonly string[];
  /** Resolves with null, never undefined, for a missing row. */
  read: (reader: Reader) => Promise<Data>;
};

type LocalQueryOptions<Data> = Pick<UseQueryOptions<Data>, "queryKey" | "meta"> & {
  queryFn: () => Promise<Data>;
  staleTime: number;
};

export function getLocalQueryOptions<Data>(
  reader: Reader,
  { key, tableNames, read }: LocalQuery<Data>,
): LocalQueryOptions<Data> {
  return {
    queryKey: ["local", ...key],
    queryFn: () => read(reader),
    staleTime: Infinity,
    meta: { tableNames },
  };
}

export function invalidateLocalQueries(
  queryClient: QueryClient,
  writtenTableNames: ReadonlySet<string>,
): void {
  const predicate = ({ meta }: Query): boolean =>
    Array.isArray(meta?.tableNames) &&
    meta.tableNames.some((tableName) => writtenTableNames.has(tableName));
  // Invalidation alone would let a first fetch that started before the write supply the result.
  void queryClient
    .cancelQueries({ predicate })
    .then(() => queryClient.invalidateQueries({ predicate }));
}
