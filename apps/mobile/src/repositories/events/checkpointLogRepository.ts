import {
  type CheckpointEligibility,
  deriveCheckpointLogId,
  evaluateCheckpointAttempt,
} from "@gravelnote/domain/checkpoints";

import type { Schemas } from "../../api/schemas";
import type { Database } from "../../db/database";
import type { Clock, LiveFix } from "../../platform/deviceTypes";
import { checkpointLogDescriptor } from "../../sync/descriptors/checkpointLog";
import { createRecordRowSchema, type RecordStore } from "../records/recordStore";
import { RESPONSE_CACHE_TABLES, type ResponseCache } from "../responseCache";
import type { SyncState, SyncStateRepository } from "../syncStateRepository";
import type { EventRepository } from "./eventRepository";
import { getEventResources } from "./eventResources";

export const CHECKPOINT_LOG_TABLES = ["checkpoint_logs", "outbox", ...RESPONSE_CACHE_TABLES];

/** One of the rider's logs with its review, or a checkpoint that the organiser recorded for the rider. */
export type RiderLog = Omit<Schemas["RiderLog"], "code" | "trackName"> & {
  syncState: SyncState;
  // These two are absent until the server has the log.
  code?: string;
  trackName?: string;
};

export type LogAttemptResult =
  { outcome: "logged" | "alreadyLogged"; log: RiderLog } | Exclude<CheckpointEligibility, { outcome: "eligible" }>;

type LogAttempt = { eventId: string; checkpoint: Schemas["CheckpointDownload"]; fix: LiveFix | null };

const logRowSchema = createRecordRowSchema(checkpointLogDescriptor);
const UNREVIEWED = { review: "pending", reason: null, isManual: false } as const;

type Dependencies = {
  accountId: string;
  database: Database;
  records: RecordStore;
  clock: Clock;
  syncStates: SyncStateRepository;
  cache: ResponseCache;
  events: EventRepository;
};

export function createCheckpointLogRepository(dependencies: Dependencies) {
  const { accountId, database, records, clock, syncStates, cache, events } = dependencies;

  /** Lists one log for each checkpoint, oldest first. */
  async function listLogs(eventId: string): Promise<RiderLog[]> {
    const sql = "SELECT id, data FROM checkpoint_logs WHERE event_id = ?";
    const rows = await database.selectRows(logRowSchema, sql, [eventId]);
    const localLogs = await syncStates.attachSyncStates(checkpointLogDescriptor.type, rows);
    const logsByCheckpointId = new Map<string, RiderLog>();
    for (const { checkpointId, loggedAt, syncState } of localLogs) {
      logsByCheckpointId.set(checkpointId, { checkpointId, loggedAt, syncState, ...UNREVIEWED });
    }
    for (const log of (await cache.readItems(getEventResources(eventId).riderLogs)) ?? []) {
      logsByCheckpointId.set(log.checkpointId, { ...log, syncState: "synced" });
    }
    return [...logsByCheckpointId.values()].sort((first, second) => first.loggedAt - second.loggedAt);
  }

  async function evaluateAttempt({ eventId, checkpoint, fix }: LogAttempt, now: number) {
    const event = await events.getEvent(eventId);
    if (!event?.categoryId) return { outcome: "notJoined" } as const;
    const { publication, startsAt, endsAt } = event;
    // Cancelling closes an event, whatever its hours.
    if (publication !== "published" || startsAt === null || endsAt === null)
      return { outcome: "outsideHours" } as const;
    return evaluateCheckpointAttempt({ isJoined: true, hours: { startsAt, endsAt }, checkpoint, fix, now });
  }

  return {
    listLogs,

    /** Stores a log if the rider is eligible and has none for this checkpoint. Works offline. */
    async logCheckpoint(attempt: LogAttempt): Promise<LogAttemptResult> {
      const { eventId, checkpoint, fix } = attempt;
      const loggedAt = clock.now();
      const existingLog = (await listLogs(eventId)).find(({ checkpointId }) => checkpointId === checkpoint.id);
      if (existingLog) return { outcome: "alreadyLogged", log: existingLog };
      const eligibility = await evaluateAttempt(attempt, loggedAt);
      if (eligibility.outcome !== "eligible") return eligibility;
      if (!fix) return { outcome: "noRecentFix" };

      const id = deriveCheckpointLogId(checkpoint.id, accountId);
      const { lat, lon, accuracyM, isMocked: mocked } = fix;
      const { distanceM } = eligibility;
      const data = { eventId, checkpointId: checkpoint.id, loggedAt, lat, lon, accuracyM, distanceM, mocked };
      return database.runTransaction(async (transaction) => {
        // A concurrent call can have stored the log since the check above.
        const stored = await records.getData(transaction, checkpointLogDescriptor, id);
        if (!stored) await records.saveRecords(transaction, checkpointLogDescriptor, [{ id, data }]);
        return {
          outcome: stored ? "alreadyLogged" : "logged",
          log: {
            checkpointId: checkpoint.id,
            loggedAt: (stored ?? data).loggedAt,
            syncState: "pending",
            ...UNREVIEWED,
          },
        };
      });
    },
  };
}
