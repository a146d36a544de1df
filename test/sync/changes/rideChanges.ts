import { saveTestRide } from "../../memory/testRides";
import { type Change, changeRecord, repeatChange } from "./changeContext";

const RIDE_MEDIA = "media WHERE parent_id IN (SELECT id FROM rides)";

const saveRide: Change = ({ phone, picker }) =>
  saveTestRide(phone, {
    startedAt: phone.services.clock.now(),
    pointCount: picker.pickItem([2, 2, 10, 10, 50, 50, 1_001, 4_000]),
    notes: Array(picker.pickInteger(0, 2)).fill("Gate"),
    photoCount: picker.pickInteger(0, 2),
  });

const renameRide = changeRecord("rides", (id, { phone, text }) => phone.account.rides.renameRide(id, text));

const editMedia = changeRecord(RIDE_MEDIA, (id, { phone, text }) => phone.account.media.updateText(id, text));

const deleteRide = changeRecord("rides", async (id, { phone, ledger }) => {
  await phone.account.rides.deleteRide(id);
  ledger.recordDeletion(id);
});

const deleteMedia = changeRecord(RIDE_MEDIA, async (id, { phone, ledger }) => {
  await phone.account.media.deleteMedia(id);
  ledger.recordDeletion(id);
});

export const RIDE_CHANGES = [
  ...repeatChange(4, saveRide),
  ...repeatChange(8, renameRide),
  ...repeatChange(4, editMedia),
  deleteRide,
  deleteMedia,
];
