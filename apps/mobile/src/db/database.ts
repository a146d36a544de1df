import { Mutex } from "async-mutex";
import type { z } from "zod";

import type { SqliteConnection, SqlValue, Unsubscribe } from "../platform/deviceTypes";
import { parseRows } from "./parseRows";

/** Column `row_count` reaches `schema` as key `rowCount`. */
export type Reader = {
  selectRows<Row>(schema: z.ZodType<Row>, sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  selectFirstRow<Row>(schema: z.ZodType<Row>, sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
};

export type Transaction = Reader & {
  /** Runs one INSERT, UPDATE or DELETE and returns the number of changed rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
};

type ChangeListener = (changedTables: ReadonlySet<string>) => void;

export type Database = Transaction & {
  /** Commits if `operation` resolves and rolls back if it rejects. Using the database inside `operation` deadlocks. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Reports, after each commit, the tables that its statements named and changed. Cascades are not reported. */
  subscribe(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
};

const TARGET_TABLE_PATTERN = /^\s*(?:INSERT\s+INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/i;

/** Serializes all access to `connection`, reads included, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const reader = createReader(connection);

  async function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTables = new Set<string>();

    async function runStatement(sql: string, parameters: readonly SqlValue[] = []): Promise<number> {
      const tableName = parseTargetTable(sql);
      const { changeCount } = await connection.runStatement(sql, parameters);
      if (changeCount > 0) changedTables.add(tableName);
      return changeCount;
    }

    const result = await mutex.runExclusive(() =>
      runAtomically(connection, () => operation({ ...reader, runStatement })),
    );
    if (changedTables.size > 0) for (const listener of listeners) listener(changedTables);
    return result;
  }

  return {
    selectRows: (...query) => mutex.runExclusive(() => reader.selectRows(...query)),
    selectFirstRow: (...query) => mutex.runExclusive(() => reader.selectFirstRow(...query)),
    runStatement: (...statement) => runTransaction((transaction) => transaction.runStatement(...statement)),
    runTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails; the original error is the cause.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

function createReader(connection: SqliteConnection): Reader {
  async function selectRows<Row>(schema: z.ZodType<Row>, sql: string, parameters: readonly SqlValue[] = []) {
    return parseRows(schema, await connection.selectRows(sql, parameters));
  }
  return { selectRows, selectFirstRow: async (...query) => (await selectRows(...query))[0] ?? null };
}

function parseTargetTable(sql: string): string {
  const tableName = TARGET_TABLE_PATTERN.exec(sql)?.[1];
  if (!tableName) throw new Error(`sql must start with INSERT INTO, UPDATE or DELETE FROM, got: ${sql}`);
  return tableName;
}
