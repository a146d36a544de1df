import { omitDeletedPhotos, roadbookSchema } from "@gravelnote/domain/roadbook";
import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { Database, Reader } from "../../db/database";
import { createJsonColumn } from "../../db/parseRows";
import type { FileService } from "../../platform/deviceTypes";
import { getEventPhotoPath } from "../photoPaths";

export const DOWNLOAD_TABLES = ["event_downloads", "event_roadbooks", "event_photos"];

export const checkpointDownloadSchema = z.object({
  id: z.string(),
  code: z.string(),
  lat: z.number(),
  lon: z.number(),
  radiusM: z.number(),
  points: z.number(),
});

const manifestSchema: z.ZodType<Schemas["EventDownload"]> = z.object({
  version: z.string(),
  tracks: z.array(
    z.object({
      id: z.string(),
      roadbookId: z.string(),
      roadbookVersion: z.string(),
      bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
      checkpoints: z.array(checkpointDownloadSchema),
      photoIds: z.array(z.string()),
    }),
  ),
});

const downloadRowSchema = z.object({
  eventId: z.string(),
  manifest: createJsonColumn(manifestSchema).nullable(),
  mapByteCount: z.int().nullable(),
  photoIds: createJsonColumn(z.array(z.string())),
});
const roadbookRowSchema = z.object({ data: createJsonColumn(roadbookSchema) });
const photoRowSchema = z.object({ eventId: z.string() });

/** `manifest` is null until the roadbooks are complete, and `mapByteCount` until the map is. */
export type StoredDownload = z.output<typeof downloadRowSchema>;

const DOWNLOADS_SQL = `
  SELECT event_id, manifest, map_byte_count,
    (SELECT json_group_array(media_id) FROM event_photos WHERE event_id = event_downloads.event_id) AS photo_ids
  FROM event_downloads`;

export function findDownload(reader: Reader, eventId: string): Promise<StoredDownload | null> {
  return reader.selectFirstRow(downloadRowSchema, `${DOWNLOADS_SQL} WHERE event_id = ?`, [eventId]);
}

export type DownloadRepository = ReturnType<typeof createDownloadRepository>;

type Dependencies = { accountId: string; database: Database; files: FileService };

/** Reads what has been downloaded of each event. */
export function createDownloadRepository({ accountId, database, files }: Dependencies) {
  const getDownload = (eventId: string) => findDownload(database, eventId);

  return {
    getDownload,
    listDownloads: (): Promise<StoredDownload[]> => database.selectRows(downloadRowSchema, DOWNLOADS_SQL),

    /** Returns null if the track has not been downloaded. */
    async getTrack(eventId: string, trackId: string) {
      const track = (await getDownload(eventId))?.manifest?.tracks.find(({ id }) => id === trackId);
      if (!track) return null;
      const row = await database.selectFirstRow(
        roadbookRowSchema,
        "SELECT data FROM event_roadbooks WHERE event_id = ? AND id = ? AND version = ?",
        [eventId, track.roadbookId, track.roadbookVersion],
      );
      if (!row) return null;
      const roadbook = omitDeletedPhotos(row.data, (photoId) => !track.photoIds.includes(photoId));
      return { roadbook, checkpoints: track.checkpoints };
    },

    async getPhotoUri(mediaId: string): Promise<string | null> {
      const sql = "SELECT event_id FROM event_photos WHERE media_id = ?";
      const row = await database.selectFirstRow(photoRowSchema, sql, [mediaId]);
      return row && files.resolveUri(getEventPhotoPath(accountId, row.eventId, mediaId));
    },
  };
}
