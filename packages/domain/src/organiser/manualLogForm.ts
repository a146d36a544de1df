import { z } from "zod";

import { MINUTE_MS } from "../durations";
import { noteSchema } from "../limits";
import { parseWallClock, SKIPPED_TIME_MESSAGE, wallClockSchema } from "./wallClock";

type ZonedHours = { startsAt: number; endsAt: number; timezone: string };

/** A checkpoint that the organiser records for a rider. Like a rider's own log, it lies within the hours. */
export function createManualLogFormSchema({ startsAt, endsAt, timezone }: ZonedHours) {
  return z.object({
    riderId: z.string().min(1, "Choose a rider"),
    checkpointId: z.string().min(1, "Choose a checkpoint"),
    loggedAt: wallClockSchema.transform((wallClock, context) => {
      const instant = parseWallClock(wallClock, timezone);
      // The picker has no seconds, so the minute that holds `startsAt` counts as inside.
      if (instant !== null && instant > startsAt - MINUTE_MS && instant <= endsAt) return Math.max(instant, startsAt);
      const message = instant === null ? SKIPPED_TIME_MESSAGE : "Choose a time within the event's hours";
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }),
    reason: noteSchema.min(1, "Enter a reason"),
  });
}
