import type { SensorListener, SensorService } from "@spindrift/watch/src/services/services";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FakeClock } from "../clock";
import { DEFAULT_POSITION } from "../location";
import { advanceRide, getRideHeartRate, getRidePosition, RIDE_START } from "../ride";

const CRUISE_SPEED_KMH = 30;

type FakeSensorState = {
  hasLocation: boolean;
  hasHeartRate: boolean;
  /** Null for no signal. */
  accuracyM: number | null;
};

export type FakeSensors = SensorService & {
  store: StoreApi<FakeSensorState>;
  /** Advances the clock by `durationS`, with one fix and one heart rate a second. */
  simulateRide: (durationS: number) => void;
  /** Emits the readings of the current second. */
  emitSecond: () => void;
  getListener: () => SensorListener | null;
};

export function createFakeSensors(clock: FakeClock): FakeSensors {
  const store = createStore<FakeSensorState>(() => ({
    hasLocation: true,
    hasHeartRate: true,
    accuracyM: 4,
  }));
  let listener: SensorListener | null = null;
  let rideState = RIDE_START;

  function emitSecond(): void {
    if (!listener) return;
    const { hasLocation, hasHeartRate, accuracyM } = store.getState();
    rideState = advanceRide(rideState, CRUISE_SPEED_KMH);
    if (hasHeartRate) listener.onHeartRate(getRideHeartRate(rideState.second));
    if (!hasLocation || accuracyM === null) return;
    const position = getRidePosition(DEFAULT_POSITION, rideState);
    listener?.onFixes([{ t: clock.getTime(), ...position, speed: rideState.speed, accuracyM }]);
  }

  return {
    store,
    emitSecond,
    getListener: () => listener,
    simulateRide: (durationS) => {
      for (let second = 0; second < durationS; second++) {
        clock.advance(1000);
        emitSecond();
      }
    },
    requestPermissions: async () => store.getState(),
    start: async (newListener) => {
      listener = newListener;
    },
    stop: async () => {
      listener = null;
    },
  };
}
