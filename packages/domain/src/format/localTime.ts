import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const WALL_CLOCK_FIELDS: Intl.DateTimeFormatOptions = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  hour12: false,
};

// Constructing an Intl.DateTimeFormat is far slower than using one, so each time zone keeps its
// own. dayjs's timezone plugin is not used: it parses `toLocaleString` output, which Hermes rejects.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** A session from another phone can name a zone that this one lacks. The device's zone replaces it. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", { ...WALL_CLOCK_FIELDS, timeZone });
  } catch {
    return new Intl.DateTimeFormat("en-US", WALL_CLOCK_FIELDS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = createFormatter(timeZone);
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns a UTC-mode value whose fields are the wall clock of `timeZone` at `time`. */
function getWallClock(time: number, timeZone: string): Dayjs {
  const fields = getFormatter(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  // With `hour12: false`, some engines write the hour after midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

function formatAsDayKey(date: Dayjs): string {
  return date.toISOString().slice(0, 10);
}

/** The device's IANA time zone. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "2025-08-25". Day keys sort chronologically. */
export function getLocalDayKey(time: number, timeZone: string): string {
  return formatAsDayKey(getWallClock(time, timeZone));
}

/** The day key of the Monday that starts the local week. */
export function getLocalWeekKey(time: number, timeZone: string): string {
  const wallClock = getWallClock(time, timeZone);
  return formatAsDayKey(wallClock.subtract((wallClock.day() + 6) % 7, "day"));
}

/** "2025-08". */
export function getLocalMonthKey(time: number, timeZone: string): string {
  return getLocalDayKey(time, timeZone).slice(0, 7);
}

/** From 0 to 23. */
export function getLocalHour(time: number, timeZone: string): number {
  return getWallClock(time, timeZone).hour();
}

/** `template` is a dayjs format down to minutes, such as "ddd D MMM". */
export function formatLocalTime(time: number, timeZone: string, template = "HH:mm"): string {
  return getWallClock(time, timeZone).format(template);
}

/** Formats a day, week or month key with a dayjs `template`, such as "MMMM YYYY". */
export function formatDayKey(dayKey: string, template: string): string {
  return dayjs.utc(dayKey).format(template);
}

export function addDays(dayKey: string, dayCount: number): string {
  return formatAsDayKey(dayjs.utc(dayKey).add(dayCount, "day"));
}
