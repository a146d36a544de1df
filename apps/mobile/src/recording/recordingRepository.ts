import { recordingIntervalsSchema, trackStateSchema } from "@gravelnote/domain/recording";
import { z } from "zod";

import type { Reader, Transaction } from "../db/database";
import { createJsonColumn } from "../db/parseRows";

const pendingPhotoSchema = z.object({ id: z.string(), lat: z.number(), lon: z.number(), createdAt: z.int() });

const recordingSchema = z.object({
  rideId: z.string(),
  eventTrackId: z.string().nullable(),
  startedAt: z.int(),
  /** "stopped" is paused with Save Ride open. */
  status: z.enum(["recording", "paused", "stopped"]),
  intervals: createJsonColumn(recordingIntervalsSchema),
  trackState: createJsonColumn(trackStateSchema),
  /** The latest time at which the app is known to have run. */
  lastActiveAt: z.int(),
  /** Increases when stored points are replaced, which invalidates any copy of them. */
  rewriteCount: z.int(),
  /** Set while the camera is open, because Android can destroy the app's activity meanwhile. */
  pendingPhoto: createJsonColumn(pendingPhotoSchema.nullable()),
  draftTitle: z.string().nullable(),
});

export type Recording = z.infer<typeof recordingSchema>;
export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;

export function findRecording(reader: Reader): Promise<Recording | null> {
  return reader.selectFirstRow(recordingSchema, "SELECT * FROM active_recording");
}

export async function upsertRecording(transaction: Transaction, recording: Recording): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO active_recording (singleton, ride_id, event_track_id, started_at, status, intervals, track_state,
       last_active_at, rewrite_count, pending_photo, draft_title)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET started_at = excluded.started_at, status = excluded.status, intervals = excluded.intervals,
       track_state = excluded.track_state, last_active_at = excluded.last_active_at,
       rewrite_count = excluded.rewrite_count, pending_photo = excluded.pending_photo, draft_title = excluded.draft_title`,
    [
      recording.rideId,
      recording.eventTrackId,
      recording.startedAt,
      recording.status,
      JSON.stringify(recording.intervals),
      JSON.stringify(recording.trackState),
      recording.lastActiveAt,
      recording.rewriteCount,
      JSON.stringify(recording.pendingPhoto),
      recording.draftTitle,
    ],
  );
}

export async function deleteRecording(transaction: Transaction): Promise<void> {
  const tables = ["active_recording", "recording_points", "recording_fixes", "recording_snapshots", "recording_media"];
  for (const table of tables) {
    await transaction.runStatement(`DELETE FROM ${table}`);
  }
}

export async function updatePendingPhoto(transaction: Transaction, pendingPhoto: PendingPhoto | null): Promise<void> {
  await transaction.runStatement("UPDATE active_recording SET pending_photo = ?", [JSON.stringify(pendingPhoto)]);
}
