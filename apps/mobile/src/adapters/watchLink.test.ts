import { beforeEach, expect, it, jest } from "@jest/globals";
import { GATT_UUIDS, LinkError } from "@spindrift/watch-protocol";
// biome-ignore lint/correctness/useReactNativePlatformComponents: the test selects the platform.
import { PermissionsAndroid, Platform } from "react-native";

import { getBleManager } from "./bluetooth";
import { watchLinkService } from "./watchLink";

jest.mock("react-native-ble-plx", () => ({
  State: {},
  BleManager: class {
    cancelDeviceConnection = jest.fn(async () => ({}));
    characteristicsForDevice = jest.fn(async () => []);
    connectToDevice = jest.fn(async () => ({ mtu: 23 }));
    discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => ({}));
    monitorCharacteristicForDevice = jest.fn(() => ({ remove: jest.fn() }));
    onDeviceDisconnected = jest.fn(() => ({ remove: jest.fn() }));
    requestMTUForDevice = jest.fn(async () => ({ mtu: 185 }));
    writeCharacteristicWithResponseForDevice = jest.fn(async () => ({}));
  },
}));

const manager = getBleManager();

beforeEach(() => void jest.clearAllMocks());

async function connect() {
  const lifetime = new AbortController();
  const options = { signal: lifetime.signal, isBackground: true };
  const transport = await watchLinkService.connect("watch", options);
  const listener = { onFrame: jest.fn(), onClose: jest.fn() };
  transport.listen(listener);
  const notify = manager.monitorCharacteristicForDevice.mock.calls[0][3];
  return { transport, listener, lifetime, notify };
}

it("uses the MTU that was negotiated after connecting", async () => {
  expect((await connect()).transport.getMtu()).toBe(185);
});

it("writes a frame as base64", async () => {
  await (await connect()).transport.send(Uint8Array.of(0, 255, 128));

  expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
    "watch",
    GATT_UUIDS.service,
    GATT_UUIDS.phoneToWatch,
    "AP+A",
  );
});

it("decodes a notification", async () => {
  const { listener, notify } = await connect();
  notify(null, { value: "AP+A" });
  expect(listener.onFrame).toHaveBeenCalledWith(Uint8Array.of(0, 255, 128));
});

it("reports a failed subscription as a closed connection", async () => {
  const { listener, notify } = await connect();
  notify(new Error("Insufficient authentication."), null);
  expect(listener.onClose).toHaveBeenCalled();
});

it("cancels the connection once, however often it is closed", async () => {
  const { transport, lifetime } = await connect();
  lifetime.abort();
  transport.close();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
});

it("disconnects when discovery fails", async () => {
  manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(new Error("133"));

  await expect(connect()).rejects.toThrow(LinkError);

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith("watch");
});

it("fails to connect while the watch app's service is missing", async () => {
  manager.characteristicsForDevice.mockRejectedValueOnce(new Error("Service not found."));

  await expect(connect()).rejects.toThrow(LinkError);
});

it("reports a permission that Android has revoked", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);

  expect(await watchLinkService.getState()).toBe("unauthorized");
});
