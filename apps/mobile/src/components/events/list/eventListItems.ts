import { canJoinEvent, type EventStatus, getEventStatus } from "@gravelnote/domain/events";

import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { isEventActive } from "../../../sync/eventRefresh";

export type EventListItem<Event> = { kind: "section"; key: string } | { kind: "event"; key: string; event: Event };

const SECTION_TITLES = { own: "Your events", upcoming: "Coming up", past: "Past events" };

const STATUS_ORDER: EventStatus[] = ["live", "published", "draft", "cancelled", "closed"];

function getSectionTitle(event: RiderEvent, now: number): string | null {
  const isOwn = event.isOrganiser || event.categoryId !== null || event.joinRejectionCode !== null;
  if (!isOwn) return canJoinEvent(event, now) ? SECTION_TITLES.upcoming : null;
  // An event stays at the top for a while after its end, when reviews and results arrive.
  return event.publication === "draft" || isEventActive(event, now) ? SECTION_TITLES.own : SECTION_TITLES.past;
}

function compareEvents(first: RiderEvent, second: RiderEvent, now: number): number {
  const getStatusIndex = (event: RiderEvent) => STATUS_ORDER.indexOf(getEventStatus(event, now));
  const getTimeToStartMs = (event: RiderEvent) => Math.abs((event.startsAt ?? now) - now);
  return getStatusIndex(first) - getStatusIndex(second) || getTimeToStartMs(first) - getTimeToStartMs(second);
}

/** Groups events under section titles: live ones first, then the nearest in time. A section's key is its title. */
export function buildEventListItems<Event extends RiderEvent>(events: readonly Event[], now: number) {
  const sortedEvents = [...events].sort((first, second) => compareEvents(first, second, now));
  return Object.values(SECTION_TITLES).flatMap((title): EventListItem<Event>[] => {
    const items = sortedEvents
      .filter((event) => getSectionTitle(event, now) === title)
      .map((event) => ({ kind: "event" as const, key: event.id, event }));
    return items.length > 0 ? [{ kind: "section", key: title }, ...items] : [];
  });
}
