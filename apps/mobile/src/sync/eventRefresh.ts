import { DAY_MS, MINUTE_MS } from "@gravelnote/domain/durations";

import type { Clock } from "../platform/deviceTypes";
import type { EventRepository } from "../repositories/events/eventRepository";
import {
  COMMUNITY_UPDATES,
  getEventResources,
  JOINED_EVENTS,
  UPCOMING_EVENTS,
} from "../repositories/events/eventResources";
import type { ParticipationRepository } from "../repositories/events/participationRepository";
import type { RiderEvent } from "../repositories/events/riderEvent";
import type { ResponseCache } from "../repositories/responseCache";

/** After this time past `endsAt`, an event is refreshed only when opened, so a cycle's cost does not grow with history. */
const ACTIVE_PERIOD_MS = 14 * DAY_MS;

/**
 * The list of upcoming events grows with the whole service. Each full group of pages postpones its next refresh by one
 * period, which bounds the rate of requests. A list shorter than one group is refreshed in every cycle.
 */
const UPCOMING_GROUP_PAGE_COUNT = 10;
const UPCOMING_GROUP_PERIOD_MS = 2 * MINUTE_MS;

export function isEventActive({ endsAt }: { endsAt: number | null }, now: number): boolean {
  return endsAt !== null && now - endsAt < ACTIVE_PERIOD_MS;
}

type Dependencies = {
  cache: ResponseCache;
  events: EventRepository;
  participations: ParticipationRepository;
  clock: Clock;
};

export function createEventRefresh({ cache, events, participations, clock }: Dependencies) {
  let upcomingRefreshedAt = -Infinity;

  async function refreshUpcomingEvents(signal?: AbortSignal): Promise<void> {
    await cache.refreshResource(UPCOMING_EVENTS, signal);
    upcomingRefreshedAt = clock.now();
  }

  async function isUpcomingRefreshDue(): Promise<boolean> {
    const groupCount = Math.floor((await cache.countPages(UPCOMING_EVENTS)) / UPCOMING_GROUP_PAGE_COUNT);
    // The difference is negative after the clock is set back.
    return Math.abs(clock.now() - upcomingRefreshedAt) >= groupCount * UPCOMING_GROUP_PERIOD_MS;
  }

  async function refreshUnlistedEvent(eventId: string, signal?: AbortSignal): Promise<void> {
    if (!(await events.isEventListed(eventId))) await cache.refreshResource(getEventResources(eventId).detail, signal);
  }

  async function refreshContent(event: RiderEvent, signal?: AbortSignal): Promise<void> {
    const resources = getEventResources(event.id);
    const isJoined = event.joinedCategoryId !== null;
    await cache.refreshResource(resources.updates, signal);
    if (isJoined) await cache.refreshResource(resources.riderLogs, signal);
    if (event.resultsPublishedAt === null) return;
    await cache.refreshResource(resources.results, signal);
    if (isJoined) await cache.refreshResource(resources.riderResult, signal);
  }

  return {
    /** The sync cycle's step. */
    async refreshEvents(signal: AbortSignal): Promise<void> {
      await cache.refreshResource(JOINED_EVENTS, signal);
      if (await isUpcomingRefreshDue()) await refreshUpcomingEvents(signal);
      // An event that ends with a join still unsent or rejected is in neither list, yet the rider must see it.
      for (const { eventId, isUnsent } of await participations.listParticipations()) {
        if (isUnsent) await refreshUnlistedEvent(eventId, signal);
      }
      await cache.refreshResource(COMMUNITY_UPDATES, signal);
      for (const event of await events.listEvents()) {
        if (event.joinedCategoryId !== null && isEventActive(event, clock.now())) await refreshContent(event, signal);
      }
    },

    /** Refreshes all that Event Detail shows of one event. */
    async refreshEvent(eventId: string, signal?: AbortSignal): Promise<void> {
      await cache.refreshResource(JOINED_EVENTS, signal);
      await refreshUpcomingEvents(signal);
      await refreshUnlistedEvent(eventId, signal);
      const event = await events.getEvent(eventId);
      if (event) await refreshContent(event, signal);
    },
  };
}
