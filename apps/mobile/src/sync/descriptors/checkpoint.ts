import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const checkpointDescriptor: RecordDescriptor<Schemas["CheckpointData"]> = {
  type: "checkpoint",
  table: "checkpoints",
  schema: z.object({
    trackId: z.string(),
    code: z.string(),
    lat: z.number(),
    lon: z.number(),
    radiusM: z.int(),
    points: z.int(),
    order: z.int(),
    archived: z.boolean(),
  }),
  getParent: ({ trackId }) => ({ type: "eventTrack", id: trackId }),
};
