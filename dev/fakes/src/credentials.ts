import type { CredentialStore } from "@spindrift/mobile/src/services/credentials";

import type { KeyValueStorage } from "./storage";

export const CREDENTIALS_KEY = "spindrift.credentials";
const FORMER_ACCOUNTS_KEY = "spindrift.formerAccounts";

export function createFakeCredentialStore(storage: KeyValueStorage): CredentialStore {
  return {
    load: async () => JSON.parse(storage.getItem(CREDENTIALS_KEY) ?? "null"),
    save: async (credentials) => storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: async () => storage.removeItem(CREDENTIALS_KEY),
    loadFormerAccounts: async () => JSON.parse(storage.getItem(FORMER_ACCOUNTS_KEY) ?? "[]"),
    saveFormerAccounts: async (accounts) =>
      storage.setItem(FORMER_ACCOUNTS_KEY, JSON.stringify(accounts)),
  };
}
