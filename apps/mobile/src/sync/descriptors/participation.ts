import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const participationDescriptor: RecordDescriptor<Schemas["ParticipationData"]> = {
  type: "participation",
  table: "participations",
  schema: z.object({ eventId: z.string(), categoryId: z.string(), joinedAt: z.int() }),
};
