import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { getBatteryLevelAsync } from "expo-battery";
import * as Location from "expo-location";
import { Storage } from "expo-sqlite/kv-store";
import { defineTask } from "expo-task-manager";
import { AppState, Vibration } from "react-native";

import { wearModule } from "../../modules/spindrift-wear";
import { createNativeServices } from "./createNativeServices";
import { deviceService } from "./device";
import { createInputService } from "./input";
import { peripheralService } from "./peripheral";
import { sensorService } from "./sensors";

jest.mock("../../modules/spindrift-wear", () => {
  const emitter = new (require("node:events"))();
  return {
    wearModule: {
      emit: (name, event) => emitter.emit(name, event),
      addListener: (name, listener) => {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
      disconnect: jest.fn(),
      hasKey: () => false,
      requestHeartRatePermission: async () => ({ granted: true }),
      sendFrame: jest.fn(),
      startHeartRate: jest.fn(),
      startServer: jest.fn(),
      stopServer: jest.fn(),
    },
  };
});
jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock("expo-sqlite/kv-store", () => ({ Storage: { setItemSync: jest.fn() } }));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  enableNetworkProviderAsync: jest.fn(() => Promise.reject(new Error("Declined."))),
  hasServicesEnabledAsync: jest.fn(async () => false),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock("react-native/Libraries/PermissionsAndroid/PermissionsAndroid", () => ({
  default: { PERMISSIONS: {}, request: async () => "denied", requestMultiple: async () => ({}) },
}));

const [[, runLocationTask]] = defineTask.mock.calls;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove: () => {} });
});

describe("input", () => {
  it.each([
    ["onKey", { keyCode: 4, isDown: true }, { type: "keyDown", key: "primary" }],
    ["onKey", { keyCode: 266, isDown: false }, { type: "keyUp", key: "secondary" }],
    ["onRotate", { scroll: -1 }, { type: "rotate", delta: 1 }],
  ])("maps %s %j", (name, event, expected) => {
    const listener = jest.fn();
    const unsubscribe = createInputService().subscribe(listener);
    wearModule.emit(name, event);
    unsubscribe();
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe("peripheral", () => {
  function startPeripheral() {
    const connections = [];
    const stop = peripheralService.start({
      onStateChange: () => {},
      onConnection: (transport) => {
        const connection = { transport, onFrame: jest.fn(), onClose: jest.fn(transport.close) };
        transport.listen(connection);
        connections.push(connection);
      },
    });
    return { connections, stop };
  }
  const emitFrame = (address, mtu = 23) =>
    wearModule.emit("onFrame", { address, frame: Uint8Array.of(1), mtu });

  it("opens one connection per phone, and follows its MTU", () => {
    const { connections, stop } = startPeripheral();
    emitFrame("A");
    emitFrame("A", 185);
    emitFrame("B");
    stop();
    expect(connections.map(({ transport }) => transport.getMtu())).toEqual([185, 23]);
    expect(connections[0].onFrame).toHaveBeenCalledTimes(2);
  });

  it("opens a new connection after a disconnection", () => {
    const { connections, stop } = startPeripheral();
    emitFrame("A");
    wearModule.emit("onDisconnect", { address: "A" });
    expect(connections[0].onClose).toHaveBeenCalled();
    emitFrame("A");
    stop();
    expect(connections).toHaveLength(2);
  });

  it("does not disconnect a phone whose disconnection Android has reported", () => {
    const { stop } = startPeripheral();
    emitFrame("A");
    wearModule.emit("onDisconnect", { address: "A" });
    stop();
    expect(wearModule.disconnect).not.toHaveBeenCalled();
  });
});

describe("sensors", () => {
  it("asks for a fix every second at any distance, in a foreground service", async () => {
    await sensorService.start({});
    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      timeInterval: 1000,
      distanceInterval: 0,
      foregroundService: expect.anything(),
    });
  });

  it("delivers the background task's fixes", async () => {
    const onFixes = jest.fn();
    await sensorService.start({ onFixes });
    const coords = { latitude: 36, longitude: -5.6, speed: 8, accuracy: 4 };
    await runLocationTask({ data: { locations: [{ timestamp: 1000.4, coords }] } });
    expect(onFixes).toHaveBeenCalledWith([{ t: 1000, lat: 36, lon: -5.6, speed: 8, accuracyM: 4 }]);
  });

  it("starts heart rate without the location permission", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await sensorService.start({});
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(wearModule.startHeartRate).toHaveBeenCalled();
  });

  it("treats an approximate location grant as missing", async () => {
    const grant = { granted: true, android: { accuracy: "coarse" } };
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(grant);
    expect((await sensorService.requestPermissions()).hasLocation).toBe(false);
  });

  it.each([true, false])("has location %s after the prompt to switch it on", async (isEnabled) => {
    const grant = { granted: true, android: { accuracy: "fine" } };
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(grant);
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(isEnabled);
    expect((await sensorService.requestPermissions()).hasLocation).toBe(isEnabled);
  });
});

describe("device", () => {
  it.each([
    [0.816, [[82]]],
    [-1, []],
  ])("reports the battery level %d as the calls %j", async (level, expected) => {
    getBatteryLevelAsync.mockResolvedValue(level);
    const listener = jest.fn();
    const unsubscribe = deviceService.subscribeToBattery(listener);
    await new Promise(setImmediate);
    unsubscribe();
    expect(listener.mock.calls).toEqual(expected);
  });

  it("vibrates a pattern once", () => {
    const vibrate = jest.spyOn(Vibration, "vibrate").mockReturnValue(undefined);
    deviceService.vibrate([0, 90]);
    expect(vibrate.mock.calls).toEqual([[[0, 90]]]);
  });
});

it("passes a failed SQLite write to its caller", () => {
  Storage.setItemSync.mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
  expect(() => createNativeServices().storage.setItem("key", "value")).toThrow("disk is full");
});

it("creates a UUIDv7 from expo-crypto's random bytes", () => {
  expect(createNativeServices().createId()).toMatch(/^\w{8}-\w{4}-7\w{3}-\w{4}-\w{2}(07){5}$/);
});
