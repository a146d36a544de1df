import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const prizeDescriptor: RecordDescriptor<Schemas["PrizeData"]> = {
  type: "prize",
  table: "prizes",
  schema: z.object({ eventId: z.string(), riderId: z.string(), name: z.string().nullable() }),
  getParent: ({ eventId }) => ({ type: "event", id: eventId }),
};
