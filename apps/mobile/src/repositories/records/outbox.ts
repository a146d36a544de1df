import type { OutboxEntry, PushResult, RecordKey, SyncRecord } from "@gravelnote/sync";
import { z } from "zod";

import type { Reader, Transaction } from "../../db/database";
import { booleanColumn, createJsonColumn } from "../../db/parseRows";
import { recordDescriptors } from "../../sync/descriptors";
import { clearOutboxEntries, formatKey, KEYS_SQL, loadVersions, serializeKeys } from "./recordTables";
import { mergeRemoteRecords, storeRemoteRecords } from "./remoteRecords";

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

/** A result settles only the version that was sent. A record edited during the request stays pending. */
export async function applyPushResults(
  transaction: Transaction,
  sentRecords: readonly SyncRecord[],
  results: readonly PushResult[],
): Promise<void> {
  const getVersion = await loadVersions(transaction, sentRecords);
  const unchangedKeys = new Set(
    sentRecords.filter((sent) => getVersion(sent)?.updatedAt === sent.updatedAt).map(formatKey),
  );
  const settledResults = results.filter((result) => unchangedKeys.has(formatKey(result)));
  const outdatedResults = results.filter((result) => !unchangedKeys.has(formatKey(result)));

  await clearOutboxEntries(
    transaction,
    settledResults.filter(({ status }) => status === "applied" || status === "superseded"),
  );
  // The winner replaces the sent version even if it is older: of an immutable record, the first stored wins.
  await storeRemoteRecords(transaction, listWinners(settledResults));
  await mergeRemoteRecords(transaction, listWinners(outdatedResults));
  // A deletion that the server overruled has already erased the record's descendants here. A full pull restores them.
  if (listWinners(settledResults).some((winner) => !winner.deleted && getVersion(winner)?.deleted)) {
    await transaction.runStatement("UPDATE sync_progress SET cursor = NULL");
  }

  for (const { type, id, error } of settledResults.filter(({ status }) => status === "rejected")) {
    await transaction.runStatement("UPDATE outbox SET error_code = ?, error_message = ? WHERE type = ? AND id = ?", [
      error?.code ?? "rejected",
      error?.message ?? null,
      type,
      id,
    ]);
  }
}

function listWinners(results: readonly PushResult[]): SyncRecord[] {
  return results.flatMap(({ record }) => record ?? []);
}

function getTable(type: string): string {
  const descriptor = recordDescriptors.find((candidate) => candidate.type === type);
  if (!descriptor) throw new Error(`type must be listed in recordDescriptors, got ${type}`);
  return descriptor.table;
}
