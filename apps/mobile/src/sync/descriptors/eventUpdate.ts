import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const eventUpdateDescriptor: RecordDescriptor<Schemas["EventUpdateData"]> = {
  type: "eventUpdate",
  table: "event_updates",
  schema: z.object({ eventId: z.string(), title: z.string(), body: z.string(), postedAt: z.int() }),
  getParent: ({ eventId }) => ({ type: "event", id: eventId }),
};
