import { deriveManualLogId } from "@gravelnote/domain/checkpoints";
import { createLogReviews, type LogReview, type ReviewDecision, type ReviewedLog } from "@gravelnote/domain/events";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import { booleanColumn } from "../../db/parseRows";
import { logReviewDescriptor } from "../../sync/descriptors/logReview";
import { manualLogDescriptor } from "../../sync/descriptors/manualLog";
import { createRecordRowSchema } from "../records/recordStore";
import type { OrganiserDependencies } from "./dependencies";
import { getEntryResources } from "./organiserResources";

export const LOG_REVIEW_TABLES = ["log_reviews"];
export const MANUAL_LOG_TABLES = ["manual_logs"];
export const CHECKPOINT_LABEL_TABLES = ["checkpoints", "event_tracks"];

const reviewRowSchema = createRecordRowSchema(logReviewDescriptor);
const manualLogRowSchema = createRecordRowSchema(manualLogDescriptor);
const checkpointLabelRowSchema = z.object({
  id: z.string(),
  code: z.string(),
  points: z.int(),
  trackId: z.string(),
  trackName: z.string(),
  isArchived: booleanColumn,
});

export type Entrant = Schemas["Entrant"];
export type EventLog = Schemas["EventLog"];
export type ManualLog = z.output<typeof manualLogRowSchema>;
export type CheckpointLabel = z.output<typeof checkpointLabelRowSchema>;

/** An event's entrants and their logs, as last fetched, and the organiser's decisions on them. */
export function createEntryRepository({ database, records, cache, clock }: OrganiserDependencies) {
  function saveReviews(eventId: string, reviews: readonly LogReview[]): Promise<void> {
    const reviewRecords = reviews.map((review) => ({ id: createUuid(), data: { ...review, eventId } }));
    return database.runTransaction((transaction) =>
      records.saveRecords(transaction, logReviewDescriptor, reviewRecords),
    );
  }

  return {
    // These two return null until the first fetch.
    listEntrants: (eventId: string) => cache.readItems(getEntryResources(eventId).entrants),
    listFetchedLogs: (eventId: string) => cache.readItems(getEntryResources(eventId).logs),

    /** The input of `applyLogReviews`. It is read apart from the logs, so that a review does not parse them again. */
    listReviews: (eventId: string) =>
      database.selectRows(reviewRowSchema, "SELECT id, data FROM log_reviews WHERE event_id = ?", [eventId]),

    /** Includes archived checkpoints, which logs can still refer to. */
    listCheckpointLabels: (eventId: string): Promise<CheckpointLabel[]> =>
      database.selectRows(
        checkpointLabelRowSchema,
        `SELECT checkpoints.id, checkpoints.data ->> 'code' AS code, checkpoints.data ->> 'points' AS points, track_id,
           track.data ->> 'name' AS track_name, checkpoints.is_archived OR track.is_archived AS is_archived
         FROM event_tracks AS track JOIN checkpoints ON track_id = track.id
         WHERE event_id = ? ORDER BY track.sort_order, track.id, checkpoints.sort_order`,
        [eventId],
      ),

    /** Returns the decision's `decidedAt`, for `undoReview`. */
    async reviewLogs(eventId: string, logs: readonly ReviewedLog[], decision: ReviewDecision): Promise<number> {
      const now = clock.now();
      const reviews = createLogReviews(logs, decision, now);
      await saveReviews(eventId, reviews);
      return reviews[0]?.decidedAt ?? now;
    },

    /** Gives each of `previousLogs` the review and the reason that it had before the decision at `decidedAt`. */
    undoReview(eventId: string, previousLogs: readonly ReviewedLog[], decidedAt: number): Promise<void> {
      const groups = new Map<string, { decision: ReviewDecision; logs: ReviewedLog[] }>();
      for (const { id, review, reason } of previousLogs) {
        const key = JSON.stringify([review, reason]);
        const group = groups.get(key) ?? { decision: { review, reason }, logs: [] };
        group.logs.push({ id, review, reason, decidedAt });
        groups.set(key, group);
      }
      const reviews = [...groups.values()].flatMap(({ decision, logs }) =>
        createLogReviews(logs, decision, clock.now()),
      );
      return saveReviews(eventId, reviews);
    },

    /** Newest first, without withdrawn ones. */
    listManualLogs: (eventId: string): Promise<ManualLog[]> =>
      database.selectRows(
        manualLogRowSchema,
        `SELECT log.id, log.data FROM event_tracks AS track
         JOIN checkpoints ON track_id = track.id JOIN manual_logs AS log ON checkpoint_id = checkpoints.id
         WHERE event_id = ? AND NOT log.data ->> 'withdrawn' ORDER BY log.data ->> 'loggedAt' DESC`,
        [eventId],
      ),

    /** Replaces an earlier record of the same rider and checkpoint. */
    recordManualLog: (log: Omit<Schemas["ManualLogData"], "withdrawn">) =>
      database.runTransaction((transaction) =>
        records.saveRecords(transaction, manualLogDescriptor, [
          { id: deriveManualLogId(log.checkpointId, log.riderId), data: { ...log, withdrawn: false } },
        ]),
      ),

    withdrawManualLog: (id: string) =>
      database.runTransaction((transaction) =>
        records.updateRecord(transaction, manualLogDescriptor, id, { withdrawn: true }),
      ),
  };
}
