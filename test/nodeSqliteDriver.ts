import { DatabaseSync } from "node:sqlite";

import type { SqliteConnection, SqliteDriver } from "../apps/mobile/src/platform/deviceTypes";

/**
 * Real SQLite, in memory. A file's committed data lasts as long as the driver.
 * Opening a file again models a process kill: the earlier connection fails and its open transaction rolls back.
 */
export function createNodeSqliteDriver(): SqliteDriver {
  const files = new Map<string, DatabaseSync>();
  const openConnections = new Map<string, SqliteConnection>();

  return {
    async openConnection(fileName) {
      const file = files.get(fileName) ?? new DatabaseSync(":memory:");
      files.set(fileName, file);
      if (file.isTransaction) file.exec("ROLLBACK");

      function getOpenFile(): DatabaseSync {
        if (openConnections.get(fileName) !== connection) throw new Error(`Connection to ${fileName} is closed`);
        return file;
      }

      const connection: SqliteConnection = {
        async executeScript(sql) {
          getOpenFile().exec(sql);
        },
        async runStatement(sql, parameters) {
          const { changes } = getOpenFile()
            .prepare(sql)
            .run(...parameters);
          return { changeCount: Number(changes) };
        },
        async selectRows(sql, parameters) {
          return getOpenFile()
            .prepare(sql)
            .all(...parameters);
        },
        async close() {
          if (openConnections.get(fileName) === connection) openConnections.delete(fileName);
        },
      };
      openConnections.set(fileName, connection);
      return connection;
    },
    async deleteFile(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
}
