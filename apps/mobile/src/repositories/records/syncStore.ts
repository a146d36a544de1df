import type { SyncStore } from "@gravelnote/sync";
import { z } from "zod";

import type { Database, Reader } from "../../db/database";
import type { Clock } from "../../platform/deviceTypes";
import { listPendingEntries, loadPendingRecords } from "./outbox";
import { applyPushResults } from "./pushResults";
import { mergeRemoteRecords } from "./remoteRecords";

const progressRowSchema = z.object({ epoch: z.string().nullable(), cursor: z.string().nullable() });
const sequenceRowSchema = z.object({ sequence: z.int() });

/** Implements the sync engine's storage on an account's database. */
export function createSyncStore({ database, clock }: { database: Database; clock: Clock }): SyncStore {
  return {
    listPendingEntries: (type) => listPendingEntries(database, type),
    loadPendingRecords: (keys) => database.runTransaction((transaction) => loadPendingRecords(transaction, keys)),
    applyPushResults: (sentRecords, results) =>
      database.runTransaction((transaction) => applyPushResults(transaction, sentRecords, results)),

    getCursor: async () => (await getProgress(database))?.cursor ?? null,

    applyPullPage: ({ records, cursor, hasMore }) =>
      database.runTransaction(async (transaction) => {
        await mergeRemoteRecords(transaction, records);
        await transaction.runStatement("UPDATE sync_progress SET cursor = ?, pulled_at = coalesce(?, pulled_at)", [
          cursor,
          hasMore ? null : clock.now(),
        ]);
      }),

    adoptEpoch: (epoch) =>
      database.runTransaction(async (transaction) => {
        const storedEpoch = (await getProgress(transaction))?.epoch;
        if (storedEpoch === epoch) return;
        await transaction.runStatement("UPDATE sync_progress SET epoch = ?, cursor = NULL", [epoch]);
        if (!storedEpoch) return;
        await transaction.runStatement("DELETE FROM outbox");
        await transaction.runStatement("INSERT INTO outbox (type, id) SELECT type, id FROM record_versions");
        await transaction.runStatement(
          "UPDATE photo_files SET upload_state = 'pending' WHERE upload_state <> 'downloading'",
        );
      }),

    subscribeToWrites(listener) {
      // Acknowledgements change the outbox too. Only a new entry raises the highest sequence.
      let highestSequence = 0;
      async function notifyOfNewEntry(): Promise<void> {
        const sql = "SELECT sequence FROM outbox WHERE sequence > ? ORDER BY sequence DESC LIMIT 1";
        const newEntry = await database.selectFirstRow(sequenceRowSchema, sql, [highestSequence]);
        if (!newEntry) return;
        highestSequence = newEntry.sequence;
        listener();
      }
      return database.subscribe((changedTables) => {
        // If the read fails, the cycle that the listener starts reports the cause.
        if (changedTables.has("outbox")) notifyOfNewEntry().catch(listener);
      });
    },
  };
}

function getProgress(reader: Reader) {
  return reader.selectFirstRow(progressRowSchema, "SELECT epoch, cursor FROM sync_progress");
}
