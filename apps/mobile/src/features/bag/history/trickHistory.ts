import type { Attempt, Session } from "@spindrift/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import type { Reader } from "../../../db/database";
import { selectRows, selectRowsIn } from "../../../db/table";
import { attemptTable, sessionTable } from "../../../db/tables";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { findMark } from "../../../repositories/bag";

type LandingSession = { session: Session; landCount: number };

type FirstLanding = {
  at: number;
  session: Session;
  /** Counted from 1 over all sessions. Null when the session was logged as tallies, without an order. */
  tryNumber: number | null;
};

export type TrickHistory = {
  hasMark: boolean;
  tryCount: number;
  landCount: number;
  firstLanding: FirstLanding | null;
  /** Newest first. */
  landingSessions: LandingSession[];
};

function findFirstLanding(
  attempts: readonly Attempt[],
  sessions: readonly Session[],
): FirstLanding | null {
  const index = attempts.findIndex(({ result }) => result === "landed");
  const attempt = attempts[index];
  const session = sessions.find(({ id }) => id === attempt?.sessionId);
  if (!attempt || !session) return null;
  return { at: attempt.at, session, tryNumber: session.source === "manual" ? null : index + 1 };
}

async function readTrickHistory(reader: Reader, trickId: string): Promise<TrickHistory> {
  const attempts = await selectRows(reader, attemptTable, "WHERE trickId = ? ORDER BY at, id", [
    trickId,
  ]);
  const landings = attempts.filter(({ result }) => result === "landed");
  const landCounts = new Map<string, number>();
  for (const { sessionId } of landings)
    landCounts.set(sessionId, (landCounts.get(sessionId) ?? 0) + 1);
  const sessions = await selectRowsIn(reader, sessionTable, "id", [...landCounts.keys()]);

  return {
    hasMark: (await findMark(reader, trickId)) !== null,
    tryCount: attempts.length,
    landCount: landings.length,
    firstLanding: findFirstLanding(attempts, sessions),
    landingSessions: sessions
      .sort((first, second) => second.startedAt - first.startedAt)
      .map((session) => ({ session, landCount: landCounts.get(session.id) ?? 0 })),
  };
}

export function useTrickHistory(trickId: string): UseQueryResult<TrickHistory> {
  return useLocalQuery({
    key: ["trickHistory", trickId],
    tableNames: ["attempts", "sessions", "marks"],
    read: (reader) => readTrickHistory(reader, trickId),
  });
}
