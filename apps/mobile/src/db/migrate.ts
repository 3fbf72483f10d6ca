import type { SqliteConnection } from "../services/sqlite";
import { runInTransaction } from "./database";

/** Applies the migrations after the one recorded in `user_version`, each in its own transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version", []);
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
