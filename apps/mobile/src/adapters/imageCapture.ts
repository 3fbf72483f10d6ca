import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ImageCaptureService } from "../services/imageCapture";

const JPEG_QUALITY = 0.95;

export const imageCaptureService: ImageCaptureService = {
  captureView: async (view, size) => {
    // view-shot takes points and returns a bare path on iOS; pixels and a file URI on Android.
    const isIos = Platform.OS === "ios";
    const scale = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: "jpg",
      quality: JPEG_QUALITY,
      width: size.width / scale,
      height: size.height / scale,
    });
    return isIos ? `file://${location}` : location;
  },
};
