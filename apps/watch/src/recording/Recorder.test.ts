import { beforeEach, expect, it, jest } from "@jest/globals";
import { HOUR_MS } from "@spindrift/domain";

import { launchRide, restartWatch } from "../../test/testWatch";

beforeEach(() => void jest.useFakeTimers());

function readTrack(watch) {
  return watch.controller.data.sessions.readTrack(watch.getSessions()[0].id);
}

function readFixes(watch) {
  return readTrack(watch).filter(({ lat }) => lat !== null);
}

it("stores position, speed and heart rate, and pins an attempt", async () => {
  const watch = await launchRide();
  watch.sensors.simulateRide(45);
  await watch.click();

  const lastFix = readFixes(watch).at(-1);
  expect(readFixes(watch)).toHaveLength(45);
  expect(lastFix).toMatchObject({ speed: expect.any(Number), hr: expect.any(Number) });
  expect(watch.getSessions()[0].attempts[0].lat).toBeCloseTo(lastFix.lat, 5);
});

it("continues the same session after a restart, with nothing missing", async () => {
  const watch = await launchRide();
  watch.sensors.simulateRide(23);
  await watch.click();
  const { distanceM } = watch.controller.recorder.getLiveValues(0);

  const restarted = restartWatch(watch, 10_000);
  expect(restarted.controller.recorder.getLiveValues(0).distanceM).toBe(distanceM);
  restarted.sensors.simulateRide(5);

  expect(restarted.getSessions()).toEqual(watch.getSessions());
  expect(readFixes(restarted)).toHaveLength(28);
});

it("ends a long-interrupted session at its last point", async () => {
  const watch = await launchRide();
  watch.sensors.simulateRide(30);

  const restarted = restartWatch(watch, HOUR_MS);
  await restarted.choose("End and save");

  expect(restarted.getScreen().summary.durationMs).toBe(30_000);
});

it("resumes a long-interrupted session on request", async () => {
  const restarted = restartWatch(await launchRide(), HOUR_MS);
  await restarted.choose("Resume");
  restarted.sensors.simulateRide(3);
  expect(readFixes(restarted)).toHaveLength(3);
});

it("drops a cached fix and a repeated one", async () => {
  const watch = await launchRide();
  const fix = { t: watch.clock.getTime() + 1_000, lat: 36, lon: -5.6, speed: 1, accuracyM: 4 };
  watch.sensors.getListener().onFixes([{ ...fix, t: fix.t - 600_000 }, fix, fix]);
  expect(readTrack(watch)).toEqual([{ ...fix, hr: null }]);
});

it("keeps recording after a fix with a time far in the future", async () => {
  const watch = await launchRide();
  const t = watch.clock.getTime() + 1_000 * HOUR_MS;
  watch.sensors.getListener().onFixes([{ t, lat: 36, lon: -5.6, speed: 1, accuracyM: 4 }]);
  watch.sensors.simulateRide(3);
  expect(readFixes(watch)).toHaveLength(3);
});

it("records heart rate without a position", async () => {
  const watch = await launchRide();
  watch.sensors.store.setState({ accuracyM: null });
  watch.sensors.simulateRide(10);
  await watch.endSession();
  expect(watch.getScreen().summary).toMatchObject({ distanceM: 0, avgHr: expect.any(Number) });
});

it("writes the points of a failed write with the next one", async () => {
  const watch = await launchRide();
  watch.device.setState({ isStorageFull: true });
  watch.sensors.simulateRide(30);
  watch.device.setState({ isStorageFull: false });
  watch.sensors.simulateRide(1);
  expect(readFixes(watch)).toHaveLength(31);
});

it("tells the rider when an attempt was not saved", async () => {
  const watch = await launchRide();
  watch.device.setState({ isStorageFull: true });
  await watch.click();
  expect(watch.getScreen().notices).toEqual([{ type: "saveFailed" }]);
});

it("ends a session that passes 48 hours at its last point", async () => {
  const watch = await launchRide();
  watch.sensors.simulateRide(10);
  watch.clock.advance(48 * HOUR_MS);
  watch.sensors.simulateRide(1);

  const [{ startedAt, endedAt }] = watch.getSessions();
  expect(endedAt - startedAt).toBe(10_000);
  expect(watch.getScreen().name).toBe("sync");
});

it("keeps a session without sensors within 48 hours", async () => {
  const watch = await launchRide();
  watch.clock.advance(50 * HOUR_MS);
  await watch.click();
  await watch.endSession();

  const [{ startedAt, endedAt }] = watch.getSessions();
  expect(endedAt - startedAt).toBe(48 * HOUR_MS);
});

it("stores no time before the start when the clock is set back", async () => {
  const watch = await launchRide();
  watch.clock.advance(-2 * HOUR_MS);
  watch.sensors.simulateRide(5);
  await watch.click();

  const [{ startedAt, attempts }] = watch.getSessions();
  const times = [...readTrack(watch).map(({ t }) => t), attempts[0].at];
  expect(Math.min(...times)).toBe(startedAt);
});

it("stops the sensors at the end", async () => {
  const watch = await launchRide();
  await watch.endSession();
  expect(watch.sensors.getListener()).toBeNull();
});
