import type { Plan } from "@spindrift/domain";

import type { Database, Reader, Transaction } from "../db/database";
import { deleteRows, findRow, saveRows, selectRows } from "../db/table";
import { planTable } from "../db/tables";
import { replaceOperations } from "../sync/outbox";

/** Newest first. */
export function listPlans(reader: Reader): Promise<Plan[]> {
  return selectRows(reader, planTable, "ORDER BY createdAt DESC, id");
}

async function writePlan(transaction: Transaction, plan: Plan): Promise<void> {
  await saveRows(transaction, planTable, [plan]);
  await replaceOperations(transaction, { type: "savePlan", plan });
}

export function savePlan(database: Database, plan: Plan): Promise<void> {
  return database.write((transaction) => writePlan(transaction, plan));
}

/** Does nothing when the plan has been deleted. */
export function updatePlan(
  database: Database,
  planId: string,
  changes: Partial<Omit<Plan, "id">>,
): Promise<void> {
  return database.write(async (transaction) => {
    const plan = await findRow(transaction, planTable, planId);
    if (plan) await writePlan(transaction, { ...plan, ...changes });
  });
}

export function deletePlan(database: Database, planId: string): Promise<void> {
  return database.write(async (transaction) => {
    await deleteRows(transaction, planTable, [planId]);
    await replaceOperations(transaction, { type: "deletePlan", planId });
  });
}
