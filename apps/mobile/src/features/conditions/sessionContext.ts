import {
  findConditionsAt,
  findNearby,
  type Position,
  type Session,
  type Spot,
} from "@spindrift/domain";

import type { Account } from "../../account/account";
import { ApiError } from "../../api/apiError";
import type { Database, Reader } from "../../db/database";
import { saveRows } from "../../db/table";
import { sessionTable } from "../../db/tables";
import { findProfile } from "../../repositories/profile";
import { findRecordingSession } from "../../repositories/recording";
import { listSpots } from "../../repositories/spots";
import { downloadSnapshot } from "./downloadSnapshot";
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

/** Returns the updated session, or null when none is recording. */
function updateRecordingContext(database: Database, position: Position): Promise<Session | null> {
  return database.write(async (transaction) => {
    const session = await findRecordingSession(transaction);
    if (!session) return null;
    const context = await findSessionContext(transaction, { position, at: session.startedAt });
    const updatedSession = { ...session, ...context };
    await saveRows(transaction, sessionTable, [updatedSession]);
    return updatedSession;
  });
}

/**
 * Corrects the running session's spot and conditions when the first position arrives. Without a
 * current snapshot there, it downloads one; if that fails, the session has no conditions.
 */
export async function locateRecordingSession(
  account: Pick<Account, "api" | "database">,
  position: Position,
): Promise<void> {
  const { database } = account;
  const session = await updateRecordingContext(database, position);
  if (!session || session.conditions) return;

  const spot = await findSessionSpot(database, position);
  try {
    await downloadSnapshot(account, spot ?? { ...position, tideStationId: null });
  } catch (error) {
    if (error instanceof ApiError) return;
    throw error;
  }
  await updateRecordingContext(database, position);
}
