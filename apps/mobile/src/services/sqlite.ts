export type SqlValue = string | number | Uint8Array | null;

export type SqliteConnection = {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters: SqlValue[]) => Promise<void>;
  query: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

export type SqliteService = {
  open: (fileName: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  delete: (fileName: string) => Promise<void>;
};
