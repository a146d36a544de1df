import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const manualLogDescriptor: RecordDescriptor<Schemas["ManualLogData"]> = {
  type: "manualLog",
  table: "manual_logs",
  schema: z.object({
    checkpointId: z.string(),
    riderId: z.string(),
    loggedAt: z.int(),
    reason: z.string(),
    withdrawn: z.boolean(),
  }),
  getParent: ({ checkpointId }) => ({ type: "checkpoint", id: checkpointId }),
};
