import { z } from "zod";

import type { SqliteConnection, SqliteDriver } from "../platform/deviceTypes";
import { createDatabase, type Database, runAtomically } from "./database";
import { parseRows } from "./parseRows";

const versionRowSchema = z.object({ userVersion: z.int() });

/** Opens `fileName` and applies the SQL scripts in `migrations` that it lacks. */
export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await driver.openConnection(fileName);
  try {
    await connection.executeScript("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
    await applyMigrations(connection, migrations);
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection, migrations: readonly string[]): Promise<void> {
  const [row] = parseRows(versionRowSchema, await connection.selectRows("PRAGMA user_version", []));
  const appliedCount = row?.userVersion ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${appliedCount}; update the app`);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, () => connection.executeScript(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}
