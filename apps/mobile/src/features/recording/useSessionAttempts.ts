import type { Attempt } from "@spindrift/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../hooks/useLocalQuery";
import { listSessionAttempts } from "../../repositories/attempts";

export function useSessionAttempts(sessionId: string): UseQueryResult<Attempt[]> {
  return useLocalQuery({
    key: ["recording", "attempts", sessionId],
    tableNames: ["attempts"],
    read: (reader) => listSessionAttempts(reader, sessionId),
  });
}
