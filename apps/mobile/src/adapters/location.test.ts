import { afterEach, describe, expect, it, jest } from "@jest/globals";
import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

import type { LocationFix } from "../services/location";
import { locationService } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0]!;

function createLocation(coords = {}) {
  return {
    timestamp: 1000.4,
    coords: { latitude: 36, longitude: -5.6, speed: 8, accuracy: 4, ...coords },
  } as never;
}

async function deliver(body: object) {
  const received: LocationFix[] = [];
  locationService.setFixHandler(async (fixes) => void received.push(...fixes));
  await runTask({ error: null, ...body } as never);
  return received;
}

afterEach(() => void jest.useRealTimers());

describe("tracking", () => {
  it("starts the task that the module defined, at 1 Hz and without pauses", async () => {
    await locationService.startTracking({ title: "Title", body: "Body" });
    expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: 6,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "Title", notificationBody: "Body" },
      }),
    );
  });

  it.each([
    [{}, { t: 1000, lat: 36, lon: -5.6, speed: 8, accuracyM: 4 }],
    [{ speed: -1 }, { speed: null }],
    [{ accuracy: -1 }, { lat: null, lon: null, accuracyM: null }],
  ])("converts the coordinates %j", async (coords, expected) => {
    expect(await deliver({ data: { locations: [createLocation(coords)] } })).toMatchObject([
      expected,
    ]);
  });

  it("delivers nothing for a task error", async () => {
    expect(await deliver({ data: null, error: { code: 0, message: "unknown location" } })).toEqual(
      [],
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("when the task is registered is %s, stops it %i times", async (isRegistered, expected) => {
    native.stopLocationUpdatesAsync.mockClear();
    jest.mocked(isTaskRegisteredAsync).mockResolvedValue(isRegistered);
    await locationService.stopTracking();
    expect(native.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expected);
  });
});

describe("getPermission", () => {
  it.each([
    [{ granted: false, canAskAgain: true }, { foreground: "undetermined" }],
    [{ granted: false, canAskAgain: false }, { foreground: "denied" }],
    [
      { granted: true, ios: { accuracy: "full" } },
      { foreground: "granted", isPrecise: true },
    ],
    [{ granted: true, ios: { accuracy: "reduced" } }, { isPrecise: false }],
    [{ granted: true, android: { accuracy: "coarse" } }, { isPrecise: false }],
  ])("maps %j", async (response, expected) => {
    native.getForegroundPermissionsAsync.mockResolvedValue(response as never);
    native.getBackgroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    } as never);
    expect(await locationService.getPermission()).toMatchObject({
      ...expected,
      background: "denied",
    });
  });
});

describe("getCurrentPosition", () => {
  it("uses a recent cached position", async () => {
    native.getLastKnownPositionAsync.mockResolvedValue(createLocation());
    expect(await locationService.getCurrentPosition()).toEqual({ lat: 36, lon: -5.6 });
  });

  it("is null without permission", async () => {
    native.getLastKnownPositionAsync.mockRejectedValue(new Error("Not authorized"));
    expect(await locationService.getCurrentPosition()).toBeNull();
  });

  it("is null when no fix arrives before the timeout", async () => {
    jest.useFakeTimers();
    native.getLastKnownPositionAsync.mockResolvedValue(null);
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const position = locationService.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await position).toBeNull();
  });
});

it("removes a watch that is unsubscribed before it has started", async () => {
  const remove = jest.fn();
  native.watchPositionAsync.mockResolvedValue({ remove });
  locationService.watchPosition(() => undefined)();
  await new Promise((resolve) => setTimeout(resolve));
  expect(remove).toHaveBeenCalled();
});
