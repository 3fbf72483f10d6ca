import type { ApiErrorCode } from "../api/apiError";
import type { Database, Reader, Transaction } from "../db/database";
import { selectRows, type Table } from "../db/table";
import { type Aggregate, getAggregate, getAggregateKey, type Operation } from "./operation";
import { resetTombstones } from "./serverChanges";

export type OutboxEntry = {
  id: number;
  aggregateKey: string;
  /** An aggregate whose pending entries are sent first, such as a session's new spot. */
  dependencyKey: string | null;
  operation: Operation;
  retryCount: number;
  retryAt: number;
  /** Set when the server refused the entry. It then waits for the rider. */
  errorCode: ApiErrorCode | null;
};

const outboxTable: Table<OutboxEntry> = {
  name: "outbox",
  keyColumn: "id",
  columns: {
    id: "scalar",
    aggregateKey: "scalar",
    dependencyKey: "scalar",
    operation: "json",
    retryCount: "scalar",
    retryAt: "scalar",
    errorCode: "scalar",
  },
};

const SENDABLE_CLAUSE = `
  WHERE errorCode IS NULL
    AND id = (SELECT min(id) FROM outbox AS sibling WHERE sibling.aggregateKey = outbox.aggregateKey)
    AND NOT EXISTS (
      SELECT 1 FROM outbox AS dependency
      WHERE dependency.aggregateKey = outbox.dependencyKey AND dependency.errorCode IS NULL
    )`;

/** Queues `operation` behind its aggregate's entries, and gives a refused one another try. */
export async function appendOperation(
  transaction: Transaction,
  operation: Operation,
  spotId?: string | null,
): Promise<void> {
  const aggregate = getAggregate(operation);
  await resetEntries(transaction, aggregate);
  await transaction.run(
    "INSERT INTO outbox (aggregateKey, dependencyKey, operation) VALUES (?, ?, ?)",
    [
      getAggregateKey(aggregate),
      spotId ? getAggregateKey({ kind: "spot", id: spotId }) : null,
      JSON.stringify(operation),
    ],
  );
}

/** Queues an `operation` that makes its aggregate's earlier entries unnecessary. */
export async function replaceOperations(
  transaction: Transaction,
  operation: Operation,
  spotId?: string | null,
): Promise<void> {
  await deleteEntries(transaction, getAggregate(operation));
  await appendOperation(transaction, operation, spotId);
}

export function deleteEntries(transaction: Transaction, aggregate: Aggregate): Promise<void> {
  return transaction.run("DELETE FROM outbox WHERE aggregateKey = ?", [getAggregateKey(aggregate)]);
}

function resetEntries(transaction: Transaction, aggregate: Aggregate): Promise<void> {
  return transaction.run(
    "UPDATE outbox SET errorCode = NULL, retryAt = 0 WHERE aggregateKey = ? AND errorCode IS NOT NULL",
    [getAggregateKey(aggregate)],
  );
}

export function retryAggregate(database: Database, aggregate: Aggregate): Promise<void> {
  return database.write((transaction) => resetEntries(transaction, aggregate));
}

export function listOutboxEntries(reader: Reader): Promise<OutboxEntry[]> {
  return selectRows(reader, outboxTable, "ORDER BY id");
}

export function listAggregateEntries(reader: Reader, aggregate: Aggregate): Promise<OutboxEntry[]> {
  return selectRows(reader, outboxTable, "WHERE aggregateKey = ? ORDER BY id", [
    getAggregateKey(aggregate),
  ]);
}

/** The least retried entry goes first, so one that always times out does not hold up the rest. */
export async function findDueEntry(reader: Reader, now: number): Promise<OutboxEntry | undefined> {
  const [entry] = await selectRows(
    reader,
    outboxTable,
    `${SENDABLE_CLAUSE} AND retryAt <= ? ORDER BY retryCount, id LIMIT 1`,
    [now],
  );
  return entry;
}

export async function findNextRetryAt(reader: Reader): Promise<number | undefined> {
  const [entry] = await selectRows(
    reader,
    outboxTable,
    `${SENDABLE_CLAUSE} ORDER BY retryAt LIMIT 1`,
  );
  return entry?.retryAt;
}

export function acknowledgeEntry(database: Database, entry: OutboxEntry): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.run("DELETE FROM outbox WHERE id = ?", [entry.id]);
    await resetTombstones(transaction, entry.aggregateKey);
  });
}

export function postponeEntry(database: Database, entryId: number, retryAt: number): Promise<void> {
  return database.write((transaction) =>
    transaction.run("UPDATE outbox SET retryCount = retryCount + 1, retryAt = ? WHERE id = ?", [
      retryAt,
      entryId,
    ]),
  );
}

export function failEntry(
  database: Database,
  entryId: number,
  errorCode: ApiErrorCode,
): Promise<void> {
  return database.write((transaction) =>
    transaction.run("UPDATE outbox SET errorCode = ? WHERE id = ?", [errorCode, entryId]),
  );
}

export function clearRetryDelays(database: Database): Promise<void> {
  return database.write((transaction) =>
    transaction.run("UPDATE outbox SET retryAt = 0 WHERE retryAt > 0"),
  );
}
