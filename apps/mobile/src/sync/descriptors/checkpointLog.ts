import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const checkpointLogDescriptor: RecordDescriptor<Schemas["CheckpointLogData"]> = {
  type: "checkpointLog",
  table: "checkpoint_logs",
  schema: z.object({
    eventId: z.string(),
    checkpointId: z.string(),
    loggedAt: z.int(),
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number(),
    distanceM: z.number(),
    mocked: z.boolean(),
  }),
};
