import type { EventSchedule, Publication } from "./types";

/** A track that is not archived. `checkpointCount` excludes archived checkpoints. */
export type TrackReadiness = { roadbookId: string | null; checkpointCount: number };

export type EventDraft = Pick<EventSchedule, "startsAt" | "endsAt"> & {
  /** Excludes archived categories. */
  categoryCount: number;
  tracks: readonly TrackReadiness[];
};

export type PublishRequirement = "hours" | "category" | "track" | "roadbook" | "checkpoint";

export function isTrackVisibleToRiders(track: TrackReadiness): boolean {
  return track.roadbookId !== null && track.checkpointCount > 0;
}

/** Returns what the organiser must still add before publishing; an empty list allows it. */
export function listMissingRequirements(draft: EventDraft): PublishRequirement[] {
  const missing: PublishRequirement[] = [];
  if (draft.startsAt === null || draft.endsAt === null) missing.push("hours");
  if (draft.categoryCount === 0) missing.push("category");
  return [...missing, ...listMissingTrackRequirements(draft.tracks)];
}

/** One track must meet both requirements, so this reports on the track that is closest to it. */
function listMissingTrackRequirements(tracks: readonly TrackReadiness[]): PublishRequirement[] {
  if (tracks.length === 0) return ["track", "roadbook", "checkpoint"];
  if (tracks.some(isTrackVisibleToRiders)) return [];
  if (tracks.some((track) => track.roadbookId !== null)) return ["checkpoint"];
  if (tracks.some((track) => track.checkpointCount > 0)) return ["roadbook"];
  return ["roadbook", "checkpoint"];
}

/** A track that riders can see keeps its last checkpoint. */
export function canRemoveCheckpoint(publication: Publication, track: TrackReadiness): boolean {
  return publication === "draft" || !isTrackVisibleToRiders(track) || track.checkpointCount > 1;
}
