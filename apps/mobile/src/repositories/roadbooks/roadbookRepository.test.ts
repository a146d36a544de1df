import {
  applyDraftEdit,
  type DraftEdit,
  decodeRoadbookTrack,
  listOpenSuggestions,
  type RoadbookDraft,
} from "@gravelnote/domain/roadbook";
import { describe, expect, it } from "vitest";

import { buildPhotoRecord } from "../../../../../test/apiRecords";
import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../../test/memory/testAccount";
import { saveTestRide } from "../../../../../test/memory/testRides";
import { createTrackPoints } from "../../../../../test/roadbookTracks";
import { getPhotoPath } from "../photoPaths";
import { mergeRemoteRecords } from "../records/remoteRecords";
import { type EditorSession, type EditorTarget, openEditorSession } from "./openEditorSession";
import { createRoadbookRepository } from "./roadbookRepository";
import { PhotoNotDownloadedError } from "./saveRoadbook";

/** A phone with a 2 km ride that has one photo, and an editor session on that ride. */
async function createEditingPhone() {
  const services = createMemoryServices();
  const account = await openTestAccount(services);
  const points = createTrackPoints([0, 1000], [90, 1000]);
  const ride = await saveTestRide({ services, account }, { points, photoCount: 1 });

  async function openSession(target: EditorTarget): Promise<EditorSession> {
    const session = await openEditorSession({ ...account, camera: services.camera }, target);
    if (!session) throw new Error(`openEditorSession returned null for ${JSON.stringify(target)}`);
    return session;
  }

  return { services, account, ride, openSession, session: await openSession({ rideId: ride.id }) };
}

function removeWaypoint({ draft }: { draft: RoadbookDraft }, index: number): RoadbookDraft {
  return { ...draft, waypoints: draft.waypoints.filter((_, waypointIndex) => waypointIndex !== index) };
}

describe("saveRoadbook", () => {
  it("keeps the route and its own photo after the ride is deleted", async () => {
    const { services, account, ride, session } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    await account.rides.deleteRide(ride.id);

    const roadbook = await account.roadbooks.getRoadbook(roadbookId);
    const [photo] = await account.media.listMedia(roadbookId);
    expect(roadbook && decodeRoadbookTrack(roadbook).line.lengthM).toBeCloseTo(2000, 0);
    expect(roadbook?.waypoints.map(({ photoId }) => photoId)).toEqual([null, photo?.id, null]);
    expect(services.files.contents.has(getPhotoPath(account.id, photo?.id ?? ""))).toBe(true);
  });

  it("queues the roadbook for sync", async () => {
    const { account, session } = await createEditingPhone();
    await account.roadbooks.saveRoadbook(session);
    expect(await account.roadbooks.listRoadbooks()).toMatchObject([{ waypointCount: 3, syncState: "local" }]);
  });

  it("copies a photo only once", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const photos = await account.media.listMedia(roadbookId);
    await account.roadbooks.saveRoadbook(await openSession({ roadbookId }));
    expect(await account.media.listMedia(roadbookId)).toEqual(photos);
  });

  it("deletes the photo of a deleted waypoint", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const reopened = await openSession({ roadbookId });
    await account.roadbooks.saveRoadbook({ ...reopened, draft: removeWaypoint(reopened, 1) });
    expect(await account.media.listMedia(roadbookId)).toEqual([]);
  });

  it("keeps a photo that has arrived without the other phone's edit that uses it", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const photo = buildPhotoRecord({ type: "roadbook", id: roadbookId });
    await account.database.runTransaction((transaction) => mergeRemoteRecords(transaction, [photo]));
    await account.roadbooks.saveRoadbook(await openSession({ roadbookId }));
    expect(await account.media.getMedia(photo.id)).not.toBeNull();
  });

  it("leaves out a waypoint's photo that has been deleted", async () => {
    const { account, session } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const [photo] = await account.media.listMedia(roadbookId);
    await account.media.deleteMedia(photo?.id ?? "");
    const roadbook = await account.roadbooks.getRoadbook(roadbookId);
    expect(roadbook?.waypoints.map(({ photoId }) => photoId)).toEqual([null, null, null]);
  });

  it("stores nothing while a photo of the ride is not on this phone", async () => {
    const { services, account, session } = await createEditingPhone();
    services.files.contents.clear();
    await expect(account.roadbooks.saveRoadbook(session)).rejects.toThrow(PhotoNotDownloadedError);
    expect(await account.roadbooks.listRoadbooks()).toEqual([]);
  });

  it("saves a new roadbook if the edited one was deleted meanwhile", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const reopened = await openSession({ roadbookId });
    await account.roadbooks.deleteRoadbook(roadbookId);
    const saved = await account.roadbooks.saveRoadbook(reopened);
    expect(await account.roadbooks.listRoadbooks()).toMatchObject([{ id: saved.roadbookId, waypointCount: 3 }]);
  });
});

describe("openEditorSession", () => {
  it("offers the whole ride while it exists", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook({ ...session, draft: removeWaypoint(session, 0) });
    const { track, draft } = await openSession({ roadbookId });
    expect(track.line.lengthM).toBeCloseTo(2000, 0);
    expect(draft.waypoints[0]?.routeDistanceM).toBeCloseTo(1000, 0);
  });

  it("re-measures an unsaved draft along the roadbook's own route once the ride is deleted", async () => {
    const { account, ride, session, openSession } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook({ ...session, draft: removeWaypoint(session, 0) });
    const { track, draft } = await openSession({ roadbookId });
    const movedDraft = applyDraftEdit(track, draft, {
      type: "move",
      waypointId: draft.waypoints[0]?.id ?? "",
      offsetM: 50,
    });
    await account.roadbookDrafts.storeDraft(roadbookId, { draft: movedDraft, sourceOffsetM: track.sourceOffsetM });
    await account.rides.deleteRide(ride.id);
    expect((await openSession({ roadbookId })).draft.waypoints[0]?.routeDistanceM).toBeCloseTo(50, 0);
  });

  it.each([
    ["exists", false],
    ["is deleted", true],
  ])("keeps a suggestion dismissed after saving, when the ride %s", async (_, isRideDeleted) => {
    const { account, ride, session, openSession } = await createEditingPhone();
    const edits: DraftEdit[] = [
      { type: "move", waypointId: session.draft.waypoints[0]?.id ?? "", offsetM: 300 },
      { type: "move", waypointId: session.draft.waypoints[1]?.id ?? "", offsetM: 500 },
      { type: "dismiss", suggestions: session.suggestions },
    ];
    const draft = edits.reduce((edited, edit) => applyDraftEdit(session.track, edited, edit), session.draft);
    const { roadbookId } = await account.roadbooks.saveRoadbook({ ...session, draft });
    if (isRideDeleted) await account.rides.deleteRide(ride.id);

    const reopened = await openSession({ roadbookId });
    expect(reopened.suggestions).toHaveLength(1);
    expect(listOpenSuggestions(reopened.suggestions, reopened.draft)).toEqual([]);
  });

  it("attaches a photo that was taken while Android destroyed the app", async () => {
    const { services, account, ride, openSession } = await createEditingPhone();
    await account.roadbookDrafts.storePhotoRequest(ride.id, 0);
    const photo = await services.camera.takePhoto();
    services.camera.recoverPendingPhoto = async () => (photo.status === "picked" ? photo.uri : null);
    expect((await openSession({ rideId: ride.id })).draft.waypoints[0]?.photoId).toEqual(expect.any(String));
  });
});

describe("roadbook repository", () => {
  it("discards the unsaved draft of a deleted ride", async () => {
    const { account, ride, session } = await createEditingPhone();
    await account.roadbookDrafts.storeDraft(ride.id, { draft: session.draft, sourceOffsetM: 0 });
    await account.rides.deleteRide(ride.id);
    await account.roadbookDrafts.discardOrphanedDrafts();
    expect(await account.roadbookDrafts.getDraft(ride.id)).toBeNull();
  });

  it("renames the unsaved draft with its roadbook", async () => {
    const { account, session, openSession } = await createEditingPhone();
    const { roadbookId, draft } = await account.roadbooks.saveRoadbook(session);
    await account.roadbookDrafts.storeDraft(roadbookId, { draft, sourceOffsetM: 0 });
    await account.roadbooks.renameRoadbook(roadbookId, '{"a": "🏍"}');
    expect((await openSession({ roadbookId })).draft.title).toBe('{"a": "🏍"}');
  });

  it("refuses to delete a roadbook that is attached to an event track", async () => {
    const { services, account, session } = await createEditingPhone();
    const { roadbookId } = await account.roadbooks.saveRoadbook(session);
    const roadbooks = createRoadbookRepository({
      ...services,
      ...account,
      accountId: account.id,
      drafts: account.roadbookDrafts,
      listAttachments: async () => [{ roadbookId, eventName: "High Country Rally", isPublished: false }],
    });
    await expect(roadbooks.deleteRoadbook(roadbookId)).rejects.toThrow("is attached to an event track");
    expect(await roadbooks.getRoadbook(roadbookId)).not.toBeNull();
  });
});
