import type { ImageCaptureService } from "@spindrift/mobile/src/services/imageCapture";

/** Draws nothing. The returned URI names the requested size. */
export const fakeImageCapture: ImageCaptureService = {
  captureView: async (_view, { width, height }) => `file:///capture-${width}x${height}.jpg`,
};
