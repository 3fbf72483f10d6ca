import { beforeEach, expect, it, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { credentialStore } from "./credentials";

const mockKeychain = new Map();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

const credentials = { userId: "user-1", token: "token-1" };

beforeEach(() => credentialStore.save(credentials));

it("loads what was saved", async () => {
  expect(await credentialStore.load()).toEqual(credentials);
});

it("loads nothing after clear", async () => {
  await credentialStore.clear();
  expect(await credentialStore.load()).toBeNull();
});

it("stores the token so that a locked phone can read it", () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.anything(), expect.anything(), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("deletes a token that survived a reinstall", async () => {
  await AsyncStorage.clear();
  expect(await credentialStore.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it("rejects a failed read and keeps the token", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("keychain is locked"));
  await expect(credentialStore.load()).rejects.toThrow("keychain is locked");
  expect(await credentialStore.load()).toEqual(credentials);
});

it("keeps former accounts when the credentials are cleared", async () => {
  const expected = [{ ...credentials, hasDatabase: true }];
  await credentialStore.saveFormerAccounts(expected);
  await credentialStore.clear();
  expect(await credentialStore.loadFormerAccounts()).toEqual(expected);
});
