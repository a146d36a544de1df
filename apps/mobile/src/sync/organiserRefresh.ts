import { Mutex } from "async-mutex";

import type { Clock } from "../platform/deviceTypes";
import type { OrganisedEventRepository } from "../repositories/organiser/organisedEventRepository";
import { getEntryResources } from "../repositories/organiser/organiserResources";
import type { ResponseCache } from "../repositories/responseCache";
import { isEventActive } from "./eventRefresh";

type Dependencies = { events: OrganisedEventRepository; cache: ResponseCache; clock: Clock };

export function createOrganiserRefresh({ events, cache, clock }: Dependencies) {
  // A screen and the sync cycle can ask at once. The second then revalidates the logs instead of downloading them too.
  const mutex = new Mutex();

  /** Fetches one event's entrants and logs. */
  function refreshEntries(eventId: string, signal?: AbortSignal): Promise<void> {
    const { entrants, logs } = getEntryResources(eventId);
    return mutex.runExclusive(async () => {
      await cache.refreshResource(entrants, signal);
      await cache.refreshResource(logs, signal);
    });
  }

  return {
    refreshEntries,

    /** The sync cycle's step. */
    async refreshOrganisedEvents(signal: AbortSignal): Promise<void> {
      for (const event of await events.listEvents()) {
        if (event.publication !== "draft" && isEventActive(event, clock.now())) await refreshEntries(event.id, signal);
      }
    },
  };
}
