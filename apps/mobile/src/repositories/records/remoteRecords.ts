import { type SyncRecord, shouldAcceptRemote } from "@gravelnote/sync";

import type { Transaction } from "../../db/database";
import { recordDescriptors } from "../../sync/descriptors";
import { checkRecord, loadVersions, writeVersions } from "./recordTables";

/** Stores each of the server's versions that wins against the local one. */
export async function mergeRemoteRecords(transaction: Transaction, records: readonly SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  const getVersion = await loadVersions(transaction, records);
  const winners = records.filter((record) => shouldAcceptRemote(getVersion(record), record));
  await storeRemoteRecords(transaction, winners);
}

/** Stores the server's versions, except children of deleted records and types that only a newer app knows. */
export async function storeRemoteRecords(transaction: Transaction, records: readonly SyncRecord[]): Promise<void> {
  for (const descriptor of recordDescriptors) {
    const candidates = records
      .filter(({ type }) => type === descriptor.type)
      .map((record) => checkRecord(descriptor, record));
    if (candidates.length === 0) continue;
    const parents = candidates.flatMap(({ parent }) => parent ?? []);
    const getVersion = await loadVersions(transaction, parents);
    const storable = candidates.filter(({ parent }) => !(parent && getVersion(parent)?.deleted));
    await writeVersions(transaction, descriptor, storable);
  }
}
