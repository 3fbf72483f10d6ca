import type { TrackPoint } from "@spindrift/domain";
import type { Transport } from "@spindrift/watch-protocol";

/** Synchronous, so that a write is durable before the next sensor event runs. */
export type StorageService = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
};

export type LocationFix = Omit<TrackPoint, "hr">;

export type SensorListener = {
  onFixes: (fixes: LocationFix[]) => void;
  onHeartRate: (bpm: number) => void;
};

export type SensorService = {
  requestPermissions: () => Promise<{ hasLocation: boolean; hasHeartRate: boolean }>;
  /** Starts the permitted sensors, and keeps the process and the screen alive until `stop`. */
  start: (listener: SensorListener) => Promise<void>;
  stop: () => Promise<void>;
};

/** `primary` is the app key; the other two exist on few watches. */
export type WatchKey = "primary" | "secondary" | "tertiary";

export type InputEvent =
  | { type: "keyDown" | "keyUp"; key: WatchKey }
  /** In detents; positive moves down a list. A crown reports fractions. */
  | { type: "rotate"; delta: number };

export type InputService = {
  hasAppKey: boolean;
  subscribe: (listener: (event: InputEvent) => void) => () => void;
};

export type PeripheralState = "advertising" | "off" | "denied";

export type PeripheralListener = {
  onStateChange: (state: PeripheralState) => void;
  onConnection: (transport: Transport) => void;
};

export type PeripheralService = { start: (listener: PeripheralListener) => () => void };

export type SettingsPage = "bluetooth" | "permissions";

export type DeviceService = {
  isInForeground: () => boolean;
  openSettings: (page: SettingsPage) => void;
  /** Calls `listener` with the current percentage and on each change. */
  subscribeToBattery: (listener: (percent: number) => void) => () => void;
  /** `patternMs` alternates pause and vibration, starting with a pause. */
  vibrate: (patternMs: number[]) => void;
};

/** Everything the watch app needs from the device. An entry point supplies it. */
export type WatchServices = {
  clock: { getTime: () => number };
  /** Returns a UUIDv7. */
  createId: () => string;
  device: DeviceService;
  input: InputService;
  peripheral: PeripheralService;
  reportError: (error: unknown) => void;
  sensors: SensorService;
  storage: StorageService;
};
