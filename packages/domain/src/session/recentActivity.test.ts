import { expect, it } from "vitest";

import { HOUR_MS } from "../time";
import {
  type ActivitySession,
  getRecentActivityCutoff,
  summarizeRecentActivity,
} from "./recentActivity";

const TODAY_KEY = "2025-08-28";

function buildSession(start: string, overrides: Partial<ActivitySession> = {}): ActivitySession {
  const startedAt = Date.parse(start);
  const endedAt = startedAt + HOUR_MS;
  return { sport: "kite", startedAt, endedAt, timeZone: "UTC", distanceM: 1000, ...overrides };
}

it("totals the 28 days that end today", () => {
  const sessions = ["2025-07-31T23:59Z", "2025-08-01T00:00Z", "2025-08-28T12:00Z"].map((start) =>
    buildSession(start),
  );

  expect(summarizeRecentActivity(sessions, TODAY_KEY)).toMatchObject({
    firstDayKey: "2025-08-01",
    sessionCount: 2,
    durationMs: 2 * HOUR_MS,
    distanceM: 2000,
  });
});

it("gives a day the sport of its longest session", () => {
  const endedAt = Date.parse("2025-08-28T14:00Z");
  const sessions = [
    buildSession("2025-08-28T08:00Z"),
    buildSession("2025-08-28T12:00Z", { sport: "surf", endedAt }),
  ];

  const { days } = summarizeRecentActivity(sessions, TODAY_KEY);

  expect(days.at(-1)).toEqual({ durationMs: 3 * HOUR_MS, sport: "surf" });
});

it("counts a session on its own local day", () => {
  const session = buildSession("2025-07-31T21:00Z", { timeZone: "Australia/Brisbane" });
  expect(summarizeRecentActivity([session], TODAY_KEY).days[0]?.sport).toBe("kite");
});

it("counts a session today when its time zone is a day ahead", () => {
  const session = buildSession("2025-08-28T21:00Z", { timeZone: "Australia/Brisbane" });
  expect(summarizeRecentActivity([session], TODAY_KEY).days.at(-1)?.sport).toBe("kite");
});

it("sets the cutoff before the first day starts in UTC+14", () => {
  expect(getRecentActivityCutoff(TODAY_KEY)).toBeLessThan(Date.parse("2025-08-01T00:00+14:00"));
});
