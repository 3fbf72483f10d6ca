// biome-ignore lint/correctness/useReactNativePlatformComponents: only called on Android.
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";

import type { BluetoothDevice, BluetoothState } from "../services/bluetooth";

const ANDROID_12_API_LEVEL = 31;

/** `Unknown` and `Resetting` are transient, and have no entry. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "poweredOff",
  [State.Unauthorized]: "unauthorized",
  [State.Unsupported]: "unsupported",
};

let manager: BleManager | null = null;

/** The app's one manager. It is created on first use, because creating it prompts on iOS. */
export function getBleManager(): BleManager {
  // The identifier lets iOS keep connections in the background. Their owners reconnect by id.
  manager ??= new BleManager({
    restoreStateIdentifier: "spindrift-central",
    restoreStateFunction: () => undefined,
  });
  return manager;
}

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

/** Android's adapter state ignores the permission, which the rider or the system can revoke. */
async function canConnect(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return true;
  return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Waits until the adapter has left its transient states. It shows no Android prompt. */
export async function getBluetoothState(): Promise<BluetoothState> {
  if (!(await canConnect())) return "unauthorized";
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((nativeState) => {
      const state = BLUETOOTH_STATES[nativeState];
      if (!state) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** Prompts for the Bluetooth permission if the rider has not answered yet. */
export async function requestBluetoothAccess(): Promise<BluetoothState> {
  if (Platform.OS === "android" && !(await requestAndroidPermissions(Platform.Version))) {
    return "unauthorized";
  }
  return getBluetoothState();
}

/** The manager runs one scan at a time. Returns the function that stops it. */
export function scanForDevices(
  serviceUuid: string,
  onDevice: (device: BluetoothDevice) => void,
  onError: () => void,
): () => void {
  getBleManager()
    .startDeviceScan([serviceUuid], { allowDuplicates: false }, (error, device) => {
      if (error) onError();
      else if (device) onDevice({ id: device.id, name: device.localName ?? device.name });
    })
    .catch(onError);
  // Stopping rejects when Bluetooth is off, which has already ended the scan.
  return () =>
    void getBleManager()
      .stopDeviceScan()
      .catch(() => undefined);
}

/** react-native-ble-plx passes characteristic values as base64. */
export function decodeBase64(value: string): Uint8Array {
  return Uint8Array.from(atob(value), (character) => character.charCodeAt(0));
}
