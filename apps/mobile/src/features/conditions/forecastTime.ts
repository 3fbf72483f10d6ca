import {
  addDays,
  type ConditionsSnapshot,
  formatLocalTime,
  type GoWindow,
  getDeviceTimeZone,
  getLocalDayKey,
  MINUTE_MS,
} from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";

export type ForecastClock = { now: number; timeZone: string };

/** The spot's time zone, or the phone's when the feed names none that the phone knows. */
export function getForecastTimeZone(snapshot: ConditionsSnapshot | null): string {
  if (!snapshot?.timeZone) return getDeviceTimeZone();
  try {
    formatLocalTime(snapshot.fetchedAt, snapshot.timeZone);
    return snapshot.timeZone;
  } catch {
    // Intl throws a RangeError for a zone that is newer than the phone's time zone database.
    return getDeviceTimeZone();
  }
}

export function isPhoneClockDifferent({ now, timeZone }: ForecastClock): boolean {
  const template = "D HH:mm";
  return (
    formatLocalTime(now, timeZone, template) !== formatLocalTime(now, getDeviceTimeZone(), template)
  );
}

/** "15:00" on the current day and "Mon 15:00" on another. */
export function formatForecastTime(time: number, { now, timeZone }: ForecastClock): string {
  const isToday = getLocalDayKey(time, timeZone) === getLocalDayKey(now, timeZone);
  return formatLocalTime(time, timeZone, isToday ? "HH:mm" : "ddd HH:mm");
}

/** "today 14:00–17:00", "tomorrow 09:00–13:00" or "Tuesday 09:00–13:00". */
export function formatWindow({ startsAt, endsAt }: GoWindow, clock: ForecastClock): string {
  const { now, timeZone } = clock;
  const today = getLocalDayKey(now, timeZone);
  const dayNames = {
    [today]: i18n.t("conditions:day.today"),
    [addDays(today, 1)]: i18n.t("conditions:day.tomorrow"),
  };
  const day =
    dayNames[getLocalDayKey(startsAt, timeZone)] ?? formatLocalTime(startsAt, timeZone, "dddd");
  // U+2060 WORD JOINER prevents a line break inside the time range.
  return `${day} ${formatLocalTime(startsAt, timeZone)}–\u2060${formatLocalTime(endsAt, timeZone)}`;
}

/** "Updated 12 min ago". */
export function formatSnapshotAge({ fetchedAt }: ConditionsSnapshot, now: number): string {
  const minuteCount = Math.floor((now - fetchedAt) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t("conditions:age.now");
  if (hourCount < 1) return i18n.t("conditions:age.minutes", { count: minuteCount });
  if (hourCount < 48) return i18n.t("conditions:age.hours", { count: hourCount });
  return i18n.t("conditions:age.days", { count: Math.floor(hourCount / 24) });
}
