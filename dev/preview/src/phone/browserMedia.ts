import { createFakeMedia, type FakeMedia } from "@spindrift/fakes/src/media";
import type { StagingService } from "@spindrift/mobile/src/services/media";
import type { NetworkService } from "@spindrift/mobile/src/services/network";

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function pickFile(accept: string): Promise<string | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function loadVideo(uri: string, timeMs: number): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement("video"), { src: uri, muted: true });
    video.onloadedmetadata = () => {
      video.currentTime = timeMs / 1000;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`The browser cannot decode ${uri}.`));
  });
}

function drawJpeg(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  if (context) draw(context);
  return canvas.toDataURL("image/jpeg");
}

/** Picks real files and uploads them unchanged: a browser has no compressor. */
export function createBrowserMedia(network: NetworkService): FakeMedia {
  const media = createFakeMedia(network, readBlob);
  return {
    ...media,
    pickVideo: async () => {
      const uri = await pickFile("video/*");
      return uri ? { uri, durationMs: (await loadVideo(uri, 1)).duration * 1000 } : null;
    },
    pickAvatar: async (sidePixels) => {
      const uri = await pickFile("image/*");
      if (!uri) return null;
      const image = await createImageBitmap(await readBlob(uri));
      const side = Math.min(image.width, image.height);
      const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
      return drawJpeg(sidePixels, sidePixels, (context) =>
        context.drawImage(image, left, top, side, side, 0, 0, sidePixels, sidePixels),
      );
    },
    createThumbnail: async (videoUri, timeMs) => {
      const video = await loadVideo(videoUri, timeMs);
      return drawJpeg(video.videoWidth, video.videoHeight, (context) =>
        context.drawImage(video, 0, 0),
      );
    },
    compressVideo: async (uri, bitsPerSecond, options) => ({
      ...(await media.compressVideo(uri, bitsPerSecond, options)),
      sizeBytes: (await readBlob(uri)).size,
    }),
  };
}

/** Keeps staged files in the Cache API, so they survive a reload. */
export const browserStaging: StagingService = {
  stageFile: async (userId, fileName, uri) => {
    await (await caches.open(userId)).put(`/${fileName}`, new Response(await readBlob(uri)));
  },
  findUri: async (userId, fileName) => {
    const response = await (await caches.open(userId)).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  deleteFilesExcept: async (userId, keptFileNames) => {
    const cache = await caches.open(userId);
    for (const request of await cache.keys())
      if (!keptFileNames.includes(new URL(request.url).pathname.slice(1)))
        await cache.delete(request);
  },
};
