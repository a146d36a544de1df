import { dayjs } from "../time";
import { COUNTRIES_BY_TIME_ZONE } from "./timeZones.gen";

export type TimeZone = { id: string; city: string; country: string | undefined };

export function describeTimeZone(id: string): TimeZone {
  return { id, city: id.slice(id.lastIndexOf("/") + 1).replaceAll("_", " "), country: COUNTRIES_BY_TIME_ZONE[id] };
}

/** Lists every zone by city, after `firstIds`. */
export function listTimeZones(firstIds: readonly string[]): TimeZone[] {
  const zones = ["UTC", ...Object.keys(COUNTRIES_BY_TIME_ZONE)]
    .filter((id) => !firstIds.includes(id))
    .map(describeTimeZone)
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  return [...Array.from(new Set(firstIds), describeTimeZone), ...zones];
}

/** "UTC+11" or "UTC−3:30". */
export function formatUtcOffset(instant: number, timeZone: string): string {
  const offsetMinutes = dayjs(instant).tz(timeZone).utcOffset();
  const [hours, minutes] = [Math.floor(Math.abs(offsetMinutes) / 60), Math.abs(offsetMinutes) % 60];
  return `UTC${offsetMinutes < 0 ? "−" : "+"}${hours}${minutes > 0 ? `:${String(minutes).padStart(2, "0")}` : ""}`;
}
