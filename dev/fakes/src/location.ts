import type { Position } from "@spindrift/domain";
import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from "@spindrift/mobile/src/services/location";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FakeClock } from "./clock";
import { advanceRide, getRidePosition, RIDE_START, type RideState } from "./ride";
import type { KeyValueStorage } from "./storage";

const STORAGE_KEY = "spindrift.location";

/** Los Lances, Tarifa. */
export const DEFAULT_POSITION: Position = { lat: 36.0265, lon: -5.6335 };

/** What the rider answers to the system's prompts. */
export type LocationAccess = "always" | "whileUsing" | "approximate" | "denied";

export type FakeLocationState = {
  access: LocationAccess;
  isForegroundAnswered: boolean;
  isBackgroundAnswered: boolean;
  isServiceEnabled: boolean;
  launch: Position;
  ride: RideState;
  speedKmh: number;
  /** Simulated seconds per real second while tracking. 0 pauses the replay. */
  playbackRate: number;
  /** Null for no signal. */
  accuracyM: number | null;
  isTracking: boolean;
  isStartFailing: boolean;
};

export type FakeLocation = LocationService & {
  /** Persisted, because an app relaunch resets none of it on a phone. */
  store: StoreApi<FakeLocationState>;
  /** Sets the permissions as if the rider had answered both prompts. */
  setAccess: (access: LocationAccess) => void;
  setPosition: (position: Position) => void;
  /** Advances the clock by `durationS`, with one fix per second. Resolves when they are handled. */
  simulateRide: (durationS: number) => Promise<void>;
  emitFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Calls `listener` before each simulated second's fix. */
  subscribeToSeconds: (listener: () => void) => () => void;
};

const INITIAL_STATE: FakeLocationState = {
  access: "always",
  isForegroundAnswered: false,
  isBackgroundAnswered: false,
  isServiceEnabled: true,
  launch: DEFAULT_POSITION,
  ride: RIDE_START,
  speedKmh: 30,
  playbackRate: 1,
  accuracyM: 4,
  isTracking: false,
  isStartFailing: false,
};

function toPermission(state: FakeLocationState): LocationPermission {
  const foregroundAnswer = state.access === "denied" ? "denied" : "granted";
  const backgroundAnswer = state.access === "always" ? "granted" : "denied";
  return {
    foreground: state.isForegroundAnswered ? foregroundAnswer : "undetermined",
    background: state.isBackgroundAnswered ? backgroundAnswer : "undetermined",
    isPrecise: state.access !== "approximate",
    isServiceEnabled: state.isServiceEnabled,
  };
}

export function createFakeLocation(clock: FakeClock, storage: KeyValueStorage): FakeLocation {
  const savedState = storage.getItem(STORAGE_KEY);
  const store = createStore<FakeLocationState>(() =>
    savedState ? JSON.parse(savedState) : INITIAL_STATE,
  );
  store.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)));
  const secondListeners = new Set<() => void>();
  let handleFixes: (fixes: LocationFix[]) => Promise<void> = async () => undefined;
  let replayTimer: ReturnType<typeof setInterval> | undefined;

  function findPosition(): Position | null {
    const state = store.getState();
    const isAllowed = toPermission(state).foreground === "granted" && state.isServiceEnabled;
    return isAllowed && state.accuracyM !== null ? getRidePosition(state.launch, state.ride) : null;
  }

  async function emitSecond(): Promise<void> {
    const { speedKmh, accuracyM, isTracking, access } = store.getState();
    const ride = advanceRide(store.getState().ride, speedKmh);
    store.setState({ ride });
    for (const listener of secondListeners) listener();
    const position = findPosition();
    if (!isTracking || !position) return;
    const fix = { t: clock.getTime(), ...position, speed: ride.speed, accuracyM };
    await handleFixes([access === "approximate" ? { ...fix, accuracyM: 3000 } : fix]);
  }

  async function simulateRide(durationS: number): Promise<void> {
    const deliveries = Array.from({ length: durationS }, () => {
      clock.advance(1000);
      return emitSecond();
    });
    await Promise.all(deliveries);
  }

  function replaySecond(): void {
    const { playbackRate } = store.getState();
    if (playbackRate === 0) return;
    void emitSecond();
    void simulateRide(playbackRate - 1);
  }

  async function answerPrompt(answer: Partial<FakeLocationState>): Promise<LocationPermission> {
    store.setState(answer);
    return toPermission(store.getState());
  }

  return {
    store,
    simulateRide,
    emitFixes: (fixes) => handleFixes(fixes),
    setAccess: (access) =>
      store.setState({ access, isForegroundAnswered: true, isBackgroundAnswered: true }),
    setPosition: (launch) => store.setState({ launch, ride: RIDE_START }),
    subscribeToSeconds: (listener) => {
      secondListeners.add(listener);
      return () => void secondListeners.delete(listener);
    },

    getPermission: async () => toPermission(store.getState()),
    requestForegroundPermission: () => answerPrompt({ isForegroundAnswered: true }),
    requestBackgroundPermission: () => answerPrompt({ isBackgroundAnswered: true }),
    openSettings: async () => undefined,
    getCurrentPosition: async () => findPosition(),
    watchPosition: (listener) => {
      function reportPosition(): void {
        const position = findPosition();
        if (position) listener(position);
      }
      reportPosition();
      return store.subscribe((state, previous) => {
        if (state.launch !== previous.launch) reportPosition();
      });
    },
    setFixHandler: (handler) => {
      handleFixes = handler;
    },
    startTracking: async () => {
      if (store.getState().isStartFailing)
        throw new Error("Tracking failed: isStartFailing is set.");
      store.setState({ isTracking: true });
      clearInterval(replayTimer);
      replayTimer = setInterval(replaySecond, 1000);
    },
    stopTracking: async () => {
      store.setState({ isTracking: false });
      clearInterval(replayTimer);
    },
  };
}
