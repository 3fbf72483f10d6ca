/** A verdict accepts wind within 22.5 degrees of a direction, which is exactly one sector. */
const SECTOR_DEG = 45;
export const SECTOR_DIRECTIONS = [0, 45, 90, 135, 180, 225, 270, 315];

/** A ring at the centre of a square whose side is `size`. */
export type CompassRing = { size: number; outerRadius: number; innerRadius: number };

/** The point at `radius` from the centre, `direction` degrees clockwise from north. */
export function getRingPoint(
  { size }: CompassRing,
  direction: number,
  radius: number,
): [x: number, y: number] {
  const angle = (direction * Math.PI) / 180;
  return [size / 2 + radius * Math.sin(angle), size / 2 - radius * Math.cos(angle)];
}

export function createSectorPath(ring: CompassRing, direction: number): string {
  const { outerRadius, innerRadius } = ring;
  const [start, end] = [direction - SECTOR_DEG / 2, direction + SECTOR_DEG / 2];
  return [
    `M${getRingPoint(ring, start, outerRadius)}`,
    `A${outerRadius},${outerRadius} 0 0 1 ${getRingPoint(ring, end, outerRadius)}`,
    `L${getRingPoint(ring, end, innerRadius)}`,
    `A${innerRadius},${innerRadius} 0 0 0 ${getRingPoint(ring, start, innerRadius)}Z`,
  ].join("");
}

export function getSector(direction: number): number {
  return (Math.round(direction / SECTOR_DEG) * SECTOR_DEG) % 360;
}
