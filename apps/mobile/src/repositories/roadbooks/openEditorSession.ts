import {
  applyDraftEdit,
  buildRideTrack,
  countTrackBytes,
  createDraftFromRide,
  decodeRoadbookTrack,
  type RoadbookDraft,
  type RoadbookTrack,
  rebaseDraft,
  suggestTurns,
  type TurnSuggestion,
} from "@gravelnote/domain/roadbook";

import type { CameraService } from "../../platform/deviceTypes";
import type { MediaRepository } from "../mediaRepository";
import type { RideRepository } from "../rideRepository";
import type { RoadbookDraftRepository } from "./roadbookDraftRepository";
import type { RoadbookRepository } from "./roadbookRepository";

/** Starts a roadbook from a ride, or opens a saved one. */
export type EditorTarget = { rideId: string } | { roadbookId: string };

type EditorSource = {
  sourceRideId: string | null;
  /** The whole ride while it is on this phone, and otherwise the roadbook's own route. */
  track: RoadbookTrack;
  /** The saved roadbook, or the waypoints with which a new one starts. */
  baseDraft: RoadbookDraft;
};

export type EditorSession = EditorSource & {
  draftId: string;
  /** `baseDraft` itself unless there are unsaved changes from an earlier visit. */
  draft: RoadbookDraft;
  suggestions: TurnSuggestion[];
  trackBytes: number;
};

type Dependencies = {
  rides: RideRepository;
  media: MediaRepository;
  roadbooks: RoadbookRepository;
  roadbookDrafts: RoadbookDraftRepository;
  camera: CameraService;
};

export function getTargetId(target: EditorTarget): string {
  return "rideId" in target ? target.rideId : target.roadbookId;
}

/** Loads everything that the editor needs. Returns null if the target, or a ride's track, is not on this phone. */
export async function openEditorSession(
  dependencies: Dependencies,
  target: EditorTarget,
): Promise<EditorSession | null> {
  const { roadbookDrafts } = dependencies;
  await roadbookDrafts.discardOrphanedDrafts();
  const draftId = getTargetId(target);
  const source = await ("rideId" in target ? loadRide(dependencies, draftId) : loadRoadbook(dependencies, draftId));
  if (!source) return null;
  const { track, baseDraft } = source;
  const stored = await roadbookDrafts.getDraft(draftId);
  const restoredDraft = stored ? rebaseDraft(stored.draft, stored.sourceOffsetM, track) : baseDraft;
  const draft = await attachRecoveredPhoto(dependencies, draftId, track, restoredDraft);
  return { ...source, draftId, draft, suggestions: suggestTurns(track), trackBytes: countTrackBytes(track) };
}

async function loadRide({ rides, media }: Dependencies, rideId: string): Promise<EditorSource | null> {
  const ride = await rides.getRide(rideId);
  const points = await rides.getTrack(rideId);
  if (!ride || !points) return null;
  const track = buildRideTrack(points);
  const annotations = (await media.listMedia(rideId)).map(({ id, kind, text, lat, lon, createdAt }) => ({
    lat,
    lon,
    createdAt,
    note: text,
    photoId: kind === "photo" ? id : null,
  }));
  return { sourceRideId: rideId, track, baseDraft: createDraftFromRide(track, ride.title, annotations) };
}

async function loadRoadbook({ rides, roadbooks }: Dependencies, roadbookId: string): Promise<EditorSource | null> {
  const roadbook = await roadbooks.getRoadbook(roadbookId);
  if (!roadbook) return null;
  const { title, waypoints, sourceRideId, sourceOffsetM } = roadbook;
  const points = sourceRideId === null ? null : await rides.getTrack(sourceRideId);
  const track = points ? buildRideTrack(points) : decodeRoadbookTrack(roadbook);
  const dismissedDistancesM = await roadbooks.listDismissedDistancesM(roadbookId);
  const dismissedSuggestionDistancesM = dismissedDistancesM.map((distanceM) => distanceM - sourceOffsetM);
  const savedDraft = { title, waypoints, dismissedSuggestionDistancesM };
  return { sourceRideId, track, baseDraft: rebaseDraft(savedDraft, sourceOffsetM, track) };
}

async function attachRecoveredPhoto(
  { roadbookDrafts, camera }: Dependencies,
  draftId: string,
  track: RoadbookTrack,
  draft: RoadbookDraft,
): Promise<RoadbookDraft> {
  const waypointIndex = await roadbookDrafts.takePhotoRequest(draftId);
  const waypointId = waypointIndex === null ? undefined : draft.waypoints[waypointIndex]?.id;
  if (waypointId === undefined) return draft;
  const uri = await camera.recoverPendingPhoto();
  if (uri === null) return draft;
  const photoId = await roadbookDrafts.importPhoto(draftId, uri);
  return applyDraftEdit(track, draft, { type: "update", waypointId, details: { photoId } });
}
