import type { Database } from "../../db/database";
import type { Clock, FileService } from "../../platform/deviceTypes";
import type { RecordStore } from "../records/recordStore";
import type { ResponseCache } from "../responseCache";
import type { SyncStateRepository } from "../syncStateRepository";
import { createCheckpointLogRepository } from "./checkpointLogRepository";
import { createCompletionRepository } from "./completionRepository";
import { createDownloadRepository } from "./downloadRepository";
import { createEventRepository } from "./eventRepository";
import { createParticipationRepository } from "./participationRepository";

type Dependencies = {
  accountId: string;
  database: Database;
  records: RecordStore;
  cache: ResponseCache;
  syncStates: SyncStateRepository;
  clock: Clock;
  files: FileService;
};

/** The repositories of a rider who takes part in events. */
export function createRiderRepositories(dependencies: Dependencies) {
  const participations = createParticipationRepository(dependencies);
  const events = createEventRepository({ ...dependencies, participations });
  return {
    events,
    participations,
    checkpointLogs: createCheckpointLogRepository({ ...dependencies, events }),
    completions: createCompletionRepository(dependencies),
    downloads: createDownloadRepository(dependencies),
  };
}
