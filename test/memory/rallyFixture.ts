import { HOUR_MS } from "@gravelnote/domain/durations";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { createDownloadWriter } from "../../apps/mobile/src/downloads/downloadWriter";
import type { Account } from "../../apps/mobile/src/openAccount";
import { getEventResources, JOINED_EVENTS } from "../../apps/mobile/src/repositories/events/eventResources";
import { convertToTrackPoints } from "../../dev/sample-rides";
import { buildRoadbookFromTrack } from "../../dev/sample-rides/roadbookFromTrack";
import { createStraightFixes, getGridPosition, RIDE_STARTED_AT } from "../trackFixtures";

function createId(suffix: string): string {
  return `00000000-0000-4000-8000-${suffix.padStart(12, "0")}`;
}

function createCheckpoint(code: string, northM: number, points: number): Schemas["CheckpointDownload"] {
  return { id: createId(`c${northM}`), code, ...getGridPosition(northM), radiusM: 100, points };
}

// Both tracks follow one straight road of 2.4 km, north from the grid's origin.
export const CP1 = createCheckpoint("CP1", 600, 10);
export const CP2 = createCheckpoint("CP2", 1200, 20);
export const RIDGE_CHECKPOINT = createCheckpoint("R1", 300, 50);
export const CREEK_ROAD = { id: createId("a1"), name: "Creek Road", checkpoints: [CP1, CP2] };
export const RIDGE_RUN = { id: createId("a2"), name: "Ridge Run", checkpoints: [RIDGE_CHECKPOINT] };

const TRACKS = [CREEK_ROAD, RIDGE_RUN];
const CATEGORY_ID = createId("b1");
const ROADBOOK = buildRoadbookFromTrack({
  title: "Straight road",
  sourceRideId: null,
  points: convertToTrackPoints(createStraightFixes({ durationS: 200 })),
  waypoints: [0, 500, 1500, 2400].map((distanceM) => ({ distanceM })),
});

/** Live at RIDE_STARTED_AT: Sat 14 Mar, 7:30 pm to 10:30 pm in Melbourne. */
export const RALLY: Schemas["EventDetail"] = {
  id: createId("e1"),
  name: "High Country Rally",
  description: "",
  locationText: "Mansfield, VIC",
  startsAt: RIDE_STARTED_AT - HOUR_MS,
  endsAt: RIDE_STARTED_AT + 2 * HOUR_MS,
  timezone: "Australia/Melbourne",
  publication: "published",
  safetyInfo: null,
  hasRecovery: false,
  hasMedical: false,
  organiserName: null,
  isOrganiser: false,
  joinedCategoryId: CATEGORY_ID,
  categories: [{ id: CATEGORY_ID, name: "Enduro", entrantCount: 1, archived: false }],
  tracks: TRACKS.map(({ id, name, checkpoints }) => ({
    id,
    name,
    difficulty: "beginner",
    distanceM: ROADBOOK.distanceM,
    checkpointCount: checkpoints.length,
    hasRoadbook: true,
    previewLine: null,
  })),
  downloadVersion: "1",
  resultsPublishedAt: null,
};

async function cacheItems({ database }: Account, url: string, items: object[]): Promise<void> {
  await database.runStatement(
    "INSERT INTO cached_pages (url, page_index, body) VALUES (?, 0, ?) ON CONFLICT DO UPDATE SET body = excluded.body",
    [url, JSON.stringify({ items, nextCursor: null })],
  );
}

/** Stores RALLY, with `changes`, as a refresh does. */
export function cacheRally(account: Account, changes: Partial<Schemas["EventDetail"]> = {}): Promise<void> {
  return cacheItems(account, JOINED_EVENTS.url, [{ ...RALLY, ...changes }]);
}

/** Stores the server's view of the rider's logs, as a refresh does. */
export function cacheRiderLogs(account: Account, logs: Schemas["RiderLog"][]): Promise<void> {
  return cacheItems(account, getEventResources(RALLY.id).riderLogs.url, logs);
}

export async function storeRallyDownload({ database }: Account): Promise<void> {
  const writer = createDownloadWriter(database, RALLY.id);
  const roadbookId = createId("d1");
  await writer.insertDownload();
  await writer.insertRoadbook({ id: roadbookId, version: "1", data: ROADBOOK });
  await writer.replaceManifest(null, {
    version: "1",
    tracks: TRACKS.map(({ id, checkpoints }) => ({
      id,
      roadbookId,
      roadbookVersion: "1",
      bounds: ROADBOOK.bounds,
      checkpoints,
      photoIds: [],
    })),
  });
}
