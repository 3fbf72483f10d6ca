import { expect, it } from "vitest";

import { RATED_TALLIES } from "../../test/history";
import { createSnapshot, NOON, repeatHour, TARIFA } from "../../test/snapshots";
import { HOUR_MS } from "../time";
import { findBestWindows } from "./bestWindows";
import { createHistory } from "./history";

const HISTORY = createHistory(RATED_TALLIES, [], () => undefined);

function createForecast(id, windsKt, startTime = NOON) {
  const snapshot = createSnapshot(
    windsKt.map((windKt) => ({ windKt })),
    startTime,
  );
  return { spot: { id, ...TARIFA, sportRanges: [] }, snapshot };
}

function listWindows(forecasts, overrides = {}) {
  return findBestWindows({
    history: HISTORY,
    forecasts,
    sports: ["kite"],
    now: NOON,
    ...overrides,
  }).map(({ spot, startsAt, endsAt, isBestWind, windGroup }) => ({
    spotId: spot.id,
    hours: [(startsAt - NOON) / HOUR_MS, (endsAt - NOON) / HOUR_MS],
    isBestWind,
    rate: windGroup?.rate ?? null,
  }));
}

const STEADY = createForecast("steady", [17, 17, 17, 17, 17, 17]);
const TOMORROW = createForecast("tomorrow", [17, 17, 17, 17, 17, 17], NOON + 24 * HOUR_MS);
const BUILDING = createForecast("building", [17, 17, 21, 22, 21, 17]);

it("ranks the hours of the rider's best wind above a longer window", () => {
  expect(listWindows([TOMORROW, BUILDING])).toEqual([
    { spotId: "building", hours: [2, 5], isBestWind: true, rate: 0.8 },
    { spotId: "tomorrow", hours: [24, 30], isBestWind: false, rate: null },
  ]);
});

it("keeps only the best of overlapping windows at neighbouring spots", () => {
  expect(listWindows([STEADY, BUILDING])).toMatchObject([{ spotId: "building" }]);
});

it("keeps overlapping windows at distant spots", () => {
  const distant = { ...STEADY, spot: { ...STEADY.spot, lat: 38.7 } };
  expect(listWindows([distant, BUILDING])).toHaveLength(2);
});

it("prefers the spot where the rider lands most among equal windows", () => {
  const forecasts = ["reef", "bay"].map((id) => createForecast(id, [21, 21]));
  expect(listWindows(forecasts)).toMatchObject([{ spotId: "bay" }]);
});

it("does not narrow a window to a single hour", () => {
  expect(listWindows([createForecast("brief", [17, 21, 17])])).toMatchObject([
    { hours: [0, 3], isBestWind: false },
  ]);
});

it("ranks by length without a best wind", () => {
  const forecasts = [createForecast("short", [21, 21]), TOMORROW];
  expect(listWindows(forecasts, { history: [] }).map(({ spotId }) => spotId)).toEqual([
    "tomorrow",
    "short",
  ]);
});

it("finds no window in a stale forecast", () => {
  const forecast = { ...STEADY, snapshot: createSnapshot(repeatHour(48)) };
  expect(listWindows([forecast], { now: NOON + 7 * HOUR_MS })).toEqual([]);
});

it("lists wake windows only when wake is the only sport", () => {
  const forecasts = [createForecast("calm", [2, 2, 2])];
  expect(listWindows(forecasts, { sports: ["kite", "wake"] })).toEqual([]);
  expect(listWindows(forecasts, { sports: ["wake"] })).toMatchObject([{ hours: [0, 3] }]);
});
