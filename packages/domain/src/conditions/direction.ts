// A wind direction is where the wind comes from, in degrees clockwise from north.

const RADIANS_PER_DEGREE = Math.PI / 180;

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

/** The circular mean, from 0 to below 360: the mean of 350 and 10 is 0. */
export function getMeanDirection(directions: readonly number[]): number {
  let east = 0;
  let north = 0;
  for (const direction of directions) {
    east += Math.sin(direction * RADIANS_PER_DEGREE);
    north += Math.cos(direction * RADIANS_PER_DEGREE);
  }
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The smaller angle between two directions, from 0 to 180. */
export function getAngleBetween(first: number, second: number): number {
  const angle = Math.abs(first - second) % 360;
  return Math.min(angle, 360 - angle);
}

/** The nearest of the 16 compass points, such as "WSW". */
export function getCompassPoint(direction: number): string {
  const index = Math.round((direction / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length] ?? "N";
}
