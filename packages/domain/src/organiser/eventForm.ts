import { z } from "zod";

import { createTextSchema, longTextSchema, MAX_TITLE_LENGTH, nameSchema } from "../limits";
import {
  addDays,
  parseWallClock,
  SKIPPED_TIME_MESSAGE,
  toWallClock,
  type WallClock,
  wallClockSchema,
} from "./wallClock";

const DEFAULT_LEAD_DAY_COUNT = 7;
const DEFAULT_START_TIME = "08:00";
const DEFAULT_END_TIME = "17:00";

const fieldsSchema = z.object({
  name: nameSchema,
  locationText: createTextSchema(MAX_TITLE_LENGTH),
  description: longTextSchema,
  hasHours: z.boolean(),
  start: wallClockSchema,
  end: wallClockSchema,
  timezone: z.string(),
  safetyInfo: longTextSchema,
  hasRecovery: z.boolean(),
  hasMedical: z.boolean(),
});

export type EventFormValues = z.input<typeof fieldsSchema>;

type Hours = { startsAt: number | null; endsAt: number | null; timezone: string };

export type EventFormOutput = Hours &
  Omit<EventFormValues, "hasHours" | "start" | "end" | "safetyInfo"> & { safetyInfo: string | null };

export function createEmptyEvent(timezone: string): EventFormOutput {
  const texts = { name: "", locationText: "", description: "", safetyInfo: null };
  return { ...texts, startsAt: null, endsAt: null, timezone, hasRecovery: false, hasMedical: false };
}

/** An event without hours gets a suggestion: a day's riding, a week after `now`. */
export function toEventFormValues(event: EventFormOutput, now: number): EventFormValues {
  const { name, locationText, description, startsAt, endsAt, timezone, hasRecovery, hasMedical } = event;
  const date = addDays(toWallClock(now, timezone).date, DEFAULT_LEAD_DAY_COUNT);
  return {
    name,
    locationText,
    description,
    hasHours: startsAt !== null,
    start: startsAt === null ? { date, time: DEFAULT_START_TIME } : toWallClock(startsAt, timezone),
    end: endsAt === null ? { date, time: DEFAULT_END_TIME } : toWallClock(endsAt, timezone),
    timezone,
    safetyInfo: event.safetyInfo ?? "",
    hasRecovery,
    hasMedical,
  };
}

/** Converts the hours to instants. An end of `saved` that was not edited keeps its exact instant. */
export function createEventFormSchema(saved: Hours) {
  return fieldsSchema.transform(({ hasHours, start, end, safetyInfo, ...fields }, context): EventFormOutput => {
    const output = { ...fields, safetyInfo: safetyInfo === "" ? null : safetyInfo };
    if (!hasHours) return { ...output, startsAt: null, endsAt: null };

    function reportIssue(fieldName: "start" | "end", message: string) {
      context.addIssue({ code: "custom", path: [fieldName], message });
      return z.NEVER;
    }

    const isSameZone = fields.timezone === saved.timezone;
    const startsAt = resolveInstant(start, fields.timezone, isSameZone ? saved.startsAt : null);
    const endsAt = resolveInstant(end, fields.timezone, isSameZone ? saved.endsAt : null);
    if (startsAt === null) return reportIssue("start", SKIPPED_TIME_MESSAGE);
    if (startsAt < 0) return reportIssue("start", "Choose a later date");
    if (endsAt === null) return reportIssue("end", SKIPPED_TIME_MESSAGE);
    if (endsAt <= startsAt) return reportIssue("end", "The event must end after it starts");
    return { ...output, startsAt, endsAt };
  });
}

function resolveInstant(wallClock: WallClock, timeZone: string, savedInstant: number | null): number | null {
  const saved = savedInstant === null ? null : toWallClock(savedInstant, timeZone);
  const isUnchanged = saved?.date === wallClock.date && saved.time === wallClock.time;
  return isUnchanged ? savedInstant : parseWallClock(wallClock, timeZone);
}
