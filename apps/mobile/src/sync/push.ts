import { ApiError, isRetryableError } from "../api/apiError";
import type { ApiClient } from "../api/client";
import type { Database } from "../db/database";
import type { Clock } from "../services/services";
import { getBackoffDelayMs } from "./backoff";
import {
  acknowledgeEntry,
  failEntry,
  findDueEntry,
  type OutboxEntry,
  postponeEntry,
} from "./outbox";
import { sendOperation } from "./sendOperation";

export type SyncContext = { api: ApiClient; database: Database; clock: Clock };

async function pushEntry({ api, database, clock }: SyncContext, entry: OutboxEntry): Promise<void> {
  try {
    await sendOperation(api, database, entry.operation);
    await acknowledgeEntry(database, entry);
  } catch (error) {
    const isApiError = error instanceof ApiError;
    if (isApiError && error.status === 401) throw error;
    if (isApiError && !isRetryableError(error)) return failEntry(database, entry.id, error.code);

    await postponeEntry(database, entry.id, clock.getTime() + getBackoffDelayMs(entry.retryCount));
    // The engine reports a storage error. The other entries would meet the same outage or limit.
    if (!isApiError || error.code === "network" || error.status === 429) throw error;
  }
}

/** Sends every due entry. Rejects on a 401, a 429, a network or a storage error, keeping the rest. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const startedAt = context.clock.getTime();
  let entry = await findDueEntry(context.database, startedAt);
  while (entry) {
    await pushEntry(context, entry);
    entry = await findDueEntry(context.database, startedAt);
  }
}
