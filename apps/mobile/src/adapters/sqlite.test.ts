import { expect, it, jest } from "@jest/globals";

import { sqliteService } from "./sqlite";

const mockDatabase = {
  runAsync: jest.fn(async () => ({ changes: 1 })),
  getAllAsync: jest.fn(async () => [{ name: "Los Lances" }]),
};

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => mockDatabase }));

it("binds parameters instead of interpolating them", async () => {
  const connection = await sqliteService.open("rider.db");
  await connection.run("INSERT INTO spots VALUES (?, ?)", ["O'Neill's", null]);
  expect(mockDatabase.runAsync).toHaveBeenCalledWith("INSERT INTO spots VALUES (?, ?)", [
    "O'Neill's",
    null,
  ]);
});

it("returns the rows of a query", async () => {
  const connection = await sqliteService.open("rider.db");
  expect(await connection.query("SELECT name FROM spots", [])).toEqual([{ name: "Los Lances" }]);
});
