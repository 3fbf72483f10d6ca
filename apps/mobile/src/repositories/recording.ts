import type { Session, TrackPoint } from "@spindrift/domain";

import type { Database, Reader } from "../db/database";
import { deleteRows, saveRows, selectRows } from "../db/table";
import { recordingPointTable, sessionTable } from "../db/tables";
import { runInSlices } from "../scheduling/runInSlices";
import { listSessionAttempts } from "./attempts";
import { findSession, type SessionDetails, writeEndedSession } from "./sessions";
import { prepareTrack } from "./tracks";

export async function findRecordingSession(reader: Reader): Promise<Session | null> {
  const [session] = await selectRows(reader, sessionTable, "WHERE state = 'recording'");
  return session ?? null;
}

/** At most one session records at a time: if one is running, it is returned instead. */
export function startSession(
  database: Database,
  details: Omit<SessionDetails, "endedAt" | "source">,
): Promise<Session> {
  return database.write(async (transaction) => {
    const runningSession = await findRecordingSession(transaction);
    if (runningSession) return runningSession;

    const session: Session = {
      ...details,
      source: "phone",
      state: "recording",
      endedAt: details.startedAt,
      distanceM: 0,
      maxSpeedKmh: 0,
      avgHr: null,
      routePreview: "",
      pointCount: 0,
    };
    await saveRows(transaction, sessionTable, [session]);
    return session;
  });
}

/**
 * Points are unique by timestamp, and a later one replaces an earlier one. Points from before the
 * start, such as a cached fix, and points that arrive after the end are dropped.
 */
export function appendPoints(
  database: Database,
  sessionId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    if (session?.state !== "recording") return;
    const rows = points
      .filter(({ t }) => t >= session.startedAt)
      .map((point) => ({ ...point, sessionId }));
    await saveRows(transaction, recordingPointTable, rows);
  });
}

export function listRecordedPoints(reader: Reader, sessionId: string): Promise<TrackPoint[]> {
  return reader.query(
    "SELECT t, lat, lon, speed, accuracyM, hr FROM recording_points WHERE sessionId = ? ORDER BY t",
    [sessionId],
  );
}

/**
 * Ends the session at `endedAt`, or at its last point or attempt if that is later. Pass the start
 * time to end a session recovered after a crash at its last activity. A second call changes nothing.
 */
export async function endSession(
  database: Database,
  sessionId: string,
  endedAt: number,
): Promise<Session> {
  const track = await listRecordedPoints(database, sessionId);
  const preparedTrack = await runInSlices(prepareTrack(track));
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    if (!session) throw new Error(`Session ${sessionId} does not exist.`);
    if (session.state !== "recording") return session;

    const attempts = await listSessionAttempts(transaction, sessionId);
    const lastActivityAt = Math.max(
      session.startedAt,
      track.at(-1)?.t ?? 0,
      attempts.at(-1)?.at ?? 0,
    );
    await deleteRows(transaction, recordingPointTable, [sessionId]);
    return writeEndedSession(
      transaction,
      { ...session, endedAt: Math.max(endedAt, lastActivityAt) },
      preparedTrack,
    );
  });
}
