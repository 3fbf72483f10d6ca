import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteService } from "../services/sqlite";

export const sqliteService: SqliteService = {
  open: async (fileName) => {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => {
        await database.runAsync(sql, parameters);
      },
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
