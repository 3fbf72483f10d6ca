import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiError } from "../api/apiError";
import type { Credentials } from "../services/credentials";
import type { Services } from "../services/services";
import { type Account, openAccount } from "./account";
import { eraseAccount, eraseSyncedData } from "./eraseAccount";
import { createFormerAccounts } from "./formerAccounts";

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
  /** Needs no connection. The database stays only if it holds data that the server lacks. */
  signOut: () => Promise<void>;
  /** Call only once the server has confirmed the deletion. */
  eraseDeletedAccount: () => Promise<void>;
  /** Revokes the tokens of signed-out accounts, and erases those deleted on another phone. */
  checkFormerAccounts: () => Promise<void>;
};

export function createAccountStore(services: Services): AccountStore {
  const state = createStore<AccountState>(() => ({ status: "loading" }));
  const formerAccounts = createFormerAccounts(services);
  const leftAccounts = new WeakSet<Account>();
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

  /** Concurrent requests can each report a 401, so only the first call for an account counts. */
  async function leaveAccount(
    reason: SignOutReason,
    cleanUp: (credentials: Credentials) => Promise<void>,
  ): Promise<void> {
    const current = state.getState();
    if (current.status !== "signedIn" || leftAccounts.has(current.account)) return lastTransition;
    const { userId, getToken } = current.account;
    leftAccounts.add(current.account);
    await runTransition(async () => {
      await cleanUp({ userId, token: getToken() });
      return { status: "signedOut", reason };
    });
    void formerAccounts.checkAccounts();
  }

  function signOut(): Promise<void> {
    return leaveAccount(null, async (credentials) => {
      // A database that cannot be read must not prevent the sign-out.
      const hasDatabase = await eraseSyncedData(services, credentials.userId).catch((error) => {
        services.crashReporter.reportError(error);
        return true;
      });
      await services.credentials.clear();
      await formerAccounts.addAccount({ ...credentials, hasDatabase });
    });
  }

  /** Keeps the database and any running recording: a token can expire on the water. */
  function expireAccount(): Promise<void> {
    return leaveAccount("expired", async (credentials) => {
      await services.credentials.clear();
      await formerAccounts.addAccount({ ...credentials, hasDatabase: true });
    });
  }

  function eraseDeletedAccount(): Promise<void> {
    return leaveAccount("deleted", async ({ userId }) => {
      await eraseAccount(services, userId);
      // Last: after a crash above, the token still gets `account_deleted` and the erasure repeats.
      await services.credentials.clear();
    });
  }

  function handleUnauthorized(error: ApiError): void {
    void (error.code === "account_deleted" ? eraseDeletedAccount() : expireAccount());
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
    checkFormerAccounts: formerAccounts.checkAccounts,
    closeAccount: () => runTransition(async () => ({ status: "loading" })),
    restoreAccount: () =>
      runTransition(async () => {
        void formerAccounts.checkAccounts();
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
