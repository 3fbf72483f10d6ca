import { afterEach, describe, expect, it } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";

import { buildMark } from "../../test/builders";
import { createErrorResponse } from "../../test/fakeApi";
import { createTestPhone } from "../../test/phone";
import { getBag, markTricksLanded } from "../repositories/bag";
import { listOutboxEntries } from "../sync/outbox";
import type { Account } from "./account";
import { type AccountStore, createAccountStore } from "./accountStore";

let store: AccountStore;

afterEach(() => store.closeAccount());

async function signIn(userId: string): Promise<Account> {
  await store.signIn({ userId, token: `token-of-${userId}` });
  const state = store.state.getState();
  if (state.status !== "signedIn") throw new Error(`Expected signedIn, got ${state.status}.`);
  await state.account.sync.syncNow();
  return state.account;
}

/** A phone whose owner was signed out by a 401 while a mark was queued. */
async function createRevokedPhone() {
  const phone = createTestPhone();
  store = createAccountStore(phone.services);
  const { database } = await signIn("owner");
  phone.api.handle("PUT /marks/{trickId}", () => createErrorResponse(401, "unauthorized"));
  await markTricksLanded(database, [buildMark("kite-pop")]);
  await waitFor(() => expect(store.state.getState().status).toBe("signedOut"));
  phone.api.handle("PUT /marks/{trickId}", () => undefined);
  return phone;
}

describe("a write queued before a 401", () => {
  it("is not shown to another account", async () => {
    await createRevokedPhone();

    const { database } = await signIn("other");

    expect((await getBag(database)).size).toBe(0);
  });

  it("is not sent for another account", async () => {
    const phone = await createRevokedPhone();

    await signIn("other");

    expect(phone.api.listRequests("PUT /marks/{trickId}").map(({ token }) => token)).toEqual([
      "token-of-owner",
    ]);
  });

  it("syncs when its owner returns", async () => {
    await createRevokedPhone();

    const { database } = await signIn("owner");

    expect(await listOutboxEntries(database)).toEqual([]);
  });
});

it("shows Sign-in and keeps the outbox when launched with a revoked token", async () => {
  const phone = createTestPhone();
  store = createAccountStore(phone.services);
  const { database } = await signIn("owner");
  await store.closeAccount();
  await markTricksLanded(database, [buildMark("kite-pop")]);
  phone.api.handle("PUT /marks/{trickId}", () => createErrorResponse(401, "unauthorized"));

  await store.restoreAccount();

  await waitFor(() =>
    expect(store.state.getState()).toEqual({ status: "signedOut", reason: "expired" }),
  );
  expect(await listOutboxEntries(database)).toHaveLength(1);
});

it("stores a renewed token", async () => {
  const phone = createTestPhone();
  store = createAccountStore(phone.services);
  const { database, sync } = await signIn("owner");
  phone.api.handle(
    "PUT /marks/{trickId}",
    () => new Response(null, { status: 204, headers: { "X-Renewed-Token": "renewed" } }),
  );

  await markTricksLanded(database, [buildMark("kite-pop")]);
  await sync.syncNow();

  expect(await phone.services.credentials.load()).toEqual({ userId: "owner", token: "renewed" });
});
