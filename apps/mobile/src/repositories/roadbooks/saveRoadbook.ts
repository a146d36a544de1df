import {
  buildRoadbook,
  listWaypointPhotoIds,
  type RoadbookDraft,
  type RoadbookTrack,
  type Waypoint,
} from "@gravelnote/domain/roadbook";
import { v4 as createUuid } from "uuid";

import type { Database } from "../../db/database";
import type { Clock, FileService } from "../../platform/deviceTypes";
import { mediaDescriptor } from "../../sync/descriptors/media";
import { roadbookDescriptor } from "../../sync/descriptors/roadbook";
import { insertMedia, type MediaRepository, type NewMedia } from "../mediaRepository";
import { getPhotoPath } from "../photoPaths";
import type { RecordStore } from "../records/recordStore";
import type { RoadbookDraftRepository } from "./roadbookDraftRepository";

/** A photo of the ride is still on another phone or on the server, so the roadbook cannot copy it. */
export class PhotoNotDownloadedError extends Error {
  constructor(photoId: string) {
    super(`The file of photo ${photoId} is not on this phone`);
  }
}

export type SaveRoadbookInput = {
  draftId: string;
  sourceRideId: string | null;
  track: RoadbookTrack;
  draft: RoadbookDraft;
};

export type SaveRoadbookDependencies = {
  accountId: string;
  database: Database;
  records: RecordStore;
  media: MediaRepository;
  drafts: RoadbookDraftRepository;
  files: FileService;
  clock: Clock;
};

/**
 * Stores the draft as a roadbook with its own copies of the route and the photos, and discards the stored draft.
 * Returns the roadbook's id, and the draft with the ids of those copies.
 */
export async function saveRoadbook(dependencies: SaveRoadbookDependencies, input: SaveRoadbookInput) {
  const { accountId, database, records, media, drafts, files, clock } = dependencies;
  const { draftId, sourceRideId, track, draft } = input;
  // A roadbook that another phone deleted during editing is saved as a new one: a tombstone is final.
  const previous = await records.getData(database, roadbookDescriptor, draftId);
  const roadbookId = previous ? draftId : createUuid();
  const previousPhotoIds = new Set((await media.listMedia(roadbookId)).map(({ id }) => id));
  const copiedPhotos: NewMedia[] = [];

  async function copyPhoto({ photoId, lat, lon }: Waypoint): Promise<string | null> {
    if (photoId === null || previousPhotoIds.has(photoId)) return photoId;
    const sourcePath = await drafts.findPhotoPath(draftId, photoId);
    if (sourcePath === null) {
      const record = await media.getMedia(photoId);
      if (record) throw new PhotoNotDownloadedError(photoId);
      // A saved roadbook can be pulled before its photos' records. Any other unknown photo has been deleted.
      return previous?.waypoints.some((waypoint) => waypoint.photoId === photoId) ? photoId : null;
    }
    const id = createUuid();
    copiedPhotos.push({ id, rideId: null, roadbookId, kind: "photo", text: null, lat, lon, createdAt: clock.now() });
    await files.copyFile(sourcePath, getPhotoPath(accountId, id));
    return id;
  }

  const waypoints: Waypoint[] = [];
  try {
    for (const waypoint of draft.waypoints) waypoints.push({ ...waypoint, photoId: await copyPhoto(waypoint) });
    const data = buildRoadbook(track, {
      title: draft.title,
      status: previous?.status ?? "draft",
      sourceRideId,
      waypoints,
    });
    const usedPhotoIds = new Set(waypoints.map(({ photoId }) => photoId));
    await database.runTransaction(async (transaction) => {
      await records.saveRecords(transaction, roadbookDescriptor, [{ id: roadbookId, data }]);
      await transaction.runStatement("UPDATE roadbooks SET dismissed_suggestion_distances_m = ? WHERE id = ?", [
        JSON.stringify(draft.dismissedSuggestionDistancesM.map((distanceM) => distanceM + track.sourceOffsetM)),
        roadbookId,
      ]);
      await insertMedia(transaction, records, copiedPhotos);
      // A photo that no waypoint here has used is kept: it can belong to another phone's edit, which can still win.
      for (const photoId of listWaypointPhotoIds(previous?.waypoints ?? [])) {
        if (!usedPhotoIds.has(photoId)) await records.deleteRecord(transaction, mediaDescriptor, photoId);
      }
      await transaction.runStatement("DELETE FROM roadbook_drafts WHERE id = ?", [draftId]);
    });
  } catch (error) {
    await Promise.allSettled(copiedPhotos.map(({ id }) => files.deleteFile(getPhotoPath(accountId, id))));
    throw error;
  }
  await drafts.discardDraft(draftId);
  return { roadbookId, draft: { ...draft, waypoints } };
}
