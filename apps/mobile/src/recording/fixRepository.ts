import { type Fix, fixSchema } from "@gravelnote/domain/recording";

import type { Reader, Transaction } from "../db/database";
import { insertRows } from "./insertRows";

/** Of several fixes with one timestamp, the first stored is kept. */
export function insertFixes(transaction: Transaction, fixes: readonly Fix[]): Promise<void> {
  return insertRows(
    transaction,
    fixes.map(({ t, lat, lon, altM, accuracyM, speedMs }) => [t, lat, lon, altM, accuracyM, speedMs]),
    (values) =>
      `INSERT INTO recording_fixes (t, lat, lon, alt_m, accuracy_m, speed_ms) ${values} ON CONFLICT DO NOTHING`,
  );
}

export function listFixesAfter(reader: Reader, t: number, maxCount: number): Promise<Fix[]> {
  return reader.selectRows(fixSchema, "SELECT * FROM recording_fixes WHERE t > ? ORDER BY t LIMIT ?", [t, maxCount]);
}

export async function shiftFixTimes(transaction: Transaction, shiftMs: number): Promise<void> {
  // By way of negative keys, so that no row takes a key that another row still has.
  await transaction.runStatement("UPDATE recording_fixes SET t = -t");
  await transaction.runStatement("UPDATE recording_fixes SET t = ? - t", [shiftMs]);
}
