import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export type RideData = Schemas["RideData"];

export const rideDescriptor: RecordDescriptor<RideData> = {
  type: "ride",
  table: "rides",
  schema: z.object({
    title: z.string(),
    startedAt: z.int(),
    endedAt: z.int(),
    distanceM: z.number(),
    durationS: z.number(),
    climbM: z.number().nullable(),
    pointCount: z.int(),
    chunkCount: z.int(),
    previewLines: z.array(z.string()),
    eventTrackId: z.string().nullable(),
  }),
};
