import { describe, expect, it } from "vitest";

import { computeTestAnalytics, TODAY } from "../../test/analytics";
import { createTally } from "../../test/history";
import { addDays } from "../format/localTime";
import { HOUR_MS } from "../time";

describe("the calendar", () => {
  const computeCalendar = (dayKeys) =>
    computeTestAnalytics({
      period: "quarter",
      tallies: dayKeys.map((dayKey) => createTally(dayKey)),
    }).calendar;

  it("counts two sessions of one day as one riding day", () => {
    const { ridingDayCount, weeks } = computeCalendar(["2026-06-16", "2026-06-16"]);
    expect([ridingDayCount, weeks.at(-1).durationsMs[1]]).toEqual([1, 2 * HOUR_MS]);
  });

  it("keeps the streak while the current week has no session", () => {
    expect(computeCalendar(["2026-06-07", "2026-06-08"]).currentStreakWeekCount).toBe(2);
  });

  it("counts a streak that began before the period", () => {
    const dayKeys = Array.from({ length: 20 }, (_, age) => addDays(TODAY, -7 * age));
    expect(computeCalendar(dayKeys)).toMatchObject({
      ridingDayCount: 12,
      currentStreakWeekCount: 20,
      longestStreakWeekCount: 20,
    });
  });

  it("ends the streak after a whole week without a session", () => {
    expect(computeCalendar(["2026-05-25", "2026-06-01"])).toMatchObject({
      currentStreakWeekCount: 0,
      longestStreakWeekCount: 2,
    });
  });
});
