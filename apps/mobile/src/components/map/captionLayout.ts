import type { MapPin } from "../../services/map";
import { type Point, projectPosition, type Size, type Viewport } from "./viewport";

export type Rectangle = Point & Size;
type PositionedCaption = { pinId: string; text: string; bounds: Rectangle };

export const MAX_CAPTION_WIDTH = 140;

const CAPTION_HEIGHT = 20;
const CAPTION_PADDING = 8;
/** An estimate, since a caption is positioned before its text is measured. */
const CHARACTER_WIDTH = 7;
const PIN_SIZE = 28;
/** From the centre of a pin to the centre of its caption, in order of preference. */
const CAPTION_OFFSETS_Y = [30, -30];

function createRectangle(center: Point, width: number, height: number): Rectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function isOverlapping(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/**
 * Positions each caption below its pin, or else above it. Omits a caption that would overlap a pin,
 * an earlier caption or one of `coveredAreas` on both sides.
 */
export function layOutCaptions(
  pins: readonly MapPin[],
  viewport: Viewport,
  coveredAreas: readonly Rectangle[],
): PositionedCaption[] {
  const obstacles = [
    ...coveredAreas,
    ...pins.map((pin) => createRectangle(projectPosition(viewport, pin), PIN_SIZE, PIN_SIZE)),
  ];
  const captions: PositionedCaption[] = [];
  for (const pin of pins) {
    if (!pin.caption) continue;
    const { x, y } = projectPosition(viewport, pin);
    const textWidth = pin.caption.length * CHARACTER_WIDTH;
    const width = Math.min(MAX_CAPTION_WIDTH, textWidth + 2 * CAPTION_PADDING);
    const bounds = CAPTION_OFFSETS_Y.map((offsetY) =>
      createRectangle({ x, y: y + offsetY }, width, CAPTION_HEIGHT),
    ).find((candidate) => !obstacles.some((obstacle) => isOverlapping(candidate, obstacle)));
    if (!bounds) continue;
    obstacles.push(bounds);
    captions.push({ pinId: pin.id, text: pin.caption, bounds });
  }
  return captions;
}
