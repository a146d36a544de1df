import { z } from "zod";

import { dayjs } from "../time";

export const SKIPPED_TIME_MESSAGE = "The clocks go forward then, so that time doesn't exist";

/** A local date and time: "YYYY-MM-DD" and "HH:mm", with no time zone. */
export const wallClockSchema = z.object({ date: z.string(), time: z.string() });

export type WallClock = z.output<typeof wallClockSchema>;

export function toWallClock(instant: number, timeZone: string): WallClock {
  const zoned = dayjs(instant).tz(timeZone);
  return { date: zoned.format("YYYY-MM-DD"), time: zoned.format("HH:mm") };
}

/** Returns null for a time that a daylight-saving change skips, and the earlier instant for one that it repeats. */
export function parseWallClock({ date, time }: WallClock, timeZone: string): number | null {
  const instant = dayjs.tz(`${date} ${time}`, timeZone).valueOf();
  // dayjs moves a skipped time forward.
  const resolved = toWallClock(instant, timeZone);
  return resolved.date === date && resolved.time === time ? instant : null;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), "day");
}
