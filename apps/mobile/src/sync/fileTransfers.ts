import { hasErrorCode, isRefusal, type Transfer } from "@gravelnote/sync";

import type { SyncApi } from "../api/syncApi";
import type { FileService } from "../platform/deviceTypes";
import { getPhotoPath } from "../repositories/photoPaths";
import type { DownloadFilter, TransferRepository } from "../repositories/transferRepository";

type Dependencies = { accountId: string; syncApi: SyncApi; files: FileService; transfers: TransferRepository };

export function createFileTransfers({ accountId, syncApi, files, transfers }: Dependencies) {
  async function uploadPhoto(mediaId: string, signal: AbortSignal): Promise<void> {
    const path = getPhotoPath(accountId, mediaId);
    if (!(await files.hasFile(path))) return transfers.setUploadState(mediaId, "rejected");
    try {
      await syncApi.uploadPhoto(mediaId, path, signal);
      await transfers.setUploadState(mediaId, "uploaded");
    } catch (error) {
      // The next pull resolves these two: it brings a new epoch or a tombstone.
      const isAboutRecord = hasErrorCode(error, "not_found") || hasErrorCode(error, "record_deleted");
      if (!isRefusal(error) || isAboutRecord) throw error;
      await transfers.setUploadState(mediaId, "rejected");
    }
  }

  async function downloadPhoto(mediaId: string, signal: AbortSignal): Promise<void> {
    const path = getPhotoPath(accountId, mediaId);
    await transfers.registerDownload(mediaId);
    if (!(await files.hasFile(path))) await syncApi.downloadPhoto(mediaId, path, signal);
    await transfers.setUploadState(mediaId, "uploaded");
  }

  async function downloadTrack(rideId: string, signal: AbortSignal): Promise<void> {
    let chunkIndex: number | null = await transfers.findFirstMissingChunkIndex(rideId);
    while (chunkIndex !== null) {
      const { chunks, nextChunkIndex } = await syncApi.getTrackPage(rideId, chunkIndex, signal);
      await transfers.storeChunks(chunks);
      chunkIndex = nextChunkIndex;
    }
  }

  return {
    async listUploads(): Promise<Transfer[]> {
      const mediaIds = await transfers.listUploadablePhotoIds();
      return mediaIds.map((id) => ({ key: `upload/${id}`, run: (signal) => uploadPhoto(id, signal) }));
    },

    async listDownloads(filter: DownloadFilter): Promise<Transfer[]> {
      const downloaders = { track: downloadTrack, photo: downloadPhoto };
      const downloads = await transfers.listDownloads(filter);
      return downloads.map(({ kind, id }) => ({
        key: `${kind}/${id}`,
        run: (signal) => downloaders[kind](id, signal),
      }));
    },

    /** Deletes each file before its row, so that a kill in between leaves no untracked file. */
    async deleteOrphanedPhotos(): Promise<void> {
      for (const mediaId of await transfers.listOrphanedPhotoIds()) {
        await files.deleteFile(getPhotoPath(accountId, mediaId));
        await transfers.deletePhotoFileRow(mediaId);
      }
    },
  };
}
