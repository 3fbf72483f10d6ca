import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { buildMark } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createTestPhone, type TestPhone } from "../../test/phone";
import { saveRows } from "../db/table";
import { type ClipUpload, clipUploadTable } from "../features/clips/upload/uploadRepository";
import { savePendingMessage } from "../features/crews/chat/pendingMessages";
import { getRecorder } from "../features/recording";
import { getPairingStore } from "../features/watch/link/pairings";
import { markTricksLanded } from "../repositories/bag";
import type { Account } from "./account";
import { type AccountStore, createAccountStore } from "./accountStore";

let phone: TestPhone;
let store: AccountStore;
let account: Account;

async function signIn(userId: string): Promise<Account> {
  await store.signIn({ userId, token: `token-of-${userId}` });
  const state = store.state.getState();
  if (state.status !== "signedIn") throw new Error(`Expected signedIn, got ${state.status}.`);
  await state.account.sync.syncNow();
  return state.account;
}

async function startRecording(userId: string) {
  const recorder = getRecorder(phone.services);
  await recorder.startSession(userId, { sport: "kite", spotId: null, conditions: null });
  return recorder;
}

async function pairWatch() {
  const pairings = getPairingStore(phone.services.preferences);
  await pairings.update(() => [
    { accountId: "owner", watchId: "w", watchName: null, pairingKey: "k", pendingRemoval: null },
  ]);
  return pairings;
}

async function signOutWithUnsentMark() {
  phone.controls.network.setConnected(false);
  await markTricksLanded(account.database, [buildMark("kite-pop")]);
  await store.signOut();
  await store.checkFormerAccounts();
  phone.controls.network.setConnected(true);
}

function saveUpload(state: ClipUpload["state"]) {
  const upload: ClipUpload = {
    id: "clip",
    trickId: "kite-pop",
    durationMs: 5_000,
    videoFileName: "clip.mp4",
    isCompressed: true,
    state,
    failure: null,
    createdAt: 0,
  };
  return account.database.write((transaction) => saveRows(transaction, clipUploadTable, [upload]));
}

function deleteOnServer() {
  phone.api.handle("POST /auth/sign-out", () => createErrorResponse(401, "account_deleted"));
}

beforeEach(async () => {
  phone = createTestPhone();
  store = createAccountStore(phone.services);
  account = await signIn("owner");
});

afterEach(() => store.closeAccount());

describe("a deleted account", () => {
  it("leaves no database and no token", async () => {
    await store.eraseDeletedAccount();

    expect(phone.sqlite.listFileNames()).toEqual([]);
    expect(await phone.services.credentials.load()).toBeNull();
    expect(await phone.services.credentials.loadFormerAccounts()).toEqual([]);
  });

  it("is erased on a second phone by its next sync", async () => {
    phone.api.handle("GET /sync", () => createErrorResponse(401, "account_deleted"));

    await account.sync.syncNow();

    await waitFor(() =>
      expect(store.state.getState()).toEqual({ status: "signedOut", reason: "deleted" }),
    );
    expect(phone.sqlite.listFileNames()).toEqual([]);
  });

  it("stops its recording and the location task", async () => {
    const recorder = await startRecording("owner");
    const stopTracking = jest.spyOn(phone.services.location, "stopTracking");

    await store.eraseDeletedAccount();

    expect(recorder.state.getState().recording).toBeNull();
    expect(stopTracking).toHaveBeenCalled();
  });

  it("leaves no shared file", async () => {
    await phone.services.sharing.shareImage("file:///story.jpg", "story.jpg");

    await store.eraseDeletedAccount();

    expect(phone.controls.sharing.store.getState().items).toEqual([]);
  });

  it("clears the image and map caches", async () => {
    const spies = [
      jest.spyOn(Image, "clearDiskCache"),
      jest.spyOn(phone.services.map, "clearCache"),
    ];

    await store.eraseDeletedAccount();

    for (const spy of spies) expect(spy).toHaveBeenCalledTimes(1);
  });

  it("is erased even when a cache cannot be cleared", async () => {
    jest.spyOn(phone.services.map, "clearCache").mockRejectedValue(new Error("The cache is busy."));

    await store.eraseDeletedAccount();

    expect(store.state.getState()).toEqual({ status: "signedOut", reason: "deleted" });
  });

  it("is erased at the next launch after an interrupted erasure", async () => {
    phone.api.handle("GET /sync", () => createErrorResponse(401, "account_deleted"));
    jest.spyOn(phone.sqlite, "delete").mockRejectedValueOnce(new Error("The process ended."));
    await store.eraseDeletedAccount();

    await store.restoreAccount();

    await waitFor(() => expect(store.state.getState().status).toBe("signedOut"));
    expect(phone.sqlite.listFileNames()).toEqual([]);
  });
});

describe("signing out", () => {
  it("keeps no token once it is revoked", async () => {
    await store.signOut();
    await store.checkFormerAccounts();

    expect(phone.api.listRequests("POST /auth/sign-out")).toMatchObject([
      { token: "token-of-owner" },
    ]);
    expect(await phone.services.credentials.loadFormerAccounts()).toEqual([]);
  });

  it("revokes the token at the next launch when it was offline", async () => {
    await signOutWithUnsentMark();

    await createAccountStore(phone.restart().services).restoreAccount();

    await waitFor(() => expect(phone.api.listRequests("POST /auth/sign-out")).toHaveLength(1));
  });

  it("deletes a database that is fully synced", async () => {
    await store.signOut();

    expect(phone.sqlite.listFileNames()).toEqual([]);
  });

  it("keeps a database with a running session", async () => {
    await startRecording("owner");

    await store.signOut();

    expect(phone.sqlite.listFileNames()).toEqual(["rider-owner.db"]);
  });

  it("keeps a database with an unsent crew message", async () => {
    const message = { id: "message", crewId: "crew", text: "Wind is on", hasFailed: false };
    await savePendingMessage(account.database, message);

    await store.signOut();

    expect(phone.sqlite.listFileNames()).toEqual(["rider-owner.db"]);
  });

  it.each(["pending", "failed", "cancelled"] as const)(
    "keeps a database with a %s clip upload",
    async (state) => {
      await saveUpload(state);

      await store.signOut();

      expect(phone.sqlite.listFileNames()).toEqual(["rider-owner.db"]);
    },
  );

  it("keeps an unsent write until its rider returns", async () => {
    await signOutWithUnsentMark();

    await signIn("owner");

    expect(phone.api.listRequests("PUT /marks/{trickId}")).toHaveLength(1);
  });
});

describe("a signed-out account that is deleted elsewhere", () => {
  it("is erased although its token was already revoked", async () => {
    await signOutWithUnsentMark();
    await store.checkFormerAccounts();
    deleteOnServer();

    await store.checkFormerAccounts();

    expect(phone.sqlite.listFileNames()).toEqual([]);
    expect(await phone.services.credentials.loadFormerAccounts()).toEqual([]);
  });

  it("is erased after a sign-out by the server", async () => {
    phone.api.handle("GET /sync", () => createErrorResponse(401, "unauthorized"));
    await account.sync.syncNow();
    await waitFor(() => expect(store.state.getState().status).toBe("signedOut"));
    deleteOnServer();

    await store.checkFormerAccounts();

    expect(phone.sqlite.listFileNames()).toEqual([]);
  });

  it("is erased although its database is corrupt", async () => {
    await signOutWithUnsentMark();
    const { services, sqlite } = phone.restart();
    const connection = await sqlite.open("rider-owner.db");
    jest.spyOn(connection, "execute").mockRejectedValue(new Error("file is not a database"));
    jest.spyOn(sqlite, "open").mockResolvedValue(connection);
    deleteOnServer();

    await createAccountStore(services).checkFormerAccounts();

    expect(sqlite.listFileNames()).toEqual([]);
  });

  it("does not delay another token's revocation when its erasure fails", async () => {
    await phone.services.credentials.saveFormerAccounts([
      { userId: "deleted", token: "first", hasDatabase: true },
      { userId: "other", token: "second", hasDatabase: false },
    ]);
    jest.spyOn(phone.sqlite, "delete").mockRejectedValueOnce(new Error("The file is busy."));
    deleteOnServer();

    await store.checkFormerAccounts();

    expect(phone.api.listRequests("POST /auth/sign-out").at(-1)?.token).toBe("second");
  });

  it("has its watch erased", async () => {
    const pairings = await pairWatch();
    await store.signOut();
    await store.checkFormerAccounts();
    deleteOnServer();

    await store.checkFormerAccounts();

    expect(pairings.state.getState().pairings).toMatchObject([{ pendingRemoval: "erase" }]);
  });

  it("does not affect the rider who is recording now", async () => {
    await signOutWithUnsentMark();
    await signIn("other");
    const recorder = await startRecording("other");
    deleteOnServer();

    await store.checkFormerAccounts();

    expect(phone.sqlite.listFileNames()).toEqual(["rider-other.db"]);
    expect(recorder.state.getState().recording).not.toBeNull();
    await recorder.releaseAccount("other");
  });
});
