import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const categoryDescriptor: RecordDescriptor<Schemas["CategoryData"]> = {
  type: "category",
  table: "event_categories",
  schema: z.object({ eventId: z.string(), name: z.string(), order: z.int(), archived: z.boolean() }),
  getParent: ({ eventId }) => ({ type: "event", id: eventId }),
};
