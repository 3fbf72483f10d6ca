import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { getErrorCode } from "../api/apiError";
import { describeError } from "../api/describeError";
import { ErrorState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

type QueryPlaceholderProps = {
  query: Pick<UseQueryResult, "error" | "isFetching"> & { refetch: () => unknown };
  /** Replaces the default skeleton. */
  children?: ReactElement;
};

/** The loading, offline or error state of a server query that has no data yet. */
export function QueryPlaceholder({ query, children }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return children ?? <SkeletonList />;
  return (
    <ErrorState
      message={describeError(query.error)}
      isOffline={getErrorCode(query.error) === "network"}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
