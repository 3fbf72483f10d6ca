import type {
  MediaService,
  PickedVideo,
  StagingService,
  VideoPlayerProps,
  VideoPlayerService,
} from "@spindrift/mobile/src/services/media";
import type { NetworkService } from "@spindrift/mobile/src/services/network";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "./storage";

type MediaState = {
  /** What the pickers return. Null stands for a cancelled picker. */
  video: PickedVideo | null;
  avatarUri: string | null;
  /** The output sizes of the next compressions. Later ones give 1 MB. */
  compressedSizes: number[];
  /** The bit rate of each compression so far. */
  bitRates: number[];
  /** While set, an upload stops at 40% until it is aborted or released. */
  isUploadStalled: boolean;
  /** The same for a compression, at 60%. */
  isCompressionStalled: boolean;
};

export type FakeMedia = MediaService & { store: StoreApi<MediaState> };

export type FakeStaging = StagingService & { listFileNames: (userId: string) => string[] };

/** `readFile` returns the request body of an upload. */
export function createFakeMedia(
  network: NetworkService,
  readFile: (uri: string) => Promise<Blob | string>,
): FakeMedia {
  const store = createStore<MediaState>(() => ({
    video: { uri: "file:///cache/picked.mov", durationMs: 45_000 },
    avatarUri: "file:///cache/avatar.jpg",
    compressedSizes: [],
    bitRates: [],
    isUploadStalled: false,
    isCompressionStalled: false,
  }));

  function waitUntilReleased(
    flagName: "isUploadStalled" | "isCompressionStalled",
    signal?: AbortSignal,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(new Error("Transfer was aborted.")));
      store.subscribe((state) => !state[flagName] && resolve());
      if (!store.getState()[flagName]) resolve();
    });
  }

  return {
    store,
    pickVideo: async () => store.getState().video,
    pickAvatar: async () => store.getState().avatarUri,
    createThumbnail: async (videoUri) => `${videoUri}.jpg`,
    compressVideo: async (uri, bitsPerSecond, { onProgress, signal }) => {
      onProgress?.(0.6);
      await waitUntilReleased("isCompressionStalled", signal);
      const { bitRates, compressedSizes } = store.getState();
      const [sizeBytes = 1_000_000, ...laterSizes] = compressedSizes;
      store.setState({ bitRates: [...bitRates, bitsPerSecond], compressedSizes: laterSizes });
      return { uri, sizeBytes };
    },
    uploadFile: async (uri, { url, headers }, options = {}) => {
      const { onProgress, signal = new AbortController().signal } = options;
      onProgress?.(0.4);
      await waitUntilReleased("isUploadStalled", signal);
      const request = new Request(url, { method: "PUT", headers, body: await readFile(uri) });
      const response = await network.fetch(request, { signal });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },
    deleteTemporaryFile: async () => undefined,
  };
}

/** Remembers the URI of each staged file, and holds no content. */
export function createFakeStaging(storage: KeyValueStorage): FakeStaging {
  function readUris(userId: string): Record<string, string> {
    return JSON.parse(storage.getItem(`staging.${userId}`) ?? "{}");
  }
  function writeUris(userId: string, uris: Record<string, string>): void {
    storage.setItem(`staging.${userId}`, JSON.stringify(uris));
  }
  return {
    listFileNames: (userId) => Object.keys(readUris(userId)),
    stageFile: async (userId, fileName, uri) =>
      writeUris(userId, { ...readUris(userId), [fileName]: uri }),
    findUri: async (userId, fileName) => readUris(userId)[fileName] ?? null,
    deleteFilesExcept: async (userId, keptFileNames) => {
      const entries = Object.entries(readUris(userId));
      writeUris(
        userId,
        Object.fromEntries(entries.filter(([name]) => keptFileNames.includes(name))),
      );
    },
  };
}

function VideoPlayer({ accessibilityLabel, uri, onStatusChange }: VideoPlayerProps): ReactElement {
  const reportReady = useEffectEvent(() => onStatusChange("ready"));
  useEffect(() => reportReady(), []);
  return <View testID="video-player" aria-label={accessibilityLabel} aria-valuetext={uri} />;
}

export const fakeVideoPlayer: VideoPlayerService = { VideoPlayer };
