import type { PushResult, SyncRecord } from "@gravelnote/sync";

import type { Transaction } from "../../db/database";
import { clearOutboxEntries, deleteVersions, formatKey, loadVersions } from "./recordTables";
import { mergeRemoteRecords, storeRemoteRecords } from "./remoteRecords";

/** A result settles only the version that was sent. A record edited during the request stays pending. */
export async function applyPushResults(
  transaction: Transaction,
  sentRecords: readonly SyncRecord[],
  results: readonly PushResult[],
): Promise<void> {
  const getVersion = await loadVersions(transaction, sentRecords);
  const sentTimes = new Map(sentRecords.map((record) => [formatKey(record), record.updatedAt]));
  const acknowledged: PushResult[] = [];
  const outdated: PushResult[] = [];
  const refusedDeletions: PushResult[] = [];

  for (const result of results) {
    const version = getVersion(result);
    const isRejected = result.status === "rejected";
    if (!version || version.updatedAt !== sentTimes.get(formatKey(result))) outdated.push(result);
    else if (version.deleted && (isRejected || result.record?.deleted === false)) refusedDeletions.push(result);
    else if (isRejected) await markRejected(transaction, result);
    else if (result.status !== "deferred") acknowledged.push(result);
  }

  await clearOutboxEntries(transaction, acknowledged);
  // The winner replaces the sent version even if it is older: of an immutable record, the first stored wins.
  await storeRemoteRecords(transaction, listWinners(acknowledged));
  await mergeRemoteRecords(transaction, listWinners(outdated));
  await undoDeletions(transaction, refusedDeletions);
}

async function markRejected(transaction: Transaction, { type, id, error }: PushResult): Promise<void> {
  await transaction.runStatement("UPDATE outbox SET error_code = ?, error_message = ? WHERE type = ? AND id = ?", [
    error?.code ?? "rejected",
    error?.message ?? null,
    type,
    id,
  ]);
}

/** The records and their descendants are already erased here, so a pull from the start has to restore them. */
async function undoDeletions(transaction: Transaction, results: readonly PushResult[]): Promise<void> {
  const lastResult = results.at(-1);
  if (!lastResult) return;
  await deleteVersions(transaction, results);
  await transaction.runStatement("UPDATE sync_progress SET cursor = NULL, refused_deletion_code = ?", [
    lastResult.error?.code ?? lastResult.status,
  ]);
}

function listWinners(results: readonly PushResult[]): SyncRecord[] {
  return results.flatMap(({ record }) => record ?? []);
}
