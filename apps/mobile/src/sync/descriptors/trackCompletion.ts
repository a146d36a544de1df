import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

/** The ride is not the parent, so a completion outlives it. */
export const trackCompletionDescriptor: RecordDescriptor<Schemas["TrackCompletionData"]> = {
  type: "trackCompletion",
  table: "track_completions",
  schema: z.object({ eventId: z.string(), trackId: z.string(), rideId: z.string(), completedAt: z.int() }),
};
