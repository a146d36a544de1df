import { z } from "zod";

import { dayjs } from "../time";

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const SKIPPED_TIME_MESSAGE = "The clocks go forward then, so that time doesn't exist";

/** A local date and time: "YYYY-MM-DD" and "HH:mm", with no time zone. */
export const wallClockSchema = z.object({ date: z.string(), time: z.string() });

export type WallClock = z.output<typeof wallClockSchema>;

export function toWallClock(instant: number, timeZone: string): WallClock {
  const shifted = dayjs.utc(instant + getUtcOffsetMs(instant, timeZone));
  return { date: shifted.format("YYYY-MM-DD"), time: shifted.format("HH:mm") };
}

/** Returns null for a time that a daylight-saving change skips, and the earlier instant for one that it repeats. */
export function parseWallClock({ date, time }: WallClock, timeZone: string): number | null {
  const wallMs = dayjs.utc(`${date}T${time}`).valueOf();
  const offsetsMs = [wallMs - DAY_MS, wallMs + DAY_MS].map((instant) => getUtcOffsetMs(instant, timeZone));
  const offsetMs = offsetsMs.find((candidateMs) => getUtcOffsetMs(wallMs - candidateMs, timeZone) === candidateMs);
  return offsetMs === undefined ? null : wallMs - offsetMs;
}

/** Constructing a formatter costs far more than using one, and a list formats a time for each row. */
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat("en", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

// dayjs's tz() parses through the phone's own zone, and is an hour out while that zone changes its clocks.
export function getUtcOffsetMs(instant: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const wallMs = Date.UTC(getPart("year"), getPart("month") - 1, getPart("day"), getPart("hour"), getPart("minute"));
  return wallMs - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), "day");
}
