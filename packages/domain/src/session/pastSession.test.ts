import { expect, it } from "vitest";

import { createPastAttempts, findPastSessionError } from "./pastSession";

const startedAt = Date.parse("2025-08-24T12:00Z");
const endedAt = startedAt + 4000;
const session = { startedAt, endedAt, tallies: [{ trickId: "roll", landed: 1, bailed: 2 }] };

it("spreads the attempts over the session, bails first", () => {
  expect(createPastAttempts("session", session, () => "id")).toMatchObject([
    { result: "bailed", at: startedAt + 1000 },
    { result: "bailed", at: startedAt + 2000 },
    { result: "landed", at: startedAt + 3000 },
  ]);
});

it.each([
  [null, { tallies: [{ trickId: "roll", landed: 1000, bailed: 1000 }] }],
  ["tooManyAttempts", { tallies: [{ trickId: "roll", landed: 1000, bailed: 1001 }] }],
  ["endsInFuture", { endedAt: endedAt + 1 }],
  ["startsTooEarly", { startedAt: Date.parse("1999-12-31") }],
])("finds the error %s", (expected, overrides) => {
  expect(findPastSessionError({ ...session, ...overrides }, endedAt)).toBe(expected);
});
