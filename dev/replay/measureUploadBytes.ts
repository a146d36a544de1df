import { gzipSync } from "node:zlib";

import { encodeTrack, type TrackPoint } from "@gravelnote/domain/recording";
import { splitIntoBatches } from "@gravelnote/sync";
import { v5 as createNameUuid } from "uuid";

/** Returns the total gzipped size of the push bodies that carry the track's chunks, batched as the app batches them. */
export function measureUploadBytes(points: readonly TrackPoint[]): number {
  const rideId = createNameUuid("ride", createNameUuid.URL);
  const records = encodeTrack(points).map((chunk, chunkIndex) => ({
    type: "trackChunk",
    id: createNameUuid(String(chunkIndex), rideId),
    updatedAt: points.at(-1)?.t,
    deleted: false,
    data: { rideId, chunkIndex, ...chunk },
  }));
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const batches = splitIntoBatches(
    records.map((record) => ({ ...record, byteCount: JSON.stringify(record.data).length })),
  );
  const bodies = batches.map((batch) => JSON.stringify({ records: batch.map(({ id }) => recordsById.get(id)) }));
  return bodies.reduce((byteCount, body) => byteCount + gzipSync(body).length, 0);
}
