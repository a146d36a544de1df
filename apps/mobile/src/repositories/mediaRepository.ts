import { z } from "zod";

import type { Database, Transaction } from "../db/database";
import { booleanColumn, createJsonColumn } from "../db/parseRows";
import type { FileService } from "../platform/deviceTypes";
import { type MediaData, mediaDescriptor } from "../sync/descriptors/media";
import { getPhotoPath } from "./photoPaths";
import type { RecordStore } from "./records/recordStore";

export type NewMedia = MediaData & { id: string };

/** `photoUri` is null for a note, and for a photo that has not been downloaded yet. */
export type Media = NewMedia & { photoUri: string | null };

export const MEDIA_TABLES = ["media", "photo_files"];

export type MediaRepository = ReturnType<typeof createMediaRepository>;

const mediaRowSchema = z.object({
  id: z.string(),
  data: createJsonColumn(mediaDescriptor.schema),
  hasFile: booleanColumn,
});

/** The file of each photo must already be at `getPhotoPath(accountId, id)`. */
export async function insertMedia(transaction: Transaction, records: RecordStore, items: readonly NewMedia[]) {
  await records.saveRecords(
    transaction,
    mediaDescriptor,
    items.map(({ id, ...data }) => ({ id, data })),
  );
  await transaction.runStatement(
    `INSERT INTO photo_files (media_id, upload_state) SELECT value, 'pending' FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(items.filter(({ kind }) => kind === "photo").map(({ id }) => id))],
  );
}

type Dependencies = { accountId: string; database: Database; records: RecordStore; files: FileService };

export function createMediaRepository({ accountId, database, records, files }: Dependencies) {
  async function selectMedia(column: "id" | "parent_id", value: string): Promise<Media[]> {
    const rows = await database.selectRows(
      mediaRowSchema,
      `SELECT id, data, coalesce(upload_state <> 'downloading', false) AS has_file FROM media LEFT JOIN photo_files ON media_id = id
       WHERE ${column} = ? ORDER BY created_at, id`,
      [value],
    );
    return Promise.all(
      rows.map(async ({ id, data, hasFile }) => {
        const photoUri = hasFile ? await files.resolveUri(getPhotoPath(accountId, id)) : null;
        return { id, ...data, photoUri };
      }),
    );
  }

  return {
    /** Lists the photos and notes of a ride or a roadbook, oldest first. */
    listMedia: (parentId: string) => selectMedia("parent_id", parentId),

    getMedia: async (id: string): Promise<Media | null> => (await selectMedia("id", id))[0] ?? null,

    /** Empty `text` removes the text. */
    updateText: (id: string, text: string) =>
      database.runTransaction((transaction) =>
        records.updateRecord(transaction, mediaDescriptor, id, { text: text || null }),
      ),

    /** A photo's file is deleted after the commit. */
    deleteMedia: (id: string) =>
      database.runTransaction((transaction) => records.deleteRecord(transaction, mediaDescriptor, id)),
  };
}
