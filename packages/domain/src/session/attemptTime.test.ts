import { expect, it } from "vitest";

import { resolveAttemptTime } from "./attemptTime";

const session = {
  startedAt: Date.parse("2025-08-24T23:30:40Z"),
  endedAt: Date.parse("2025-08-25T00:45:10Z"),
};

it.each([
  ["a time inside the session", "2025-08-24T23:50:00Z", "2025-08-24T23:50:00Z"],
  ["a time after midnight", "2025-08-24T00:15:00Z", "2025-08-25T00:15:00Z"],
  ["a time before midnight", "2025-08-25T23:50:00Z", "2025-08-24T23:50:00Z"],
  ["the first minute", "2025-08-24T23:30:00Z", "2025-08-24T23:30:40Z"],
  ["the last minute", "2025-08-25T00:45:30Z", "2025-08-25T00:45:10Z"],
])("resolves %s", (_name, picked, expected) => {
  expect(resolveAttemptTime(session, Date.parse(picked))).toBe(Date.parse(expected));
});

it("returns null for a time outside the session", () => {
  expect(resolveAttemptTime(session, Date.parse("2025-08-24T23:29:00Z"))).toBeNull();
});
