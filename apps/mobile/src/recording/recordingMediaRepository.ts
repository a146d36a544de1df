import { z } from "zod";

import type { Reader, Transaction } from "../db/database";

const recordingMediaSchema = z.object({
  id: z.string(),
  kind: z.enum(["photo", "note"]),
  text: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  createdAt: z.int(),
});

export type RecordingMedia = z.infer<typeof recordingMediaSchema>;

export function listRecordingMedia(reader: Reader): Promise<RecordingMedia[]> {
  return reader.selectRows(recordingMediaSchema, "SELECT * FROM recording_media ORDER BY created_at, rowid");
}

/** Changes nothing if the id exists or the recording has ended. */
export async function insertRecordingMedia(transaction: Transaction, media: RecordingMedia): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO recording_media (id, kind, text, lat, lon, created_at)
     SELECT ?, ?, ?, ?, ?, ? WHERE EXISTS (SELECT 1 FROM active_recording) ON CONFLICT DO NOTHING`,
    [media.id, media.kind, media.text, media.lat, media.lon, media.createdAt],
  );
}

export async function updateRecordingMediaText(
  transaction: Transaction,
  id: string,
  text: string | null,
): Promise<void> {
  await transaction.runStatement("UPDATE recording_media SET text = ? WHERE id = ?", [text, id]);
}

export async function deleteRecordingMedia(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement("DELETE FROM recording_media WHERE id = ?", [id]);
}

export async function shiftRecordingMediaTimes(transaction: Transaction, shiftMs: number): Promise<void> {
  await transaction.runStatement("UPDATE recording_media SET created_at = created_at + ?", [shiftMs]);
}
