import type { Position } from "@spindrift/domain";

import type { MapCamera } from "../../services/map";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Viewport = Size & { center: Position; zoom: number };

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 17;

/** The width of the world at zoom 0, as in Mapbox. */
const WORLD_SIZE = 512;
const MAX_LAT = 85;

/** Web Mercator, with the world as a unit square. */
function convertToWorld({ lat, lon }: Position): Point {
  const radians = (Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180;
  return { x: (lon + 180) / 360, y: (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2 };
}

function convertFromWorld({ x, y }: Point): Position {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
  return { lat: Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)), lon: (x - Math.floor(x)) * 360 - 180 };
}

export function projectPosition(viewport: Viewport, position: Position): Point {
  const scale = WORLD_SIZE * 2 ** viewport.zoom;
  const center = convertToWorld(viewport.center);
  const { x, y } = convertToWorld(position);
  return {
    x: viewport.width / 2 + (x - center.x) * scale,
    y: viewport.height / 2 + (y - center.y) * scale,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Position {
  const scale = WORLD_SIZE * 2 ** viewport.zoom;
  const center = convertToWorld(viewport.center);
  return convertFromWorld({
    x: center.x + (x - viewport.width / 2) / scale,
    y: center.y + (y - viewport.height / 2) / scale,
  });
}

/** Moves the content of `viewport` by `offset` screen points. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const point = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...viewport, center: unprojectPoint(viewport, point) };
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function createViewport(camera: MapCamera, size: Size): Viewport {
  if ("center" in camera) return { ...size, ...camera };

  const { bounds, padding } = camera;
  const northWest = convertToWorld({ lat: bounds.north, lon: bounds.west });
  const southEast = convertToWorld({ lat: bounds.south, lon: bounds.east });
  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (southEast.y - northWest.y),
  );
  const center = convertFromWorld({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  return panViewport(
    { ...size, center, zoom: clampZoom(Math.log2(scale / WORLD_SIZE)) },
    { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 },
  );
}
