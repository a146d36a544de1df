import { gzipSync } from "node:zlib";

import { encodeTrack, type TrackPoint } from "@gravelnote/domain/recording";
import { v5 as uuidv5 } from "uuid";

/** Returns the total gzipped size of the push bodies that carry the track's chunks. */
export function measureUploadBytes(points: readonly TrackPoint[]): number {
  const rideId = uuidv5("ride", uuidv5.URL);
  const records = encodeTrack(points).map((chunk, chunkIndex) => ({
    type: "trackChunk",
    id: uuidv5(String(chunkIndex), rideId),
    updatedAt: points.at(-1)?.t,
    deleted: false,
    data: { rideId, chunkIndex, ...chunk },
  }));
  return records.reduce((byteCount, record) => byteCount + gzipSync(JSON.stringify({ records: [record] })).length, 0);
}
