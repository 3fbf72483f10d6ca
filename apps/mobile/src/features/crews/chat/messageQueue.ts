import { getErrorCode, isRetryableError } from "../../../api/apiError";
import type { Database } from "../../../db/database";
import { getBackoffDelayMs } from "../../../sync/backoff";
import {
  deletePendingMessage,
  findNextMessage,
  type PendingMessage,
  pendingMessageTable,
  savePendingMessage,
} from "./pendingMessages";

/** About two minutes of backoff, which outlasts the server's rate limit window. */
const MAX_RETRY_COUNT = 7;

/** Sends the pending messages one at a time, in order. Returns the stop function. */
export function startMessageQueue(
  database: Database,
  sendMessage: (message: PendingMessage) => Promise<void>,
  onStorageError: (error: unknown) => void,
): () => void {
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  // Its write to the table starts the next run.
  async function sendNextMessage(): Promise<void> {
    const message = isStopped || retryTimer ? undefined : await findNextMessage(database);
    if (!message) return;
    try {
      await sendMessage(message);
    } catch (error) {
      return handleFailure(message, error);
    }
    retryCount = 0;
    if (!isStopped) await deletePendingMessage(database, message.id);
  }

  async function handleFailure(message: PendingMessage, error: unknown): Promise<void> {
    // After an expired sign-in the message waits for the rider's return.
    if (isStopped || getErrorCode(error) === "unauthorized") return;
    if (isRetryableError(error) && retryCount < MAX_RETRY_COUNT) {
      retryTimer = setTimeout(resumeQueue, getBackoffDelayMs(retryCount++));
      return;
    }
    retryCount = 0;
    // The rider is no longer in the crew, so no screen could offer a retry.
    if (getErrorCode(error) === "not_found") await deletePendingMessage(database, message.id);
    else await savePendingMessage(database, { ...message, hasFailed: true });
  }

  function scheduleRun(): void {
    lastRun = lastRun.then(sendNextMessage).catch(onStorageError);
  }

  function resumeQueue(): void {
    retryTimer = undefined;
    scheduleRun();
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has(pendingMessageTable.name)) scheduleRun();
  });
  scheduleRun();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
