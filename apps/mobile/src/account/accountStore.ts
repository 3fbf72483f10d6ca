import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiError } from "../api/apiError";
import type { Credentials } from "../services/credentials";
import type { Services } from "../services/services";
import { type Account, openAccount } from "./account";
import { eraseAccount } from "./eraseAccount";

/** Why Sign-in is showing, when the rider did not simply sign out. */
export type SignOutReason = "expired" | "deleted" | null;

export type AccountState =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "signedOut"; reason: SignOutReason }
  | { status: "signedIn"; account: Account };

export type AccountStore = {
  state: StoreApi<AccountState>;
  /** Opens the stored account, if there is one. */
  restoreAccount: () => Promise<void>;
  /** Stops syncing and stays signed in. */
  closeAccount: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Forgets the token. The database and its outbox wait for the rider's return. */
  signOut: (reason?: SignOutReason) => Promise<void>;
  /** Call only once the server has confirmed the deletion. */
  eraseDeletedAccount: () => Promise<void>;
};

export function createAccountStore(services: Services): AccountStore {
  const state = createStore<AccountState>(() => ({ status: "loading" }));
  let lastTransition: Promise<void> = Promise.resolve();

  /** Closes the open account and runs `transition` after any earlier one has finished. */
  function runTransition(transition: () => Promise<AccountState>): Promise<void> {
    lastTransition = lastTransition.then(async () => {
      const current = state.getState();
      state.setState({ status: "loading" }, true);
      if (current.status === "signedIn") current.account.close();
      try {
        state.setState(await transition(), true);
      } catch (error) {
        services.crashReporter.reportError(error);
        state.setState({ status: "failed" }, true);
      }
    });
    return lastTransition;
  }

  function signOut(reason: SignOutReason = null): Promise<void> {
    return runTransition(async () => {
      await services.credentials.clear();
      return { status: "signedOut", reason };
    });
  }

  function eraseDeletedAccount(): Promise<void> {
    const current = state.getState();
    if (current.status !== "signedIn") return lastTransition;
    return runTransition(async () => {
      await eraseAccount(services, current.account.userId);
      return { status: "signedOut", reason: "deleted" };
    });
  }

  function handleUnauthorized(error: ApiError): void {
    void (error.code === "account_deleted" ? eraseDeletedAccount() : signOut("expired"));
  }

  async function openSignedInState(credentials: Credentials): Promise<AccountState> {
    return {
      status: "signedIn",
      account: await openAccount(services, credentials, handleUnauthorized),
    };
  }

  return {
    state,
    signOut,
    eraseDeletedAccount,
    closeAccount: () => runTransition(async () => ({ status: "loading" })),
    restoreAccount: () =>
      runTransition(async () => {
        const credentials = await services.credentials.load();
        return credentials ? openSignedInState(credentials) : { status: "signedOut", reason: null };
      }),
    signIn: (credentials) =>
      runTransition(async () => {
        await services.credentials.save(credentials);
        return openSignedInState(credentials);
      }),
  };
}
