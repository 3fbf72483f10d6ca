import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { readTrickHistory, type TrickHistory } from "./trickHistory";

export function useTrickHistory(trickId: string): UseQueryResult<TrickHistory> {
  return useLocalQuery({
    key: ["trickHistory", trickId],
    tableNames: ["attempts", "sessions", "marks"],
    read: (reader) => readTrickHistory(reader, trickId),
  });
}
