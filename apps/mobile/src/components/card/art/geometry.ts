// The artwork is drawn on a 200 x 280 canvas, with y pointing down and travel from left to right.
export const CANVAS_WIDTH = 200;
export const CANVAS_HEIGHT = 280;
export const WATER_Y = 178;

export type Point = readonly [x: number, y: number];

/** Maps local coordinates to the canvas. `angleDeg` is clockwise. */
export type Transform = { origin: Point; angleDeg: number; scale: number; isReversed?: boolean };

/** One SVG path. `name` is unique within a card. */
export type Shape = {
  name: string;
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
};

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint([x, y]: Point): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

export function transformPoint(
  [x, y]: Point,
  { origin, angleDeg, scale, isReversed }: Transform,
): Point {
  const angle = (angleDeg * Math.PI) / 180;
  const localX = (isReversed ? -x : x) * scale;
  const localY = y * scale;
  return [
    origin[0] + localX * Math.cos(angle) - localY * Math.sin(angle),
    origin[1] + localX * Math.sin(angle) + localY * Math.cos(angle),
  ];
}

/** `path` must use only absolute M, L, Q, C and Z commands, with each point written as `x,y`. */
export function transformPath(path: string, transform: Transform): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) =>
    formatPoint(transformPoint([Number(x), Number(y)], transform)),
  );
}

export function buildPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join("L")}`;
}

export function buildCircle([x, y]: Point, radius: number): string {
  const arc = `A${roundCoordinate(radius)} ${roundCoordinate(radius)} 0 1 0 `;
  const start = formatPoint([x - radius, y]);
  return `M${start}${arc}${formatPoint([x + radius, y])}${arc}${start}Z`;
}

/** Joins `count` subpaths, so that they cost one SVG node. */
export function repeatPath(count: number, buildSubpath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildSubpath(index)).join("");
}
