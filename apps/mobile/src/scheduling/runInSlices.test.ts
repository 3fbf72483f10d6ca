import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import type { Computation } from "@spindrift/domain";

import { runInSlices } from "./runInSlices";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function* simulateWork(durationMs: number): Computation<string> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
    jest.advanceTimersByTime(1);
    yield;
  }
  return "result";
}

it("completes short work without waiting for a timer", async () => {
  expect(await runInSlices(simulateWork(5))).toBe("result");
});

it("releases the thread after 8 ms", () => {
  const startedAt = Date.now();

  void runInSlices(simulateWork(100));

  expect(Date.now() - startedAt).toBe(8);
});

it("resumes long work until it has a result", async () => {
  const result = runInSlices(simulateWork(100));

  await jest.runAllTimersAsync();

  expect(await result).toBe("result");
});
