import { describe, expect, it, vi } from "vitest";
import { z } from "zod";

import { createNodeSqliteDriver } from "../../../../test/nodeSqliteDriver";
import type { Reader } from "./database";
import { openDatabase } from "./openDatabase";
import { createJsonColumn } from "./parseRows";

const CREATE_NOTES = "CREATE TABLE notes (note_text TEXT)";
const INSERT_NOTE = "INSERT INTO notes VALUES (?)";

function openNotes(driver = createNodeSqliteDriver(), migrations = [CREATE_NOTES]) {
  return openDatabase(driver, "test.db", migrations);
}

async function listNotes(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows(z.object({ noteText: z.string() }), "SELECT note_text FROM notes");
  return rows.map(({ noteText }) => noteText);
}

async function insertAndFail(database: Awaited<ReturnType<typeof openNotes>>): Promise<void> {
  const result = database.runTransaction(async (transaction) => {
    await transaction.runStatement(INSERT_NOTE, ["rolled back"]);
    throw new Error("Operation failed");
  });
  await expect(result).rejects.toThrow("Operation failed");
}

describe("transactions", () => {
  it("rolls back when the operation rejects", async () => {
    const database = await openNotes();
    await insertAndFail(database);
    expect(await listNotes(database)).toEqual([]);
  });

  it("keeps a concurrent write out of a transaction that rolls back", async () => {
    const database = await openNotes();
    await Promise.all([insertAndFail(database), database.runStatement(INSERT_NOTE, ["kept"])]);
    expect(await listNotes(database)).toEqual(["kept"]);
  });

  it("hides uncommitted rows from a concurrent read", async () => {
    const database = await openNotes();
    const [, notes] = await Promise.all([insertAndFail(database), listNotes(database)]);
    expect(notes).toEqual([]);
  });
});

describe("change events", () => {
  it("reports the changed tables once for each commit", async () => {
    const database = await openNotes();
    const listener = vi.fn();
    database.subscribe(listener);
    await database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_NOTE, ["first"]);
      await transaction.runStatement(INSERT_NOTE, ["second"]);
    });
    expect(listener.mock.calls).toEqual([[new Set(["notes"])]]);
  });

  it("reports nothing after a rollback", async () => {
    const database = await openNotes();
    const listener = vi.fn();
    database.subscribe(listener);
    await insertAndFail(database);
    expect(listener).not.toHaveBeenCalled();
  });

  it("reports nothing for a statement that changes no row", async () => {
    const database = await openNotes();
    const listener = vi.fn();
    database.subscribe(listener);
    await database.runStatement("DELETE FROM notes");
    expect(listener).not.toHaveBeenCalled();
  });

  it("refuses INSERT OR REPLACE, which deletes child rows", async () => {
    const database = await openNotes();
    await expect(database.runStatement("INSERT OR REPLACE INTO notes VALUES ('a')")).rejects.toThrow("sql must start");
  });
});

describe("row parsing", () => {
  it("names the column of an invalid value", async () => {
    const database = await openNotes();
    await database.runStatement(INSERT_NOTE, [null]);
    await expect(listNotes(database)).rejects.toThrow("column note_text");
  });

  it("names the field inside a JSON column", async () => {
    const database = await openNotes();
    const schema = z.object({ data: createJsonColumn(z.object({ title: z.string() })) });
    await expect(database.selectRows(schema, `SELECT '{"title":1}' AS data`)).rejects.toThrow("column data.title");
  });
});

describe("migrations", () => {
  it("applies only the scripts that a database lacks", async () => {
    const driver = createNodeSqliteDriver();
    await openNotes(driver);
    const database = await openNotes(driver, [CREATE_NOTES, "INSERT INTO notes VALUES ('migrated')"]);
    expect(await listNotes(database)).toEqual(["migrated"]);
  });

  it("leaves no trace of a script that fails halfway", async () => {
    const driver = createNodeSqliteDriver();
    await expect(openNotes(driver, [`${CREATE_NOTES}; INVALID`])).rejects.toThrow("syntax error");
    expect(await listNotes(await openNotes(driver))).toEqual([]);
  });

  it("refuses a database from a newer app", async () => {
    const driver = createNodeSqliteDriver();
    await openNotes(driver);
    await expect(openNotes(driver, [])).rejects.toThrow("user_version must be at most 0, got 1");
  });
});
