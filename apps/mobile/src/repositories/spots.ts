import type { Spot } from "@spindrift/domain";

import type { Database, Reader } from "../db/database";
import { deleteRows, saveRows, selectRows } from "../db/table";
import { profileTable, spotTable } from "../db/tables";
import { replaceOperations } from "../sync/outbox";
import { findProfile, writeProfileChanges } from "./profile";

export function listSpots(reader: Reader): Promise<Spot[]> {
  return selectRows(reader, spotTable, "ORDER BY name COLLATE NOCASE, id");
}

export function saveSpot(database: Database, spot: Spot, { isHome = false } = {}): Promise<void> {
  return database.write(async (transaction) => {
    await saveRows(transaction, spotTable, [spot]);
    await replaceOperations(transaction, { type: "saveSpot", spot });
    if (isHome) await writeProfileChanges(transaction, { homeSpotId: spot.id });
  });
}

/** Sessions and the profile lose their reference here, as they do on the server. */
export function deleteSpot(database: Database, spotId: string): Promise<void> {
  return database.write(async (transaction) => {
    await deleteRows(transaction, spotTable, [spotId]);
    await transaction.run("UPDATE sessions SET spotId = NULL WHERE spotId = ?", [spotId]);
    const profile = await findProfile(transaction);
    if (profile?.homeSpotId === spotId) {
      await saveRows(transaction, profileTable, [
        { id: profile.id, data: { ...profile, homeSpotId: null } },
      ]);
    }
    await replaceOperations(transaction, { type: "deleteSpot", spotId });
  });
}
