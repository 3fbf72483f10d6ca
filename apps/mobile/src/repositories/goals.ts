import type { Goal, Sport } from "@spindrift/domain";

import type { Database, Reader } from "../db/database";
import { deleteRows, saveRows, selectRows } from "../db/table";
import { goalTable } from "../db/tables";
import { replaceOperations } from "../sync/outbox";

export function listGoals(reader: Reader): Promise<Goal[]> {
  return selectRows(reader, goalTable, "ORDER BY sport");
}

export function saveGoal(database: Database, goal: Goal): Promise<void> {
  return database.write(async (transaction) => {
    await saveRows(transaction, goalTable, [goal]);
    await replaceOperations(transaction, { type: "saveGoal", goal });
  });
}

export function deleteGoal(database: Database, sport: Sport): Promise<void> {
  return database.write(async (transaction) => {
    await deleteRows(transaction, goalTable, [sport]);
    await replaceOperations(transaction, { type: "deleteGoal", sport });
  });
}
