import { type Credentials, createApiClient } from "./api/apiClient";
import { createEventDownloader } from "./downloads/eventDownloader";
import type { Services } from "./platform/services";
import { createRiderRepositories } from "./repositories/events/createRiderRepositories";
import { createHistoryRepository } from "./repositories/historyRepository";
import { createMediaRepository } from "./repositories/mediaRepository";
import { createOrganiserRepositories } from "./repositories/organiser/createOrganiserRepositories";
import { listRoadbookAttachments } from "./repositories/organiser/roadbookAttachments";
import { createProfileRepository } from "./repositories/profileRepository";
import { createRecordStore } from "./repositories/records/recordStore";
import { createResponseCache } from "./repositories/responseCache";
import { createRideRepository } from "./repositories/rideRepository";
import { createRoadbookDraftRepository } from "./repositories/roadbooks/roadbookDraftRepository";
import { createRoadbookRepository } from "./repositories/roadbooks/roadbookRepository";
import { createSyncStateRepository } from "./repositories/syncStateRepository";
import { createAccountSync } from "./sync/accountSync";
import { participationDescriptor } from "./sync/descriptors/participation";
import { createEventPushRoutes } from "./sync/eventPushRoutes";
import { createEventRefresh } from "./sync/eventRefresh";
import { createOrganiserRefresh } from "./sync/organiserRefresh";
import { createResultsPublisher } from "./sync/resultsPublisher";

/** The services that work without a screen. */
export type HeadlessServices = Omit<Services, "MapView" | "DateTimeInput">;

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** The composition root: builds everything that belongs to one account. The session starts and stops `sync`. */
export async function openAccount(
  services: HeadlessServices,
  { id: accountId, email }: { id: string; email: string },
  credentials: Credentials,
) {
  const { clock, files, offlineMaps } = services;
  const database = await services.databases.openAccountDatabase(accountId);
  const api = createApiClient(services, credentials);
  const records = createRecordStore({ clock });
  const cache = createResponseCache({ database, api });
  const syncStates = createSyncStateRepository({ database, isSyncEnabled: (): boolean => sync.getStatus().isEnabled });
  const organiser = createOrganiserRepositories({ database, records, cache, clock });
  const rider = createRiderRepositories({ accountId, database, records, cache, syncStates, clock, files });
  const { refreshEvents, refreshEvent } = createEventRefresh({ ...rider, cache, clock });
  const { refreshOrganisedEvents, refreshEntries } = createOrganiserRefresh({ events: organiser.events, cache, clock });
  const sync = createAccountSync({
    services,
    accountId,
    database,
    api,
    priorityRoutes: createEventPushRoutes(api),
    refreshSteps: [refreshEvents, refreshOrganisedEvents],
  });
  const media = createMediaRepository({ accountId, database, records, files });
  const drafts = createRoadbookDraftRepository({ accountId, database, files, clock });

  return {
    id: accountId,
    email,
    database,
    api,
    records,
    sync,
    syncStates,
    /** Retry and Sync now: also sends what the server rejected earlier. */
    async retrySync(): Promise<void> {
      await syncStates.retryRejected();
      await sync.syncNow();
    },
    rides: createRideRepository({ database, records, syncStates }),
    history: createHistoryRepository({ database, syncStates }),
    media,
    roadbookDrafts: drafts,
    roadbooks: createRoadbookRepository({
      accountId,
      database,
      records,
      files,
      clock,
      syncStates,
      media,
      drafts,
      listAttachments: listRoadbookAttachments,
    }),
    cache,
    ...rider,
    refreshEvent,
    downloader: createEventDownloader({
      accountId,
      database,
      api,
      files,
      offlineMaps,
      downloads: rider.downloads,
      flushJoins: () => sync.flushOutbox([participationDescriptor.type]),
    }),
    organiser: {
      ...organiser,
      refreshEntries,
      ...createResultsPublisher({ api, sync, listUnsentChanges: organiser.rejections.listUnsentChanges }),
    },
    profile: createProfileRepository({ accountId, database, records }),
  };
}
