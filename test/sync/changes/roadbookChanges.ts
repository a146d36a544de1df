import { applyDraftEdit, type WaypointDetails } from "@gravelnote/domain/roadbook";

import {
  type EditorSession,
  openEditorSession,
} from "../../../apps/mobile/src/repositories/roadbooks/openEditorSession";
import { PhotoNotDownloadedError } from "../../../apps/mobile/src/repositories/roadbooks/saveRoadbook";
import { SAMPLE_JPEG } from "../../memory/memoryFiles";
import { type Change, type ChangeContext, changeRecord, repeatChange } from "./changeContext";

const CAMERA_URI = "file:///cache/photo.jpg";

const createRoadbook = changeRecord("rides", async (rideId, { phone: { account, services } }) => {
  const session = await openEditorSession({ ...account, camera: services.camera }, { rideId });
  if (!session) return;
  await account.roadbooks.saveRoadbook(session).catch((error: unknown) => {
    if (!(error instanceof PhotoNotDownloadedError)) throw error;
  });
});

/** Opens a roadbook in the editor, changes one waypoint, and saves. */
function editWaypoint(
  getDetails: (session: EditorSession, context: ChangeContext) => Promise<Partial<WaypointDetails>>,
): Change {
  return changeRecord("roadbooks", async (roadbookId, context) => {
    const { phone, picker, ledger } = context;
    const session = await openEditorSession({ ...phone.account, camera: phone.services.camera }, { roadbookId });
    const waypoint = session && picker.pickItem(session.draft.waypoints);
    if (!session || !waypoint) return;
    const details = await getDetails(session, context);
    const draft = applyDraftEdit(session.track, session.draft, { type: "update", waypointId: waypoint.id, details });
    // A photo cannot be deleted before its record has arrived.
    const replacedPhoto =
      "photoId" in details && waypoint.photoId && (await phone.account.media.getMedia(waypoint.photoId));
    await phone.account.roadbooks.saveRoadbook({ ...session, draft });
    if (replacedPhoto) ledger.recordDeletion(replacedPhoto.id);
  });
}

const editNote = editWaypoint(async (_session, { text }) => ({ note: text }));

const removePhoto = editWaypoint(async () => ({ photoId: null }));

const takePhoto = editWaypoint(async ({ draftId }, { phone }) => {
  phone.services.files.contents.set(CAMERA_URI, SAMPLE_JPEG);
  return { photoId: await phone.account.roadbookDrafts.importPhoto(draftId, CAMERA_URI) };
});

const renameRoadbook = changeRecord("roadbooks", (id, { phone, text }) =>
  phone.account.roadbooks.renameRoadbook(id, text),
);

const deleteRoadbook = changeRecord("roadbooks", async (id, { phone: { account }, ledger }) => {
  if (await account.roadbooks.getAttachment(id)) return;
  await account.roadbooks.deleteRoadbook(id);
  ledger.recordDeletion(id);
});

export const ROADBOOK_CHANGES = [
  ...repeatChange(2, createRoadbook),
  ...repeatChange(3, editNote),
  ...repeatChange(4, takePhoto),
  ...repeatChange(2, removePhoto),
  ...repeatChange(2, renameRoadbook),
  deleteRoadbook,
];
