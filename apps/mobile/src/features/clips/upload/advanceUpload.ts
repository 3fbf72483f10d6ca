import { focusManager } from "@tanstack/react-query";

import { callApi } from "../../../api/client";
import { uploadFile } from "../../../api/uploadFile";
import type { MediaService, TransferOptions } from "../../../services/media";
import { MAX_SIZE_BYTES } from "../limits";
import type { UploadContext } from "./staging";
import { type ClipUpload, type UploadFailure, updateUpload } from "./uploadRepository";

/** 60 s at the first rate is 38 MB. The others are for an encoder that overshoots. */
const BIT_RATES = [5_000_000, 3_000_000, 1_500_000];

export type UploadPhase = "compressing" | "uploading" | "processing";

/** `removed`: the clip was deleted or hidden before this phone saw it become public. */
export type UploadOutcome = "published" | "removed";

type StepOptions = {
  signal: AbortSignal;
  onProgress: (phase: UploadPhase, fraction: number) => void;
};

/** A failure that repeating the step will not fix. */
export class UploadError extends Error {
  readonly failure: UploadFailure;

  constructor(failure: UploadFailure, options?: ErrorOptions) {
    super(`Clip upload failed with ${failure}.`, options);
    this.name = "UploadError";
    this.failure = failure;
  }
}

/** The system takes the hardware encoder from an app in the background. Repeating the step can succeed. */
export class CompressionInterruptedError extends Error {
  constructor(options: ErrorOptions) {
    super("Compression failed while the app was in the background.", options);
    this.name = "CompressionInterruptedError";
  }
}

async function compressOnce(
  media: MediaService,
  uri: string,
  bitsPerSecond: number,
  options: TransferOptions,
): ReturnType<MediaService["compressVideo"]> {
  let wasInBackground = !focusManager.isFocused();
  const unsubscribe = focusManager.subscribe((isFocused) => {
    wasInBackground ||= !isFocused;
  });
  try {
    return await media.compressVideo(uri, bitsPerSecond, options);
  } catch (cause) {
    if (wasInBackground) throw new CompressionInterruptedError({ cause });
    throw new UploadError("compression_failed", { cause });
  } finally {
    unsubscribe();
  }
}

async function compressToLimit(
  media: MediaService,
  uri: string,
  options: TransferOptions,
): Promise<string> {
  for (const bitsPerSecond of BIT_RATES) {
    const output = await compressOnce(media, uri, bitsPerSecond, options);
    const isAborted = options.signal?.aborted;
    if (output.sizeBytes <= MAX_SIZE_BYTES && !isAborted) return output.uri;
    await media.deleteTemporaryFile(output.uri);
    if (isAborted) throw new Error("Compression was aborted.");
  }
  throw new UploadError("too_large");
}

/**
 * Runs the next step of `upload`. Each step starts from the server's status, so it is safe after a
 * restart or a lost response, and the free limit is checked before any compression.
 */
export async function advanceUpload(
  { account, services }: UploadContext,
  { id, trickId, videoFileName, isCompressed }: ClipUpload,
  { signal, onProgress }: StepOptions,
): Promise<"advanced" | "processing" | UploadOutcome> {
  const target = await callApi(account.api.POST("/clips", { body: { id, trickId } }));
  if (signal.aborted) return "advanced";
  if (target.failureReason) throw new UploadError(target.failureReason);
  if (target.status === "processing") {
    onProgress("processing", 1);
    return "processing";
  }
  if (target.status === "ready") return "published";
  if (target.status !== "uploading") return "removed";

  const uri = await services.staging.findUri(account.userId, videoFileName);
  if (!uri) throw new UploadError("file_missing");
  const phase = isCompressed ? "uploading" : "compressing";
  const options: TransferOptions = {
    signal,
    onProgress: (fraction) => onProgress(phase, fraction),
  };
  onProgress(phase, 0);

  if (isCompressed) {
    const token = account.getToken();
    await uploadFile(
      services,
      { uri, path: target.uploadUrl, contentType: "video/mp4", token, sessionType: "background" },
      options,
    );
  } else {
    const compressedUri = await compressToLimit(services.media, uri, options);
    const compressedFileName = `${id}.mp4`;
    await services.staging.stageFile(account.userId, compressedFileName, compressedUri);
    await updateUpload(account.database, id, {
      isCompressed: true,
      videoFileName: compressedFileName,
    });
  }
  return "advanced";
}
