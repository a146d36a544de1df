import { createSerialTask, createSyncService, type PushRoute, type SyncStep } from "@gravelnote/sync";

import type { ApiClient } from "../api/apiClient";
import { createSyncApi } from "../api/syncApi";
import type { Database } from "../db/database";
import type { Services } from "../platform/services";
import { MEDIA_TABLES } from "../repositories/mediaRepository";
import { createSyncStore } from "../repositories/records/syncStore";
import { createTransferRepository } from "../repositories/transferRepository";
import { recordDescriptors } from "./descriptors";
import { createFileTransfers } from "./fileTransfers";

/** A track's small pages are bound by latency. Photos go singly, so that each fits the timeout on a slow connection. */
const TRACK_DOWNLOAD_CONCURRENCY = 4;

type Dependencies = {
  services: Pick<Services, "clock" | "files" | "network" | "appState">;
  accountId: string;
  database: Database;
  api: ApiClient;
  /** Routes for the types that `/sync/push` does not take. They are pushed first. */
  priorityRoutes: readonly PushRoute[];
  refreshSteps: readonly SyncStep[];
};

/** Connects the sync engine to one account's database, files and API client. */
export function createAccountSync({ services, accountId, database, api, priorityRoutes, refreshSteps }: Dependencies) {
  const { clock, files, network, appState } = services;
  const syncApi = createSyncApi(api);
  const fileTransfers = createFileTransfers({
    accountId,
    syncApi,
    files,
    transfers: createTransferRepository(database),
  });
  const priorityTypes = priorityRoutes.flatMap(({ types }) => types);
  const otherTypes = recordDescriptors.map(({ type }) => type).filter((type) => !priorityTypes.includes(type));

  const service = createSyncService({
    store: createSyncStore({ database, clock }),
    network,
    appState,
    pushRoutes: [...priorityRoutes, { types: otherTypes, sendRecords: syncApi.pushRecords }],
    fetchPage: syncApi.pullRecords,
    refreshSteps,
    transferQueues: [
      { listTransfers: fileTransfers.listUploads },
      { listTransfers: () => fileTransfers.listDownloads({ kind: "track" }), concurrency: TRACK_DOWNLOAD_CONCURRENCY },
      { listTransfers: () => fileTransfers.listDownloads({ kind: "photo" }) },
    ],
  });

  // Needs no network or session. The first run finishes a cleanup that a kill interrupted.
  const photoCleanup = createSerialTask(fileTransfers.deleteOrphanedPhotos);
  photoCleanup.requestRun();
  const unsubscribe = database.subscribe((changedTables) => {
    if (MEDIA_TABLES.some((table) => changedTables.has(table))) photoCleanup.requestRun();
  });

  async function waitUntilIdle(): Promise<void> {
    await service.waitUntilIdle();
    await photoCleanup.waitUntilIdle();
  }

  return {
    ...service,
    waitUntilIdle,
    /** Downloads the track and photos of one ride, or the photos of one roadbook, without waiting for the queue. */
    downloadNow: (parentId: string) =>
      service.transferNow({ listTransfers: () => fileTransfers.listDownloads({ parentId }) }),
    async close(): Promise<void> {
      unsubscribe();
      await Promise.all([service.stop(), waitUntilIdle()]);
    },
  };
}
