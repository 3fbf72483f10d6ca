import { createStore, type StoreApi } from "zustand/vanilla";

import type { StorageService } from "../services/services";

export type PersistedStore<Value> = Omit<StoreApi<Value>, "setState"> & {
  /** Throws, and changes nothing, when the write fails. */
  save: (value: Value) => void;
};

export function createPersistedStore<Value>(
  storage: StorageService,
  key: string,
  initialValue: Value,
): PersistedStore<Value> {
  const stored = storage.getItem(key);
  const store = createStore<Value>(() => (stored === null ? initialValue : JSON.parse(stored)));
  return {
    ...store,
    save: (value) => {
      storage.setItem(key, JSON.stringify(value));
      store.setState(value, true);
    },
  };
}
