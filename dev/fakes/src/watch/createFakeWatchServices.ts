import type { InputEvent, WatchServices } from "@spindrift/watch/src/services/services";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createFakeClock, type FakeClock } from "../clock";
import type { KeyValueStorage } from "../storage";
import { createFakePeripheral, type FakePeripheral } from "./peripheral";
import type { Radio } from "./radio";
import { createFakeSensors, type FakeSensors } from "./sensors";

const STORAGE_PREFIX = "spindrift.watch/";

type FakeDeviceState = { isInForeground: boolean; isStorageFull: boolean; batteryPercent: number };

export type FakeWatchControls = {
  clock: FakeClock;
  device: StoreApi<FakeDeviceState>;
  emitInput: (event: InputEvent) => void;
  errors: unknown[];
  peripheral: FakePeripheral;
  sensors: FakeSensors;
  vibrations: number[][];
};

type FakeWatchOptions = {
  createId: () => string;
  hasAppKey?: boolean;
  radio: Radio;
  storage: KeyValueStorage;
};

export function createFakeWatchServices(options: FakeWatchOptions): {
  services: WatchServices;
  controls: FakeWatchControls;
} {
  const { createId, hasAppKey = true, radio, storage } = options;
  const clock = createFakeClock();
  const inputListeners = new Set<(event: InputEvent) => void>();
  const device = createStore<FakeDeviceState>(() => ({
    isInForeground: true,
    isStorageFull: false,
    batteryPercent: 82,
  }));

  const controls: FakeWatchControls = {
    clock,
    device,
    emitInput: (event) => {
      for (const listener of inputListeners) listener(event);
    },
    errors: [],
    peripheral: createFakePeripheral(radio),
    sensors: createFakeSensors(clock),
    vibrations: [],
  };

  const services: WatchServices = {
    clock,
    createId,
    device: {
      isInForeground: () => device.getState().isInForeground,
      openSettings: () => undefined,
      subscribeToBattery: (listener) => {
        listener(device.getState().batteryPercent);
        return device.subscribe(({ batteryPercent }) => listener(batteryPercent));
      },
      vibrate: (patternMs) => void controls.vibrations.push(patternMs),
    },
    input: {
      hasAppKey,
      subscribe: (listener) => {
        inputListeners.add(listener);
        return () => void inputListeners.delete(listener);
      },
    },
    peripheral: controls.peripheral,
    reportError: (error) => void controls.errors.push(error),
    sensors: controls.sensors,
    storage: {
      getItem: (key) => storage.getItem(STORAGE_PREFIX + key),
      removeItem: (key) => storage.removeItem(STORAGE_PREFIX + key),
      setItem: (key, value) => {
        if (device.getState().isStorageFull) throw new Error(`No space is left for ${key}.`);
        storage.setItem(STORAGE_PREFIX + key, value);
      },
    },
  };

  return { services, controls };
}
