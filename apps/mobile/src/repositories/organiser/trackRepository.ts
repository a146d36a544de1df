import { MAX_EVENT_TRACK_COUNT } from "@gravelnote/domain/limits";
import { v4 as createUuid } from "uuid";

import type { Schemas } from "../../api/schemas";
import { eventTrackDescriptor } from "../../sync/descriptors/eventTrack";
import type { OrganiserDependencies } from "./dependencies";
import { getAppendOrder, type MoveOffset, moveRecord } from "./orderedRecords";
import { type EventTrack, readTracks } from "./organisedEvent";

export type TrackFields = Pick<Schemas["EventTrackData"], "name" | "difficulty">;

export function createTrackRepository({ database, records }: OrganiserDependencies) {
  function changeTrack(id: string, changes: Partial<Schemas["EventTrackData"]>): Promise<void> {
    return database.runTransaction((transaction) =>
      records.updateRecord(transaction, eventTrackDescriptor, id, changes),
    );
  }

  return {
    /** Returns the new track's id. */
    addTrack: (eventId: string, fields: TrackFields): Promise<string> =>
      database.runTransaction(async (transaction) => {
        const order = getAppendOrder(await readTracks(transaction, eventId), MAX_EVENT_TRACK_COUNT);
        const record = { id: createUuid(), data: { ...fields, eventId, roadbookId: null, order, archived: false } };
        await records.saveRecords(transaction, eventTrackDescriptor, [record]);
        return record.id;
      }),

    updateTrack: (id: string, fields: TrackFields) => changeTrack(id, fields),

    setRoadbook: (id: string, roadbookId: string) => changeTrack(id, { roadbookId }),

    moveTrack: ({ id, eventId }: EventTrack, offset: MoveOffset) =>
      database.runTransaction(async (transaction) => {
        const siblings = await readTracks(transaction, eventId);
        await moveRecord(transaction, records, eventTrackDescriptor, { siblings, id, offset });
      }),

    archiveTrack: (id: string) => changeTrack(id, { archived: true }),
  };
}
