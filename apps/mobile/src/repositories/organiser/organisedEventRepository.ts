import { getEventStatus } from "@gravelnote/domain/events";
import { v4 as createUuid } from "uuid";

import type { Schemas } from "../../api/schemas";
import { eventDescriptor } from "../../sync/descriptors/event";
import type { OrganiserDependencies } from "./dependencies";
import {
  listMissingParts,
  type OrganisedEvent,
  readEventRecords,
  readOrganisedEvent,
  requireOrganisedEvent,
} from "./organisedEvent";

type EventFields = Omit<Schemas["EventData"], "publication">;

export type OrganisedEventRepository = ReturnType<typeof createOrganisedEventRepository>;

export function createOrganisedEventRepository({ database, records, clock }: OrganiserDependencies) {
  function changeEvent(id: string, getChanges: (event: OrganisedEvent) => Partial<Schemas["EventData"]>) {
    return database.runTransaction(async (transaction) => {
      const changes = getChanges(await requireOrganisedEvent(transaction, id));
      await records.updateRecord(transaction, eventDescriptor, id, changes);
    });
  }

  return {
    /** Lists the events' own fields, drafts included, in no order. */
    listEvents: () => readEventRecords(database),

    getEvent: (id: string) => readOrganisedEvent(database, id),

    /** Creates a draft and returns its id. */
    async createEvent(fields: EventFields): Promise<string> {
      const record = { id: createUuid(), data: { ...fields, publication: "draft" as const } };
      await database.runTransaction((transaction) => records.saveRecords(transaction, eventDescriptor, [record]));
      return record.id;
    },

    updateEvent: (id: string, fields: EventFields) => changeEvent(id, () => fields),

    publishEvent: (id: string) =>
      changeEvent(id, (event) => {
        assertPublication(event, "draft");
        const missingParts = listMissingParts(event);
        if (missingParts.length > 0) throw new Error(`Event ${id} cannot be published without ${missingParts}`);
        return { publication: "published" };
      }),

    /** Ends a live event by moving `endsAt`. */
    closeEvent: (id: string) =>
      changeEvent(id, (event) => {
        const now = clock.now();
        const status = getEventStatus(event, now);
        if (status !== "live") throw new Error(`Event ${id} must be live to close early, got ${status}`);
        // `endsAt` is inclusive, and must stay later than `startsAt`.
        return { endsAt: Math.max(now - 1, (event.startsAt ?? 0) + 1) };
      }),

    cancelEvent: (id: string) =>
      changeEvent(id, (event) => {
        assertPublication(event, "published");
        return { publication: "cancelled" };
      }),

    /** Also erases the draft's categories, tracks, checkpoints and updates. */
    deleteDraft: (id: string) =>
      database.runTransaction(async (transaction) => {
        assertPublication(await requireOrganisedEvent(transaction, id), "draft");
        await records.deleteRecord(transaction, eventDescriptor, id);
      }),
  };
}

function assertPublication({ id, publication }: OrganisedEvent, expected: Schemas["Publication"]): void {
  if (publication !== expected) throw new Error(`publication of event ${id} must be ${expected}, got ${publication}`);
}
