import type { Units } from "../types";

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** A formatted number and its unit symbol, which screens set in different type sizes. */
export type Measurement = { value: string; unit: string };

/** Formats with thousands separators and exactly `fractionDigits` decimals: "1,204.5". */
export function formatNumber(value: number, fractionDigits = 0): string {
  const [integer = "", fraction] = Math.abs(value).toFixed(fractionDigits).split(".");
  const digits = integer.replace(/\B(?=(\d{3})+$)/g, ",") + (fraction ? `.${fraction}` : "");
  // A negative value that rounds to zero has no sign.
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

/** Points come in halves: "142" and "56.5". */
export function formatPoints(points: number): string {
  return formatNumber(points, Number.isInteger(points) ? 0 : 1);
}

/** Kilometres or miles, with two decimals below 1, one below 100 and none from there. */
export function formatDistance(distanceM: number, units: Units): Measurement {
  const distance = distanceM / (units === "metric" ? 1000 : METRES_PER_MILE);
  const unit = units === "metric" ? "km" : "mi";
  if (distance < 0.995) return { value: formatNumber(distance, 2), unit };
  return { value: formatNumber(distance, distance < 99.95 ? 1 : 0), unit };
}

export function formatSpeed(speedKmh: number, units: Units): Measurement {
  return units === "metric"
    ? { value: formatNumber(speedKmh, 1), unit: "km/h" }
    : { value: formatNumber((speedKmh * 1000) / METRES_PER_MILE, 1), unit: "mph" };
}

/** For wave and tide heights. */
export function formatHeight(heightM: number, units: Units): Measurement {
  return units === "metric"
    ? { value: formatNumber(heightM, 1), unit: "m" }
    : { value: formatNumber(heightM / METRES_PER_FOOT, 1), unit: "ft" };
}

/** "12.4 km", with a non-breaking space. */
export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value}\u00a0${unit}`;
}

/** Converts a distance in the rider's unit (kilometres or miles) to metres. */
export function convertDistanceToMetres(distance: number, units: Units): number {
  return distance * (units === "metric" ? 1000 : METRES_PER_MILE);
}

/** "42:17" or "1:24:05". A negative `durationMs` gives "0:00". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
