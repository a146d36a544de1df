import { describe, expect, it } from "vitest";

import { SAMPLE_JPEG } from "../../../../test/memory/memoryFiles";
import { launchRecorder, startRecording, type TestRecorder } from "../../../../test/memory/testRecorder";
import { createStraightFixes, getGridPosition, RIDE_STARTED_AT } from "../../../../test/trackFixtures";
import { getPhotoPath } from "../repositories/photoPaths";
import { listRecordingMedia } from "./recordingMediaRepository";

const TAP_POSITION = getGridPosition(50);

function listMedia({ account }: TestRecorder) {
  return listRecordingMedia(account.database);
}

describe("notes", () => {
  it("places a note without text", async () => {
    const phone = await startRecording();
    await phone.recorder.addNote(TAP_POSITION);
    expect(await listMedia(phone)).toMatchObject([{ kind: "note", text: null, ...TAP_POSITION }]);
  });

  it("saves text that was added later with the ride", async () => {
    const { recorder, account, deliverFixes } = await startRecording();
    const noteId = await recorder.addNote(TAP_POSITION);
    await deliverFixes(createStraightFixes({ durationS: 10 }));
    await recorder.updateMediaText(noteId, "Gate is shut");
    const rideId = await recorder.save({ title: "Ridge" });
    expect(await account.media.listMedia(rideId)).toMatchObject([{ text: "Gate is shut", ...TAP_POSITION }]);
  });

  it("does not carry a note that arrives after Discard into the next ride", async () => {
    const phone = await startRecording();
    await phone.recorder.discard();
    await phone.recorder.addNote(TAP_POSITION);
    await phone.recorder.start();
    expect(await listMedia(phone)).toEqual([]);
  });
});

describe("photos", () => {
  it("keeps the position and time of the tap while the camera is open", async () => {
    const phone = await startRecording();
    const { takePhoto } = phone.services.camera;
    phone.services.camera.takePhoto = () => phone.deliverFixes(createStraightFixes({ durationS: 30 })).then(takePhoto);
    await phone.recorder.addPhoto(TAP_POSITION);
    expect(await listMedia(phone)).toMatchObject([{ kind: "photo", createdAt: RIDE_STARTED_AT, ...TAP_POSITION }]);
  });

  it.each(["cancelled", "denied"] as const)("adds nothing when the camera is %s", async (status) => {
    const phone = await startRecording();
    phone.services.camera.takePhoto = async () => ({ status });
    expect(await phone.recorder.addPhoto(TAP_POSITION)).toBe(status);
    expect(await listMedia(phone)).toEqual([]);
  });

  it("deletes a photo with its file", async () => {
    const phone = await startRecording();
    await phone.recorder.addPhoto(TAP_POSITION);
    await Promise.all((await listMedia(phone)).map(phone.recorder.deleteMedia));
    expect(await listMedia(phone)).toEqual([]);
    expect(phone.services.files.contents.size).toBe(0);
  });
});

describe("after a kill with the camera open", () => {
  async function relaunchFromCamera(): Promise<TestRecorder> {
    const { driver, services, recorder } = await startRecording();
    services.camera.takePhoto = () => Promise.reject(new Error("Activity destroyed"));
    await expect(recorder.addPhoto(TAP_POSITION)).rejects.toThrow();
    return launchRecorder({ driver, elapsedS: 30 });
  }

  it("adds Android's pending photo at the tapped position", async () => {
    const phone = await relaunchFromCamera();
    phone.services.files.contents.set("file:///cache/pending.jpg", SAMPLE_JPEG);
    phone.services.camera.recoverPendingPhoto = async () => "file:///cache/pending.jpg";
    await phone.recorder.recover();
    expect(await listMedia(phone)).toMatchObject([{ kind: "photo", ...TAP_POSITION }]);
  });

  it("adds, once, a photo whose file was already imported", async () => {
    const phone = await relaunchFromCamera();
    const photoId = (await phone.findRecording())?.pendingPhoto?.id ?? "";
    phone.services.files.contents.set(getPhotoPath(phone.account.id, photoId), SAMPLE_JPEG);
    await phone.recorder.recover();
    await phone.recorder.recover();
    expect(await listMedia(phone)).toMatchObject([{ id: photoId }]);
  });

  it("adds nothing if no photo was taken", async () => {
    const phone = await relaunchFromCamera();
    await phone.recorder.recover();
    expect(await listMedia(phone)).toEqual([]);
  });
});
