import type { BluetoothDevice, BluetoothState } from "./bluetooth";

export type HeartRateListener = {
  onReading: (bpm: number) => void;
  /** Called once when the sensor drops the connection, but not after `disconnect`. */
  onDisconnect: () => void;
};

/** Sensors with the standard Bluetooth Heart Rate service. */
export type HeartRateService = {
  /** Prompts for the Bluetooth permission if the rider has not answered yet. */
  requestAccess: () => Promise<BluetoothState>;
  /** May report a sensor more than once. Returns the function that stops the scan. */
  scan: (onSensor: (sensor: BluetoothDevice) => void, onError: () => void) => () => void;
  /** Rejects when the sensor is out of reach. */
  connect: (sensorId: string, listener: HeartRateListener) => Promise<{ disconnect: () => void }>;
};
