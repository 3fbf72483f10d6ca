import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { Video } from "react-native-compressor";

import type { MediaService, TransferOptions } from "../services/media";
import { moveToTemporaryDirectory } from "./temporaryFiles";

const MAX_VIDEO_SIDE_PIXELS = 1920;
const JPEG_QUALITY = 0.85;

/** Aborting rejects here: on Android, a cancellation after the last frame never settles `compress`. */
function runCompressor(
  uri: string,
  bitsPerSecond: number,
  { onProgress, signal }: TransferOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let cancellationId = "";
    function cancelCompression(): void {
      Video.cancelCompression(cancellationId);
      reject(new Error("Compression was aborted."));
    }
    signal?.addEventListener("abort", cancelCompression);
    Video.compress(
      uri,
      {
        compressionMethod: "manual",
        bitrate: bitsPerSecond,
        maxSize: MAX_VIDEO_SIDE_PIXELS,
        progressDivider: 2,
        getCancellationId: (id) => {
          cancellationId = id;
        },
      },
      onProgress,
    )
      .finally(() => signal?.removeEventListener("abort", cancelCompression))
      .then(resolve, reject);
  });
}

export const mediaService: MediaService = {
  pickVideo: async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "videos",
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: await moveToTemporaryDirectory(asset.uri), durationMs: asset.duration ?? 0 };
  },

  pickAvatar: async (sidePixels) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // The iOS editor returns a rectangle when the photo does not fill its square.
    const side = Math.min(asset.width, asset.height);
    const image = await ImageManipulator.manipulate(await moveToTemporaryDirectory(asset.uri))
      .crop({
        originX: Math.floor((asset.width - side) / 2),
        originY: Math.floor((asset.height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: sidePixels, height: sidePixels })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return moveToTemporaryDirectory(uri);
  },

  createThumbnail: async (videoUri, timeMs) => {
    const options = { time: Math.round(timeMs), quality: JPEG_QUALITY };
    return moveToTemporaryDirectory((await getThumbnailAsync(videoUri, options)).uri);
  },

  compressVideo: async (uri, bitsPerSecond, options) => {
    const outputUri = await runCompressor(uri, bitsPerSecond, options);
    return { uri: outputUri, sizeBytes: new File(outputUri).size };
  },

  uploadFile: (uri, { url, headers, sessionType }, { onProgress, signal } = {}) =>
    new File(uri).upload(url, {
      httpMethod: "PUT",
      headers,
      sessionType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    }),

  deleteTemporaryFile: async (uri) => {
    const file = new File(uri);
    // The compressor returns its input when it cannot shrink it, and that input is a staged file.
    if (file.exists && !file.uri.startsWith(Paths.document.uri)) file.delete();
  },
};
