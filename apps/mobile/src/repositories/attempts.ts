import {
  type Attempt,
  type CardAward,
  DAY_MS,
  RECENT_BAIL_DAY_COUNT,
  type RecentAttempts,
} from "@spindrift/domain";

import type { Database, Reader, Transaction } from "../db/database";
import { deleteRows, findRow, saveRows, selectRows } from "../db/table";
import { attemptTable, sessionTable } from "../db/tables";
import type { Operation } from "../sync/operation";
import { appendOperation } from "../sync/outbox";
import { refreshBagEntries } from "./bag";

/** Oldest first. */
export function listSessionAttempts(reader: Reader, sessionId: string): Promise<Attempt[]> {
  return selectRows(reader, attemptTable, "WHERE sessionId = ? ORDER BY at, id", [sessionId]);
}

/** One row for each trick that was tried in a session of the 30 days before `now`. */
export function listRecentAttempts(reader: Reader, now: number): Promise<RecentAttempts[]> {
  // With max(), SQLite takes `result` from the row that holds the maximum.
  return reader.query<RecentAttempts>(
    `SELECT trickId, count(*) AS attemptCount, sum(result = 'landed') AS landedCount,
       max(at) AS lastAttemptAt, result AS lastResult
     FROM attempts WHERE sessionId IN (SELECT id FROM sessions WHERE startedAt >= ?)
     GROUP BY trickId`,
    [now - RECENT_BAIL_DAY_COUNT * DAY_MS],
  );
}

/** A recording session is uploaded whole when it ends, so its attempts need no entry of their own. */
async function queueCorrection(
  transaction: Transaction,
  sessionId: string,
  operation: Operation,
): Promise<void> {
  const session = await findRow(transaction, sessionTable, sessionId);
  if (!session) throw new Error(`Session ${sessionId} does not exist.`);
  if (session.state !== "recording") await appendOperation(transaction, operation);
}

/** Adds an attempt, or replaces the one with its id. Returns the cards dealt. */
export function saveAttempt(database: Database, attempt: Attempt): Promise<CardAward[]> {
  return database.write(async (transaction) => {
    const previous = await findRow(transaction, attemptTable, attempt.id);
    await queueCorrection(transaction, attempt.sessionId, { type: "saveAttempt", attempt });
    await saveRows(transaction, attemptTable, [attempt]);
    return refreshBagEntries(transaction, [attempt.trickId, previous?.trickId ?? attempt.trickId]);
  });
}

export function deleteAttempt(database: Database, attemptId: string): Promise<void> {
  return database.write(async (transaction) => {
    const attempt = await findRow(transaction, attemptTable, attemptId);
    if (!attempt) return;
    const { sessionId, trickId } = attempt;
    await queueCorrection(transaction, sessionId, { type: "deleteAttempt", sessionId, attemptId });
    await deleteRows(transaction, attemptTable, [attemptId]);
    await refreshBagEntries(transaction, [trickId]);
  });
}
