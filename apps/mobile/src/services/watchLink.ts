import type { Transport } from "@spindrift/watch-protocol";

import type { BluetoothDevice, BluetoothState } from "./bluetooth";

export type WatchConnectOptions = {
  /** Rejects a pending connection, and closes an open one. */
  signal: AbortSignal;
  /** Waits for the watch at low power, also while the app is in the background. */
  isBackground: boolean;
};

export type WatchLinkService = {
  /** Prompts for the Bluetooth permission if the rider has not answered yet. */
  requestAccess: () => Promise<BluetoothState>;
  getState: () => Promise<BluetoothState>;
  /** Reports watches that have the app open. Returns the function that stops the scan. */
  scan: (onWatch: (watch: BluetoothDevice) => void, onError: () => void) => () => void;
  /** Stays pending while the watch is out of range. Rejects with LinkError. */
  connect: (watchId: string, options: WatchConnectOptions) => Promise<Transport>;
};
