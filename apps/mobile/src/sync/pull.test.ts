import { DAY_MS } from "@gravelnote/domain/durations";
import { describe, expect, it } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getTitle, takeSnapshot } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { buildErrorResponse, buildJsonResponse, CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";

const { signUpPhone } = setUpSyncSuite();
const PULL = "GET /sync/pull";

async function shareRide() {
  const { phone: first, addPhone } = await signUpPhone();
  const ride = await saveTestRide(first, { notes: ["Gate"], photoCount: 1 });
  await first.sync();
  const second = await addPhone();
  async function syncBothPhones() {
    for (const phone of [first, second, first]) await phone.sync();
  }
  return { first, second, ride, syncBothPhones, addPhone };
}

describe("pages", () => {
  it("gives a second phone the ride, its track, its notes and its photos", async () => {
    const { first, second } = await shareRide();
    expect(await takeSnapshot(second)).toEqual(await takeSnapshot(first));
  });

  it("keeps a child that arrives a page before its parent", async () => {
    const { phone, addPhone } = await signUpPhone();
    const { id } = await saveTestRide(phone, { notes: Array(150).fill("Gate") });
    await phone.sync();
    await phone.account.rides.renameRide(id, "Changed after its notes");
    await phone.sync();
    expect(await (await addPhone()).account.media.listMedia(id)).toHaveLength(150);
  });

  it("resumes an interrupted pull after the last stored page", async () => {
    const { phone, addPhone } = await signUpPhone();
    const second = await addPhone();
    await saveTestRide(phone, { notes: Array(150).fill("Gate") });
    await phone.sync();
    second.network.intercept(PULL, async (_request, forward) =>
      second.network.listRequests(PULL).length === 2 ? CAPTIVE_PORTAL_PAGE : forward(),
    );
    await second.sync();
    await second.sync();
    const cursors = second.network.listRequests(PULL).map(({ url }) => url.searchParams.get("since"));
    expect(cursors).toEqual([expect.not.stringMatching(`^${cursors[1]}$`), cursors[1], cursors[1]]);
  });

  it("skips a record type that only a newer app knows", async () => {
    const { phone } = await signUpPhone();
    phone.network.interceptOnce(PULL, async (_request, forward) => {
      const records = [{ type: "futureType", id: "1", updatedAt: 1, deleted: false, data: {} }];
      return buildJsonResponse({ ...JSON.parse(String((await forward()).data)), records });
    });
    await phone.sync();
    expect(phone.account.sync.getStatus().error).toBeNull();
  });

  it("syncs the display name", async () => {
    const { first, second, syncBothPhones } = await shareRide();
    await first.account.profile.setDisplayName("Zoë 🏍");
    await syncBothPhones();
    expect(await second.account.profile.getDisplayName()).toBe("Zoë 🏍");
  });
});

describe("conflicts", () => {
  it("keeps the later edit, even if it is pushed first", async () => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    first.services.clock.advanceTime(2_000);
    second.services.clock.advanceTime(1_000);
    await first.account.rides.renameRide(ride.id, "Later");
    await second.account.rides.renameRide(ride.id, "Earlier");
    await syncBothPhones();
    expect([await getTitle(first, ride.id), await getTitle(second, ride.id)]).toEqual(["Later", "Later"]);
  });

  it.each([
    ["A", "B"],
    ["B", "A"],
  ])("settles a tie the same way when %s is pushed before %s", async (firstTitle, secondTitle) => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    await first.account.rides.renameRide(ride.id, firstTitle);
    await second.account.rides.renameRide(ride.id, secondTitle);
    await syncBothPhones();
    expect([await getTitle(first, ride.id), await getTitle(second, ride.id)]).toEqual(["B", "B"]);
  });

  it("lets a phone with a slow clock edit a version from a faster one", async () => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    second.services.clock.advanceTime(-DAY_MS);
    await second.account.rides.renameRide(ride.id, "From the slow clock");
    await syncBothPhones();
    expect(await getTitle(first, ride.id)).toBe("From the slow clock");
  });

  it("never overwrites a newer unsent edit", async () => {
    const { first, second, ride } = await shareRide();
    await first.account.rides.renameRide(ride.id, "Older");
    await first.sync();
    second.services.clock.advanceTime(1_000);
    await second.account.rides.renameRide(ride.id, "Newer");
    second.network.intercept("POST /sync/push", async () => buildErrorResponse(500, "internal"));
    await second.sync();
    expect(await second.account.rides.getRide(ride.id)).toMatchObject({ title: "Newer", syncState: "pending" });
  });

  it("takes the server's winner even if it is older than the version sent", async () => {
    const { first, ride } = await shareRide();
    await first.account.rides.renameRide(ride.id, "Sent");
    const key = { type: "ride", id: ride.id };
    const record = {
      ...key,
      updatedAt: 1,
      deleted: false,
      data: { ...ride.ride, chunkCount: 1, title: "First stored" },
    };
    first.network.intercept("POST", async () =>
      buildJsonResponse({ results: [{ ...key, status: "superseded", record }] }),
    );
    await first.sync();
    expect(await first.account.rides.getRide(ride.id)).toMatchObject({ title: "First stored", syncState: "synced" });
  });
});

describe("deletion", () => {
  it("erases the ride's records and files on another phone", async () => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    await first.account.rides.deleteRide(ride.id);
    await syncBothPhones();
    expect(await takeSnapshot(second)).toEqual({ records: [expect.objectContaining({ type: "profile" })], files: {} });
  });

  it("overrides a later edit", async () => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    first.services.clock.advanceTime(DAY_MS);
    await first.account.rides.renameRide(ride.id, "Later edit");
    await second.account.rides.deleteRide(ride.id);
    await syncBothPhones();
    expect([await first.account.rides.getRide(ride.id), await second.account.rides.getRide(ride.id)]).toEqual([
      null,
      null,
    ]);
  });

  it("leaves nothing pending of an edit to a deleted ride's note", async () => {
    const { first, second, ride, syncBothPhones } = await shareRide();
    await first.account.rides.deleteRide(ride.id);
    await second.account.media.updateText(ride.media[0].id, "Edited");
    await syncBothPhones();
    expect(await second.account.syncStates.getSummary()).toMatchObject({ unsentRideCount: 0, unsentOtherCount: 0 });
  });

  it("restores the children of a record whose deletion the server overrules", async () => {
    const { first, second, ride } = await shareRide();
    await first.account.rides.deleteRide(ride.id);
    first.network.intercept("POST /sync/push", async ({ records: [{ type, id }] }) => {
      const record = {
        type,
        id,
        updatedAt: ride.ride.startedAt,
        deleted: false,
        data: { ...ride.ride, chunkCount: 1 },
      };
      return buildJsonResponse({ results: [{ type, id, status: "superseded", record }] });
    });
    await first.sync();
    expect(await takeSnapshot(first)).toEqual(await takeSnapshot(second));
  });

  it("restores a record whose deletion the server rejects", async () => {
    const { first, second, ride } = await shareRide();
    await first.account.rides.deleteRide(ride.id);
    first.network.intercept("POST /sync/push", async () => buildErrorResponse(409, "conflict"));
    await first.sync();
    expect(await takeSnapshot(first)).toEqual(await takeSnapshot(second));
  });
});
