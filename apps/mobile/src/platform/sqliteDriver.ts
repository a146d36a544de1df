import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection, SqliteDriver } from "./deviceTypes";

export function createSqliteDriver(): SqliteDriver {
  return { openConnection, deleteFile };
}

async function openConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      const result = await database.runAsync(sql, [...parameters]);
      return { changeCount: result.changes };
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}

async function deleteFile(fileName: string): Promise<void> {
  // deleteDatabaseAsync rejects for a missing file, on iOS with the same code as for a real failure.
  // Opening creates the file, so every rejection below is a real failure.
  const database = await openDatabaseAsync(fileName);
  await database.closeAsync();
  await deleteDatabaseAsync(fileName);
}
