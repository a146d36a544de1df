import { HOUR_MS } from "@gravelnote/domain/durations";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { INITIAL_TIME } from "../memory/memoryServices";
import { buildJsonResponse } from "../sync/testNetwork";
import { createStubServer } from "./stubServer";

/** A live event with one track, as a rider who has not joined receives it. */
export function buildEventDetail(fields?: Partial<Schemas["EventDetail"]>): Schemas["EventDetail"] {
  const track = { id: "track", name: "Creek Road", distanceM: 3000, checkpointCount: 2, hasRoadbook: true };
  return {
    id: "00000000-0000-4000-8000-0000000000e1",
    name: "High Country Rally",
    description: "Gazetted roads and fire trails.",
    locationText: "Mansfield, VIC",
    startsAt: INITIAL_TIME - HOUR_MS,
    endsAt: INITIAL_TIME + HOUR_MS,
    timezone: "Australia/Melbourne",
    publication: "published",
    safetyInfo: null,
    hasRecovery: false,
    hasMedical: false,
    organiserName: "Club",
    isOrganiser: false,
    joinedCategoryId: null,
    categories: ["Enduro", "Classic"].map((name) => ({ id: name, name, entrantCount: 0, archived: false })),
    tracks: [{ ...track, difficulty: "beginner", previewLine: null }],
    downloadVersion: null,
    resultsPublishedAt: null,
    ...fields,
  };
}

/** A stub server that lists `event` and its `updates`. */
export function createEventStubServer(event: Schemas["EventDetail"], updates: Schemas["Update"][] = []) {
  const server = createStubServer();
  const itemsByPath: Partial<Record<string, unknown[]>> = {
    "/events": [event],
    [`/events/${event.id}/updates`]: updates,
  };
  server.intercept("GET /events", async ({ url }) =>
    buildJsonResponse({ items: itemsByPath[url.pathname] ?? [], nextCursor: null }),
  );
  return server;
}
