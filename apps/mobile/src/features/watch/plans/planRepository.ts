import { computeRevision, type WatchPlan } from "@spindrift/watch-protocol";

import type { Database } from "../../../db/database";
import type { LocalQuery } from "../../../db/localQuery";
import { findLocalValue, saveLocalValue } from "../../../repositories/localValues";
import { updatePlan } from "../../../repositories/plans";

const REQUESTED_IDS_NAME = "watchRequestedPlanIds";
const DELIVERED_REVISIONS_NAME = "watchDeliveredPlanRevisions";

/** The watch shows one plan at a time, so a long list would be slow to click through. */
const MAX_REQUESTED_PLAN_COUNT = 4;

/** The plans that the rider sent to the watch, latest first. */
export const requestedPlanIdsQuery: LocalQuery<string[]> = {
  key: [REQUESTED_IDS_NAME],
  tableNames: ["local_values"],
  read: async (reader) => (await findLocalValue<string[]>(reader, REQUESTED_IDS_NAME)) ?? [],
};

/** The revision of each plan that the watch holds. An edit changes a plan's revision. */
export const deliveredRevisionsQuery: LocalQuery<number[]> = {
  key: [DELIVERED_REVISIONS_NAME],
  tableNames: ["local_values"],
  read: async (reader) => (await findLocalValue<number[]>(reader, DELIVERED_REVISIONS_NAME)) ?? [],
};

export async function requestPlanDelivery(database: Database, planId: string): Promise<void> {
  const planIds = new Set([planId, ...(await requestedPlanIdsQuery.read(database))]);
  await saveLocalValue(
    database,
    REQUESTED_IDS_NAME,
    [...planIds].slice(0, MAX_REQUESTED_PLAN_COUNT),
  );
}

/** Sets `sentToWatchAt` on each of `plans` that is new to the watch, or was edited. */
export async function recordPlanDelivery(
  database: Database,
  plans: WatchPlan[],
  now: number,
): Promise<void> {
  const previousRevisions = await deliveredRevisionsQuery.read(database);
  const newPlans = plans.filter((plan) => !previousRevisions.includes(computeRevision(plan)));
  if (newPlans.length === 0 && plans.length === previousRevisions.length) return;
  for (const { id } of newPlans) await updatePlan(database, id, { sentToWatchAt: now });
  await saveLocalValue(database, DELIVERED_REVISIONS_NAME, plans.map(computeRevision));
}
