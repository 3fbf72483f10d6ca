import {
  type Computation,
  MAX_POINT_COUNT,
  type Session,
  summarizeTrack,
  type TrackPoint,
  type TrackSummary,
  thinTrack,
} from "@spindrift/domain";
import { decodeTrackIncrementally, encodeTrackIncrementally } from "@spindrift/watch-protocol";

import { type ApiClient, callApi } from "../api/client";
import type { Database, Reader, Transaction } from "../db/database";
import { findRow } from "../db/table";
import { sessionTable } from "../db/tables";
import { runInSlices } from "../scheduling/runInSlices";

/** What an ended session stores of its track. */
export type PreparedTrack = { summary: TrackSummary; pointCount: number; encodedTrack: Uint8Array };

export function* prepareTrack(track: TrackPoint[]): Computation<PreparedTrack> {
  // A receiver faster than 1 Hz can pass the limit. The summary is of the whole track.
  const storedTrack = thinTrack(track, MAX_POINT_COUNT);
  return {
    summary: yield* summarizeTrack(track),
    pointCount: storedTrack.length,
    encodedTrack: yield* encodeTrackIncrementally(storedTrack),
  };
}

export async function findStoredTrack(
  reader: Reader,
  sessionId: string,
): Promise<TrackPoint[] | null> {
  const [row] = await reader.query<{ points: Uint8Array }>(
    "SELECT points FROM tracks WHERE sessionId = ?",
    [sessionId],
  );
  return row ? runInSlices(decodeTrackIncrementally(row.points)) : null;
}

export function storeTrack(
  transaction: Transaction,
  sessionId: string,
  encodedTrack: Uint8Array,
): Promise<void> {
  return transaction.run("INSERT OR REPLACE INTO tracks (sessionId, points) VALUES (?, ?)", [
    sessionId,
    encodedTrack,
  ]);
}

/** Downloads a track that another device recorded, once. Rejects with an `ApiError` when offline. */
export async function loadTrack(
  database: Database,
  api: ApiClient,
  session: Pick<Session, "id" | "pointCount">,
): Promise<TrackPoint[]> {
  if (session.pointCount === 0) return [];
  const storedTrack = await findStoredTrack(database, session.id);
  if (storedTrack) return storedTrack;

  const { points } = await callApi(
    api.GET("/sessions/{id}/track", { params: { path: { id: session.id } } }),
  );
  const encodedTrack = await runInSlices(encodeTrackIncrementally(points));
  await database.write(async (transaction) => {
    if (await findRow(transaction, sessionTable, session.id))
      await storeTrack(transaction, session.id, encodedTrack);
  });
  return points;
}
