import type { SqliteService } from "../services/sqlite";
import { createDatabase, type Database } from "./database";
import { migrateDatabase } from "./migrate";
import { MIGRATIONS } from "./migrations";

// The screens and the background location task share one connection, and so one write queue.
const openDatabases = new WeakMap<SqliteService, Map<string, Promise<Database>>>();

function getFileName(userId: string): string {
  return `rider-${userId}.db`;
}

async function connectDatabase(sqlite: SqliteService, userId: string): Promise<Database> {
  const connection = await sqlite.open(getFileName(userId));
  try {
    await connection.execute("PRAGMA journal_mode = WAL");
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    // expo-sqlite refuses to delete a file that has an open connection.
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

/** Each account has its own file, so no other account can read or send its rows. */
export function openAccountDatabase(sqlite: SqliteService, userId: string): Promise<Database> {
  const databases = openDatabases.get(sqlite) ?? new Map<string, Promise<Database>>();
  openDatabases.set(sqlite, databases);

  let database = databases.get(userId);
  if (!database) {
    database = connectDatabase(sqlite, userId);
    databases.set(userId, database);
    database.catch(() => databases.delete(userId));
  }
  return database;
}

/** Opens the file first, because closing it removes its WAL file. A corrupt file is deleted too. */
export async function deleteAccountDatabase(sqlite: SqliteService, userId: string): Promise<void> {
  const database = await openAccountDatabase(sqlite, userId).catch(() => null);
  openDatabases.get(sqlite)?.delete(userId);
  await database?.close();
  await sqlite.delete(getFileName(userId));
}
