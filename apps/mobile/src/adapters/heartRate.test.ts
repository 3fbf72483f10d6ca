import { beforeEach, describe, expect, it, jest } from "@jest/globals";
// biome-ignore lint/correctness/useReactNativePlatformComponents: the test runs on both platforms.
import { PermissionsAndroid, Platform } from "react-native";

import { heartRateService } from "./heartRate";

type Listener = (error: Error | null, value: object | null) => void;

function createManager(states = ["Unknown", "PoweredOn"]) {
  const subscription = { remove: jest.fn() };
  return {
    onStateChange: (listener: (state: string) => void) => {
      for (const state of states) void Promise.resolve().then(() => listener(state));
      return subscription;
    },
    startDeviceScan: jest.fn(
      async (_uuids: string[], _options: object, _listener: Listener) => undefined,
    ),
    stopDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => undefined),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => undefined),
    cancelDeviceConnection: jest.fn(async () => undefined),
    onDeviceDisconnected: jest.fn((_id: string, _listener: Listener) => subscription),
    monitorCharacteristicForDevice: jest.fn(
      (_id: string, _service: string, _uuid: string, _listener: Listener) => subscription,
    ),
  };
}

const mockManager = createManager();
jest.mock("react-native-ble-plx", () => ({
  BleManager: jest.fn(() => mockManager),
  State: {
    PoweredOn: "PoweredOn",
    PoweredOff: "PoweredOff",
    Unauthorized: "Unauthorized",
    Unsupported: "Unsupported",
  },
}));

beforeEach(() => {
  Object.assign(mockManager, createManager());
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
});

async function connectSensor() {
  const listener = { onReading: jest.fn(), onDisconnect: jest.fn() };
  const connection = await heartRateService.connect("sensor", listener);
  const notify = mockManager.monitorCharacteristicForDevice.mock.calls[0]![3];
  return { ...listener, ...connection, notify };
}

describe("measurements", () => {
  it.each([
    ["8-bit value", [0x00, 148], [[148]]],
    ["16-bit value", [0x01, 0x04, 0x01], [[260]]],
    ["value with contact, energy and RR intervals", [0x1e, 96, 1, 0, 2, 3], [[96]]],
    ["value without skin contact", [0x04, 148], []],
    ["truncated 16-bit value", [0x01, 148], []],
    ["missing value", [], []],
  ])("parses a %s", async (_, bytes, expected) => {
    const { notify, onReading } = await connectSensor();
    notify(null, { value: Buffer.from(bytes).toString("base64") });
    expect(onReading.mock.calls).toEqual(expected);
  });
});

describe("connections", () => {
  it("reports a lost connection once", async () => {
    const { notify, onDisconnect } = await connectSensor();
    notify(new Error("Device was disconnected"), null);
    mockManager.onDeviceDisconnected.mock.calls[0]![1](null, null);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it("does not report a requested disconnection", async () => {
    const { notify, disconnect, onDisconnect } = await connectSensor();
    disconnect();
    notify(new Error("Operation was cancelled"), null);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it("cancels the connection when discovery fails", async () => {
    mockManager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      new Error("GATT error"),
    );
    await expect(connectSensor()).rejects.toThrow("GATT error");
    expect(mockManager.cancelDeviceConnection).toHaveBeenCalled();
  });

  it("refuses to connect while Bluetooth is off", async () => {
    Object.assign(mockManager, createManager(["PoweredOff"]));
    await expect(connectSensor()).rejects.toThrow("poweredOff");
  });
});

it("scans for the Heart Rate service", () => {
  const onSensor = jest.fn();
  heartRateService.scan(onSensor, jest.fn());
  const [uuids, , listener] = mockManager.startDeviceScan.mock.calls[0]!;
  listener(null, { id: "sensor", name: "Strap", localName: null });
  expect([uuids, onSensor.mock.calls]).toEqual([
    ["0000180d-0000-1000-8000-00805f9b34fb"],
    [[{ id: "sensor", name: "Strap" }]],
  ]);
});

it("needs the runtime permissions only on Android", async () => {
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({ scan: "denied" } as never);
  expect(await heartRateService.requestAccess()).toBe(
    Platform.OS === "android" ? "unauthorized" : "ready",
  );
});

it("refuses to connect after Android has revoked the permission", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);

  await expect(connectSensor()).rejects.toThrow("unauthorized");
});
