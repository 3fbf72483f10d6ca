import { create } from "zustand";

import { ApiError, isRetryableError } from "../../../api/apiError";
import { callApi } from "../../../api/client";
import { getBackoffDelayMs } from "../../../sync/backoff";
import {
  advanceUpload,
  CompressionInterruptedError,
  UploadError,
  type UploadOutcome,
  type UploadPhase,
} from "./advanceUpload";
import { deleteUnusedFiles, type UploadContext } from "./staging";
import {
  type ClipUpload,
  deleteUpload,
  listUploads,
  type UploadFailure,
  updateUpload,
} from "./uploadRepository";

const PROCESSING_POLL_INTERVAL_MS = 1_500;

export type UploadProgress = { phase: UploadPhase | "retrying"; fraction: number };

/** By upload id. An upload that has not started has no entry. */
export const useUploadProgress = create<Record<string, UploadProgress | undefined>>(() => ({}));

type UploadListener = {
  onFinished: (outcome: UploadOutcome) => Promise<void>;
  onFailed: (failure: UploadFailure) => void;
};

/** Null when repeating the step can succeed. */
function getFailure(error: unknown): UploadFailure | null {
  if (error instanceof UploadError) return error.failure;
  if (error instanceof CompressionInterruptedError) return null;
  if (!(error instanceof ApiError)) return "refused";
  // 404: the reservation was swept, and the next step makes it again. 401: the account is closing.
  if (isRetryableError(error) || error.status === 404 || error.status === 401) return null;
  if (error.code === "payload_too_large") return "too_large";
  if (error.code === "free_limit_reached" || error.code === "subscription_required")
    return error.code;
  return "refused";
}

/** Sends the rider's clips one at a time. It shares no queue with the outbox, so it never delays sync. */
export class UploadQueue {
  private readonly context: UploadContext;
  private readonly listener: UploadListener;
  private activeStep: { id: string; controller: AbortController } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isRunRequested = false;
  private isStopped = false;

  constructor(context: UploadContext, listener: UploadListener) {
    this.context = context;
    this.listener = listener;
  }

  /** Skips any backoff. During a pass, it requests another. */
  run(): void {
    clearTimeout(this.timer);
    this.isRunRequested = true;
    if (!this.isRunning) void this.runPasses();
  }

  /** Aborts the transfer of an upload that the rider has cancelled, and starts any new work. */
  async handleTableChange(): Promise<void> {
    const uploads = await listUploads(this.context.account.database);
    const activeUpload = uploads.find(({ id }) => id === this.activeStep?.id);
    if (activeUpload?.state === "cancelled") this.activeStep?.controller.abort();
    this.run();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.activeStep?.controller.abort();
    useUploadProgress.setState({}, true);
  }

  private async runPasses(): Promise<void> {
    this.isRunning = true;
    let delayMs = Infinity;
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      delayMs = await this.runPass().catch((error: unknown) => {
        if (!this.isStopped) this.context.services.crashReporter.reportError(error);
        return this.countFailure();
      });
    }
    this.isRunning = false;
    if (delayMs < Infinity && !this.isStopped) this.timer = setTimeout(() => this.run(), delayMs);
  }

  /** Resolves with the delay before the next pass, or Infinity when nothing is left to do. */
  private async runPass(): Promise<number> {
    const uploads = await listUploads(this.context.account.database);
    // Cancellations go first, because they free slots.
    const cancelled = uploads.filter(({ state }) => state === "cancelled");
    const pending = uploads.filter(({ state }) => state === "pending");
    let delayMs = Infinity;
    for (const upload of [...cancelled, ...pending]) {
      delayMs = Math.min(delayMs, await this.runStep(upload));
      // A write during the step has made `uploads` stale.
      if (this.isRunRequested || this.isStopped) break;
    }
    if (!this.isStopped) await deleteUnusedFiles(this.context);
    return delayMs;
  }

  private async runStep(upload: ClipUpload): Promise<number> {
    const { id } = upload;
    const controller = new AbortController();
    this.activeStep = { id, controller };
    try {
      if (upload.state === "cancelled") {
        await this.freeSlot(id);
        await deleteUpload(this.context.account.database, id);
        return Infinity;
      }
      const result = await advanceUpload(this.context, upload, {
        signal: controller.signal,
        onProgress: (phase, fraction) => useUploadProgress.setState({ [id]: { phase, fraction } }),
      });
      this.failureCount = 0;
      if (result === "processing") return PROCESSING_POLL_INTERVAL_MS;
      if (result !== "advanced") await this.finishUpload(id, result, controller.signal);
      return 0;
    } catch (error) {
      return controller.signal.aborted ? 0 : await this.handleError(upload, error);
    } finally {
      this.activeStep = null;
    }
  }

  private async finishUpload(
    id: string,
    outcome: UploadOutcome,
    signal: AbortSignal,
  ): Promise<void> {
    await this.listener.onFinished(outcome);
    // A clip that was cancelled in its last moment keeps its row, and the next pass deletes it.
    if (!signal.aborted) await deleteUpload(this.context.account.database, id);
  }

  private async handleError({ id, state }: ClipUpload, error: unknown): Promise<number> {
    const failure = getFailure(error);
    if (!failure || state === "cancelled") {
      useUploadProgress.setState({ [id]: { phase: "retrying", fraction: 0 } });
      return this.countFailure();
    }
    if (failure === "refused" || failure === "compression_failed")
      this.context.services.crashReporter.reportError(error);
    await updateUpload(this.context.account.database, id, { state: "failed", failure });
    useUploadProgress.setState({ [id]: undefined });
    this.listener.onFailed(failure);
    // After a failed request, discarding the upload or the server's sweep frees the slot.
    await this.freeSlot(id).catch(() => undefined);
    return Infinity;
  }

  private async freeSlot(id: string): Promise<void> {
    await callApi(this.context.account.api.DELETE("/clips/{id}", { params: { path: { id } } }));
  }

  private countFailure(): number {
    this.failureCount += 1;
    return getBackoffDelayMs(this.failureCount - 1);
  }
}
