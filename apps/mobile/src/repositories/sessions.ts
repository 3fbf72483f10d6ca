import type { Attempt, CardAward, Session, TrackPoint } from "@spindrift/domain";

import type { SessionChanges } from "../api/types";
import type { Database, Reader, Transaction } from "../db/database";
import { deleteRows, findRow, saveRows, selectRowsIn } from "../db/table";
import { attemptTable, recordingPointTable, sessionTable } from "../db/tables";
import { runInSlices } from "../scheduling/runInSlices";
import { appendOperation, listAggregateEntries, replaceOperations } from "../sync/outbox";
import { isSessionKnownToServer } from "../sync/serverChanges";
import { refreshBagEntries } from "./bag";
import { type PreparedTrack, prepareTrack, storeTrack } from "./tracks";

/** A session before its statistics are computed from the track. */
export type SessionDetails = Pick<
  Session,
  | "id"
  | "sport"
  | "spotId"
  | "name"
  | "source"
  | "startedAt"
  | "endedAt"
  | "timeZone"
  | "conditions"
>;

export function findSession(reader: Reader, sessionId: string): Promise<Session | null> {
  return findRow(reader, sessionTable, sessionId);
}

/** Stores an ended session with its track and statistics, and queues its upload. */
export async function writeEndedSession(
  transaction: Transaction,
  details: SessionDetails,
  { summary, pointCount, encodedTrack }: PreparedTrack,
): Promise<Session> {
  const session: Session = {
    ...details,
    ...summary,
    state: details.source === "manual" ? "reviewed" : "ended",
    pointCount,
  };
  await saveRows(transaction, sessionTable, [session]);
  await storeTrack(transaction, session.id, encodedTrack);
  await appendOperation(
    transaction,
    { type: "createSession", sessionId: session.id },
    session.spotId,
  );
  return session;
}

async function isSessionKnown(reader: Reader, id: string): Promise<boolean> {
  const entries = await listAggregateEntries(reader, { kind: "session", id });
  return (
    entries.length > 0 ||
    (await findSession(reader, id)) !== null ||
    isSessionKnownToServer(reader, id)
  );
}

/**
 * Stores a whole session from the watch or from "Log a past session", and returns the cards dealt.
 * An id that is stored already, or was deleted, is ignored.
 */
export async function importSession(
  database: Database,
  details: SessionDetails,
  track: TrackPoint[],
  attempts: readonly Attempt[],
): Promise<CardAward[]> {
  const preparedTrack = await runInSlices(prepareTrack(track));
  return database.write(async (transaction) => {
    if (await isSessionKnown(transaction, details.id)) return [];
    await writeEndedSession(transaction, details, preparedTrack);
    await saveRows(transaction, attemptTable, attempts);
    return refreshBagEntries(
      transaction,
      attempts.map(({ trickId }) => trickId),
    );
  });
}

export function updateSession(
  database: Database,
  sessionId: string,
  changes: SessionChanges,
): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    if (!session) throw new Error(`Session ${sessionId} does not exist.`);
    await saveRows(transaction, sessionTable, [{ ...session, ...changes }]);
    if (session.state === "recording") return;
    await appendOperation(
      transaction,
      { type: "updateSession", sessionId, changes },
      changes.spotId,
    );
  });
}

/** Removes the sessions with their attempts and tracks, without queueing anything. */
export async function deleteSessionRows(
  transaction: Transaction,
  sessionIds: readonly string[],
): Promise<void> {
  if (sessionIds.length === 0) return;
  const attempts = await selectRowsIn(transaction, attemptTable, "sessionId", sessionIds);
  await deleteRows(
    transaction,
    attemptTable,
    attempts.map(({ id }) => id),
  );
  await deleteRows(transaction, recordingPointTable, sessionIds);
  await transaction.run("DELETE FROM tracks WHERE sessionId IN (SELECT value FROM json_each(?))", [
    JSON.stringify(sessionIds),
  ]);
  await deleteRows(transaction, sessionTable, sessionIds);
  await refreshBagEntries(
    transaction,
    attempts.map(({ trickId }) => trickId),
  );
}

/** Also discards a session that is still recording, which the server has never seen. */
export function deleteSession(database: Database, sessionId: string): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    await deleteSessionRows(transaction, [sessionId]);
    if (session && session.state !== "recording")
      await replaceOperations(transaction, { type: "deleteSession", sessionId });
  });
}
