import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addDays,
  formatDayKey,
  formatLocalTime,
  getDeviceTimeZone,
  getLocalDayKey,
  getLocalHour,
  getLocalMonthKey,
  getLocalWeekKey,
} from "./localTime";

const BRISBANE = "Australia/Brisbane";
const MONDAY_IN_BRISBANE = Date.parse("2025-08-24T21:00Z");

const time = fc.integer({ min: Date.parse("2000-01-01"), max: Date.parse("2040-01-01") });
const timeZone = fc.constantFrom(BRISBANE, "Pacific/Honolulu", "Asia/Kathmandu", "Europe/Madrid");

describe("local time", () => {
  it("uses the local day, not the UTC day", () => {
    expect(formatLocalTime(MONDAY_IN_BRISBANE, BRISBANE, "dddd D MMMM")).toBe("Monday 25 August");
  });

  it("uses the device's time zone for one that it does not know", () => {
    expect(formatLocalTime(MONDAY_IN_BRISBANE, "Europe/Not_Yet_Named")).toBe(
      formatLocalTime(MONDAY_IN_BRISBANE, getDeviceTimeZone()),
    );
  });

  it("starts the week on the local Monday", () => {
    expect(getLocalWeekKey(MONDAY_IN_BRISBANE, BRISBANE)).toBe("2025-08-25");
  });

  it("ends the week on the local Sunday", () => {
    expect(getLocalWeekKey(MONDAY_IN_BRISBANE, "UTC")).toBe("2025-08-18");
  });

  it("uses the local month", () => {
    expect(getLocalMonthKey(Date.parse("2026-01-01T05:00Z"), "Pacific/Honolulu")).toBe("2025-12");
  });

  it("writes the hour after midnight as 00", () => {
    expect(formatLocalTime(Date.parse("2025-08-24T14:05Z"), BRISBANE)).toBe("00:05");
  });

  it("follows a daylight saving change", () => {
    const times = ["2025-03-30T00:30Z", "2025-03-30T01:30Z"].map(Date.parse);
    expect(times.map((time) => getLocalHour(time, "Europe/Madrid"))).toEqual([1, 3]);
  });

  it("adds days across a leap day", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  });

  it("formats a month key", () => {
    expect(formatDayKey("2025-08", "MMMM YYYY")).toBe("August 2025");
  });

  it("agrees with the engine's calendar date", () => {
    fc.assert(
      fc.property(time, timeZone, (time, timeZone) => {
        const expected = new Date(time).toLocaleDateString("sv-SE", { timeZone });
        expect(getLocalDayKey(time, timeZone)).toBe(expected);
      }),
    );
  });
});
