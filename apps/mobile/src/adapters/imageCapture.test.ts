import { expect, it, jest } from "@jest/globals";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { imageCaptureService } from "./imageCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

it.each([
  ["ios", "/tmp/capture.jpg", { width: 360, height: 640 }],
  ["android", "file:///tmp/capture.jpg", { width: 1080, height: 1920 }],
] as const)(
  "captures 1080 x 1920 pixels to a file URI on %s",
  async (os, location, expectedSize) => {
    const view = {} as View;
    jest.replaceProperty(Platform, "OS", os);
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(location);

    const uri = await imageCaptureService.captureView(view, { width: 1080, height: 1920 });

    expect(captureRef).toHaveBeenLastCalledWith(view, expect.objectContaining(expectedSize));
    expect(uri).toBe("file:///tmp/capture.jpg");
  },
);
