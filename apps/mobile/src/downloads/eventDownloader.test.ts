import { expect, it, vi } from "vitest";

import type { TrackOptions } from "../../../../dev/seed/seedEvent";
import { buildTombstone, editRecord } from "../../../../test/apiRecords";
import { setUpEventSuite } from "../../../../test/sync/eventSuite";
import { buildErrorResponse } from "../../../../test/sync/testNetwork";
import { createRecorder } from "../recording/recorder";
import { summarizeDownload } from "./downloadSummary";
import { getMapPackName } from "./mapPacks";

const { setUpEvent, setUpJoinedEvent } = setUpEventSuite();

type Context = Awaited<ReturnType<typeof setUpEvent>>;

const TWO_TRACKS = [1, 2].map(
  (seed): TrackOptions => ({
    name: "Track",
    difficulty: "beginner",
    route: { seed, lengthM: 2000 },
    checkpointPoints: [10],
  }),
);

async function getSummary({ phone: { account }, event }: Context) {
  const downloadVersion = (await account.events.getEvent(event.id))?.downloadVersion ?? null;
  return summarizeDownload(await account.downloads.getDownload(event.id), { downloadVersion, isMapAvailable: true });
}

async function downloadEvent(context: Context) {
  await context.phone.account.downloader.downloadEvent(context.event.id);
  return getSummary(context);
}

async function getRoadbookTitle({ phone, event, track }: Context) {
  return (await phone.account.downloads.getTrack(event.id, track.id))?.roadbook.title;
}

async function setUpDownloadedEvent(): Promise<Context> {
  const context = await setUpJoinedEvent();
  await downloadEvent(context);
  return context;
}

async function renameRoadbook({ organiser, track, phone }: Context): Promise<void> {
  await organiser.storeRecords([editRecord(track.roadbook, { title: "Rerouted" })]);
  await phone.sync();
}

function startRun({ phone, track }: Context) {
  return createRecorder(phone).start({ eventTrackId: track.id });
}

it("stores the roadbook, checkpoints and photos", async () => {
  const { phone, event, track } = await setUpDownloadedEvent();

  expect(await phone.account.downloads.getTrack(event.id, track.id)).toMatchObject({
    roadbook: { ...track.roadbook.data, status: "published" },
    checkpoints: [{ code: "CP1" }, { code: "CP2" }],
  });
  expect(await phone.account.downloads.getPhotoUri(track.photo.id)).toEqual(expect.any(String));
});

it("sends an unsent join first", async () => {
  const context = await setUpEvent();
  await context.phone.account.participations.joinEvent(context.event.id, context.category.id);

  expect(await downloadEvent(context)).toMatchObject({ state: "complete" });
});

it("resumes after a kill without fetching a stored roadbook again", async () => {
  const context = await setUpJoinedEvent({ tracks: TWO_TRACKS });
  const { phone, event, track } = context;
  const getRoute = (roadbookId = "") => `GET /events/${event.id}/roadbooks/${roadbookId}`;
  phone.network.interceptOnce(getRoute(event.tracks[1]?.roadbook.id), () => Promise.reject(new Error("No signal")));
  expect(await downloadEvent(context)).toMatchObject({ state: "interrupted" });

  await phone.relaunch();

  expect(await downloadEvent(context)).toMatchObject({ state: "complete" });
  expect(phone.network.listRequests(getRoute(track.roadbook.id))).toHaveLength(1);
});

it("leaves the tracks ready when the map fails", async () => {
  const context = await setUpJoinedEvent();
  vi.spyOn(context.phone.services.offlineMaps, "downloadPack").mockRejectedValue(new Error("Tile limit"));

  expect(await downloadEvent(context)).toMatchObject({ state: "partial", trackIds: [context.track.id] });
  expect(context.phone.account.downloader.attempts.getState()[context.event.id]).toMatchObject({ status: "failed" });
});

it("finishes without a photo that the organiser has not uploaded", async () => {
  const context = await setUpJoinedEvent();
  context.phone.network.interceptOnce("GET /media", async () => buildErrorResponse(404, "not_found"));

  expect(await downloadEvent(context)).toMatchObject({ missingPhotoCount: 1, mapByteCount: 1_000_000 });
});

async function setUpDeletedPhoto(): Promise<Context> {
  const context = await setUpJoinedEvent();
  await context.organiser.storeRecords([buildTombstone(context.track.photo)]);
  return context;
}

it("completes although a waypoint names a deleted photo", async () => {
  expect(await downloadEvent(await setUpDeletedPhoto())).toMatchObject({ state: "complete" });
});

it("leaves a deleted photo out of the roadbook", async () => {
  const context = await setUpDeletedPhoto();
  await downloadEvent(context);

  const download = await context.phone.account.downloads.getTrack(context.event.id, context.track.id);
  expect(download?.roadbook.waypoints.filter(({ photoId }) => photoId !== null)).toEqual([]);
});

it("fetches a missing photo in the next download", async () => {
  const context = await setUpJoinedEvent();
  context.phone.network.interceptOnce("GET /media", async () => buildErrorResponse(404, "not_found"));
  await downloadEvent(context);

  expect(await downloadEvent(context)).toMatchObject({ state: "complete" });
});

it("does not report a pause as a failure", async () => {
  const context = await setUpJoinedEvent();
  const { downloader } = context.phone.account;
  const response = context.phone.network.holdResponse(`GET /events/${context.event.id}/roadbooks`);
  downloader.downloadEvent(context.event.id);
  await response.waitUntilHeld();

  const pausing = downloader.pauseDownload(context.event.id);
  response.release();
  await pausing;

  expect(downloader.attempts.getState()[context.event.id]).toBeUndefined();
  expect(await getSummary(context)).toMatchObject({ state: "interrupted" });
});

it("keeps the stored roadbook until the rider takes the update", async () => {
  const context = await setUpDownloadedEvent();

  await renameRoadbook(context);

  expect(await getSummary(context)).toMatchObject({ state: "outdated" });
  expect(await getRoadbookTitle(context)).toBe("Creek Road");
});

it("replaces the roadbook on an update", async () => {
  const context = await setUpDownloadedEvent();
  await renameRoadbook(context);

  expect(await downloadEvent(context)).toMatchObject({ state: "complete" });
  expect(await getRoadbookTitle(context)).toBe("Rerouted");
});

it("does not change the roadbook in the middle of a run", async () => {
  const context = await setUpDownloadedEvent();
  await startRun(context);
  await renameRoadbook(context);

  await downloadEvent(context);

  expect(await getRoadbookTitle(context)).toBe("Creek Road");
});

it("refuses removal in the middle of a run", async () => {
  const context = await setUpDownloadedEvent();
  await startRun(context);

  await expect(context.phone.account.downloader.removeDownload(context.event.id)).rejects.toThrow("Finish the track");
});

it("deletes the roadbooks, photos and map pack on removal", async () => {
  const context = await setUpDownloadedEvent();
  const { account, services } = context.phone;
  const deletePack = vi.spyOn(services.offlineMaps, "deletePack");

  await account.downloader.removeDownload(context.event.id);

  expect(await getSummary(context)).toMatchObject({ state: "none" });
  expect(services.files.contents.size).toBe(0);
  expect(deletePack).toHaveBeenCalledWith(getMapPackName(account.id, context.event.id));
});

it("deletes the photos and map pack with the account", async () => {
  const { phone, event, credentials } = await setUpDownloadedEvent();
  const packName = getMapPackName(phone.account.id, event.id);
  const deletePack = vi.spyOn(phone.services.offlineMaps, "deletePack");

  await phone.session.actions.deleteAccount(credentials.password);

  expect(phone.services.files.contents.size).toBe(0);
  expect(deletePack).toHaveBeenCalledWith(packName);
});
