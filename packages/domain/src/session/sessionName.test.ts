import { expect, it } from "vitest";

import { getDayPeriod, sessionNameSchema } from "./sessionName";

it("collapses whitespace and control characters", () => {
  expect(sessionNameSchema.parse("  Sunday\n\u0000 poniente ")).toBe("Sunday poniente");
});

it("limits a name to 60 code points", () => {
  expect(sessionNameSchema.safeParse("🌊".repeat(60)).success).toBe(true);
  expect(sessionNameSchema.safeParse("a".repeat(61)).success).toBe(false);
});

it.each([
  [3, "night"],
  [4, "morning"],
  [12, "afternoon"],
  [17, "evening"],
  [22, "night"],
])("puts hour %d in the %s", (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});
