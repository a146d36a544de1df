import { type EventSchedule, type EventStatus, getEventStatus } from "@gravelnote/domain/events";
import { dayjs } from "@gravelnote/domain/time";

import { formatTime, formatWeekdayTime } from "../../formatting/dates";
import { countDaysUntil } from "../../formatting/eventHours";

export type ZonedSchedule = EventSchedule & { timezone: string };

/** How often a screen reads the clock again, so that an event turns live and ends without a sync. */
export const STATUS_REFRESH_INTERVAL_MS = 30_000;

export const STATUS_LABELS: Record<EventStatus, string> = {
  draft: "Draft",
  published: "Coming up",
  live: "Live",
  closed: "Finished",
  cancelled: "Cancelled",
};

/** The status with its next change: "Live until 5:00 pm", "In 62 days". */
export function getDetailedStatusLabel(event: ZonedSchedule, now: number): string {
  const { startsAt, endsAt, timezone } = event;
  const status = getEventStatus(event, now);
  if (status === "live" && endsAt !== null) {
    const dayCount = countDaysUntil(endsAt, now, timezone);
    if (dayCount === 0) return `Live until ${formatTime(endsAt, timezone)}`;
    if (dayCount < 7) return `Live until ${formatWeekdayTime(endsAt, timezone)}`;
    return `Live until ${dayjs(endsAt).tz(timezone).format("D MMM")}`;
  }
  if (status === "published" && startsAt !== null) {
    const dayCount = countDaysUntil(startsAt, now, timezone);
    if (dayCount === 0) return `Starts at ${formatTime(startsAt, timezone)}`;
    return dayCount === 1 ? "Tomorrow" : `In ${dayCount} days`;
  }
  return STATUS_LABELS[status];
}
