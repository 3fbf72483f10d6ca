import type { Session } from "@spindrift/domain";

import type { Reader } from "../../../db/database";
import { findRow, selectRows, selectRowsIn } from "../../../db/table";
import { attemptTable, bagEntryTable, sessionTable } from "../../../db/tables";
import { findMark } from "../../../repositories/bag";
import { findSession } from "../../../repositories/sessions";

const MAX_LISTED_SESSION_COUNT = 20;
const LANDINGS_CLAUSE = "WHERE trickId = ?1 AND result = 'landed'";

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
  /** The latest 20, newest first. */
  landingSessions: LandingSession[];
  landingSessionCount: number;
};

async function countAttempts(
  reader: Reader,
  clause: string,
  parameters: (string | number)[],
): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM attempts ${clause}`,
    parameters,
  );
  return row?.count ?? 0;
}

async function findFirstLanding(reader: Reader, trickId: string): Promise<FirstLanding | null> {
  const [landing] = await selectRows(
    reader,
    attemptTable,
    `${LANDINGS_CLAUSE} ORDER BY at, id LIMIT 1`,
    [trickId],
  );
  const session = landing && (await findSession(reader, landing.sessionId));
  if (!landing || !session) return null;
  const earlierBailCount = await countAttempts(
    reader,
    "WHERE trickId = ? AND result = 'bailed' AND (at, id) < (?, ?)",
    [trickId, landing.at, landing.id],
  );
  const tryNumber = session.source === "manual" ? null : earlierBailCount + 1;
  return { at: landing.at, session, tryNumber };
}

async function listLandingSessions(reader: Reader, trickId: string): Promise<LandingSession[]> {
  const rows = await reader.query<{ sessionId: string; landCount: number }>(
    `SELECT sessionId, count(*) AS landCount FROM attempts INDEXED BY attempts_by_session
     ${LANDINGS_CLAUSE} AND sessionId IN (
       SELECT DISTINCT sessionId FROM attempts ${LANDINGS_CLAUSE} ORDER BY at DESC LIMIT ?2
     )
     GROUP BY sessionId`,
    [trickId, MAX_LISTED_SESSION_COUNT],
  );
  const landCounts = new Map(rows.map(({ sessionId, landCount }) => [sessionId, landCount]));
  const sessions = await selectRowsIn(reader, sessionTable, "id", [...landCounts.keys()]);
  return sessions
    .sort((first, second) => second.startedAt - first.startedAt)
    .map((session) => ({ session, landCount: landCounts.get(session.id) ?? 0 }));
}

/** Returns the same number of rows however often the trick was tried. */
export async function readTrickHistory(reader: Reader, trickId: string): Promise<TrickHistory> {
  const entry = await findRow(reader, bagEntryTable, trickId);
  return {
    hasMark: (await findMark(reader, trickId)) !== null,
    tryCount: await countAttempts(reader, "WHERE trickId = ?", [trickId]),
    landCount: entry?.landCount ?? 0,
    firstLanding: await findFirstLanding(reader, trickId),
    landingSessions: await listLandingSessions(reader, trickId),
    landingSessionCount: entry?.sessionCount ?? 0,
  };
}
