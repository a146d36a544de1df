import type { EventSchedule } from "./types";

/** `published` is an event that has not started. */
export type EventStatus = "draft" | "published" | "live" | "closed" | "cancelled";

/** Returns the status at the instant `now`. Both ends of the hours are live. */
export function getEventStatus({ publication, startsAt, endsAt }: EventSchedule, now: number): EventStatus {
  if (publication === "cancelled") return "cancelled";
  if (publication === "draft" || startsAt === null || endsAt === null) return "draft";
  if (now < startsAt) return "published";
  return now <= endsAt ? "live" : "closed";
}

/** Join is open, and the event is listed as upcoming, from publication until `endsAt`. */
export function canJoinEvent(event: EventSchedule, now: number): boolean {
  const status = getEventStatus(event, now);
  return status === "published" || status === "live";
}

export function canChangeCategory(event: EventSchedule & { resultsPublishedAt: number | null }): boolean {
  return event.publication === "published" && event.resultsPublishedAt === null;
}
