import type { Database } from "../../db/database";
import { ORGANISED_EVENT_TABLES, readEventRecords, readOrganisedEvent } from "../organiser/organisedEvent";
import { RESPONSE_CACHE_TABLES, type ResponseCache } from "../responseCache";
import { COMMUNITY_UPDATES, getEventResources, JOINED_EVENTS, UPCOMING_EVENTS } from "./eventResources";
import { mergeOrganisedEvent } from "./mergeOrganisedEvent";
import { PARTICIPATION_TABLES, type ParticipationRepository } from "./participationRepository";
import { type EventDetail, type RiderEvent, toRiderEvent } from "./riderEvent";

export const EVENT_TABLES = [...RESPONSE_CACHE_TABLES, ...PARTICIPATION_TABLES, ...ORGANISED_EVENT_TABLES];

export type EventRepository = ReturnType<typeof createEventRepository>;

type Dependencies = { database: Database; cache: ResponseCache; participations: ParticipationRepository };

/** Reads events from the response cache and the account's own records. It never makes a request. */
export function createEventRepository({ database, cache, participations }: Dependencies) {
  async function readListedEvents(): Promise<Map<string, EventDetail>> {
    const upcoming = (await cache.readItems(UPCOMING_EVENTS)) ?? [];
    const joined = (await cache.readItems(JOINED_EVENTS)) ?? [];
    return new Map([...upcoming, ...joined].map((event) => [event.id, event]));
  }

  async function readEvents(eventIds: readonly string[] | null): Promise<RiderEvent[]> {
    const listedEvents = await readListedEvents();
    const participationsByEventId = new Map(
      (await participations.listParticipations()).map((participation) => [participation.eventId, participation]),
    );
    const ownIds = new Set((await readEventRecords(database)).map(({ id }) => id));
    const events: RiderEvent[] = [];
    for (const id of eventIds ?? new Set([...listedEvents.keys(), ...participationsByEventId.keys(), ...ownIds])) {
      const cached = listedEvents.get(id) ?? (await cache.readBody(getEventResources(id).detail));
      const own = ownIds.has(id) ? await readOrganisedEvent(database, id) : null;
      const detail = own ? mergeOrganisedEvent(own, cached) : cached;
      if (detail) events.push(toRiderEvent(detail, participationsByEventId.get(id)));
    }
    return events;
  }

  return {
    /** Lists upcoming events, and those that the account organises, joined or tried to join, in no order. */
    listEvents: () => readEvents(null),
    getEvent: async (eventId: string): Promise<RiderEvent | null> => (await readEvents([eventId]))[0] ?? null,
    isEventListed: async (eventId: string) => (await readListedEvents()).has(eventId),
    hasFetchedEvents: async () => (await cache.readBody(UPCOMING_EVENTS)) !== null,

    /** A participation counts even before its event is cached, unless the server rejected the join. */
    async countJoinedEvents(): Promise<number> {
      const acceptedIds = (await participations.listParticipations())
        .filter(({ rejectionCode }) => rejectionCode === null)
        .map(({ eventId }) => eventId);
      const listedIds = ((await cache.readItems(JOINED_EVENTS)) ?? []).map(({ id }) => id);
      return new Set([...acceptedIds, ...listedIds]).size;
    },

    // These return null until the first fetch.
    listUpdates: (eventId: string) => cache.readItems(getEventResources(eventId).updates),
    listCommunityUpdates: () => cache.readItems(COMMUNITY_UPDATES),
    listResults: (eventId: string) => cache.readItems(getEventResources(eventId).results),
    getRiderResult: (eventId: string) => cache.readBody(getEventResources(eventId).riderResult),
  };
}
