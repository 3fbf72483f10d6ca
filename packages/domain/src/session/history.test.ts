import { expect, it } from "vitest";

import { formatSessionDuration, groupSessionsByMonth } from "./history";

it("groups by each session's own month, with one group for each month", () => {
  const honolulu = { startedAt: Date.parse("2025-09-01T02:00Z"), timeZone: "Pacific/Honolulu" };
  const brisbane = { startedAt: Date.parse("2025-08-31T21:00Z"), timeZone: "Australia/Brisbane" };
  const madrid = { startedAt: Date.parse("2025-08-10T12:00Z"), timeZone: "Europe/Madrid" };

  expect(groupSessionsByMonth([honolulu, brisbane, madrid])).toEqual([
    { monthKey: "2025-09", sessions: [brisbane] },
    { monthKey: "2025-08", sessions: [honolulu, madrid] },
  ]);
});

it.each([
  [45_000, "45", "s"],
  [3_599_999, "59", "min"],
  [3_900_000, "1:05", "h"],
])("formats %d ms as %s %s", (durationMs, value, unit) => {
  expect(formatSessionDuration(durationMs)).toEqual({ value, unit });
});
