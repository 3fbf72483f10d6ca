import { beforeEach, expect, it, jest } from "@jest/globals";

import { GestureRecognizer } from "./GestureRecognizer";

beforeEach(() => void jest.useFakeTimers());

function createRecognizer(acceptsDoubleClick = true) {
  const gestures = [];
  const recognizer = new GestureRecognizer({
    onGesture: (gesture) => gestures.push(gesture),
    acceptsDoubleClick: () => acceptsDoubleClick,
  });
  return { gestures, recognizer };
}

/** `durationsMs` alternates key down and key up. */
function recognize(durationsMs, acceptsDoubleClick = true) {
  const { gestures, recognizer } = createRecognizer(acceptsDoubleClick);
  durationsMs.forEach((durationMs, index) => {
    recognizer.handleEvent({ type: index % 2 === 0 ? "keyDown" : "keyUp", key: "primary" });
    jest.advanceTimersByTime(durationMs);
  });
  return gestures;
}

it.each([
  ["one short press", [80, 1_000], ["click"]],
  ["two quick presses", [80, 200, 80, 1_000], ["doubleClick"]],
  ["two slow presses", [80, 500, 80, 1_000], ["click", "click"]],
  ["a long press", [3_000, 1_000], ["hold"]],
  ["a quick press whose second one lingers", [80, 200, 900, 1_000], ["doubleClick"]],
  ["a click right after a hold", [700, 100, 80, 1_000], ["hold", "click"]],
])("recognizes %s", (_name, durationsMs, expected) => {
  expect(recognize(durationsMs)).toEqual(expected);
});

it("reports quick clicks at once where a double click has no meaning", () => {
  expect(recognize([80, 100, 80, 0], false)).toEqual(["click", "click"]);
});

it("ignores a release without a press", () => {
  const { gestures, recognizer } = createRecognizer();
  recognizer.handleEvent({ type: "keyUp", key: "primary" });
  jest.runAllTimers();
  expect(gestures).toEqual([]);
});

it.each([
  ["sums a crown's fractions", [0.4, 0.4, 0.4], ["rotateDown"]],
  ["takes one step for a flick", [-7], ["rotateUp"]],
  ["ignores jitter around a position", [0.6, -0.6, 0.6, -0.6], []],
])("%s", (_name, deltas, expected) => {
  const { gestures, recognizer } = createRecognizer();
  for (const delta of deltas) recognizer.handleEvent({ type: "rotate", delta });
  expect(gestures).toEqual(expected);
});
