import { HOUR_MS } from "@gravelnote/domain/durations";
import { createEmptyEvent } from "@gravelnote/domain/organiser";
import { v4 as createUuid } from "uuid";

import type { Account, HeadlessServices } from "../../apps/mobile/src/openAccount";
import { roadbookDescriptor } from "../../apps/mobile/src/sync/descriptors/roadbook";
import { buildRoadbookFromTrack } from "../../dev/sample-rides/roadbookFromTrack";
import { createTrackPoints, TRACK_START } from "../roadbookTracks";

export const TEST_CHECKPOINT = { ...TRACK_START, code: "CP1", radiusM: 100, points: 10 };

type TestPhone = { services: HeadlessServices; account: Account };

/** Saves a draft that is ready to publish: hours around now, the category "Open", and one track with CP1. */
export async function saveTestDraft({ services, account }: TestPhone) {
  const { organiser, database, records } = account;
  const roadbookId = createUuid();
  const data = buildRoadbookFromTrack({
    title: "Creek loop",
    sourceRideId: null,
    points: createTrackPoints([0, 2000]),
  });
  await database.runTransaction((transaction) =>
    records.saveRecords(transaction, roadbookDescriptor, [{ id: roadbookId, data }]),
  );

  const now = services.clock.now();
  const eventId = await organiser.events.createEvent({
    ...createEmptyEvent("Australia/Melbourne"),
    name: "Club Rally",
    startsAt: now - 6 * HOUR_MS,
    endsAt: now + 6 * HOUR_MS,
  });
  await organiser.categories.addCategory(eventId, "Open");
  const trackId = await organiser.tracks.addTrack(eventId, { name: "Morning", difficulty: "beginner" });
  await organiser.tracks.setRoadbook(trackId, roadbookId);
  await organiser.checkpoints.addCheckpoint(trackId, TEST_CHECKPOINT);

  async function getEvent() {
    const event = await organiser.events.getEvent(eventId);
    if (!event) throw new Error(`Event ${eventId} does not exist`);
    return event;
  }

  const [category] = (await getEvent()).categories;
  const [checkpoint] = await organiser.checkpoints.listCheckpoints(trackId);
  if (!category || !checkpoint) throw new Error(`Event ${eventId} must have a category and a checkpoint`);
  return { eventId, trackId, roadbookId, category, checkpoint, getEvent };
}
