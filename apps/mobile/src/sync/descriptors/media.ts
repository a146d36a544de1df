import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export type MediaData = Schemas["MediaData"];

export const mediaDescriptor: RecordDescriptor<MediaData> = {
  type: "media",
  table: "media",
  schema: z.object({
    rideId: z.string().nullable(),
    roadbookId: z.string().nullable(),
    kind: z.enum(["photo", "note"]),
    text: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    createdAt: z.int(),
  }),
  getParent({ rideId, roadbookId }) {
    if (rideId) return { type: "ride", id: rideId };
    return roadbookId ? { type: "roadbook", id: roadbookId } : null;
  },
};
