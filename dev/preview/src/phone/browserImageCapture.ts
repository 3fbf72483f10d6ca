import type { ImageCaptureService } from "@spindrift/mobile/src/services/imageCapture";
import { toJpeg } from "html-to-image";

/** Returns a data URI. In a browser, a `View` is its DOM element. */
export const browserImageCapture: ImageCaptureService = {
  captureView: (view, { width, height }) =>
    toJpeg(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    }),
};
