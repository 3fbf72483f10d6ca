import type { Profile, ProfileChanges } from "../api/types";
import type { Database, Reader, Transaction } from "../db/database";
import { saveRows, selectRows } from "../db/table";
import { profileTable } from "../db/tables";
import { listAggregateEntries, replaceOperations } from "../sync/outbox";

/** Null until the first pull. */
export async function findProfile(reader: Reader): Promise<Profile | null> {
  const [row] = await selectRows(reader, profileTable);
  return row?.data ?? null;
}

/** Sends only the changed fields, so two phones can each change their own. */
export async function writeProfileChanges(
  transaction: Transaction,
  changes: ProfileChanges,
): Promise<void> {
  const profile = await findProfile(transaction);
  if (!profile) throw new Error("Table profile has no row to update before the first pull.");
  await saveRows(transaction, profileTable, [{ id: profile.id, data: { ...profile, ...changes } }]);

  const [entry] = await listAggregateEntries(transaction, { kind: "profile", id: profile.id });
  const unsentChanges = entry?.operation.type === "updateProfile" ? entry.operation.changes : {};
  const mergedChanges = { ...unsentChanges, ...changes };
  await replaceOperations(
    transaction,
    { type: "updateProfile", changes: mergedChanges },
    mergedChanges.homeSpotId,
  );
}

export function updateProfile(database: Database, changes: ProfileChanges): Promise<void> {
  return database.write((transaction) => writeProfileChanges(transaction, changes));
}
