import type { SqlValue } from "../services/sqlite";
import type { Reader, Transaction } from "./database";

type ColumnType = "scalar" | "boolean" | "json";

/** A table whose columns are named like the fields of `Row`. */
export type Table<Row> = {
  name: string;
  keyColumn: keyof Row & string;
  columns: Record<keyof Row, ColumnType>;
};

/** Inserts or replaces any number of rows with one statement. */
export async function saveRows<Row>(
  transaction: Transaction,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columnNames = Object.keys(table.columns);
  const values = columnNames.map((columnName) => `value ->> '${columnName}'`);
  await transaction.run(
    `INSERT OR REPLACE INTO ${table.name} (${columnNames.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRows<Row>(
  transaction: Transaction,
  table: Table<Row>,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  await transaction.run(
    `DELETE FROM ${table.name} WHERE ${table.keyColumn} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}

/** `clauses` is the SQL after `FROM <table>`. Values go in `parameters`. */
export async function selectRows<Row>(
  reader: Reader,
  table: Table<Row>,
  clauses = "",
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const rows = await reader.query<Record<string, unknown>>(
    `SELECT ${table.name}.* FROM ${table.name} ${clauses}`,
    parameters,
  );
  for (const [columnName, type] of Object.entries<ColumnType>(table.columns)) {
    if (type === "scalar") continue;
    for (const row of rows) {
      const value = row[columnName];
      row[columnName] = type === "boolean" ? value === 1 : JSON.parse(String(value));
    }
  }
  return rows as Row[];
}

export function selectRowsIn<Row>(
  reader: Reader,
  table: Table<Row>,
  columnName: keyof Row & string,
  values: readonly string[],
): Promise<Row[]> {
  return selectRows(reader, table, `WHERE ${columnName} IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(values),
  ]);
}

export async function findRow<Row>(
  reader: Reader,
  table: Table<Row>,
  key: string,
): Promise<Row | null> {
  const [row] = await selectRows(reader, table, `WHERE ${table.keyColumn} = ?`, [key]);
  return row ?? null;
}
