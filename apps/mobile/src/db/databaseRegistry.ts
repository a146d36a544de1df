import { z } from "zod";

import type { SqliteDriver } from "../platform/deviceTypes";
import type { Database } from "./database";
import { accountMigrations, deviceMigrations } from "./migrations";
import { openDatabase } from "./openDatabase";

export type DatabaseRegistry = {
  /** The device database names the current account and holds none of its records. */
  openDeviceDatabase(): Promise<Database>;
  openAccountDatabase(accountId: string): Promise<Database>;
  /** Returns null when nobody is signed in. Needs neither the UI nor the session token. */
  openCurrentAccountDatabase(): Promise<Database | null>;
  deleteAccountDatabase(accountId: string): Promise<void>;
};

const DEVICE_FILE_NAME = "device.db";

/** Opens each database on first use and shares its one connection between all callers. */
export function createDatabaseRegistry(driver: SqliteDriver): DatabaseRegistry {
  const databasesByFileName = new Map<string, Promise<Database>>();
  // An account stays current until its erasure ends. A location batch must not create its file again meanwhile.
  const deletedAccountIds = new Set<string>();

  function openSharedDatabase(fileName: string, migrations: readonly string[]): Promise<Database> {
    let database = databasesByFileName.get(fileName);
    if (!database) {
      database = openDatabase(driver, fileName, migrations);
      databasesByFileName.set(fileName, database);
      // An open can fail temporarily, for example before the first unlock on iOS.
      database.catch(() => databasesByFileName.delete(fileName));
    }
    return database;
  }

  function openDeviceDatabase() {
    return openSharedDatabase(DEVICE_FILE_NAME, deviceMigrations);
  }

  function openAccountDatabase(accountId: string) {
    return openSharedDatabase(getAccountFileName(accountId), accountMigrations);
  }

  return {
    openDeviceDatabase,
    openAccountDatabase,
    async openCurrentAccountDatabase() {
      const device = await openDeviceDatabase();
      const account = await device.selectFirstRow(z.object({ id: z.string() }), "SELECT id FROM current_account");
      return account && !deletedAccountIds.has(account.id) ? openAccountDatabase(account.id) : null;
    },
    async deleteAccountDatabase(accountId) {
      deletedAccountIds.add(accountId);
      const fileName = getAccountFileName(accountId);
      const database = await databasesByFileName.get(fileName);
      databasesByFileName.delete(fileName);
      await database?.close();
      await driver.deleteFile(fileName);
    },
  };
}

function getAccountFileName(accountId: string): string {
  return `account-${encodeURIComponent(accountId)}.db`;
}
