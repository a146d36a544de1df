import { z } from "zod";

import { booleanColumn } from "../../db/parseRows";
import { categoryDescriptor } from "../../sync/descriptors/category";
import { checkpointDescriptor } from "../../sync/descriptors/checkpoint";
import type { RecordDescriptor } from "../../sync/descriptors/recordDescriptor";
import type { OrganiserDependencies } from "./dependencies";

export const UNSENT_CHANGE_TABLES = ["outbox"];

const unsentChangeRowSchema = z.object({
  type: z.enum(["event", "category", "eventTrack", "checkpoint", "eventUpdate", "logReview", "manualLog", "prize"]),
  id: z.string(),
  /** Null while the change is pending. */
  errorCode: z.string().nullable(),
  /** Null for a deletion, and for a type that has no name. */
  name: z.string().nullable(),
  isArchived: booleanColumn.nullable(),
});

export type UnsentChange = z.output<typeof unsentChangeRowSchema>;

const UNSENT_CHANGES_SQL = `
  WITH RECURSIVE event_records (type, id) AS (
    VALUES ('event', ?)
    UNION ALL
    SELECT child.type, child.id FROM event_records AS parent
    JOIN record_versions AS child ON parent_type = parent.type AND parent_id = parent.id
  ), changes AS (
    SELECT type, id, error_code, sequence, coalesce(
      (SELECT data FROM organised_events WHERE id = outbox.id),
      (SELECT data FROM event_categories WHERE id = outbox.id),
      (SELECT data FROM event_tracks WHERE id = outbox.id),
      (SELECT data FROM checkpoints WHERE id = outbox.id),
      (SELECT data FROM event_updates WHERE id = outbox.id)
    ) AS data
    FROM event_records JOIN outbox USING (type, id)
  )
  SELECT type, id, error_code, coalesce(data ->> 'name', data ->> 'code', data ->> 'title') AS name,
    data ->> 'archived' AS is_archived
  FROM changes ORDER BY sequence`;

export function createRejectionRepository({ database, records }: OrganiserDependencies) {
  return {
    /** Lists the pending and rejected changes to an event and to everything in it. */
    listUnsentChanges: (eventId: string): Promise<UnsentChange[]> =>
      database.selectRows(unsentChangeRowSchema, UNSENT_CHANGES_SQL, [eventId]),

    /** Undoes the removal of a category or a checkpoint, after the server rejected it. */
    restoreArchived({ type, id }: UnsentChange): Promise<void> {
      const descriptor: RecordDescriptor<{ archived: boolean }> =
        type === "category" ? categoryDescriptor : checkpointDescriptor;
      return database.runTransaction((transaction) =>
        records.updateRecord(transaction, descriptor, id, { archived: false }),
      );
    },
  };
}
