import { describe, expect, it } from "vitest";

import { AWARDS, computeTestAnalytics, TALLIES, TODAY } from "../../test/analytics";
import { createTally } from "../../test/history";
import { addDays } from "../format/localTime";

describe("the next level", () => {
  it("is dated at the pace since the first session", () => {
    // 57 points remain, and 8 sessions in 48 days earned 5.5.
    expect(computeTestAnalytics().levelForecast).toEqual({
      status: "ready",
      dayCount: 48,
      sessionCount: 8,
      points: 5.5,
      dayKey: "2027-10-28",
      remainingSessionCount: 83,
    });
  });

  it.each([
    ["tooFewSessions", { tallies: TALLIES.slice(0, 3) }],
    ["tooFewDays", { tallies: [1, 2, 3, 4].map((age) => createTally(addDays(TODAY, -age))) }],
    ["noPoints", { awards: [] }],
    ["tooFar", { awards: AWARDS.slice(2) }],
  ])("is withheld as %s", (status, overrides) => {
    expect(computeTestAnalytics(overrides).levelForecast.status).toBe(status);
  });
});
