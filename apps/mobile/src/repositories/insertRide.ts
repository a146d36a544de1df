import type { TrackChunk } from "@gravelnote/domain/recording";
import { v4 as createUuid } from "uuid";

import type { Transaction } from "../db/database";
import { type RideData, rideDescriptor } from "../sync/descriptors/ride";
import { trackChunkDescriptor } from "../sync/descriptors/trackChunk";
import { insertMedia, type NewMedia } from "./mediaRepository";
import type { RecordStore } from "./records/recordStore";

export type NewRide = {
  id: string;
  ride: Omit<RideData, "chunkCount">;
  chunks: readonly TrackChunk[];
  media: readonly Omit<NewMedia, "rideId" | "roadbookId">[];
};

/** Stores a finished ride with its track, photos and notes, and queues all of them for sync. */
export async function insertRide(
  transaction: Transaction,
  records: RecordStore,
  { id: rideId, ride, chunks, media }: NewRide,
): Promise<void> {
  await records.saveRecords(transaction, rideDescriptor, [
    { id: rideId, data: { ...ride, chunkCount: chunks.length } },
  ]);
  await records.saveRecords(
    transaction,
    trackChunkDescriptor,
    chunks.map((chunk, chunkIndex) => ({ id: createUuid(), data: { rideId, chunkIndex, ...chunk } })),
  );
  await insertMedia(
    transaction,
    records,
    media.map((item) => ({ ...item, rideId, roadbookId: null })),
  );
}
