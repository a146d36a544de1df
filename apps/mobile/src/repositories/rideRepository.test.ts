import { decodeTrack } from "@gravelnote/domain/recording";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { saveTestRide } from "../../../../test/memory/testRides";

async function setUpAccount() {
  const services = createMemoryServices();
  return { services, account: await openTestAccount(services) };
}

describe("rides", () => {
  it("returns a track that spans several chunks", async () => {
    const phone = await setUpAccount();
    const { id, chunks } = await saveTestRide(phone, { pointCount: 2_500 });
    expect(await phone.account.rides.getTrack(id)).toEqual(decodeTrack(chunks));
  });

  it("returns no track while a chunk is missing", async () => {
    const phone = await setUpAccount();
    const { id } = await saveTestRide(phone, { pointCount: 2_500 });
    await phone.account.database.runStatement("DELETE FROM track_chunks WHERE chunk_index = 1");
    expect(await phone.account.rides.getTrack(id)).toBeNull();
  });

  it("stores any title unchanged", async () => {
    const phone = await setUpAccount();
    const { id } = await saveTestRide(phone);
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary" }), async (title) => {
        await phone.account.rides.renameRide(id, title);
        expect((await phone.account.rides.getRide(id))?.title).toBe(title);
      }),
    );
  });

  it("deletes the photo files of a deleted ride without a connection", async () => {
    const phone = await setUpAccount();
    const { id } = await saveTestRide(phone, { photoCount: 2 });
    await phone.account.rides.deleteRide(id);
    await phone.account.sync.waitUntilIdle();
    expect(phone.services.files.contents.size).toBe(0);
  });

  it("leaves other rides intact after a deletion", async () => {
    const phone = await setUpAccount();
    const kept = await saveTestRide(phone, { photoCount: 1 });
    await phone.account.rides.deleteRide((await saveTestRide(phone, { photoCount: 1 })).id);
    await phone.account.sync.waitUntilIdle();
    expect(await phone.account.media.listMedia(kept.id)).toMatchObject([{ photoUri: expect.any(String) }]);
  });
});

describe("media", () => {
  it("lists a ride's notes and photos oldest first", async () => {
    const phone = await setUpAccount();
    const { id } = await saveTestRide(phone, { notes: ["Gate"], photoCount: 1 });
    expect(await phone.account.media.listMedia(id)).toMatchObject([
      { kind: "note", text: "Gate", photoUri: null },
      { kind: "photo", photoUri: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it("stores an emptied note as null", async () => {
    const phone = await setUpAccount();
    const { media } = await saveTestRide(phone, { notes: ["Gate"] });
    await phone.account.media.updateText(media[0].id, "");
    expect(await phone.account.media.getMedia(media[0].id)).toMatchObject({ text: null });
  });
});

describe("sync summary", () => {
  it("counts a ride once, whatever its number of unsent parts", async () => {
    const phone = await setUpAccount();
    await saveTestRide(phone, { pointCount: 2_500, notes: ["Gate"], photoCount: 2 });
    const expected = {
      unsentRideCount: 1,
      unsentPhotoCount: 2,
      unsentOtherCount: 0,
      errorCount: 0,
      lastSyncedAt: null,
    };
    expect(await phone.account.syncStates.getSummary()).toEqual(expected);
  });

  it("counts an unsent deletion as another change", async () => {
    const phone = await setUpAccount();
    await phone.account.rides.deleteRide((await saveTestRide(phone)).id);
    expect(await phone.account.syncStates.getSummary()).toMatchObject({ unsentRideCount: 0, unsentOtherCount: 1 });
  });
});
