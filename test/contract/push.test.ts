import { gzipSync } from "node:zlib";

import { decodeTrack } from "@gravelnote/domain/recording";
import { beforeEach, expect, it } from "vitest";

import { buildRoadbookFromTrack } from "../../dev/sample-rides/roadbookFromTrack";
import { buildPhotoRecord, buildRecord, buildRideRecords, buildTombstone, editRecord } from "../apiRecords";
import { type HttpSession, logIn, readJsonResponse, signUp } from "../httpSession";
import { describeContract } from "./contractTarget";

describeContract((getTarget) => {
  let phone: HttpSession;
  let startCursor: string;

  beforeEach(async () => {
    phone = await signUp(getTarget().url);
    startCursor = (await phone.pullPage()).cursor;
  });

  async function pullChanges() {
    return (await phone.pullPage(startCursor)).records;
  }

  it("returns pushed records unchanged, without track chunks", async () => {
    const { ride, chunks } = buildRideRecords({ title: "🏍".repeat(120) });
    const points = decodeTrack(chunks.map(({ data }) => data));
    const roadbook = buildRecord("roadbook", buildRoadbookFromTrack({ title: "Ridge", sourceRideId: ride.id, points }));
    const photo = buildPhotoRecord(roadbook);

    await phone.storeRecords([ride, ...chunks, roadbook, photo]);

    expect(await pullChanges()).toEqual([ride, roadbook, photo]);
  });

  it("accepts a gzipped body", async () => {
    const { ride } = buildRideRecords();
    const headers = { "Content-Type": "application/json", "Content-Encoding": "gzip" };

    await phone.sendRequest("/sync/push", {
      method: "POST",
      headers,
      body: gzipSync(JSON.stringify({ records: [ride] })),
    });

    expect(await pullChanges()).toEqual([ride]);
  });

  it("refuses a body that is not JSON", async () => {
    const request = { method: "POST", headers: { "Content-Type": "application/json" }, body: "<html>" };

    const response = await readJsonResponse(await phone.sendRequest("/sync/push", request));

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });

  it("applies a repeated push without a new change", async () => {
    const { ride, chunks } = buildRideRecords();
    await phone.storeRecords([ride, ...chunks]);
    const { cursor } = await phone.pullPage();

    await phone.storeRecords([ride, ...chunks]);

    expect(await phone.pullPage(cursor)).toMatchObject({ records: [], cursor, hasMore: false });
  });

  it("supersedes an older edit with the winning version", async () => {
    const { ride } = buildRideRecords();
    const renamed = editRecord(ride, { title: "Renamed" });
    await phone.storeRecords([renamed]);

    expect(await phone.pushRecords([ride])).toEqual([
      { type: "ride", id: ride.id, status: "superseded", record: renamed },
    ]);
  });

  it.each([
    ["A", "B"],
    ["B", "A"],
  ])("settles a tie on updatedAt alike when %s arrives before %s", async (...titles) => {
    const { ride } = buildRideRecords();

    await phone.pushRecords(titles.map((title) => editRecord(ride, { title })));

    expect(await pullChanges()).toEqual([editRecord(ride, { title: "B" })]);
  });

  it("defers a child whose parent is missing", async () => {
    const { chunks } = buildRideRecords();

    expect(await phone.pushRecords(chunks)).toMatchObject([{ status: "deferred" }]);
  });

  it("rejects an invalid record by its field and applies the rest of the batch", async () => {
    const invalid = buildRideRecords({ title: "a".repeat(121) }).ride;

    expect(await phone.pushRecords([invalid, buildRideRecords().ride])).toMatchObject([
      { status: "rejected", error: { code: "invalid_record", field: "data.title" } },
      { status: "applied" },
    ]);
  });

  it("lets a tombstone override a later edit", async () => {
    const { ride } = buildRideRecords();
    const tombstone = buildTombstone(ride);
    await phone.storeRecords([ride, tombstone]);

    const results = await phone.pushRecords([{ ...ride, updatedAt: tombstone.updatedAt + 60_000 }]);

    expect(results).toMatchObject([{ status: "superseded", record: tombstone }]);
  });

  it("deletes a ride's media with the ride", async () => {
    const { ride } = buildRideRecords();
    const photo = buildPhotoRecord(ride);

    await phone.storeRecords([ride, photo, buildTombstone(ride)]);

    expect(await pullChanges()).toEqual([buildTombstone(ride), buildTombstone(photo)]);
  });

  it("supersedes the child of a deleted ride", async () => {
    const { ride, chunks } = buildRideRecords();
    await phone.storeRecords([buildTombstone(ride)]);

    expect(await phone.pushRecords(chunks)).toMatchObject([
      { status: "superseded", record: { type: "trackChunk", deleted: true } },
    ]);
  });

  it("rejects another account's edit, deletion and child of a ride", async () => {
    const { ride } = buildRideRecords();
    await phone.storeRecords([ride]);
    const otherAccount = await signUp(getTarget().url);

    const results = await otherAccount.pushRecords([
      editRecord(ride, {}),
      buildTombstone(ride),
      buildPhotoRecord(ride),
    ]);

    expect(results.map(({ error }) => error?.code)).toEqual(["forbidden", "forbidden", "forbidden"]);
  });

  it("signs in with the display name of the latest profile", async () => {
    await phone.storeRecords([buildRecord("profile", { displayName: "Alex" }, phone.user.id)]);

    expect((await logIn(getTarget().url, phone.user.email)).user.displayName).toBe("Alex");
  });
});
