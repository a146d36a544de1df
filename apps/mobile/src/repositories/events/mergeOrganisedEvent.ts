import { isTrackVisibleToRiders } from "@gravelnote/domain/events";

import type { OrganisedEvent } from "../organiser/organisedEvent";
import type { EventDetail } from "./riderEvent";

/**
 * Presents one of the account's own events as riders will receive it. The local records win, because they include
 * drafts and unsent edits; `cached` supplies what only the server knows.
 */
export function mergeOrganisedEvent(own: OrganisedEvent, cached: EventDetail | null): EventDetail {
  const { categories, tracks, ...fields } = own;
  const entrantCountsById = new Map(cached?.categories.map(({ id, entrantCount }) => [id, entrantCount]));
  const previewLinesById = new Map(cached?.tracks.map(({ id, previewLine }) => [id, previewLine]));
  const archivedCategories = (cached?.categories ?? [])
    .filter(({ id, entrantCount }) => entrantCount > 0 && !categories.some((category) => category.id === id))
    .map((category) => ({ ...category, archived: true }));
  return {
    organiserName: null,
    joinedCategoryId: null,
    downloadVersion: null,
    resultsPublishedAt: null,
    ...cached,
    ...fields,
    isOrganiser: true,
    categories: [
      ...categories.map(({ id, name }) => ({
        id,
        name,
        entrantCount: entrantCountsById.get(id) ?? 0,
        archived: false,
      })),
      ...archivedCategories,
    ],
    tracks: tracks.filter(isTrackVisibleToRiders).map(({ id, name, difficulty, distanceM, checkpointCount }) => ({
      id,
      name,
      difficulty,
      distanceM,
      checkpointCount,
      hasRoadbook: true,
      previewLine: previewLinesById.get(id) ?? null,
    })),
  };
}
