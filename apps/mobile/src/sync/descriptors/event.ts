import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const eventDescriptor: RecordDescriptor<Schemas["EventData"]> = {
  type: "event",
  table: "organised_events",
  schema: z.object({
    name: z.string(),
    description: z.string(),
    locationText: z.string(),
    startsAt: z.int().nullable(),
    endsAt: z.int().nullable(),
    timezone: z.string(),
    publication: z.enum(["draft", "published", "cancelled"]),
    safetyInfo: z.string().nullable(),
    hasRecovery: z.boolean(),
    hasMedical: z.boolean(),
  }),
};
