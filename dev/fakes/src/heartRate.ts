import type { BluetoothDevice, BluetoothState } from "@spindrift/mobile/src/services/bluetooth";
import type { HeartRateService } from "@spindrift/mobile/src/services/heartRate";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FakeClock } from "./clock";
import type { FakeLocation } from "./location";
import { getRideHeartRate } from "./ride";

const SENSORS: BluetoothDevice[] = [
  { id: "chest-strap", name: "Chest strap 4F21" },
  { id: "armband", name: "Armband 09C7" },
];

export type FakeHeartRateState = {
  bluetoothState: BluetoothState;
  isInRange: boolean;
  /** Null follows the simulated ride. */
  fixedBpm: number | null;
};

export type FakeHeartRate = HeartRateService & { store: StoreApi<FakeHeartRateState> };

export function createFakeHeartRate(clock: FakeClock, location: FakeLocation): FakeHeartRate {
  const store = createStore<FakeHeartRateState>(() => ({
    bluetoothState: "ready",
    isInRange: true,
    fixedBpm: null,
  }));

  function isReachable(): boolean {
    const { bluetoothState, isInRange } = store.getState();
    return bluetoothState === "ready" && isInRange;
  }

  return {
    store,
    requestAccess: async () => store.getState().bluetoothState,
    scan: (onSensor) => {
      function reportSensors(): void {
        if (isReachable()) for (const sensor of SENSORS) onSensor(sensor);
      }
      reportSensors();
      return store.subscribe(reportSensors);
    },
    connect: async (sensorId, { onReading, onDisconnect }) => {
      if (!isReachable()) throw new Error(`Sensor ${sensorId} is out of range.`);
      function emitReading(): void {
        onReading(store.getState().fixedBpm ?? getRideHeartRate(clock.getTime() / 1000));
      }
      const timer = setInterval(emitReading, 1000);
      const unsubscribeFromRide = location.subscribeToSeconds(emitReading);
      const unsubscribeFromStore = store.subscribe(() => {
        if (isReachable()) return;
        disconnect();
        onDisconnect();
      });
      function disconnect(): void {
        clearInterval(timer);
        unsubscribeFromRide();
        unsubscribeFromStore();
      }
      return { disconnect };
    },
  };
}
