import type { RecordKey, SyncRecord } from "@gravelnote/sync";
import { z } from "zod";

import type { Reader, Transaction } from "../../db/database";
import { booleanColumn } from "../../db/parseRows";
import { recordDescriptors } from "../../sync/descriptors";
import type { RecordDescriptor } from "../../sync/descriptors/recordDescriptor";

// Each statement takes its records as one JSON parameter, so 10,000 records cost as many native calls as one.

/** A subquery over the `(type, id)` pairs in a parameter made by `serializeKeys`. */
export const KEYS_SQL = "(SELECT value ->> 'type', value ->> 'id' FROM json_each(?))";

export function serializeKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ type, id }) => ({ type, id })));
}

export function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

const keyRowSchema = z.object({ type: z.string(), id: z.string() });
const versionRowSchema = keyRowSchema.extend({ updatedAt: z.int(), deleted: booleanColumn, isUnsent: booleanColumn });

/** Returns a lookup of the stored versions of `keys`. */
export async function loadVersions(reader: Reader, keys: readonly RecordKey[]) {
  const rows = await reader.selectRows(
    versionRowSchema,
    `SELECT type, id, updated_at, deleted, outbox.sequence IS NOT NULL AS is_unsent
     FROM record_versions LEFT JOIN outbox USING (type, id) WHERE (type, id) IN ${KEYS_SQL}`,
    [serializeKeys(keys)],
  );
  const versionsByKey = new Map(rows.map((row) => [formatKey(row), row]));
  return (key: RecordKey) => versionsByKey.get(formatKey(key));
}

export type CheckedRecord = SyncRecord & { parent: RecordKey | null };

/** Validates the record's data and finds its parent. */
export function checkRecord(descriptor: RecordDescriptor, record: SyncRecord): CheckedRecord {
  if (record.deleted) return { ...record, parent: null };
  const { data, error } = descriptor.schema.safeParse(record.data);
  if (error) throw new Error(`Invalid data in ${formatKey(record)}: ${z.prettifyError(error)}`);
  return { ...record, data, parent: descriptor.getParent?.(data) ?? null };
}

/** Replaces the stored versions, all of `descriptor`'s type, and clears their outbox entries. */
export async function writeVersions(
  transaction: Transaction,
  descriptor: RecordDescriptor,
  records: readonly CheckedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  // A tombstone keeps its parent, so that an unsent deletion counts towards the parent's sync state.
  await transaction.runStatement(
    `INSERT INTO record_versions (type, id, updated_at, deleted, parent_type, parent_id)
     SELECT value ->> 'type', value ->> 'id', value ->> 'updatedAt', value ->> 'deleted',
            value ->> '$.parent.type', value ->> '$.parent.id'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, deleted = excluded.deleted,
       parent_type = coalesce(excluded.parent_type, parent_type), parent_id = coalesce(excluded.parent_id, parent_id)`,
    [JSON.stringify(records.map(({ data, ...version }) => version))],
  );
  await clearOutboxEntries(transaction, records);
  await transaction.runStatement(
    `INSERT INTO ${descriptor.table} (id, data) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE data <> excluded.data`,
    [JSON.stringify(Object.fromEntries(records.filter(({ deleted }) => !deleted).map(({ id, data }) => [id, data])))],
  );
  await eraseData(
    transaction,
    records.filter(({ deleted }) => deleted),
  );
}

export async function clearOutboxEntries(transaction: Transaction, keys: readonly RecordKey[]): Promise<void> {
  await transaction.runStatement(`DELETE FROM outbox WHERE (type, id) IN ${KEYS_SQL}`, [serializeKeys(keys)]);
}

export async function deleteVersions(transaction: Transaction, keys: readonly RecordKey[]): Promise<void> {
  await clearOutboxEntries(transaction, keys);
  await transaction.runStatement(`DELETE FROM record_versions WHERE (type, id) IN ${KEYS_SQL}`, [serializeKeys(keys)]);
}

/** Erases the data of `keys` and every trace of their descendants, which the server deletes by itself. */
async function eraseData(transaction: Transaction, keys: readonly RecordKey[]): Promise<void> {
  if (keys.length === 0) return;
  for (const { type, table } of recordDescriptors) {
    const ids = keys.filter((key) => key.type === type).map(({ id }) => id);
    if (ids.length === 0) continue;
    await transaction.runStatement(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }
  const children = await transaction.selectRows(
    keyRowSchema,
    `SELECT type, id FROM record_versions WHERE (parent_type, parent_id) IN ${KEYS_SQL}`,
    [serializeKeys(keys)],
  );
  await deleteVersions(transaction, children);
  await eraseData(transaction, children);
}
