import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";
import { HOUR_MS } from "@spindrift/domain";

import { createTestPhone, type TestPhone } from "../../../../test/phone";
import { openAccountDatabase } from "../../../db/accountDatabase";
import { listSessionAttempts } from "../../../repositories/attempts";
import { findRecordingSession, listRecordedPoints } from "../../../repositories/recording";
import { getRecorder } from "./getRecorder";

const SENSOR = { id: "chest-strap", name: "Chest strap" };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function startRecording(access: "always" | "whileUsing" | "denied" = "always") {
  const phone = createTestPhone();
  phone.controls.location.setAccess(access);
  phone.controls.location.store.setState({ playbackRate: 0 });
  const recorder = getRecorder(phone.services);
  await recorder.startSession(phone.userId, { sport: "kite", spotId: null, conditions: null });
  return {
    phone,
    recorder,
    session: recorder.state.getState().recording!.session,
    ...phone.controls,
  };
}

/** A new process, `elapsedMs` after the old one was terminated. It mounts no component. */
function relaunch(terminated: TestPhone, elapsedMs = 1000) {
  const phone = terminated.restart();
  phone.controls.clock.setTime(terminated.controls.clock.getTime() + elapsedMs);
  return { phone, recorder: getRecorder(phone.services), ...phone.controls };
}

async function readStored(phone: TestPhone, sessionId: string) {
  const database = await openAccountDatabase(phone.sqlite, phone.userId);
  return {
    runningSession: await findRecordingSession(database),
    points: await listRecordedPoints(database, sessionId),
    attempts: await listSessionAttempts(database, sessionId),
  };
}

describe("recording", () => {
  it("ends with the statistics that the live screen showed", async () => {
    const { recorder, location, clock } = await startRecording();
    await location.simulateRide(120);
    const { distanceM } = recorder.state.getState().recording!.getLiveReading(clock.getTime());

    expect(distanceM).toBeGreaterThan(800);
    expect(await recorder.endSession()).toMatchObject({
      distanceM,
      pointCount: 120,
      endedAt: clock.getTime(),
    });
  });

  it("stops tracking at the end", async () => {
    const { recorder, location } = await startRecording();
    await recorder.endSession();
    expect(location.store.getState().isTracking).toBe(false);
  });

  it("drops a cached fix from before the start", async () => {
    const { recorder, location, session } = await startRecording();
    const fix = { lon: -5.6, speed: null, accuracyM: 5 };
    await location.emitFixes([
      { ...fix, t: session.startedAt - 600_000, lat: 36.045 },
      { ...fix, t: session.startedAt + 1000, lat: 36 },
      { ...fix, t: session.startedAt + 2000, lat: 36.00009 },
    ]);
    const { distanceM, pointCount } = await recorder.endSession();
    expect([Math.round(distanceM), pointCount]).toEqual([10, 2]);
  });

  it("pins an attempt at the latest fix", async () => {
    const { phone, recorder, location, session } = await startRecording();
    await location.simulateRide(5);
    await recorder.logAttempt("kite-pop", "landed");
    const { points, attempts } = await readStored(phone, session.id);
    expect(attempts).toMatchObject([{ lat: points[4]!.lat, lon: points[4]!.lon }]);
  });

  it("logs an attempt without a pin when location is denied", async () => {
    const { phone, recorder, location, session } = await startRecording("denied");
    await location.simulateRide(5);
    await recorder.logAttempt("kite-pop", "landed");
    expect(await readStored(phone, session.id)).toMatchObject({
      points: [],
      attempts: [{ lat: null, lon: null }],
    });
  });

  it("tracks without the background permission", async () => {
    const { location } = await startRecording("whileUsing");
    expect(location.store.getState().isTracking).toBe(true);
  });

  async function failFirstWrite() {
    const recording = await startRecording();
    const database = await openAccountDatabase(recording.phone.sqlite, recording.phone.userId);
    jest.spyOn(database, "write").mockRejectedValueOnce(new Error("disk full"));
    await recording.location.simulateRide(1);
    return recording;
  }

  it("stores the points of a failed write with the next write", async () => {
    const { phone, location, session } = await failFirstWrite();
    await location.simulateRide(1);
    expect((await readStored(phone, session.id)).points).toHaveLength(2);
  });

  it("sets hasSaveFailed until a write succeeds", async () => {
    const { recorder, location } = await failFirstWrite();
    expect(recorder.sensors.state.getState().hasSaveFailed).toBe(true);

    await location.simulateRide(1);
    expect(recorder.sensors.state.getState().hasSaveFailed).toBe(false);
  });

  it("keeps an attempt inside the session when the clock is set back", async () => {
    const { phone, recorder, clock, session } = await startRecording();
    clock.advance(-HOUR_MS);
    await recorder.logAttempt("kite-pop", "bailed");
    expect((await readStored(phone, session.id)).attempts[0]?.at).toBe(session.startedAt);
  });

  async function recordPastTimeLimit() {
    const recording = await startRecording();
    await recording.location.simulateRide(10);
    recording.clock.advance(50 * HOUR_MS);
    await recording.location.simulateRide(1);
    return recording;
  }

  it("stops tracking after 24 hours", async () => {
    const { location } = await recordPastTimeLimit();
    expect(location.store.getState().isTracking).toBe(false);
  });

  it("ends a session of over 24 hours at its last activity", async () => {
    const { recorder, session } = await recordPastTimeLimit();
    expect((await recorder.endSession()).endedAt).toBe(session.startedAt + 10_000);
  });

  it("removes a discarded session", async () => {
    const { phone, recorder, location, session } = await startRecording();
    await location.simulateRide(3);
    await recorder.logAttempt("kite-pop", "landed");
    await recorder.discardSession();
    expect(await readStored(phone, session.id)).toEqual({
      runningSession: null,
      points: [],
      attempts: [],
    });
  });
});

describe("after the process is terminated", () => {
  it("restores the same session with its 3 fixes and its attempt", async () => {
    const first = await startRecording();
    await first.location.simulateRide(3);
    await first.recorder.logAttempt("kite-pop", "landed");

    const { phone, recorder } = relaunch(first.phone);
    await recorder.openAccount(phone.userId);

    const { points, attempts } = await readStored(phone, first.session.id);
    expect(recorder.state.getState()).toMatchObject({
      isInterrupted: true,
      recording: { session: first.session },
    });
    expect([points.length, attempts.length]).toEqual([3, 1]);
  });

  it("stores the fixes of a background launch", async () => {
    const first = await startRecording();
    await first.location.simulateRide(3);
    const { phone, location } = relaunch(first.phone);
    await location.simulateRide(4);
    expect((await readStored(phone, first.session.id)).points).toHaveLength(7);
  });

  it("does not extend a session with fixes from the next day", async () => {
    const first = await startRecording();
    await first.location.simulateRide(3);
    const { recorder, location } = relaunch(first.phone, 20 * HOUR_MS);
    await location.simulateRide(4);
    expect(await recorder.endSession()).toMatchObject({
      pointCount: 3,
      endedAt: first.session.startedAt + 3000,
    });
  });

  it("stops an orphaned task", async () => {
    const first = await startRecording();
    await first.recorder.endSession();
    await first.location.startTracking({ title: "", body: "" });
    const { location } = relaunch(first.phone);
    await location.simulateRide(1);
    expect(location.store.getState().isTracking).toBe(false);
  });
});

describe("accounts", () => {
  it("hides the session from another rider", async () => {
    const { recorder } = await startRecording();
    await recorder.openAccount("another-rider");
    expect(recorder.state.getState().recording).toBeNull();
  });

  it("stops tracking when another rider signs in", async () => {
    const { recorder, location } = await startRecording();
    await recorder.openAccount("another-rider");
    expect(location.store.getState().isTracking).toBe(false);
  });

  it("offers the session again when its rider returns", async () => {
    const { phone, recorder, session } = await startRecording();
    await recorder.releaseAccount(phone.userId);
    await recorder.openAccount(phone.userId);
    expect(recorder.state.getState()).toMatchObject({
      isInterrupted: true,
      recording: { session },
    });
  });
});

describe("heart rate", () => {
  async function startWithSensor(access?: "denied") {
    const started = await startRecording(access);
    started.heartRate.store.setState({ fixedBpm: 148 });
    await started.recorder.sensors.heartRate.setSensor(SENSOR);
    await jest.advanceTimersByTimeAsync(0);
    return { ...started, monitor: started.recorder.sensors.heartRate };
  }

  it.each([undefined, "denied" as const])("is recorded with location access %s", async (access) => {
    const { recorder, location } = await startWithSensor(access);
    await location.simulateRide(10);
    expect(await recorder.endSession()).toMatchObject({ avgHr: 148, pointCount: 10 });
  });

  it("reconnects after a dropout", async () => {
    const { monitor, heartRate } = await startWithSensor();
    heartRate.store.setState({ isInRange: false });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(monitor.state.getState()).toMatchObject({ isConnected: false, bpm: null });

    heartRate.store.setState({ isInRange: true });
    await jest.advanceTimersByTimeAsync(5000);
    expect(monitor.state.getState()).toMatchObject({ isConnected: true, bpm: 148 });
  });

  it("reconnects on a fix while timers are paused", async () => {
    const { monitor, heartRate, location } = await startWithSensor();
    heartRate.store.setState({ isInRange: false });
    heartRate.store.setState({ isInRange: true });
    await location.simulateRide(1);
    expect(monitor.state.getState().isConnected).toBe(true);
  });

  it("disconnects at the end", async () => {
    const { recorder, monitor } = await startWithSensor();
    await recorder.endSession();
    expect(monitor.state.getState().isConnected).toBe(false);
  });

  it("remembers the sensor after a relaunch", async () => {
    const { recorder } = relaunch((await startWithSensor()).phone);
    await jest.advanceTimersByTimeAsync(0);
    expect(recorder.sensors.heartRate.state.getState().sensor).toEqual(SENSOR);
  });
});
