import type { View } from "react-native";

export type PixelSize = { width: number; height: number };

export type ImageCaptureService = {
  /** Scales `view` to exactly `size` pixels and returns the URI of a temporary JPEG file. */
  captureView: (view: View, size: PixelSize) => Promise<string>;
};
