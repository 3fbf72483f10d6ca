import type { Change } from "../api/types";
import type { Transaction } from "../db/database";
import { deleteRows, saveRows, selectRowsIn, type Table } from "../db/table";
import {
  attemptTable,
  goalTable,
  markTable,
  planTable,
  profileTable,
  sessionTable,
  spotTable,
} from "../db/tables";
import { refreshBagEntries } from "../repositories/bag";
import { deleteSessionRows } from "../repositories/sessions";

type ChangeOf<Kind extends Change["kind"]> = Extract<Change, { kind: Kind }>;

function filterChanges<Kind extends Change["kind"]>(
  changes: readonly Change[],
  kind: Kind,
): ChangeOf<Kind>[] {
  return changes.filter((change): change is ChangeOf<Kind> => change.kind === kind);
}

async function writeChanges<Row>(
  transaction: Transaction,
  table: Table<Row>,
  changes: readonly { id: string; data: Row | null }[],
): Promise<void> {
  await saveRows(
    transaction,
    table,
    changes.flatMap(({ data }) => (data ? [data] : [])),
  );
  await deleteRows(
    transaction,
    table,
    changes.flatMap(({ id, data }) => (data ? [] : [id])),
  );
}

/** Writes the server's rows and tombstones to the rider's tables, and derives the bag again. */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<void> {
  const marks = filterChanges(changes, "mark");
  const attempts = filterChanges(changes, "attempt");
  const sessions = filterChanges(changes, "session");
  const profiles = filterChanges(changes, "profile").flatMap(({ id, data }) =>
    data ? [{ id, data }] : [],
  );
  const replacedAttempts = await selectRowsIn(
    transaction,
    attemptTable,
    "id",
    attempts.map(({ id }) => id),
  );

  await saveRows(transaction, profileTable, profiles);
  await writeChanges(transaction, markTable, marks);
  await writeChanges(transaction, goalTable, filterChanges(changes, "goal"));
  await writeChanges(transaction, spotTable, filterChanges(changes, "spot"));
  await writeChanges(transaction, planTable, filterChanges(changes, "plan"));
  await writeChanges(transaction, attemptTable, attempts);
  await saveRows(
    transaction,
    sessionTable,
    sessions.flatMap(({ data }) => (data ? [data] : [])),
  );
  await deleteSessionRows(
    transaction,
    sessions.flatMap(({ id, data }) => (data ? [] : [id])),
  );

  await refreshBagEntries(transaction, [
    ...marks.map(({ id }) => id),
    ...replacedAttempts.map(({ trickId }) => trickId),
    ...attempts.flatMap(({ data }) => (data ? [data.trickId] : [])),
  ]);
}
