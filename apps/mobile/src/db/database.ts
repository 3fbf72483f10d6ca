import type { SqliteConnection, SqlValue } from "../services/sqlite";

export type Reader = {
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Transaction = Reader & {
  run: (sql: string, parameters?: SqlValue[]) => Promise<void>;
};

export type ChangeListener = (tableNames: ReadonlySet<string>) => void;

export type Database = Reader & {
  /**
   * Runs `operation` in one transaction. It must use only its `transaction` argument: a call on
   * the database would wait in the queue behind the transaction itself.
   */
  write: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit with the tables it wrote. Returns the unsubscribe function. */
  subscribe: (listener: ChangeListener) => () => void;
  close: () => Promise<void>;
};

const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/i;

/** Serializes all access, because one connection would show a reader an open transaction's rows. */
export function createDatabase(connection: SqliteConnection): Database {
  const listeners = new Set<ChangeListener>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const tableNames = new Set<string>();
    const transaction: Transaction = {
      query: (sql, parameters = []) => connection.query(sql, parameters),
      run: (sql, parameters = []) => {
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName) tableNames.add(tableName);
        return connection.run(sql, parameters);
      },
    };
    const result = await runInTransaction(connection, () => operation(transaction));
    for (const listener of listeners) listener(tableNames);
    return result;
  }

  return {
    query: (sql, parameters = []) => enqueueTask(() => connection.query(sql, parameters)),
    write: (operation) => enqueueTask(() => runTransaction(operation)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
