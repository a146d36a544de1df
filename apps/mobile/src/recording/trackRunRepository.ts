import { roadbookSchema } from "@gravelnote/domain/roadbook";
import { z } from "zod";

import type { Reader, Transaction } from "../db/database";
import { createJsonColumn } from "../db/parseRows";
import { checkpointDownloadSchema } from "../repositories/events/downloadRepository";

export const TRACK_RUN_TABLES = ["track_run", "active_recording"];

const RUN_SOURCE_SQL = "track_run JOIN active_recording ON event_track_id = track_id";

const activeRunSchema = z.object({
  eventId: z.string(),
  trackId: z.string(),
  trackName: z.string(),
  rideId: z.string(),
});
const trackRunSchema = activeRunSchema.extend({
  checkpoints: createJsonColumn(z.array(checkpointDownloadSchema)),
  roadbook: createJsonColumn(roadbookSchema),
});

export type ActiveRun = z.output<typeof activeRunSchema>;
export type TrackRun = z.output<typeof trackRunSchema>;
export type RunCheckpoint = TrackRun["checkpoints"][number];

/** Identifies the run in progress, without parsing its roadbook. */
export function findActiveRun(reader: Reader): Promise<ActiveRun | null> {
  return reader.selectFirstRow(
    activeRunSchema,
    `SELECT event_id, track_id, track_name, ride_id FROM ${RUN_SOURCE_SQL}`,
  );
}

export function findTrackRun(reader: Reader): Promise<TrackRun | null> {
  return reader.selectFirstRow(trackRunSchema, `SELECT track_run.*, ride_id FROM ${RUN_SOURCE_SQL}`);
}

/** Also deletes the run's navigation progress, by trigger. */
export async function deleteTrackRun(transaction: Transaction): Promise<void> {
  await transaction.runStatement("DELETE FROM track_run");
}

export async function replaceTrackRun(transaction: Transaction, run: Omit<TrackRun, "rideId">): Promise<void> {
  await deleteTrackRun(transaction);
  await transaction.runStatement(
    "INSERT INTO track_run (singleton, event_id, track_id, track_name, checkpoints, roadbook) VALUES (1, ?, ?, ?, ?, ?)",
    [run.eventId, run.trackId, run.trackName, JSON.stringify(run.checkpoints), JSON.stringify(run.roadbook)],
  );
}
