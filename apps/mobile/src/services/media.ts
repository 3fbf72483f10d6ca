import type { ComponentType } from "react";

export type PickedVideo = { uri: string; durationMs: number };

export type TransferOptions = {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the promise. */
  signal?: AbortSignal;
};

/**
 * On iOS, a `background` transfer continues while the app is suspended, and waits for a connection
 * instead of failing.
 */
export type UploadSessionType = "foreground" | "background";

export type PlaybackStatus = "loading" | "ready" | "failed";

export type VideoPlayerProps = {
  accessibilityLabel: string;
  uri: string;
  onStatusChange: (status: PlaybackStatus) => void;
};

/** Fills its parent, plays at once, loops, and shows the platform's playback controls. */
export type VideoPlayerService = { VideoPlayer: ComponentType<VideoPlayerProps> };

/** The pickers resolve with null when the rider cancels. They need no permission. */
export type MediaService = {
  pickVideo: () => Promise<PickedVideo | null>;
  /** Resolves with the URI of a square JPEG of `sidePixels`. */
  pickAvatar: (sidePixels: number) => Promise<string | null>;
  createThumbnail: (videoUri: string, timeMs: number) => Promise<string>;
  /** Writes a temporary H.264 MP4. The encoder can exceed `bitsPerSecond`. */
  compressVideo: (
    uri: string,
    bitsPerSecond: number,
    options: TransferOptions,
  ) => Promise<{ uri: string; sizeBytes: number }>;
  /** Sends the file as the body of a PUT. It resolves for any response status. */
  uploadFile: (
    uri: string,
    request: { url: string; headers: Record<string, string>; sessionType: UploadSessionType },
    options?: TransferOptions,
  ) => Promise<{ status: number; body: string }>;
  deleteTemporaryFile: (uri: string) => Promise<void>;
};

/** Files that outlive the process, in one directory per account. */
export type StagingService = {
  /** Takes ownership of the temporary file at `uri`, and replaces a staged file of that name. */
  stageFile: (userId: string, fileName: string, uri: string) => Promise<void>;
  /** Null when the file does not exist. A URI can change with an app update, so none is stored. */
  findUri: (userId: string, fileName: string) => Promise<string | null>;
  /** Deletes each of the account's files that is not in `keptFileNames`. */
  deleteFilesExcept: (userId: string, keptFileNames: readonly string[]) => Promise<void>;
};
