import { canRemoveCheckpoint } from "@gravelnote/domain/events";
import { MAX_TRACK_CHECKPOINT_COUNT } from "@gravelnote/domain/limits";
import { v4 as createUuid } from "uuid";

import type { Schemas } from "../../api/schemas";
import { checkpointDescriptor } from "../../sync/descriptors/checkpoint";
import type { OrganiserDependencies } from "./dependencies";
import { getAppendOrder, type MoveOffset, moveRecord } from "./orderedRecords";
import { type Checkpoint, readCheckpoints, requireOrganisedEvent } from "./organisedEvent";

export type CheckpointFields = Pick<Schemas["CheckpointData"], "code" | "lat" | "lon" | "radiusM" | "points">;

export function createCheckpointRepository({ database, records }: OrganiserDependencies) {
  return {
    listCheckpoints: (trackId: string) => readCheckpoints(database, trackId),

    addCheckpoint: (trackId: string, fields: CheckpointFields) =>
      database.runTransaction(async (transaction) => {
        const order = getAppendOrder(await readCheckpoints(transaction, trackId), MAX_TRACK_CHECKPOINT_COUNT);
        const data = { ...fields, trackId, order, archived: false };
        await records.saveRecords(transaction, checkpointDescriptor, [{ id: createUuid(), data }]);
      }),

    updateCheckpoint: (id: string, fields: CheckpointFields) =>
      database.runTransaction((transaction) => records.updateRecord(transaction, checkpointDescriptor, id, fields)),

    moveCheckpoint: ({ id, trackId }: Checkpoint, offset: MoveOffset) =>
      database.runTransaction(async (transaction) => {
        const siblings = await readCheckpoints(transaction, trackId);
        await moveRecord(transaction, records, checkpointDescriptor, { siblings, id, offset });
      }),

    /** Rejects for the last checkpoint of a track that riders can see. */
    archiveCheckpoint: (eventId: string, { id, trackId }: Checkpoint) =>
      database.runTransaction(async (transaction) => {
        const { publication, tracks } = await requireOrganisedEvent(transaction, eventId);
        const track = tracks.find((candidate) => candidate.id === trackId);
        if (track && !canRemoveCheckpoint(publication, track)) {
          throw new Error(`Checkpoint ${id} is the last one of published track ${trackId}`);
        }
        await records.updateRecord(transaction, checkpointDescriptor, id, { archived: true });
      }),
  };
}
