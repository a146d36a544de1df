import type { OutboxEntry, RecordKey, SyncRecord } from "@gravelnote/sync";
import { z } from "zod";

import type { Reader } from "../../db/database";
import { booleanColumn, createJsonColumn } from "../../db/parseRows";
import { recordDescriptors } from "../../sync/descriptors";
import { formatKey, KEYS_SQL, serializeKeys } from "./recordTables";

const entryRowSchema = z.object({ type: z.string(), id: z.string(), deleted: booleanColumn, byteCount: z.int() });

const recordRowSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    updatedAt: z.int(),
    deleted: booleanColumn,
    data: createJsonColumn(z.unknown()).nullable(),
  })
  .transform(({ data, ...version }): SyncRecord => (version.deleted ? version : { ...version, data }));

export function listPendingEntries(reader: Reader, type: string): Promise<OutboxEntry[]> {
  return reader.selectRows(
    entryRowSchema,
    `SELECT outbox.type, outbox.id, live.id IS NULL AS deleted, coalesce(octet_length(live.data), 0) AS byte_count
     FROM outbox LEFT JOIN ${getTable(type)} AS live ON live.id = outbox.id
     WHERE outbox.type = ? AND outbox.error_code IS NULL ORDER BY outbox.sequence`,
    [type],
  );
}

export async function loadPendingRecords(reader: Reader, keys: readonly RecordKey[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const type of new Set(keys.map((key) => key.type))) {
    const rows = await reader.selectRows(
      recordRowSchema,
      `SELECT outbox.type, outbox.id, versions.updated_at, versions.deleted, live.data
       FROM outbox JOIN record_versions AS versions USING (type, id)
       LEFT JOIN ${getTable(type)} AS live ON live.id = outbox.id
       WHERE (outbox.type, outbox.id) IN ${KEYS_SQL} AND outbox.error_code IS NULL`,
      [serializeKeys(keys.filter((key) => key.type === type))],
    );
    records.push(...rows);
  }
  const recordsByKey = new Map(records.map((record) => [formatKey(record), record]));
  return keys.flatMap((key) => recordsByKey.get(formatKey(key)) ?? []);
}

function getTable(type: string): string {
  const descriptor = recordDescriptors.find((candidate) => candidate.type === type);
  if (!descriptor) throw new Error(`type must be listed in recordDescriptors, got ${type}`);
  return descriptor.table;
}
