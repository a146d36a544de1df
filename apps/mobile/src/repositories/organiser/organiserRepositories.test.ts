import { applyLogReviews, getEventStatus, type ReviewedLog } from "@gravelnote/domain/events";
import { MAX_EVENT_CATEGORY_COUNT } from "@gravelnote/domain/limits";
import { describe, expect, it } from "vitest";

import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../../test/memory/testAccount";
import { saveTestDraft, TEST_CHECKPOINT } from "../../../../../test/memory/testOrganisedEvent";
import { categoryDescriptor } from "../../sync/descriptors/category";

const LAST_UUID = "ffffffff-ffff-4fff-bfff-ffffffffffff";
const ACCEPTANCE = { review: "accepted", reason: null } as const;

async function setUpDraft() {
  const services = createMemoryServices();
  const account = await openTestAccount(services);
  return { services, account, ...account.organiser, ...(await saveTestDraft({ services, account })) };
}

async function setUpPublishedEvent() {
  const context = await setUpDraft();
  await context.events.publishEvent(context.eventId);
  return context;
}

describe("an event's lifecycle", () => {
  it("refuses to publish a draft without a category", async () => {
    const { events, categories, eventId, category } = await setUpDraft();
    await categories.archiveCategory(category);
    await expect(events.publishEvent(eventId)).rejects.toThrow("without category");
  });

  it("closes a live event at once", async () => {
    const { services, events, eventId, getEvent } = await setUpPublishedEvent();
    await events.closeEvent(eventId);
    expect(getEventStatus(await getEvent(), services.clock.now())).toBe("closed");
  });

  it("never publishes a cancelled event again", async () => {
    const { events, eventId } = await setUpPublishedEvent();
    await events.cancelEvent(eventId);
    await expect(events.publishEvent(eventId)).rejects.toThrow("got cancelled");
  });

  it("refuses to delete a published event", async () => {
    const { events, eventId } = await setUpPublishedEvent();
    await expect(events.deleteDraft(eventId)).rejects.toThrow("got published");
  });

  it("leaves only the tombstone of a deleted draft to send", async () => {
    const { events, rejections, eventId } = await setUpDraft();
    await events.deleteDraft(eventId);
    expect(await rejections.listUnsentChanges(eventId)).toMatchObject([{ type: "event", name: null }]);
  });
});

describe("an event's parts", () => {
  it("moves a category down by one position", async () => {
    const { categories, eventId, category, getEvent } = await setUpDraft();
    await categories.addCategory(eventId, "Enduro");
    await categories.addCategory(eventId, "Classic");
    await categories.moveCategory(category, 1);
    expect((await getEvent()).categories.map(({ name }) => name)).toEqual(["Enduro", "Open", "Classic"]);
  });

  it("changes only the two swapped records when the orders have a gap", async () => {
    const { checkpoints, eventId, trackId, checkpoint } = await setUpDraft();
    for (const code of ["CP2", "CP3", "CP4"]) await checkpoints.addCheckpoint(trackId, { ...TEST_CHECKPOINT, code });
    await checkpoints.archiveCheckpoint(eventId, checkpoint);
    const [second = checkpoint, , fourth] = await checkpoints.listCheckpoints(trackId);
    await checkpoints.moveCheckpoint(second, 1);
    expect(await checkpoints.listCheckpoints(trackId)).toMatchObject([{ code: "CP3" }, { code: "CP2" }, { ...fourth }]);
  });

  it("moves a category past one with an equal order", async () => {
    const { account, categories, eventId, category, getEvent } = await setUpDraft();
    const data = { eventId, name: "Enduro", order: category.order, archived: false };
    await account.database.runTransaction((transaction) =>
      account.records.saveRecords(transaction, categoryDescriptor, [{ id: LAST_UUID, data }]),
    );
    await categories.moveCategory(category, 1);
    expect((await getEvent()).categories.map(({ name }) => name)).toEqual(["Enduro", "Open"]);
  });

  it("refuses a category past the limit", async () => {
    const { categories, eventId } = await setUpDraft();
    for (let count = 1; count < MAX_EVENT_CATEGORY_COUNT; count++)
      await categories.addCategory(eventId, `Class ${count}`);
    await expect(categories.addCategory(eventId, "One more")).rejects.toThrow(RangeError);
  });

  it("keeps the last checkpoint of a track that riders can see", async () => {
    const { checkpoints, eventId, checkpoint } = await setUpPublishedEvent();
    await expect(checkpoints.archiveCheckpoint(eventId, checkpoint)).rejects.toThrow("last one");
  });

  it("still labels the logs of an archived checkpoint", async () => {
    const { checkpoints, entries, eventId, trackId, checkpoint } = await setUpPublishedEvent();
    await checkpoints.addCheckpoint(trackId, { ...TEST_CHECKPOINT, code: "CP2" });
    await checkpoints.archiveCheckpoint(eventId, checkpoint);
    expect(await entries.listCheckpointLabels(eventId)).toMatchObject([
      { code: "CP1", isArchived: true },
      { code: "CP2", isArchived: false },
    ]);
  });
});

describe("an attached roadbook", () => {
  it("is published with its event", async () => {
    const { account, events, eventId, roadbookId } = await setUpDraft();
    expect(await account.roadbooks.getAttachment(roadbookId)).toMatchObject({ isPublished: false });
    await events.publishEvent(eventId);
    expect(await account.roadbooks.getAttachment(roadbookId)).toMatchObject({
      eventName: "Club Rally",
      isPublished: true,
    });
  });

  it("cannot be deleted", async () => {
    const { account, roadbookId } = await setUpDraft();
    await expect(account.roadbooks.deleteRoadbook(roadbookId)).rejects.toThrow("attached");
  });

  it("is released when its track is removed", async () => {
    const { account, tracks, trackId, roadbookId } = await setUpDraft();
    await tracks.archiveTrack(trackId);
    expect(await account.roadbooks.getAttachment(roadbookId)).toBeNull();
  });
});

describe("reviews", () => {
  it("stores a decision on 10,000 logs as 10 records", async () => {
    const { entries, eventId } = await setUpPublishedEvent();
    const logs = Array.from(
      { length: 10_000 },
      (_, index): ReviewedLog => ({ id: `log-${index}`, review: "pending", reason: null, decidedAt: null }),
    );
    await entries.reviewLogs(eventId, logs, ACCEPTANCE);
    expect(await entries.listReviews(eventId)).toHaveLength(10);
  });

  it("restores each log's own review and reason on undo", async () => {
    const { entries, eventId } = await setUpPublishedEvent();
    const logs: ReviewedLog[] = [
      { id: "first", review: "rejected", reason: "Too late", decidedAt: 1 },
      { id: "second", review: "rejected", reason: "Wrong road", decidedAt: 2 },
      { id: "third", review: "pending", reason: null, decidedAt: null },
    ];
    await entries.undoReview(eventId, logs, await entries.reviewLogs(eventId, logs, ACCEPTANCE));
    expect(applyLogReviews(logs, await entries.listReviews(eventId))).toMatchObject(
      logs.map(({ review, reason }) => ({ review, reason })),
    );
  });
});
