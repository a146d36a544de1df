import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createSqliteDriver } from "./sqliteDriver";

/** The value is true while the file is open. */
const mockFiles = new Map<string, boolean>();

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async (fileName: string) => {
    const { DatabaseSync } = require("node:sqlite");
    const database = new DatabaseSync(":memory:");
    mockFiles.set(fileName, true);
    return {
      execAsync: async (sql: string) => database.exec(sql),
      runAsync: async (sql: string, parameters: unknown[]) => database.prepare(sql).run(...parameters),
      getAllAsync: async (sql: string, parameters: unknown[]) => database.prepare(sql).all(...parameters),
      closeAsync: async () => mockFiles.set(fileName, false),
    };
  }),
  deleteDatabaseAsync: jest.fn(async (fileName: string) => {
    if (mockFiles.get(fileName) !== false) throw new Error(`${fileName} is open or missing`);
    mockFiles.delete(fileName);
  }),
}));

async function openWithTable() {
  const connection = await createSqliteDriver().openConnection("rides.db");
  await connection.executeScript("CREATE TABLE ride (title TEXT); INSERT INTO ride VALUES ('A'), ('B');");
  return connection;
}

test("opens the named file", async () => {
  await openWithTable();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith("rides.db");
});

test("binds the parameters of a query", async () => {
  const connection = await openWithTable();
  expect(await connection.selectRows("SELECT title FROM ride WHERE title = ?", ["B"])).toEqual([{ title: "B" }]);
});

test("reports how many rows a statement changed", async () => {
  const connection = await openWithTable();
  expect(await connection.runStatement("UPDATE ride SET title = ?", [null])).toEqual({ changeCount: 2 });
});

test("deletes a closed database", async () => {
  await (await openWithTable()).close();
  await createSqliteDriver().deleteFile("rides.db");
  expect(mockFiles.has("rides.db")).toBe(false);
});

test("resolves when the file to delete is missing", async () => {
  await expect(createSqliteDriver().deleteFile("missing.db")).resolves.toBeUndefined();
});

test("rejects when the file cannot be deleted", async () => {
  jest.mocked(deleteDatabaseAsync).mockRejectedValueOnce(new Error("I/O error"));
  await expect(createSqliteDriver().deleteFile("rides.db")).rejects.toThrow("I/O error");
});
