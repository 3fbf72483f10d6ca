import { PixelRatio } from "react-native";

import type { PixelSize } from "../../../services/imageCapture";

export const STORY_PIXEL_SIZE: PixelSize = { width: 1080, height: 1920 };

/** The story is designed on a grid of 360 x 640 units, each 3 pixels of the image. */
const PIXELS_PER_UNIT = 3;

/**
 * Converts story units to points. A capture has only as many pixels as the view, so a phone with
 * a pixel ratio below 3 lays the story out larger.
 */
export function toPoints(units: number): number {
  return units * Math.max(1, PIXELS_PER_UNIT / PixelRatio.get());
}

/** The layout size of the captured view, in points. */
export function getStorySize(): { width: number; height: number } {
  return {
    width: toPoints(STORY_PIXEL_SIZE.width / PIXELS_PER_UNIT),
    height: toPoints(STORY_PIXEL_SIZE.height / PIXELS_PER_UNIT),
  };
}
