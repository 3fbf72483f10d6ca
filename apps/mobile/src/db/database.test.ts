import { describe, expect, it, jest } from "@jest/globals";

import { createNodeSqlite } from "../../test/nodeSqlite";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT)";

async function openConnection() {
  const connection = await createNodeSqlite().open("test.db");
  await migrateDatabase(connection, [CREATE_NOTES]);
  return connection;
}

describe("a write", () => {
  it("is hidden from a concurrent read when it fails", async () => {
    const database = createDatabase(await openConnection());

    const write = database.write(async (transaction) => {
      await transaction.run("INSERT INTO notes VALUES ('lost')");
      throw new Error("Interrupted.");
    });
    const rows = database.query("SELECT * FROM notes");

    await expect(write).rejects.toThrow("Interrupted.");
    expect(await rows).toEqual([]);
  });

  it("tells subscribers which tables it wrote", async () => {
    const database = createDatabase(await openConnection());
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write((transaction) =>
      transaction.run("INSERT OR REPLACE INTO notes VALUES (?)", ["a"]),
    );

    expect(listener.mock.calls).toEqual([[new Set(["notes"])]]);
  });
});

describe("migrations", () => {
  it("run only the new ones, keeping the rows", async () => {
    const connection = await openConnection();
    await connection.run("INSERT INTO notes VALUES ('kept')", []);

    await migrateDatabase(connection, [CREATE_NOTES, "ALTER TABLE notes ADD COLUMN author TEXT"]);

    expect(await connection.query("SELECT * FROM notes", [])).toEqual([
      { text: "kept", author: null },
    ]);
  });

  it("leave nothing of one that fails", async () => {
    const connection = await openConnection();

    await expect(
      migrateDatabase(connection, [CREATE_NOTES, "DROP TABLE notes; NOT SQL"]),
    ).rejects.toThrow();

    expect(await connection.query("SELECT * FROM notes", [])).toEqual([]);
  });
});
