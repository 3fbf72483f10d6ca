import { createStore, type StoreApi } from "zustand/vanilla";

import type { PreferenceStore } from "../../../services/preferences";

const STORAGE_KEY = "watchPairings";

export type WatchPairing = {
  accountId: string;
  watchId: string;
  watchName: string | null;
  pairingKey: string;
  /** What the watch is told at its next contact. `erase` also deletes its unsent sessions. */
  pendingRemoval: "unpair" | "erase" | null;
};

export type PairingStore = {
  /** `pairings` is null until `load` has resolved. */
  state: StoreApi<{ pairings: WatchPairing[] | null }>;
  load: () => Promise<void>;
  update: (getUpdated: (pairings: WatchPairing[]) => WatchPairing[]) => Promise<void>;
};

function createPairingStore(preferences: PreferenceStore): PairingStore {
  const state = createStore<{ pairings: WatchPairing[] | null }>(() => ({ pairings: null }));
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function update(getUpdated: (pairings: WatchPairing[]) => WatchPairing[]): Promise<void> {
    const result = lastUpdate.then(async () => {
      const current: WatchPairing[] =
        state.getState().pairings ?? JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? "[]");
      const pairings = getUpdated(current);
      if (pairings !== current) await preferences.setItem(STORAGE_KEY, JSON.stringify(pairings));
      state.setState({ pairings });
    });
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  return { state, update, load: () => update((pairings) => pairings) };
}

const stores = new WeakMap<PreferenceStore, PairingStore>();

/** Pairings are device preferences, because a pending removal outlives its account's database. */
export function getPairingStore(preferences: PreferenceStore): PairingStore {
  const store = stores.get(preferences) ?? createPairingStore(preferences);
  stores.set(preferences, store);
  return store;
}

/** Stops syncing at once. The watch learns of it at its next contact, signed in or not. */
export function scheduleWatchRemoval(
  preferences: PreferenceStore,
  accountId: string,
  pendingRemoval: "unpair" | "erase",
): Promise<void> {
  return getPairingStore(preferences).update((pairings) =>
    pairings.map((pairing) =>
      pairing.accountId === accountId ? { ...pairing, pendingRemoval } : pairing,
    ),
  );
}

export function forgetPairing(preferences: PreferenceStore, pairingKey: string): Promise<void> {
  return getPairingStore(preferences).update((pairings) =>
    pairings.filter((pairing) => pairing.pairingKey !== pairingKey),
  );
}

export async function hasWatchPairing(
  preferences: PreferenceStore,
  accountId: string,
): Promise<boolean> {
  const store = getPairingStore(preferences);
  await store.load();
  return store.state.getState().pairings?.some((entry) => entry.accountId === accountId) ?? false;
}
