import type { Database, Reader } from "../../../db/database";
import type { LocalQuery } from "../../../db/localQuery";
import { deleteRows, saveRows, selectRows, type Table } from "../../../db/table";

/** A message that the server has not acknowledged. A failed one waits for the rider's retry. */
export type PendingMessage = {
  id: string;
  crewId: string;
  text: string;
  hasFailed: boolean;
};

export const pendingMessageTable: Table<PendingMessage> = {
  name: "pending_messages",
  keyColumn: "id",
  columns: {
    id: "scalar",
    crewId: "scalar",
    text: "scalar",
    hasFailed: "boolean",
  },
};

export function getPendingMessagesQuery(crewId: string): LocalQuery<PendingMessage[]> {
  return {
    key: ["pendingMessages", crewId],
    tableNames: [pendingMessageTable.name],
    read: (reader) =>
      selectRows(reader, pendingMessageTable, "WHERE crewId = ? ORDER BY rowid", [crewId]),
  };
}

export async function findNextMessage(reader: Reader): Promise<PendingMessage | undefined> {
  const clauses = "WHERE NOT hasFailed ORDER BY rowid LIMIT 1";
  return (await selectRows(reader, pendingMessageTable, clauses))[0];
}

/** Those of every crew, oldest first. */
export function listPendingMessages(reader: Reader): Promise<PendingMessage[]> {
  return selectRows(reader, pendingMessageTable, "ORDER BY rowid");
}

export async function countPendingMessages(reader: Reader): Promise<number> {
  return (await listPendingMessages(reader)).length;
}

/** Saving a message again moves it to the end of the queue. */
export function savePendingMessage(database: Database, message: PendingMessage): Promise<void> {
  return database.write((transaction) => saveRows(transaction, pendingMessageTable, [message]));
}

export function deletePendingMessage(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteRows(transaction, pendingMessageTable, [id]));
}

/** No screen can show, retry or delete a message for a crew that the rider is no longer in. */
export async function deleteMessagesOutsideCrews(
  database: Database,
  crewIds: string[],
): Promise<void> {
  for (const { id, crewId } of await listPendingMessages(database)) {
    if (!crewIds.includes(crewId)) await deletePendingMessage(database, id);
  }
}
