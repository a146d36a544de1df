import { z } from "zod";

import type { Database } from "../db/database";
import { booleanColumn } from "../db/parseRows";

/** `local` replaces `pending` while the session has expired, because nothing syncs until the next sign-in. */
export type SyncState = "local" | "pending" | "synced" | "error";

/** Every table that a sync state depends on, for `useDatabaseQuery`. */
export const SYNC_STATE_TABLES = ["outbox", "photo_files", "media", "track_chunks"];

const stateRowSchema = z.object({ id: z.string(), hasError: booleanColumn.nullable() });

const summaryRowSchema = z.object({
  /** Rides that have an unsent record, chunk, note or photo. */
  unsentRideCount: z.int(),
  unsentPhotoCount: z.int(),
  /** Unsent records that belong to no stored ride, deletions included. */
  unsentOtherCount: z.int(),
  /** Records and photos that the server rejected. The counts above include them. */
  errorCount: z.int(),
  lastSyncedAt: z.int().nullable(),
});

export type SyncSummary = z.output<typeof summaryRowSchema>;

export type SyncStateRepository = ReturnType<typeof createSyncStateRepository>;

// One row for each part that may be missing on the server. A track or photo that this phone has not
// downloaded counts too: the phone that recorded it may not have uploaded it yet.
const SYNC_STATES_SQL = `
  SELECT requested.value AS id, (
    SELECT max(is_rejected) FROM (
      SELECT error_code IS NOT NULL AS is_rejected FROM outbox WHERE type = ?1 AND outbox.id = requested.value
      UNION ALL
      SELECT error_code IS NOT NULL FROM record_versions JOIN outbox USING (type, id)
      WHERE parent_type = ?1 AND parent_id = requested.value
      UNION ALL
      SELECT upload_state IS 'rejected' FROM media LEFT JOIN photo_files ON media_id = media.id
      WHERE parent_id = requested.value AND kind = 'photo' AND upload_state IS NOT 'uploaded'
      UNION ALL
      SELECT false FROM rides
      WHERE rides.id = requested.value AND chunk_count > (SELECT count(*) FROM track_chunks WHERE ride_id = rides.id)
    )
  ) AS has_error
  FROM json_each(?2) AS requested`;

const SUMMARY_SQL = `
  WITH unsent_records AS (
    SELECT error_code, (SELECT rides.id FROM rides WHERE rides.id = coalesce(parent_id, outbox.id)) AS ride_id
    FROM outbox CROSS JOIN record_versions USING (type, id)
  ), unsent_photos AS (
    SELECT upload_state, (SELECT rides.id FROM rides WHERE rides.id = parent_id) AS ride_id
    FROM photo_files JOIN media ON media.id = media_id WHERE upload_state IN ('pending', 'rejected')
  )
  SELECT
    (SELECT count(ride_id) FROM (SELECT ride_id FROM unsent_records UNION SELECT ride_id FROM unsent_photos))
      AS unsent_ride_count,
    (SELECT count(*) FROM unsent_photos) AS unsent_photo_count,
    (SELECT count(*) FROM unsent_records WHERE ride_id IS NULL) AS unsent_other_count,
    (SELECT count(error_code) FROM unsent_records) + (SELECT count(*) FROM unsent_photos WHERE upload_state = 'rejected')
      AS error_count,
    pulled_at AS last_synced_at
  FROM sync_progress`;

type Dependencies = { database: Database; isSyncEnabled(): boolean };

export function createSyncStateRepository({ database, isSyncEnabled }: Dependencies) {
  function toSyncState(hasError: boolean | null | undefined): SyncState {
    if (hasError) return "error";
    if (hasError === null) return "synced";
    return isSyncEnabled() ? "pending" : "local";
  }

  return {
    /** Adds the state of each record, which covers its children and their photo files. */
    async attachSyncStates<Item extends { id: string }>(type: string, items: readonly Item[]) {
      const ids = JSON.stringify(items.map(({ id }) => id));
      const rows = await database.selectRows(stateRowSchema, SYNC_STATES_SQL, [type, ids]);
      const hasErrorById = new Map(rows.map(({ id, hasError }) => [id, hasError]));
      return items.map((item) => ({ ...item, syncState: toSyncState(hasErrorById.get(item.id)) }));
    },

    async getSummary(): Promise<SyncSummary> {
      const summary = await database.selectFirstRow(summaryRowSchema, SUMMARY_SQL);
      if (!summary) throw new Error("sync_progress must have one row, got none");
      return summary;
    },

    /** Returns the error code of a refused deletion that the rider has not been told about, or null. */
    async findRefusedDeletionCode(): Promise<string | null> {
      const sql = "SELECT refused_deletion_code AS code FROM sync_progress";
      return (await database.selectFirstRow(z.object({ code: z.string().nullable() }), sql))?.code ?? null;
    },

    clearRefusedDeletionCode: () => database.runStatement("UPDATE sync_progress SET refused_deletion_code = NULL"),

    /** Makes every rejected record and photo pending again. */
    retryRejected(): Promise<void> {
      return database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          "UPDATE outbox SET error_code = NULL, error_message = NULL WHERE error_code IS NOT NULL",
        );
        await transaction.runStatement(
          "UPDATE photo_files SET upload_state = 'pending' WHERE upload_state = 'rejected'",
        );
      });
    },
  };
}
