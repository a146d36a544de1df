import type { LatLon } from "@gravelnote/domain/geometry";
import { v4 as createUuid } from "uuid";

import type { Account } from "../openAccount";
import type { PhotoResult } from "../platform/deviceTypes";
import type { Services } from "../platform/services";
import { getPhotoPath } from "../repositories/photoPaths";
import {
  deleteRecordingMedia,
  insertRecordingMedia,
  type RecordingMedia,
  updateRecordingMediaText,
} from "./recordingMediaRepository";
import { findRecording, type PendingPhoto, updatePendingPhoto } from "./recordingRepository";

type Dependencies = {
  account: Pick<Account, "id" | "database">;
  services: Pick<Services, "clock" | "camera" | "files">;
};

/** Adds photos and notes to the active recording. */
export function createMediaCapture({ account, services: { clock, camera, files } }: Dependencies) {
  const { database } = account;

  function attachPhoto(photo: PendingPhoto): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await insertRecordingMedia(transaction, { ...photo, kind: "photo", text: null });
      await updatePendingPhoto(transaction, null);
    });
  }

  async function deletePhotoFiles(media: readonly RecordingMedia[]): Promise<void> {
    const photos = media.filter(({ kind }) => kind === "photo");
    await Promise.all(photos.map(({ id }) => files.deleteFile(getPhotoPath(account.id, id))));
  }

  return {
    deletePhotoFiles,

    /** Places a note without text, and resolves with its id. */
    async addNote({ lat, lon }: LatLon): Promise<string> {
      const id = createUuid();
      await insertRecordingMedia(database, { id, kind: "note", text: null, lat, lon, createdAt: clock.now() });
      return id;
    },

    /** Opens the camera. The photo keeps the position and time of this call, however long the camera stays open. */
    async addPhoto({ lat, lon }: LatLon): Promise<PhotoResult["status"]> {
      const photo = { id: createUuid(), lat, lon, createdAt: clock.now() };
      await updatePendingPhoto(database, photo);
      const result = await camera.takePhoto();
      if (result.status === "picked") {
        await files.importFile(result.uri, getPhotoPath(account.id, photo.id));
        await attachPhoto(photo);
      } else {
        await updatePendingPhoto(database, null);
      }
      return result.status;
    },

    /** Completes an `addPhoto` that ended with its process, in the camera or after the file was imported. */
    async recoverPendingPhoto(): Promise<void> {
      const photo = (await findRecording(database))?.pendingPhoto;
      if (!photo) return;
      const path = getPhotoPath(account.id, photo.id);
      const uri = await camera.recoverPendingPhoto();
      if (uri) await files.importFile(uri, path);
      if (await files.hasFile(path)) await attachPhoto(photo);
    },

    updateMediaText: (id: string, text: string) => updateRecordingMediaText(database, id, text === "" ? null : text),

    async deleteMedia(media: RecordingMedia): Promise<void> {
      await deleteRecordingMedia(database, media.id);
      await deletePhotoFiles([media]);
    },
  };
}
