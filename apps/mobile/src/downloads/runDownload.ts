import { computeDownloadArea } from "@gravelnote/domain/events";
import { hasErrorCode } from "@gravelnote/sync";

import type { ApiClient } from "../api/apiClient";
import { UserFacingError } from "../api/describeError";
import type { Schemas } from "../api/schemas";
import type { Database } from "../db/database";
import type { FileService, OfflineMapService } from "../platform/deviceTypes";
import type { DownloadRepository } from "../repositories/events/downloadRepository";
import { getEventPhotoPath } from "../repositories/photoPaths";
import { createDownloadWriter, type DownloadWriter, formatRoadbookKey } from "./downloadWriter";
import { getMapPackName } from "./mapPacks";

type Manifest = Schemas["EventDownload"];

/** `fraction` is the progress of `stage` alone. Stages run in this order. */
export type DownloadProgress = { stage: "roadbooks" | "photos" | "map"; fraction: number };

export type DownloadDependencies = {
  accountId: string;
  database: Database;
  api: ApiClient;
  files: FileService;
  offlineMaps: OfflineMapService;
  downloads: DownloadRepository;
};

type DownloadRequest = { eventId: string; signal: AbortSignal; onProgress(progress: DownloadProgress): void };

type DownloadContext = DownloadDependencies & DownloadRequest & { writer: DownloadWriter };

export function listPhotoIds(manifest: Manifest): string[] {
  return [...new Set(manifest.tracks.flatMap(({ photoIds }) => photoIds))];
}

/** Downloads what this phone lacks of an event. Its tracks can be ridden as soon as the first stage ends. */
export async function runDownload(dependencies: DownloadDependencies, request: DownloadRequest): Promise<void> {
  const { api, database, downloads } = dependencies;
  const { eventId, signal } = request;
  const context = { ...dependencies, ...request, writer: createDownloadWriter(database, eventId) };
  const url = `/events/${eventId}/download`;
  const manifest = await api.requestJson<Manifest>({ method: "GET", url, signal }, "tracks");
  const stored = await downloads.getDownload(eventId);

  await context.writer.insertDownload();
  if (stored?.manifest?.version !== manifest.version) {
    await downloadRoadbooks(context, manifest);
    await context.writer.replaceManifest(stored?.manifest ?? null, manifest);
  }
  await downloadPhotos(context, listPhotoIds(manifest), stored?.photoIds ?? []);
  await downloadMap(context, manifest);
}

async function downloadRoadbooks({ api, writer, eventId, signal, onProgress }: DownloadContext, { tracks }: Manifest) {
  const storedKeys = await writer.listRoadbookKeys();
  for (const [index, { roadbookId, roadbookVersion }] of tracks.entries()) {
    onProgress({ stage: "roadbooks", fraction: index / tracks.length });
    const key = formatRoadbookKey(roadbookId, roadbookVersion);
    if (storedKeys.has(key)) continue;
    const url = `/events/${eventId}/roadbooks/${roadbookId}`;
    const roadbook = await api.requestJson<Schemas["EventRoadbook"]>({ method: "GET", url, signal }, "data");
    await writer.insertRoadbook(roadbook);
    if (roadbook.version !== roadbookVersion) {
      throw new UserFacingError("The organiser has just changed a roadbook. Try again to get the new one.");
    }
    storedKeys.add(key);
  }
}

async function downloadPhotos(context: DownloadContext, photoIds: string[], storedIds: string[]): Promise<void> {
  const { accountId, api, files, writer, eventId, signal, onProgress } = context;
  const unusedIds = new Set(storedIds);
  for (const [index, mediaId] of photoIds.entries()) {
    onProgress({ stage: "photos", fraction: index / photoIds.length });
    if (unusedIds.delete(mediaId)) continue;
    try {
      const path = getEventPhotoPath(accountId, eventId, mediaId);
      await api.downloadPhoto({ url: `/media/${mediaId}`, path, signal });
      await writer.insertPhoto(mediaId);
    } catch (error) {
      if (hasErrorCode(error, "record_deleted")) await writer.removeManifestPhoto(mediaId);
      // 404: the organiser has not uploaded the file yet. The next download requests it again.
      else if (!hasErrorCode(error, "not_found")) throw error;
    }
  }
  for (const mediaId of unusedIds) {
    await writer.deletePhoto(mediaId);
    await files.deleteFile(getEventPhotoPath(accountId, eventId, mediaId));
  }
}

async function downloadMap(context: DownloadContext, { tracks }: Manifest): Promise<void> {
  const { accountId, offlineMaps, writer, eventId, signal, onProgress } = context;
  const bounds = computeDownloadArea(tracks);
  if (!offlineMaps.isAvailable || !bounds) return;
  signal.throwIfAborted();
  onProgress({ stage: "map", fraction: 0 });
  const { byteCount } = await offlineMaps
    .downloadPack({
      name: getMapPackName(accountId, eventId),
      bounds,
      signal,
      onProgress: ({ fraction }) => onProgress({ stage: "map", fraction }),
    })
    .catch((cause: unknown) => {
      throw new UserFacingError("The map didn't finish. You can still ride every track from its roadbook.", { cause });
    });
  await writer.setMapByteCount(byteCount);
}
