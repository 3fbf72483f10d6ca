// A CommonJS module, whose named exports Node cannot detect when a benchmark imports it.
import sqlite from "node-sqlite3-wasm";

import type { SqliteService } from "../src/services/sqlite";

export type NodeSqlite = SqliteService & {
  listFileNames: () => string[];
  /** The same files as a new process sees them. */
  restart: () => NodeSqlite;
};

/** Real SQLite in memory. A file keeps its rows until it is deleted, as on a phone. */
export function createNodeSqlite(files = new Map<string, sqlite.Database>()): NodeSqlite {
  return {
    open: async (fileName) => {
      const database = files.get(fileName) ?? new sqlite.Database(":memory:");
      files.set(fileName, database);
      return {
        execute: async (sql) => database.exec(sql),
        run: async (sql, parameters) => void database.run(sql, parameters),
        query: async (sql, parameters) => database.all(sql, parameters) as never,
        close: async () => undefined,
      };
    },
    delete: async (fileName) => {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
    listFileNames: () => [...files.keys()],
    restart: () => createNodeSqlite(files),
  };
}
