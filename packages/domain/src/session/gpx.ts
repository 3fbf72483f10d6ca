import { hasValidPosition, isValidHeartRate } from "../track";
import type { Position, Sport, TrackPoint } from "../types";

export type GpxWaypoint = Position & { at: number; name: string };

export type GpxSession = {
  name: string;
  sport: Sport;
  startedAt: number;
  track: readonly TrackPoint[];
  waypoints: readonly GpxWaypoint[];
};

const ACTIVITY_TYPES: Record<Sport, string> = {
  kite: "kiteboarding",
  wing: "wing foiling",
  wake: "wakeboarding",
  surf: "surfing",
};

/** Everything outside the `Char` production of XML 1.0, which no escape can represent. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, "")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

/** GPX takes no exponent notation, and longitudes from -180 up to but excluding 180. */
function formatCoordinates({ lat, lon }: Position): string {
  const longitude = lon.toFixed(7).replace(/^180/, "-180");
  return `lat="${lat.toFixed(7)}" lon="${longitude}"`;
}

function formatTime(time: number): string {
  return `<time>${new Date(time).toISOString()}</time>`;
}

function formatExtensions({ hr, speed }: TrackPoint): string {
  const heartRateElement = isValidHeartRate(hr) ? `<gpxtpx:hr>${Math.round(hr)}</gpxtpx:hr>` : "";
  const speedElement = speed === null ? "" : `<gpxtpx:speed>${speed.toFixed(2)}</gpxtpx:speed>`;
  if (!heartRateElement && !speedElement) return "";
  return `<extensions><gpxtpx:TrackPointExtension>${heartRateElement}${speedElement}</gpxtpx:TrackPointExtension></extensions>`;
}

function formatTrackPoint(point: TrackPoint & Position): string {
  return `<trkpt ${formatCoordinates(point)}>${formatTime(point.t)}${formatExtensions(point)}</trkpt>`;
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  return `<wpt ${formatCoordinates(waypoint)}>${formatTime(waypoint.at)}<name>${escapeText(waypoint.name)}</name></wpt>`;
}

/** A GPX 1.1 document. Heart rate and speed use Garmin's TrackPointExtension v2. */
export function createGpx({ name, sport, startedAt, track, waypoints }: GpxSession): string {
  const nameElement = `<name>${escapeText(name)}</name>`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Spindrift" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">',
    `<metadata>${nameElement}${formatTime(startedAt)}</metadata>`,
    ...waypoints.map(formatWaypoint),
    `<trk>${nameElement}<type>${ACTIVITY_TYPES[sport]}</type><trkseg>`,
    ...track.filter(hasValidPosition).map(formatTrackPoint),
    "</trkseg></trk>",
    "</gpx>",
    "",
  ].join("\n");
}
