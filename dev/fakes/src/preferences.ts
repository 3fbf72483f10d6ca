import type { PreferenceStore } from "@spindrift/mobile/src/services/preferences";

import type { KeyValueStorage } from "./storage";

export function createFakePreferenceStore(storage: KeyValueStorage): PreferenceStore {
  return {
    getItem: async (key) => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async (key) => storage.removeItem(key),
  };
}
