import { v4 as createUuid } from "uuid";
import type { z } from "zod";

import { eventUpdateDescriptor } from "../../sync/descriptors/eventUpdate";
import { createRecordRowSchema } from "../records/recordStore";
import type { OrganiserDependencies } from "./dependencies";

export const EVENT_UPDATE_TABLES = ["event_updates"];

const updateRowSchema = createRecordRowSchema(eventUpdateDescriptor);

export type EventUpdate = z.output<typeof updateRowSchema>;
export type UpdateFields = Pick<EventUpdate, "title" | "body">;

export function createUpdateRepository({ database, records, clock }: OrganiserDependencies) {
  return {
    /** Newest first. */
    listUpdates: (eventId: string): Promise<EventUpdate[]> =>
      database.selectRows(
        updateRowSchema,
        "SELECT id, data FROM event_updates WHERE event_id = ? ORDER BY posted_at DESC, id",
        [eventId],
      ),

    postUpdate: (eventId: string, fields: UpdateFields) =>
      database.runTransaction((transaction) =>
        records.saveRecords(transaction, eventUpdateDescriptor, [
          { id: createUuid(), data: { ...fields, eventId, postedAt: clock.now() } },
        ]),
      ),

    editUpdate: (id: string, fields: UpdateFields) =>
      database.runTransaction((transaction) => records.updateRecord(transaction, eventUpdateDescriptor, id, fields)),

    deleteUpdate: (id: string) =>
      database.runTransaction((transaction) => records.deleteRecord(transaction, eventUpdateDescriptor, id)),
  };
}
