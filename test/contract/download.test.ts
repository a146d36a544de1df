import { beforeEach, describe, expect, it } from "vitest";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { buildPhotoRecord, buildRideRecords, buildTombstone } from "../apiRecords";
import { type HttpSession, signUp } from "../httpSession";
import { SAMPLE_JPEG } from "../memory/memoryFiles";
import { describeContract } from "./contractTarget";

describeContract((getTarget) => {
  let phone: HttpSession;

  beforeEach(async () => {
    phone = await signUp(getTarget().url);
  });

  async function storeRideWithPhoto() {
    const { ride, chunks } = buildRideRecords();
    const photo = buildPhotoRecord(ride);
    await phone.storeRecords([ride, ...chunks, photo]);
    return { ride, photo };
  }

  it("pulls at most 100 records a page and continues from the cursor", async () => {
    await phone.storeRecords(Array.from({ length: 100 }, () => buildRideRecords().ride));

    const firstPage = await phone.pullPage();
    const secondPage = await phone.pullPage(firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([100, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it("refuses a malformed cursor", async () => {
    expect(await phone.sendJson("GET", "/sync/pull?since=yesterday")).toMatchObject({
      status: 400,
      body: { field: "since" },
    });
  });

  it("pulls from the start under a new epoch", async () => {
    const before = await phone.pullPage();

    await getTarget().rotateSyncEpoch();

    const after = await phone.pullPage(before.cursor);
    expect(after.epoch).not.toBe(before.epoch);
    expect(after.records).toEqual(before.records);
  });

  it("downloads a long track in pages, by chunk index", async () => {
    const { ride, chunks } = buildRideRecords({ pointCount: 9_500 });
    await phone.storeRecords([ride, ...chunks.toReversed()]);

    const pages: Schemas["TrackPage"][] = [];
    for (let index: number | null = 0; index !== null; index = pages.at(-1)?.nextChunkIndex ?? null) {
      pages.push(await phone.requestJson("GET", `/rides/${ride.id}/track?fromChunkIndex=${index}`));
    }

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap((page) => page.chunks)).toEqual(chunks);
  });

  it("returns an uploaded photo byte for byte", async () => {
    const { photo } = await storeRideWithPhoto();

    await phone.uploadPhoto(photo.id, SAMPLE_JPEG);

    expect(Buffer.from(await (await phone.sendRequest(`/media/${photo.id}`)).arrayBuffer())).toEqual(SAMPLE_JPEG);
  });

  it("reports a photo whose file has not arrived", async () => {
    const { photo } = await storeRideWithPhoto();

    expect(await phone.sendJson("GET", `/media/${photo.id}`)).toMatchObject({
      status: 404,
      body: { code: "file_not_uploaded" },
    });
  });

  it("refuses a file before its record", async () => {
    const photo = buildPhotoRecord(buildRideRecords().ride);

    expect(await phone.uploadPhoto(photo.id, SAMPLE_JPEG)).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it("refuses a file that is not a JPEG image", async () => {
    const { photo } = await storeRideWithPhoto();

    expect(await phone.uploadPhoto(photo.id, Buffer.from("<html>"))).toMatchObject({ status: 415 });
  });

  it("answers 410 for the track and photo of a deleted ride", async () => {
    const { ride, photo } = await storeRideWithPhoto();

    await phone.storeRecords([buildTombstone(ride)]);

    const gone = { status: 410, body: { code: "record_deleted" } };
    expect(await phone.sendJson("GET", `/rides/${ride.id}/track`)).toMatchObject(gone);
    expect(await phone.uploadPhoto(photo.id, SAMPLE_JPEG)).toMatchObject(gone);
  });

  describe("for another account", () => {
    const notFound = { status: 404, body: { code: "not_found" } };

    async function setUpOtherAccount() {
      const { ride, photo } = await storeRideWithPhoto();
      await phone.uploadPhoto(photo.id, SAMPLE_JPEG);
      return { ride, photo, otherAccount: await signUp(getTarget().url) };
    }

    it("hides a track", async () => {
      const { ride, otherAccount } = await setUpOtherAccount();

      expect(await otherAccount.sendJson("GET", `/rides/${ride.id}/track`)).toMatchObject(notFound);
    });

    it("hides a photo", async () => {
      const { photo, otherAccount } = await setUpOtherAccount();

      expect(await otherAccount.sendJson("GET", `/media/${photo.id}`)).toMatchObject(notFound);
    });

    it("refuses to replace a photo", async () => {
      const { photo, otherAccount } = await setUpOtherAccount();

      expect(await otherAccount.uploadPhoto(photo.id, SAMPLE_JPEG)).toMatchObject(notFound);
    });
  });
});
