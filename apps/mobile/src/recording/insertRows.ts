import type { Transaction } from "../db/database";
import type { SqlValue } from "../platform/deviceTypes";

/** Keeps a statement far below SQLite's limit of 32,766 variables. */
const STATEMENT_ROW_COUNT = 500;

/** Inserts any number of rows. `buildSql` receives the `VALUES` clause of each statement. */
export async function insertRows(
  transaction: Transaction,
  rows: readonly SqlValue[][],
  buildSql: (valuesClause: string) => string,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += STATEMENT_ROW_COUNT) {
    const statementRows = rows.slice(offset, offset + STATEMENT_ROW_COUNT);
    const placeholders = statementRows.map((row) => `(${row.map(() => "?").join(", ")})`);
    await transaction.runStatement(buildSql(`VALUES ${placeholders.join(", ")}`), statementRows.flat());
  }
}
