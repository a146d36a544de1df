import { hash } from "node:crypto";

import { decodePolyline, encodePolyline, simplifyLineToCount } from "@gravelnote/domain/geometry";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { type FakeEvent, findEntry, getDisplayName } from "./eventModel";
import type { FakeState } from "./state";

const MAX_PREVIEW_POINT_COUNT = 100;

function computeVersion(content: unknown): string {
  return hash("sha256", JSON.stringify(content)).slice(0, 16);
}

function createPreviewLine(route: string): string {
  return encodePolyline(simplifyLineToCount(decodePolyline(route, 6), MAX_PREVIEW_POINT_COUNT), 5);
}

export function toEventDetail(state: FakeState, event: FakeEvent, userId: string): Schemas["EventDetail"] {
  const {
    ownerId,
    isListed: _isListed,
    checkpoints: _checkpoints,
    categories,
    visibleTracks,
    entries,
    ...fields
  } = event;
  const joinedCategoryId = findEntry(event, userId)?.categoryId ?? null;
  const canSeeRoutes = ownerId === userId || joinedCategoryId !== null;
  return {
    ...fields,
    organiserName: getDisplayName(state, ownerId),
    isOrganiser: ownerId === userId,
    joinedCategoryId,
    categories: categories
      .map(({ id, name, archived }) => {
        return { id, name, archived, entrantCount: entries.filter(({ categoryId }) => categoryId === id).length };
      })
      .filter(({ archived, entrantCount }) => !archived || entrantCount > 0),
    tracks: visibleTracks.map(({ id, name, difficulty, roadbook, checkpoints }) => ({
      id,
      name,
      difficulty,
      distanceM: roadbook?.distanceM ?? 0,
      checkpointCount: checkpoints.length,
      hasRoadbook: roadbook !== undefined,
      previewLine: canSeeRoutes && roadbook ? createPreviewLine(roadbook.route) : null,
    })),
    downloadVersion: canSeeRoutes ? toEventDownload(event).version : null,
    resultsPublishedAt: state.resultsByEventId.get(event.id)?.publishedAt ?? null,
  };
}

export function toEventDownload(event: FakeEvent): Schemas["EventDownload"] {
  const tracks = event.visibleTracks.flatMap(({ id, roadbook, checkpoints }) => {
    if (!roadbook) return [];
    return {
      id,
      roadbookId: roadbook.id,
      roadbookVersion: computeVersion(roadbook),
      bounds: roadbook.bounds,
      checkpoints: checkpoints.map(({ id, code, lat, lon, radiusM, points }) => ({
        id,
        code,
        lat,
        lon,
        radiusM,
        points,
      })),
      photoIds: roadbook.waypoints.flatMap(({ photoId }) => photoId ?? []),
    };
  });
  return { version: computeVersion(tracks), tracks };
}

export function findEventRoadbook(event: FakeEvent, roadbookId: string): Schemas["EventRoadbook"] | undefined {
  const roadbook = event.visibleTracks.find((track) => track.roadbookId === roadbookId)?.roadbook;
  if (!roadbook) return undefined;
  const { id, ownerId: _ownerId, ...data } = roadbook;
  return { id, version: computeVersion(roadbook), data: { ...data, status: "published", sourceRideId: null } };
}

export function listUpdates(state: FakeState, events: FakeEvent[]): Schemas["Update"][] {
  return events
    .flatMap((event) =>
      state
        .listData("eventUpdate")
        .filter(({ eventId }) => eventId === event.id)
        .map(({ ownerId: _ownerId, ...update }) => ({ ...update, eventName: event.name })),
    )
    .sort((first, second) => second.postedAt - first.postedAt);
}

export function listEntrants(state: FakeState, event: FakeEvent): Schemas["Entrant"][] {
  return event.entries.map(({ id, ownerId, categoryId, joinedAt }) => {
    const flags: Schemas["EntrantFlag"][] = [];
    if (event.categories.some((category) => category.id === categoryId && category.archived))
      flags.push("archived_category");
    if ((state.receiveTimesById.get(id) ?? 0) > (event.endsAt ?? 0)) flags.push("received_after_end");
    return { riderId: ownerId, displayName: getDisplayName(state, ownerId), categoryId, joinedAt, flags };
  });
}
