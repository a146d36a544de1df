import { describe, expect, it } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getSyncState, takeSnapshot } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { buildErrorResponse, CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";

const { signUpPhone } = setUpSyncSuite();
const UPLOAD = "POST /media";
const TRACK_DOWNLOAD = "GET /rides";

describe("uploads", () => {
  it("uploads no photo before the server has its record", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone, { photoCount: 1 });
    phone.network.intercept("POST /sync/push", async () => buildErrorResponse(500, "internal"));
    await phone.sync();
    expect(phone.network.listRequests(UPLOAD)).toEqual([]);
  });

  it("shows a ride as pending until its photo file is on the server", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { photoCount: 1 });
    phone.network.interceptOnce(UPLOAD, async () => CAPTIVE_PORTAL_PAGE);
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("pending");
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("uploads the other photos when one fails", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone, { photoCount: 3 });
    phone.network.interceptOnce(UPLOAD, async () => buildErrorResponse(500, "internal"));
    await phone.sync();
    expect(await phone.account.syncStates.getSummary()).toMatchObject({ unsentPhotoCount: 1 });
  });

  it("shows a refused photo as an error until Retry", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { photoCount: 1 });
    phone.network.interceptOnce(UPLOAD, async () => buildErrorResponse(415, "unsupported_media_type"));
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("error");
    await phone.account.retrySync();
    await phone.waitUntilIdle();
    expect(await getSyncState(phone, id)).toBe("synced");
  });

  it("shows an error for a photo whose file is missing from the phone", async () => {
    const { phone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { photoCount: 1 });
    phone.services.files.contents.clear();
    await phone.sync();
    expect(await getSyncState(phone, id)).toBe("error");
  });

  it("runs the next cycle while an upload is in flight", async () => {
    const { phone } = await signUpPhone();
    await saveTestRide(phone, { photoCount: 1 });
    const upload = phone.network.holdResponse(UPLOAD);
    await phone.account.sync.syncNow();
    await upload.waitUntilHeld();
    const { id } = await saveTestRide(phone);
    await phone.account.sync.syncNow();
    upload.release();
    expect(await getSyncState(phone, id)).toBe("synced");
  });
});

describe("downloads", () => {
  async function uploadRides(startTimes: number[], options = {}) {
    const { phone: first, addPhone } = await signUpPhone();
    const second = await addPhone();
    const ids = [];
    for (const startedAt of startTimes) ids.push((await saveTestRide(first, { startedAt, ...options })).id);
    await first.sync();
    return { first, second, ids };
  }

  it("downloads the newest ride first", async () => {
    const { second, ids } = await uploadRides([2_000, 3_000, 1_000]);
    await second.sync();
    const routes = second.network.listRequests(TRACK_DOWNLOAD).map(({ route }) => route);
    expect(routes).toEqual([ids[1], ids[0], ids[2]].map((id) => `GET /rides/${id}/track`));
  });

  it("downloads other tracks while one request is in flight", async () => {
    const { second, ids } = await uploadRides([2_000, 1_000]);
    const newestDownload = second.network.holdResponse(`GET /rides/${ids[0]}/track`);
    const olderDownload = second.network.holdResponse(`GET /rides/${ids[1]}/track`);
    await second.account.sync.syncNow();
    await Promise.all([newestDownload.waitUntilHeld(), olderDownload.waitUntilHeld()]);
    newestDownload.release();
    olderDownload.release();
    await second.waitUntilIdle();
    expect(await Promise.all(ids.map((id) => getSyncState(second, id)))).toEqual(["synced", "synced"]);
  });

  it("downloads an opened ride while the queue is busy with another", async () => {
    const { second, ids } = await uploadRides([1_000, 2_000], { photoCount: 1 });
    const queuedDownload = second.network.holdResponse("GET /media");
    await second.account.sync.syncNow();
    await queuedDownload.waitUntilHeld();
    await second.account.sync.downloadNow(ids[0]);
    const syncState = await getSyncState(second, ids[0]);
    queuedDownload.release();
    expect(syncState).toBe("synced");
  });

  it("downloads a track that spans several pages", async () => {
    const { first, second, ids } = await uploadRides([1_000], { pointCount: 12_000 });
    await second.sync();
    expect(await second.account.rides.getTrack(ids[0])).toEqual(await first.account.rides.getTrack(ids[0]));
  });

  it("fills a gap once the recording phone has uploaded it", async () => {
    const { phone: first, addPhone } = await signUpPhone();
    const { id } = await saveTestRide(first, { pointCount: 12_000 });
    first.network.intercept("POST /sync/push", async (_request, forward) =>
      first.network.listRequests("POST").length === 2 ? CAPTIVE_PORTAL_PAGE : forward(),
    );
    await first.sync();
    const second = await addPhone();
    expect(await getSyncState(second, id)).toBe("pending");
    await first.sync();
    await second.sync();
    expect(await getSyncState(second, id)).toBe("synced");
  });

  it("does not take a captive portal's page for a photo", async () => {
    const { second, ids } = await uploadRides([1_000], { photoCount: 1 });
    second.network.intercept("GET /media", async () => CAPTIVE_PORTAL_PAGE);
    await second.sync();
    expect(await second.account.media.listMedia(ids[0])).toMatchObject([{ photoUri: null }]);
  });

  it("deletes a photo that arrived just before a kill, once its ride is deleted", async () => {
    const { first, second, ids } = await uploadRides([1_000], { photoCount: 1 });
    second.network.interceptOnce("GET /media", (_request, forward) =>
      forward().finally(() => second.killAfterSteps(0)),
    );
    await second.sync();
    expect(second.services.files.contents.size).toBe(1);
    await first.account.rides.deleteRide(ids[0]);
    await first.sync();
    await second.relaunch();
    expect(second.services.files.contents.size).toBe(0);
  });

  it.each([TRACK_DOWNLOAD, "GET /media"])("keeps nothing from %s for a ride deleted meanwhile", async (route) => {
    const { second, ids } = await uploadRides([1_000], { photoCount: 1 });
    second.network.interceptOnce(route, async (_request, forward) => {
      await second.account.rides.deleteRide(ids[0]);
      return forward();
    });
    await second.sync();
    expect(await takeSnapshot(second)).toEqual({ records: [expect.objectContaining({ type: "profile" })], files: {} });
  });
});
