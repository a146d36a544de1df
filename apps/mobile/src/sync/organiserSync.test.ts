import { applyLogReviews } from "@gravelnote/domain/events";
import { describe, expect, it } from "vitest";

import { saveTestDraft } from "../../../../test/memory/testOrganisedEvent";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";

const { signUpPhone } = setUpSyncSuite();

async function setUpRally() {
  const { phone, addPhone } = await signUpPhone();
  const draft = await saveTestDraft(phone);
  const { organiser } = phone.account;
  await organiser.events.publishEvent(draft.eventId);
  await phone.sync();
  const { phone: rider } = await signUpPhone();

  async function joinRally(): Promise<void> {
    await rider.account.participations.joinEvent(draft.eventId, draft.category.id);
    await rider.sync();
  }

  return { phone, addPhone, rider, organiser, joinRally, ...draft };
}

/** A rally with one entrant, whose pending log of CP1 has reached the organiser's phone. */
async function setUpLoggedRally() {
  const rally = await setUpRally();
  const { phone, rider, organiser, eventId, checkpoint } = rally;
  await rally.joinRally();
  const t = rider.services.clock.now();
  const fix = {
    lat: checkpoint.lat,
    lon: checkpoint.lon,
    accuracyM: 5,
    altM: null,
    speedMs: null,
    headingDeg: null,
    isMocked: false,
    t,
  };
  await rider.account.checkpointLogs.logCheckpoint({ eventId, checkpoint, fix });
  await rider.sync();
  await phone.sync();
  return { ...rally, logs: (await organiser.entries.listFetchedLogs(eventId)) ?? [] };
}

describe("the organiser's records", () => {
  it("reach the organiser's second phone", async () => {
    const { addPhone, eventId, getEvent } = await setUpRally();
    const second = await addPhone();
    expect(await second.account.organiser.events.getEvent(eventId)).toEqual(await getEvent());
  });

  it("keep a category that is known to have entrants", async () => {
    const { organiser, category } = await setUpLoggedRally();
    await expect(organiser.categories.archiveCategory(category)).rejects.toThrow("has entrants");
  });

  it("restore a category whose removal lost a race with a join", async () => {
    const { phone, organiser, eventId, category, joinRally, getEvent } = await setUpRally();
    await joinRally();
    await organiser.categories.archiveCategory(category);
    await phone.sync();
    const changes = await organiser.rejections.listUnsentChanges(eventId);
    expect(changes).toMatchObject([{ name: "Open", errorCode: "category_has_entrants" }]);

    for (const change of changes) await organiser.rejections.restoreArchived(change);
    await phone.sync();

    expect((await getEvent()).categories).toEqual([category]);
    expect(await organiser.rejections.listUnsentChanges(eventId)).toEqual([]);
  });
});

describe("reviews and results", () => {
  it("shows an offline review at once", async () => {
    const { phone, organiser, eventId, logs } = await setUpLoggedRally();
    phone.services.network.setOnline(false);
    await organiser.entries.reviewLogs(eventId, logs, { review: "rejected", reason: "Wrong road" });
    expect(applyLogReviews(logs, await organiser.entries.listReviews(eventId))).toMatchObject([{ review: "rejected" }]);
  });

  it("counts pending logs in the preview", async () => {
    const { organiser, eventId } = await setUpLoggedRally();
    expect(await organiser.previewResults(eventId)).toMatchObject({
      pendingLogCount: 1,
      items: [{ result: { points: 0 } }],
    });
  });

  it("pushes unsent reviews before it previews", async () => {
    const { organiser, eventId, logs } = await setUpLoggedRally();
    await organiser.entries.reviewLogs(eventId, logs, { review: "accepted", reason: null });
    expect(await organiser.previewResults(eventId)).toMatchObject({
      pendingLogCount: 0,
      items: [{ result: { points: 10 } }],
    });
  });

  it("previews without waiting for the logs when a running cycle pushes the reviews", async () => {
    const { phone, organiser, eventId, logs } = await setUpLoggedRally();
    const pushResponse = phone.network.holdResponse("POST /sync/push");
    const logsResponse = phone.network.holdResponse(`GET /events/${eventId}/logs`);
    await organiser.entries.reviewLogs(eventId, logs, { review: "accepted", reason: null });
    phone.account.sync.syncNow();
    await pushResponse.waitUntilHeld();

    const preview = organiser.previewResults(eventId);
    pushResponse.release();

    expect(await preview).toMatchObject({ pendingLogCount: 0 });
    logsResponse.release();
  });

  it("downloads changed logs once when two refreshes overlap", async () => {
    const { phone, organiser, eventId } = await setUpLoggedRally();
    await phone.account.database.runStatement("DELETE FROM cached_pages");
    const statuses: number[] = [];
    phone.network.intercept(`GET /events/${eventId}/logs`, async (_request, forward) => {
      const response = await forward();
      statuses.push(response.status);
      return response;
    });

    await Promise.all([organiser.refreshEntries(eventId), organiser.refreshEntries(eventId)]);

    expect(statuses).toEqual([200, 304]);
  });

  it("previews with one request when nothing is unsent", async () => {
    const { phone, organiser, eventId } = await setUpLoggedRally();
    phone.network.clearRequests();
    await organiser.previewResults(eventId);
    expect(phone.network.listRequests()).toMatchObject([{ route: `GET /events/${eventId}/results/preview` }]);
  });

  it("pushes unsent reviews before it publishes", async () => {
    const { organiser, eventId, logs } = await setUpLoggedRally();
    await organiser.entries.reviewLogs(eventId, logs, { review: "accepted", reason: null });
    expect(await organiser.publishResults(eventId)).toMatchObject({ resultCount: 1, pendingLogCount: 0 });
  });

  it("does not publish while a review cannot be sent", async () => {
    const { phone, organiser, eventId, logs } = await setUpLoggedRally();
    phone.services.network.setOnline(false);
    await organiser.entries.reviewLogs(eventId, logs, { review: "accepted", reason: null });
    await expect(organiser.publishResults(eventId)).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("marks a prize winner whose rank has changed since publication", async () => {
    const { phone, rider, organiser, eventId, category, checkpoint } = await setUpLoggedRally();
    await organiser.publishResults(eventId);
    await organiser.prizes.setPrize(eventId, rider.account.id, "Tyres");
    await phone.account.participations.joinEvent(eventId, category.id);
    await phone.sync();
    const loggedAt = phone.services.clock.now();
    await organiser.entries.recordManualLog({
      checkpointId: checkpoint.id,
      riderId: phone.account.id,
      loggedAt,
      reason: "Flat battery",
    });

    expect((await organiser.previewResults(eventId)).items).toMatchObject([
      { result: { rank: 1, points: 10 }, isPrizeRankChanged: false },
      { result: { rank: 2, prize: "Tyres" }, publishedRank: 1, isPrizeRankChanged: true },
    ]);
  });
});
