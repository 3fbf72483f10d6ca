import type { ConditionsSnapshot } from "@spindrift/domain";

import type { Account } from "../../account/account";
import { callApi } from "../../api/client";
import { type ForecastLocation, roundLocation, saveSnapshot } from "./snapshotRepository";

/** Fetches and stores the snapshot of `location`. */
export async function downloadSnapshot(
  { api, database }: Pick<Account, "api" | "database">,
  location: ForecastLocation,
): Promise<ConditionsSnapshot> {
  const snapshot = await callApi(api.POST("/conditions", { body: roundLocation(location) }));
  await saveSnapshot(database, location, snapshot);
  return snapshot;
}
