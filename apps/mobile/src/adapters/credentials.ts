import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { CredentialStore } from "../services/credentials";

const CREDENTIALS_KEY = "credentials";
const FORMER_ACCOUNTS_KEY = "formerAccounts";
const HAS_SAVED_KEY = "credentials.hasSaved";

// The iOS default is unreadable while the phone is locked, which is when a session records.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function clearCredentials(): Promise<void> {
  return SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS);
}

export const credentialStore: CredentialStore = {
  load: async () => {
    // The iOS keychain survives a reinstall and AsyncStorage does not, so a token without the
    // flag belongs to a previous installation.
    if ((await AsyncStorage.getItem(HAS_SAVED_KEY)) === null) {
      await clearCredentials();
      return null;
    }
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  save: async (credentials) => {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS);
    await AsyncStorage.setItem(HAS_SAVED_KEY, "true");
  },
  clear: clearCredentials,
  loadFormerAccounts: async () =>
    JSON.parse((await SecureStore.getItemAsync(FORMER_ACCOUNTS_KEY, OPTIONS)) ?? "[]"),
  saveFormerAccounts: (accounts) =>
    SecureStore.setItemAsync(FORMER_ACCOUNTS_KEY, JSON.stringify(accounts), OPTIONS),
};
