import {
  findConditionsAt,
  findNearby,
  type Position,
  type Session,
  type Spot,
} from "@spindrift/domain";

import type { Database, Reader } from "../../db/database";
import { saveRows } from "../../db/table";
import { sessionTable } from "../../db/tables";
import { findProfile } from "../../repositories/profile";
import { findRecordingSession } from "../../repositories/recording";
import { listSpots } from "../../repositories/spots";
import { getLocationKey, listSnapshots } from "./snapshotRepository";

type SessionContext = Pick<Session, "spotId" | "conditions">;

async function findSessionSpot(reader: Reader, position: Position | null): Promise<Spot | null> {
  const spots = await listSpots(reader);
  if (position) return findNearby(spots, position);
  const profile = await findProfile(reader);
  return spots.find((spot) => spot.id === profile?.homeSpotId) ?? null;
}

/**
 * Returns the saved spot within 10 km of `position` (the home spot without a position) and the
 * conditions there at `at`. It reads only stored snapshots, so it works offline.
 */
export async function findSessionContext(
  reader: Reader,
  { position, at }: { position: Position | null; at: number },
): Promise<SessionContext> {
  const spot = await findSessionSpot(reader, position);
  const candidates = (await listSnapshots(reader))
    .map((stored) => ({ ...stored, conditions: findConditionsAt(stored.snapshot, at) }))
    .filter(({ conditions }) => conditions !== null);

  const spotCandidate =
    spot && candidates.find(({ locationKey }) => locationKey === getLocationKey(spot));
  const candidate = spotCandidate ?? (position && findNearby(candidates, position));
  return { spotId: spot?.id ?? null, conditions: candidate?.conditions ?? null };
}

/** Corrects the running session's spot and conditions when the first position arrives. */
export function locateRecordingSession(database: Database, position: Position): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findRecordingSession(transaction);
    if (!session) return;
    const context = await findSessionContext(transaction, { position, at: session.startedAt });
    await saveRows(transaction, sessionTable, [{ ...session, ...context }]);
  });
}
