import { z } from "zod";

import type { Database, Reader } from "../../db/database";
import { booleanColumn } from "../../db/parseRows";
import { roadbookDescriptor } from "../../sync/descriptors/roadbook";
import type { SyncState, SyncStateRepository } from "../syncStateRepository";

/** An event that uses a roadbook for one of its tracks. */
export type RoadbookAttachment = { roadbookId: string; eventName: string; isPublished: boolean };

export type ListAttachments = (reader: Reader) => Promise<RoadbookAttachment[]>;

const savedRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  distanceM: z.number(),
  waypointCount: z.int(),
  updatedAt: z.int(),
  hasUnsavedChanges: booleanColumn,
});

const newDraftRowSchema = z.object({ rideId: z.string(), title: z.string(), updatedAt: z.int() });

export type RoadbookSummary = z.output<typeof savedRowSchema> & {
  syncState: SyncState;
  attachment: RoadbookAttachment | null;
};

/** A roadbook that was started from a ride and never saved. */
export type NewDraftSummary = z.output<typeof newDraftRowSchema>;

type Dependencies = { database: Database; syncStates: SyncStateRepository; listAttachments: ListAttachments };

/** Lists the saved roadbooks, last changed first, without reading their routes. */
export async function listRoadbooks({
  database,
  syncStates,
  listAttachments,
}: Dependencies): Promise<RoadbookSummary[]> {
  const rows = await database.selectRows(
    savedRowSchema,
    `SELECT roadbooks.id, title, distance_m, waypoint_count, updated_at,
       roadbooks.id IN (SELECT id FROM roadbook_drafts) AS has_unsaved_changes
     FROM roadbooks JOIN record_versions ON type = ? AND record_versions.id = roadbooks.id
     ORDER BY updated_at DESC, roadbooks.id`,
    [roadbookDescriptor.type],
  );
  const attachments = await listAttachments(database);
  const summaries = rows.map((row) => ({ ...row, attachment: findAttachment(attachments, row.id) }));
  return syncStates.attachSyncStates(roadbookDescriptor.type, summaries);
}

export function listNewDrafts(database: Database): Promise<NewDraftSummary[]> {
  return database.selectRows(
    newDraftRowSchema,
    `SELECT id AS ride_id, data ->> 'title' AS title, updated_at FROM roadbook_drafts
     WHERE id IN (SELECT id FROM rides) ORDER BY updated_at DESC`,
  );
}

/** Prefers a published event, which makes the roadbook published. */
export function findAttachment(attachments: RoadbookAttachment[], roadbookId: string): RoadbookAttachment | null {
  const matches = attachments.filter((attachment) => attachment.roadbookId === roadbookId);
  return matches.find((attachment) => attachment.isPublished) ?? matches[0] ?? null;
}
