import type { SyncRecord } from "@gravelnote/sync";
import { z } from "zod";

import type { Database } from "../db/database";
import type { SqlValue } from "../platform/deviceTypes";
import { mergeRemoteRecords } from "./records/remoteRecords";

export type TransferRepository = ReturnType<typeof createTransferRepository>;

const idRowSchema = z.object({ id: z.string() });
const downloadRowSchema = z.object({ kind: z.enum(["track", "photo"]), id: z.string() });
const chunkIndexRowSchema = z.object({ chunkIndex: z.int() });

/** An absent field matches every download. */
export type DownloadFilter = { kind?: "track" | "photo"; parentId?: string };

/** Tracks which photo files and track chunks still have to move, in either direction. */
export function createTransferRepository(database: Database) {
  async function selectIds(sql: string, parameters: SqlValue[] = []): Promise<string[]> {
    return (await database.selectRows(idRowSchema, sql, parameters)).map(({ id }) => id);
  }

  return {
    /** A file waits until the server has its record. */
    listUploadablePhotoIds: () =>
      selectIds(
        `SELECT id FROM photo_files JOIN media ON id = media_id
         WHERE upload_state = 'pending' AND id NOT IN (SELECT id FROM outbox WHERE type = 'media')
         ORDER BY created_at`,
      ),

    /** Lists what this phone lacks, newest ride first and a track before its photos. */
    listDownloads: ({ kind, parentId }: DownloadFilter) =>
      database.selectRows(
        downloadRowSchema,
        `SELECT 'track' AS kind, id, started_at FROM rides
         WHERE ${parentId ? "id = ?1" : "?1 IS NULL"} AND ?2 IS NOT 'photo'
           AND chunk_count > (SELECT count(*) FROM track_chunks WHERE ride_id = rides.id)
         UNION ALL
         SELECT 'photo', media.id, coalesce(started_at, created_at) FROM media LEFT JOIN rides ON rides.id = parent_id
         WHERE ${parentId ? "parent_id = ?1" : "?1 IS NULL"} AND ?2 IS NOT 'track' AND kind = 'photo'
           AND media.id NOT IN (SELECT media_id FROM photo_files WHERE upload_state <> 'downloading')
         ORDER BY started_at DESC, kind DESC`,
        [parentId ?? null, kind ?? null],
      ),

    async findFirstMissingChunkIndex(rideId: string): Promise<number> {
      const sql = "SELECT chunk_index FROM track_chunks WHERE ride_id = ? ORDER BY chunk_index";
      const rows = await database.selectRows(chunkIndexRowSchema, sql, [rideId]);
      const gapIndex = rows.findIndex(({ chunkIndex }, index) => chunkIndex !== index);
      return gapIndex === -1 ? rows.length : gapIndex;
    },

    storeChunks: (chunks: readonly SyncRecord[]) =>
      database.runTransaction((transaction) => mergeRemoteRecords(transaction, chunks)),

    /** Precedes the download, so that the cleanup knows the file even if a kill follows its arrival. */
    async registerDownload(mediaId: string): Promise<void> {
      const sql = "INSERT INTO photo_files (media_id, upload_state) VALUES (?, 'downloading') ON CONFLICT DO NOTHING";
      await database.runStatement(sql, [mediaId]);
    },

    async setUploadState(mediaId: string, uploadState: "uploaded" | "rejected"): Promise<void> {
      await database.runStatement(
        `INSERT INTO photo_files (media_id, upload_state) VALUES (?, ?)
         ON CONFLICT DO UPDATE SET upload_state = excluded.upload_state`,
        [mediaId, uploadState],
      );
    },

    listOrphanedPhotoIds: () =>
      selectIds("SELECT media_id AS id FROM photo_files WHERE media_id NOT IN (SELECT id FROM media)"),

    async deletePhotoFileRow(mediaId: string): Promise<void> {
      await database.runStatement("DELETE FROM photo_files WHERE media_id = ?", [mediaId]);
    },
  };
}
