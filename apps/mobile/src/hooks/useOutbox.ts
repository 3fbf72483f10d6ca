import type { LocalQuery } from "../db/localQuery";
import { type Aggregate, getAggregateKey } from "../sync/operation";
import { listOutboxEntries, type OutboxEntry } from "../sync/outbox";
import { useLocalQuery } from "./useLocalQuery";

export type AggregateSyncState =
  | { state: "synced" | "pending" }
  | { state: "failed"; errorCode: NonNullable<OutboxEntry["errorCode"]> };

const outboxQuery: LocalQuery<OutboxEntry[]> = {
  key: ["outbox"],
  tableNames: ["outbox"],
  read: listOutboxEntries,
};

const NO_ENTRIES: OutboxEntry[] = [];

/** The writes that the server has not acknowledged, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useLocalQuery(outboxQuery).data ?? NO_ENTRIES;
}

export function getAggregateSyncState(
  entries: readonly OutboxEntry[],
  aggregate: Aggregate,
): AggregateSyncState {
  const key = getAggregateKey(aggregate);
  const firstEntry = entries.find(({ aggregateKey }) => aggregateKey === key);
  if (!firstEntry) return { state: "synced" };
  return firstEntry.errorCode
    ? { state: "failed", errorCode: firstEntry.errorCode }
    : { state: "pending" };
}
