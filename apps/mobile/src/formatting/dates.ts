import { MINUTE_MS } from "@gravelnote/domain/durations";
import { dayjs } from "@gravelnote/domain/time";

import { formatCount } from "./quantities";

// The no-break space keeps "pm" on the line of its time.
const TIME_TEMPLATE = "h:mm\u00A0a";

function formatInstant(instant: number, template: string, timeZone?: string): string {
  return (timeZone ? dayjs(instant).tz(timeZone) : dayjs(instant)).format(template);
}

/** "8:12 am". Without `timeZone`, these functions use the phone's. */
export function formatTime(instant: number, timeZone?: string): string {
  return formatInstant(instant, TIME_TEMPLATE, timeZone);
}

/** "Sat 8:12 am". */
export function formatWeekdayTime(instant: number, timeZone?: string): string {
  return formatInstant(instant, `ddd ${TIME_TEMPLATE}`, timeZone);
}

/** "Sat 9 Jan · 8:12 am". */
export function formatShortDateTime(instant: number, timeZone?: string): string {
  return formatInstant(instant, `ddd D MMM · ${TIME_TEMPLATE}`, timeZone);
}

/** "Saturday 9 January · 8:12 am", with the year if it is not the year of `now`. */
export function formatLongDateTime(instant: number, now: number): string {
  const dateTemplate = dayjs(instant).isSame(now, "year") ? "dddd D MMMM" : "ddd D MMMM YYYY";
  return formatInstant(instant, `${dateTemplate} · ${TIME_TEMPLATE}`);
}

/** "January", with the year if it is not the year of `now`. */
export function formatMonth(instant: number, now: number): string {
  return formatInstant(instant, dayjs(instant).isSame(now, "year") ? "MMMM" : "MMMM YYYY");
}

/** "just now", "2 min ago", "2 h ago", "3 days ago", then the date after 30 days. */
export function formatTimeAgo(instant: number, now: number): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  return days <= 30 ? `${formatCount(days, "day")} ago` : formatInstant(instant, "D MMM YYYY");
}
