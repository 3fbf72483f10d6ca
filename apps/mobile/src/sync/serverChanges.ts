import type { Change } from "../api/types";
import type { Reader, Transaction } from "../db/database";
import { findRow, saveRows, selectRows, selectRowsIn, type Table } from "../db/table";
import { attemptTable } from "../db/tables";
import { type Aggregate, getAggregateKey } from "./operation";

/**
 * The latest change that the server sent for an entity. It is applied once the entity's aggregate
 * has no outbox entry, and kept so that discarding a refused write can restore it offline.
 */
type ServerChange = {
  changeKey: string;
  aggregateKey: string;
  version: number;
  change: Change;
  isApplied: boolean;
};

const serverChangeTable: Table<ServerChange> = {
  name: "server_changes",
  keyColumn: "changeKey",
  columns: {
    changeKey: "scalar",
    aggregateKey: "scalar",
    version: "scalar",
    change: "json",
    isApplied: "boolean",
  },
};

const APPLICABLE_CLAUSE =
  "WHERE isApplied = 0 AND version > ? AND aggregateKey NOT IN (SELECT aggregateKey FROM outbox)";

export async function storeServerChanges(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<void> {
  // An attempt's tombstone does not name its session.
  const tombstones = changes.filter(({ data }) => data === null);
  const deletedAttempts = await selectRowsIn(
    transaction,
    attemptTable,
    "id",
    tombstones.map(({ id }) => id),
  );
  const sessionIds = new Map(deletedAttempts.map(({ id, sessionId }) => [id, sessionId]));

  for (const { kind, id } of tombstones) {
    if (kind !== "session") continue;
    await transaction.run("DELETE FROM server_changes WHERE aggregateKey = ?", [
      getAggregateKey({ kind, id }),
    ]);
  }

  const rows = changes.map((change): ServerChange => {
    const aggregate: Aggregate =
      change.kind === "attempt"
        ? { kind: "session", id: change.data?.sessionId ?? sessionIds.get(change.id) ?? "" }
        : change;
    return {
      changeKey: `${change.kind}:${change.id}`,
      aggregateKey: getAggregateKey(aggregate),
      version: change.version,
      change,
      isApplied: false,
    };
  });
  await saveRows(transaction, serverChangeTable, rows);
}

/** Returns the unapplied changes above `minVersion` that no outbox entry holds back, and marks them applied. */
export async function takeApplicableChanges(
  transaction: Transaction,
  minVersion: number,
): Promise<Change[]> {
  const rows = await selectRows(transaction, serverChangeTable, APPLICABLE_CLAUSE, [minVersion]);
  await transaction.run(`UPDATE server_changes SET isApplied = 1 ${APPLICABLE_CLAUSE}`, [
    minVersion,
  ]);
  return rows.map(({ change }) => change);
}

/**
 * Makes the next pull apply the aggregate's tombstones again. The server acknowledges a write to a
 * deleted entity without recording a change, so nothing else would remove the rewritten row.
 */
export function resetTombstones(transaction: Transaction, aggregateKey: string): Promise<void> {
  return transaction.run(
    "UPDATE server_changes SET isApplied = 0 WHERE aggregateKey = ? AND change ->> 'data' IS NULL",
    [aggregateKey],
  );
}

export async function listAggregateChanges(
  reader: Reader,
  aggregate: Aggregate,
): Promise<Change[]> {
  const rows = await selectRows(reader, serverChangeTable, "WHERE aggregateKey = ?", [
    getAggregateKey(aggregate),
  ]);
  return rows.map(({ change }) => change);
}

/** True also when the server has deleted the session. */
export async function isSessionKnownToServer(reader: Reader, sessionId: string): Promise<boolean> {
  return (await findRow(reader, serverChangeTable, `session:${sessionId}`)) !== null;
}
