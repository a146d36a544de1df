import { DIFFICULTIES } from "@gravelnote/domain/events";
import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const eventTrackDescriptor: RecordDescriptor<Schemas["EventTrackData"]> = {
  type: "eventTrack",
  table: "event_tracks",
  schema: z.object({
    eventId: z.string(),
    name: z.string(),
    difficulty: z.enum(DIFFICULTIES),
    roadbookId: z.string().nullable(),
    order: z.int(),
    archived: z.boolean(),
  }),
  getParent: ({ eventId }) => ({ type: "event", id: eventId }),
};
