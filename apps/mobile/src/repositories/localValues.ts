import type { Database, Reader } from "../db/database";

// Small JSON values of one account that are never synced, such as a draft. They are erased with it.

export async function findLocalValue<Value>(reader: Reader, name: string): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    "SELECT value FROM local_values WHERE name = ?",
    [name],
  );
  return row ? JSON.parse(row.value) : null;
}

export function saveLocalValue(database: Database, name: string, value: unknown): Promise<void> {
  return database.write((transaction) =>
    transaction.run("INSERT OR REPLACE INTO local_values (name, value) VALUES (?, ?)", [
      name,
      JSON.stringify(value),
    ]),
  );
}

export function deleteLocalValue(database: Database, name: string): Promise<void> {
  return database.write((transaction) =>
    transaction.run("DELETE FROM local_values WHERE name = ?", [name]),
  );
}
