import { listMissingParts } from "../../../apps/mobile/src/repositories/organiser/organisedEvent";
import { saveTestDraft, TEST_CHECKPOINT } from "../../memory/testOrganisedEvent";
import type { TestPhone } from "../testPhone";
import { type Change, changeRecord, pickId, repeatChange } from "./changeContext";

const DRAFTS = "organised_events WHERE data ->> 'publication' = 'draft'";
const PUBLISHED_EVENTS = "organised_events WHERE data ->> 'publication' = 'published'";
const TRACKS = "event_tracks WHERE NOT is_archived";

const createDraft: Change = async ({ phone, ledger }) => {
  ledger.recordProtection((await saveTestDraft(phone)).roadbookId);
};

const renameEvent = changeRecord("organised_events", async (id, { phone, text }) => {
  const { events } = phone.account.organiser;
  const event = await events.getEvent(id);
  if (event) await events.updateEvent(id, { ...event, name: text });
});

const publishEvent = changeRecord(DRAFTS, async (id, { phone, ledger }) => {
  const { events } = phone.account.organiser;
  const event = await events.getEvent(id);
  if (!event || listMissingParts(event).length > 0) return;
  await events.publishEvent(id);
  ledger.recordProtection(id);
});

const cancelEvent = changeRecord(PUBLISHED_EVENTS, (id, { phone }) => phone.account.organiser.events.cancelEvent(id));

const deleteDraft = changeRecord(DRAFTS, async (id, { phone, ledger }) => {
  await phone.account.organiser.events.deleteDraft(id);
  ledger.recordDeletion(id);
});

const renameCategory = changeRecord("event_categories", (id, { phone, text }) =>
  phone.account.organiser.categories.renameCategory(id, text),
);

const addTrack = changeRecord("organised_events", (id, { phone, text }) =>
  phone.account.organiser.tracks.addTrack(id, { name: text, difficulty: "beginner" }),
);

const attachRoadbook = changeRecord(TRACKS, async (id, context) => {
  const roadbookId = await pickId(context, "roadbooks");
  if (!roadbookId) return;
  await context.phone.account.organiser.tracks.setRoadbook(id, roadbookId);
  context.ledger.recordProtection(roadbookId);
});

const archiveTrack = changeRecord(TRACKS, (id, { phone }) => phone.account.organiser.tracks.archiveTrack(id));

const addCheckpoint = changeRecord(TRACKS, (id, { phone, text }) =>
  phone.account.organiser.checkpoints.addCheckpoint(id, { ...TEST_CHECKPOINT, code: text }),
);

const postUpdate = changeRecord("organised_events", (id, { phone, text }) =>
  phone.account.organiser.updates.postUpdate(id, { title: text, body: text }),
);

const deleteUpdate = changeRecord("event_updates", async (id, { phone, ledger }) => {
  await phone.account.organiser.updates.deleteUpdate(id);
  ledger.recordDeletion(id);
});

export const EVENT_CHANGES = [
  createDraft,
  ...repeatChange(2, renameEvent),
  ...repeatChange(2, attachRoadbook),
  publishEvent,
  cancelEvent,
  deleteDraft,
  renameCategory,
  addTrack,
  archiveTrack,
  addCheckpoint,
  postUpdate,
  deleteUpdate,
];

/** The server rejects a track whose roadbook another phone has deleted, and the organiser must then change it. */
export async function archiveRejectedTracks({ account: { organiser } }: TestPhone): Promise<void> {
  for (const event of await organiser.events.listEvents()) {
    for (const { id, type, errorCode } of await organiser.rejections.listUnsentChanges(event.id)) {
      if (type === "eventTrack" && errorCode === "record_deleted") await organiser.tracks.archiveTrack(id);
    }
  }
}
