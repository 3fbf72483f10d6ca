import { type ApiClient, createApiClient } from "@spindrift/mobile/src/api/client";
import { openAccountDatabase } from "@spindrift/mobile/src/db/accountDatabase";
import type { Database } from "@spindrift/mobile/src/db/database";
import { clearRetryDelays } from "@spindrift/mobile/src/sync/outbox";
import { runSyncCycle } from "@spindrift/mobile/src/sync/syncEngine";
import { createNodeSqlite } from "@spindrift/mobile/test/nodeSqlite";

import { apiUrl } from "../support/environment";
import type { Rider } from "../support/riders";

export const FAULTS = [
  "none",
  "dropRequest",
  "loseReply",
  "duplicate",
  "serverError",
  "crash",
] as const;

export type RequestScript = {
  fault: (typeof FAULTS)[number];
  /** Runs after the server has answered and before the phone sees the answer. */
  whileInFlight?: () => Promise<void>;
};

export type SimulatedPhone = {
  getDatabase: () => Database;
  api: ApiClient;
  /** One sync cycle. Its requests follow `scripts` in order, and later ones succeed. */
  sync: (scripts?: RequestScript[]) => Promise<void>;
  restart: () => Promise<void>;
};

/** Small pages, so that faults also interrupt pulls halfway. */
function shortenPage(request: Request): Request {
  return request.url.includes("/sync")
    ? new Request(request.url.replace(/limit=\d+/, "limit=4"), request)
    : request;
}

/** The app's real data layer on SQLite, against the real server, over an unreliable network. */
export async function createSimulatedPhone(rider: Rider): Promise<SimulatedPhone> {
  let sqlite = createNodeSqlite();
  let database = await openAccountDatabase(sqlite, rider.profile.id);
  let pendingScripts: RequestScript[] = [];
  let reportCrash = (): void => undefined;

  async function fetchWithFaults(original: Request): Promise<Response> {
    const request = shortenPage(original);
    const { fault, whileInFlight } = pendingScripts.shift() ?? { fault: "none" };
    if (fault === "dropRequest") throw new TypeError("The request was dropped.");
    if (fault === "serverError") return Response.json({ code: "internal" }, { status: 500 });
    const duplicate = fault === "duplicate" ? fetch(request.clone()) : undefined;
    const [response] = await Promise.all([fetch(request), duplicate]);
    await whileInFlight?.();
    if (fault === "loseReply") throw new TypeError("The reply was lost.");
    if (fault !== "crash") return response;
    // A terminated process never continues, so no error handler of the cycle runs.
    reportCrash();
    return new Promise(() => undefined);
  }

  const api = createApiClient(
    { apiUrl, network: { fetch: fetchWithFaults, subscribe: () => () => undefined } },
    {
      getToken: () => rider.token,
      onTokenRenewed: () => undefined,
      onUnauthorized: () => undefined,
    },
  );

  async function restart(): Promise<void> {
    sqlite = sqlite.restart();
    database = await openAccountDatabase(sqlite, rider.profile.id);
  }

  async function sync(scripts: RequestScript[] = []): Promise<void> {
    pendingScripts = [...scripts];
    await clearRetryDelays(database);
    const crash = new Promise<void>((resolve) => {
      reportCrash = resolve;
    });
    const cycle = runSyncCycle({ api, database, clock: { getTime: Date.now } }).catch((error) => {
      if (scripts.length === 0 || error.name !== "ApiError") throw error;
    });
    await Promise.race([cycle, crash.then(restart)]);
    pendingScripts = [];
  }

  return { getDatabase: () => database, api, sync, restart };
}
