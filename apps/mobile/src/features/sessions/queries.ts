import { findTrick } from "@spindrift/catalog";
import {
  type ActivitySession,
  type Attempt,
  type BagAttempt,
  type CardAward,
  findSessionCards,
  MASTERY_LAND_COUNT,
  type Session,
  SPORTS,
  type Sport,
} from "@spindrift/domain";

import type { Reader } from "../../db/database";
import { selectRows, selectRowsIn } from "../../db/table";
import { markTable, sessionTable } from "../../db/tables";
import { listSessionAttempts } from "../../repositories/attempts";
import { findSession } from "../../repositories/sessions";

export const HISTORY_PAGE_SIZE = 30;

export type HistorySession = Session & { attemptCount: number; landedCount: number };

/** The last session of the previous page. */
export type HistoryCursor = Pick<Session, "startedAt" | "id">;

export const FIRST_HISTORY_CURSOR: HistoryCursor = { startedAt: Number.MAX_SAFE_INTEGER, id: "" };

export type SessionContents = { session: Session; attempts: Attempt[]; cards: CardAward[] };

/** Ended sessions, newest first. The cost of a page does not depend on the size of the history. */
export async function listHistoryPage(
  reader: Reader,
  sport: Sport | null,
  cursor: HistoryCursor,
): Promise<HistorySession[]> {
  const sessions = await selectRows(
    reader,
    sessionTable,
    `WHERE (startedAt, id) < (?, ?) AND state != 'recording' ${sport ? "AND sport = ?" : ""}
     ORDER BY startedAt DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}`,
    [cursor.startedAt, cursor.id, ...(sport ? [sport] : [])],
  );
  const counts = await reader.query<{ id: string; attemptCount: number; landedCount: number }>(
    `SELECT sessionId AS id, count(*) AS attemptCount, sum(result = 'landed') AS landedCount
     FROM attempts WHERE sessionId IN (SELECT value FROM json_each(?)) GROUP BY sessionId`,
    [JSON.stringify(sessions.map(({ id }) => id))],
  );
  const countsById = new Map(counts.map((row) => [row.id, row]));
  return sessions.map((session) => ({
    ...session,
    attemptCount: 0,
    landedCount: 0,
    ...countsById.get(session.id),
  }));
}

/** The ended sessions that started at or after `time`. */
export function listSessionsSince(reader: Reader, time: number): Promise<ActivitySession[]> {
  return reader.query<ActivitySession>(
    `SELECT sport, startedAt, endedAt, timeZone, distanceM FROM sessions
     WHERE startedAt >= ? AND state != 'recording'`,
    [time],
  );
}

/** The sports that have at least one session. */
export async function listRiddenSports(reader: Reader): Promise<Sport[]> {
  const rows = await reader.query<{ value: Sport }>(
    "SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM sessions WHERE sport = value)",
    [JSON.stringify(SPORTS)],
  );
  return rows.map(({ value }) => value);
}

export async function findSessionContents(
  reader: Reader,
  sessionId: string,
): Promise<SessionContents | null> {
  const session = await findSession(reader, sessionId);
  if (!session) return null;

  const attempts = await listSessionAttempts(reader, sessionId);
  const landedTrickIds = attempts
    .filter(({ result, trickId }) => result === "landed" && findTrick(trickId))
    .map(({ trickId }) => trickId);
  const marks = await selectRowsIn(reader, markTable, "trickId", landedTrickIds);
  // A trick is mastered within its first 10 sessions with a landing, so a later one deals no card.
  const landings = await reader.query<BagAttempt>(
    `SELECT sessionId, trickId, result, at FROM attempts
     WHERE result = 'landed' AND at <= ? AND trickId IN (
       SELECT value FROM json_each(?) WHERE ? IN (
         SELECT DISTINCT sessionId FROM attempts WHERE trickId = value AND result = 'landed'
         ORDER BY at LIMIT ${MASTERY_LAND_COUNT}
       )
     )`,
    [attempts.at(-1)?.at ?? 0, JSON.stringify([...new Set(landedTrickIds)]), sessionId],
  );
  return { session, attempts, cards: findSessionCards(sessionId, marks, landings) };
}
