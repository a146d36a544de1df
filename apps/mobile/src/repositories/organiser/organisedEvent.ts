import { listMissingRequirements, type PublishRequirement } from "@gravelnote/domain/events";
import { z } from "zod";

import type { Reader } from "../../db/database";
import { createJsonColumn } from "../../db/parseRows";
import { categoryDescriptor } from "../../sync/descriptors/category";
import { checkpointDescriptor } from "../../sync/descriptors/checkpoint";
import { eventDescriptor } from "../../sync/descriptors/event";
import { eventTrackDescriptor } from "../../sync/descriptors/eventTrack";
import { createRecordRowSchema } from "../records/recordStore";

/** Every table that an `OrganisedEvent` depends on, for `useDatabaseQuery`. */
export const ORGANISED_EVENT_TABLES = [
  "organised_events",
  "event_categories",
  "event_tracks",
  "checkpoints",
  "roadbooks",
];

const eventRowSchema = createRecordRowSchema(eventDescriptor);
const categoryRowSchema = createRecordRowSchema(categoryDescriptor);
const checkpointRowSchema = createRecordRowSchema(checkpointDescriptor);
const trackRowSchema = z
  .object({
    id: z.string(),
    data: createJsonColumn(eventTrackDescriptor.schema),
    roadbookTitle: z.string().nullable(),
    distanceM: z.number(),
    checkpointCount: z.int(),
  })
  .transform(({ data, ...columns }) => ({ ...data, ...columns }));

export type Category = z.output<typeof categoryRowSchema>;
export type EventTrack = z.output<typeof trackRowSchema>;
export type Checkpoint = z.output<typeof checkpointRowSchema>;

/** One of this account's events. `categories` and `tracks` are in order, and exclude archived ones. */
export type OrganisedEvent = z.output<typeof eventRowSchema> & { categories: Category[]; tracks: EventTrack[] };

export function readEventRecords(reader: Reader) {
  return reader.selectRows(eventRowSchema, "SELECT id, data FROM organised_events");
}

export async function readOrganisedEvent(reader: Reader, id: string): Promise<OrganisedEvent | null> {
  const event = await reader.selectFirstRow(eventRowSchema, "SELECT id, data FROM organised_events WHERE id = ?", [id]);
  return event && { ...event, categories: await readCategories(reader, id), tracks: await readTracks(reader, id) };
}

export async function requireOrganisedEvent(reader: Reader, id: string): Promise<OrganisedEvent> {
  const event = await readOrganisedEvent(reader, id);
  if (!event) throw new Error(`Event ${id} does not exist`);
  return event;
}

export function readCategories(reader: Reader, eventId: string): Promise<Category[]> {
  return reader.selectRows(
    categoryRowSchema,
    "SELECT id, data FROM event_categories WHERE event_id = ? AND NOT is_archived ORDER BY sort_order, id",
    [eventId],
  );
}

export function readTracks(reader: Reader, eventId: string): Promise<EventTrack[]> {
  return reader.selectRows(
    trackRowSchema,
    `SELECT track.id, track.data, roadbooks.title AS roadbook_title, coalesce(distance_m, 0) AS distance_m,
       (SELECT count(*) FROM checkpoints WHERE track_id = track.id AND NOT is_archived) AS checkpoint_count
     FROM event_tracks AS track LEFT JOIN roadbooks ON roadbooks.id = roadbook_id
     WHERE event_id = ? AND NOT is_archived ORDER BY sort_order, track.id`,
    [eventId],
  );
}

export function readCheckpoints(reader: Reader, trackId: string): Promise<Checkpoint[]> {
  return reader.selectRows(
    checkpointRowSchema,
    "SELECT id, data FROM checkpoints WHERE track_id = ? AND NOT is_archived ORDER BY sort_order, id",
    [trackId],
  );
}

export function listMissingParts(event: OrganisedEvent): PublishRequirement[] {
  return listMissingRequirements({ ...event, categoryCount: event.categories.length });
}
