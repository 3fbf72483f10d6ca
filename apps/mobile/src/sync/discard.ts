import type { Database } from "../db/database";
import { applyChanges } from "./applyChanges";
import type { Aggregate } from "./operation";
import { deleteEntries } from "./outbox";
import { listAggregateChanges } from "./serverChanges";

/** Drops an aggregate's unsent writes and returns its rows to the server's last known state. */
export function discardAggregate(database: Database, aggregate: Aggregate): Promise<void> {
  return database.write(async (transaction) => {
    await deleteEntries(transaction, aggregate);
    const { kind, id } = aggregate;
    if (kind !== "profile") await applyChanges(transaction, [{ kind, id, version: 0, data: null }]);
    await applyChanges(transaction, await listAggregateChanges(transaction, aggregate));
  });
}
