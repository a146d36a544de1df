import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

// One check for the whole array: `z.array(z.int())` would dominate the time to open a long ride.
const deltas = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isInteger));
const nullableDeltas = z.custom<(number | null)[]>(
  (value) => Array.isArray(value) && value.every((delta) => delta === null || Number.isInteger(delta)),
);

export const trackChunkDescriptor: RecordDescriptor<Schemas["TrackChunkData"]> = {
  type: "trackChunk",
  table: "track_chunks",
  schema: z.object({
    rideId: z.string(),
    chunkIndex: z.int(),
    t: deltas,
    lat: deltas,
    lon: deltas,
    altM: nullableDeltas,
    accuracyM: deltas,
    speedMs: nullableDeltas,
    segmentStarts: z.array(z.int()),
  }),
  getParent: ({ rideId }) => ({ type: "ride", id: rideId }),
};
