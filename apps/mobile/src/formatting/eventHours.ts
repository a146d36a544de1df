import { dayjs } from "@gravelnote/domain/time";

import { formatTime } from "./dates";

type Hours = { startsAt: number | null; endsAt: number | null; timezone: string };

/** "Melbourne time" for "Australia/Melbourne". A zone without a city keeps its identifier. */
export function formatTimeZone(timeZone: string): string {
  const parts = timeZone.split("/");
  const hasCity = parts.length > 1 && parts[0] !== "Etc";
  return hasCity ? `${parts.at(-1)?.replaceAll("_", " ")} time` : timeZone;
}

/** "Sat 9 Jan, 7:00 am to Sun 10 Jan, 5:00 pm, Melbourne time". A one-day event names its day once. */
export function formatEventHours({ startsAt, endsAt, timezone }: Hours): string {
  if (startsAt === null || endsAt === null) return "Hours not set";
  const [start, end] = [dayjs(startsAt).tz(timezone), dayjs(endsAt).tz(timezone)];
  const isOneDay = start.format("YYYY-MM-DD") === end.format("YYYY-MM-DD");
  const startText = `${start.format("ddd D MMM")}, ${formatTime(startsAt, timezone)}`;
  const endDayText = isOneDay ? "" : `${end.format("ddd D MMM")}, `;
  return `${startText} to ${endDayText}${formatTime(endsAt, timezone)}, ${formatTimeZone(timezone)}`;
}

/** "13 Mar", "9–10 Jan" or "31 Jan – 1 Feb", with the year if the event does not end in the year of `now`. */
export function formatEventDates({ startsAt, endsAt, timezone }: Hours, now: number): string {
  if (startsAt === null || endsAt === null) return "Dates not set";
  const [start, end] = [dayjs(startsAt).tz(timezone), dayjs(endsAt).tz(timezone)];
  const endText = end.format(end.year() === dayjs(now).year() ? "D MMM" : "D MMM YYYY");
  if (start.format("YYYY-MM") !== end.format("YYYY-MM")) return `${start.format("D MMM")} – ${endText}`;
  return start.date() === end.date() ? endText : `${start.date()}–${endText}`;
}

/** Counts the midnights in `timeZone` from `now` to `instant`. */
export function countDaysUntil(instant: number, now: number, timeZone: string): number {
  const getDate = (time: number) => dayjs.utc(dayjs(time).tz(timeZone).format("YYYY-MM-DD"));
  return getDate(instant).diff(getDate(now), "day");
}
