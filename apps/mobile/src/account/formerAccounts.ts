import { getErrorCode } from "../api/apiError";
import { callApi, createApiClient } from "../api/client";
import { hasWatchPairing } from "../features/watch";
import type { FormerAccount } from "../services/credentials";
import type { Services } from "../services/services";
import { eraseAccount } from "./eraseAccount";

export type FormerAccounts = {
  addAccount: (account: FormerAccount) => Promise<void>;
  /** Revokes each token, and erases the accounts that have been deleted since. Never rejects. */
  checkAccounts: () => Promise<void>;
};

type RevocationResult = "revoked" | "deleted" | "unconfirmed";

/** A token of a deleted account gets `account_deleted` even after it was revoked or has expired. */
async function revokeToken(services: Services, token: string): Promise<RevocationResult> {
  const headers = { Authorization: `Bearer ${token}` };
  try {
    await callApi(createApiClient(services).POST("/auth/sign-out", { headers }));
    return "revoked";
  } catch (error) {
    const code = getErrorCode(error);
    if (code === "account_deleted") return "deleted";
    return code === "unauthorized" ? "revoked" : "unconfirmed";
  }
}

/** Follows a signed-out account until its token is revoked and nothing of it is left here. */
export function createFormerAccounts(services: Services): FormerAccounts {
  const { credentials, crashReporter, preferences } = services;
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let lastCheck: Promise<void> = Promise.resolve();

  function updateList(getUpdated: (accounts: FormerAccount[]) => FormerAccount[]): Promise<void> {
    const result = lastUpdate.then(async () =>
      credentials.saveFormerAccounts(getUpdated(await credentials.loadFormerAccounts())),
    );
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  async function checkAccount({ userId, token, hasDatabase }: FormerAccount): Promise<void> {
    const result = await revokeToken(services, token);
    if (result === "unconfirmed") return;

    // A rider who is signed in again learns of a deletion through the current token.
    if ((await credentials.load())?.userId !== userId) {
      if (result === "deleted") await eraseAccount(services, userId);
      else if (hasDatabase || (await hasWatchPairing(preferences, userId))) return;
    }
    await updateList((accounts) => accounts.filter((account) => account.token !== token));
  }

  return {
    addAccount: (account) => updateList((accounts) => [...accounts, account]),
    checkAccounts: () => {
      lastCheck = lastCheck
        .then(async () => {
          for (const account of await credentials.loadFormerAccounts())
            await checkAccount(account).catch(crashReporter.reportError);
        })
        .catch(crashReporter.reportError);
      return lastCheck;
    },
  };
}
