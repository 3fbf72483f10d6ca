import { createStore, type StoreApi } from "zustand/vanilla";

import { ApiError, type ApiErrorCode, getErrorCode } from "../api/apiError";
import type { CrashReporter } from "../services/crashReporter";
import { getBackoffDelayMs } from "./backoff";
import { clearRetryDelays, findDueEntry, findNextRetryAt } from "./outbox";
import { pullChanges } from "./pull";
import { pushOutbox, type SyncContext } from "./push";

const POLL_INTERVAL_MS = 120_000;

export type SyncStatus = {
  isSyncing: boolean;
  /** Why the last cycle stopped early; null when it completed. */
  errorCode: ApiErrorCode | "storage" | null;
};

export type SyncEngine = {
  status: StoreApi<SyncStatus>;
  /** Pushes and pulls without waiting for any backoff. Never rejects; `status` holds the result. */
  syncNow: () => Promise<void>;
  stop: () => void;
};

/** Pull runs also after a failed push, so an upload that keeps timing out does not stop it. */
export async function runSyncCycle(context: SyncContext): Promise<void> {
  try {
    await pushOutbox(context);
  } finally {
    await pullChanges(context);
  }
}

/** Runs one cycle at a time: after a local write, when a retry is due, and at the poll interval. */
export function startSyncEngine(context: SyncContext, crashReporter: CrashReporter): SyncEngine {
  const { database, clock } = context;
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, errorCode: null }));
  let currentCycle: Promise<void> = Promise.resolve();
  let queuedCycle: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let shouldSkipBackoff = false;
  let isStopped = false;

  function scheduleCycle(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(queueCycle, delayMs);
  }

  async function runCycle(): Promise<void> {
    queuedCycle = null;
    if (isStopped) return;
    status.setState({ isSyncing: true });
    try {
      if (shouldSkipBackoff) {
        shouldSkipBackoff = false;
        await clearRetryDelays(database);
      }
      await runSyncCycle(context);
      const retryAt = (await findNextRetryAt(database)) ?? Infinity;
      failureCount = 0;
      status.setState({ isSyncing: false, errorCode: null });
      scheduleCycle(Math.max(0, Math.min(retryAt - clock.getTime(), POLL_INTERVAL_MS)));
    } catch (error) {
      if (!(error instanceof ApiError) && !isStopped) crashReporter.reportError(error);
      status.setState({ isSyncing: false, errorCode: getErrorCode(error) ?? "storage" });
      scheduleCycle(getBackoffDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function queueCycle(): Promise<void> {
    if (!queuedCycle) {
      queuedCycle = currentCycle.then(runCycle);
      currentCycle = queuedCycle;
    }
    return queuedCycle;
  }

  // A cycle writes the outbox too, and schedules its own successor when it ends.
  async function syncDueEntries(): Promise<void> {
    if (status.getState().isSyncing) return;
    if (await findDueEntry(database, clock.getTime())) await queueCycle();
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has("outbox")) syncDueEntries().catch(crashReporter.reportError);
  });

  function syncNow(): Promise<void> {
    shouldSkipBackoff = true;
    failureCount = 0;
    return queueCycle();
  }

  void syncNow();
  return {
    status,
    syncNow,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
