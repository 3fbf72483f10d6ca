import type { BluetoothState } from "@spindrift/mobile/src/services/bluetooth";
import type { WatchLinkService } from "@spindrift/mobile/src/services/watchLink";
import { LinkError, type Transport } from "@spindrift/watch-protocol";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createRadioTransport, type Radio } from "./radio";

export const FAKE_WATCH = { id: "watch-1", name: "Wear OS watch 7C2E" };

export type FakeWatchLinkState = {
  bluetoothState: BluetoothState;
  /** False cuts the link. */
  isInRange: boolean;
  /** Slows each of the phone's writes, so that a transfer can be watched or interrupted. */
  frameDelayMs: number;
};

export type FakeWatchLink = WatchLinkService & { store: StoreApi<FakeWatchLinkState> };

/** The phone's end of the stand-in link. */
export function createFakeWatchLink(radio: Radio, createId: () => string): FakeWatchLink {
  const store = createStore<FakeWatchLinkState>(() => ({
    bluetoothState: "ready",
    isInRange: true,
    frameDelayMs: 0,
  }));
  let transport: Transport | undefined;

  function isReachable(): boolean {
    const { bluetoothState, isInRange } = store.getState();
    return bluetoothState === "ready" && isInRange;
  }

  store.subscribe(() => isReachable() || transport?.close());

  /** Calls `listener` now, and whenever a watch may have become reachable. */
  function subscribeToReach(listener: () => void): () => void {
    const notifyListener = (): void => void (isReachable() && listener());
    const unsubscribeFromStore = store.subscribe(notifyListener);
    const unsubscribeFromRadio = radio.subscribe(
      ({ type }) => type === "advertise" && notifyListener(),
    );
    notifyListener();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromRadio();
    };
  }

  return {
    store,
    requestAccess: async () => store.getState().bluetoothState,
    getState: async () => store.getState().bluetoothState,

    scan: (onWatch) => {
      const stopListening = radio.subscribe(
        ({ type }) => type === "scanResponse" && onWatch(FAKE_WATCH),
      );
      const stopScanning = subscribeToReach(() => radio.post({ type: "scan" }));
      return () => {
        stopListening();
        stopScanning();
      };
    },

    connect: (watchId, { signal }) =>
      new Promise((resolve, reject) => {
        const connectionId = createId();
        let opened: Transport | undefined;
        const stopFunctions = [
          radio.subscribe((message) => {
            if (message.type !== "accept" || message.connectionId !== connectionId) return;
            stopWaiting();
            opened = createRadioTransport(radio, connectionId, () => store.getState().frameDelayMs);
            transport = opened;
            resolve(opened);
          }),
          subscribeToReach(() => radio.post({ type: "connect", connectionId })),
          store.subscribe(({ bluetoothState }) => bluetoothState === "ready" || fail()),
        ];
        function stopWaiting(): void {
          for (const stop of stopFunctions) stop();
        }
        function fail(): void {
          stopWaiting();
          opened?.close();
          reject(new LinkError(`The connection to ${watchId} failed.`));
        }
        signal.addEventListener("abort", fail);
      }),
  };
}
