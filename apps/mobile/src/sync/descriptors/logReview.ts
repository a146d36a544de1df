import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const logReviewDescriptor: RecordDescriptor<Schemas["LogReviewData"]> = {
  type: "logReview",
  table: "log_reviews",
  schema: z.object({
    eventId: z.string(),
    review: z.enum(["pending", "accepted", "rejected"]),
    reason: z.string().nullable(),
    decidedAt: z.int(),
    logIds: z.array(z.string()),
  }),
  getParent: ({ eventId }) => ({ type: "event", id: eventId }),
};
