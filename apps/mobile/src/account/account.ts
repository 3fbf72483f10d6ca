import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";

import { type ApiError, isRetryableError } from "../api/apiError";
import { type ApiClient, createApiClient } from "../api/client";
import { openAccountDatabase } from "../db/accountDatabase";
import type { Database } from "../db/database";
import { invalidateLocalQueries } from "../db/localQuery";
import type { Credentials } from "../services/credentials";
import type { Services } from "../services/services";
import { type SyncEngine, startSyncEngine } from "../sync/syncEngine";

/** Everything that belongs to the signed-in rider. Nothing in it outlives a sign-out. */
export type Account = {
  userId: string;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  sync: SyncEngine;
  /** For requests that do not go through `api`: uploads and the WebSocket handshake. */
  getToken: () => string;
  close: () => void;
};

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen shows its offline state.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
      },
      mutations: { networkMode: "always" },
    },
  });
}

export async function openAccount(
  services: Services,
  credentials: Credentials,
  onUnauthorized: (error: ApiError) => void,
): Promise<Account> {
  const { userId } = credentials;
  const database = await openAccountDatabase(services.sqlite, userId);
  let token = credentials.token;
  let isClosed = false;

  const api = createApiClient(services, {
    getToken: () => token,
    onTokenRenewed: (renewedToken) => {
      if (isClosed) return;
      token = renewedToken;
      services.credentials.save({ userId, token }).catch(services.crashReporter.reportError);
    },
    onUnauthorized: (error) => {
      if (!isClosed) onUnauthorized(error);
    },
  });
  const queryClient = createQueryClient();
  const sync = startSyncEngine({ api, database, clock: services.clock }, services.crashReporter);
  const subscriptions = [
    database.subscribe((tableNames) => invalidateLocalQueries(queryClient, tableNames)),
    onlineManager.subscribe((isOnline) => isOnline && sync.syncNow()),
    focusManager.subscribe((isFocused) => isFocused && sync.syncNow()),
  ];

  return {
    userId,
    api,
    database,
    queryClient,
    sync,
    getToken: () => token,
    close: () => {
      isClosed = true;
      sync.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      queryClient.clear();
    },
  };
}
