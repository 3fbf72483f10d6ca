import type { Session, TrackPoint } from "@spindrift/domain";
import { decodeTrack, encodeTrack } from "@spindrift/watch-protocol";

import { type ApiClient, callApi } from "../api/client";
import type { Database, Reader, Transaction } from "../db/database";
import { findRow } from "../db/table";
import { sessionTable } from "../db/tables";

export async function findStoredTrack(
  reader: Reader,
  sessionId: string,
): Promise<TrackPoint[] | null> {
  const [row] = await reader.query<{ points: Uint8Array }>(
    "SELECT points FROM tracks WHERE sessionId = ?",
    [sessionId],
  );
  return row ? decodeTrack(row.points) : null;
}

export function storeTrack(
  transaction: Transaction,
  sessionId: string,
  track: TrackPoint[],
): Promise<void> {
  return transaction.run("INSERT OR REPLACE INTO tracks (sessionId, points) VALUES (?, ?)", [
    sessionId,
    encodeTrack(track),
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
  await database.write(async (transaction) => {
    if (await findRow(transaction, sessionTable, session.id))
      await storeTrack(transaction, session.id, points);
  });
  return points;
}
