import type { Review } from "./types";

/** Keeps one record below the 64 kB bound of a push batch. */
const MAX_LOG_IDS_PER_REVIEW = 1000;

/** A log's current review. `decidedAt` is null until the organiser first reviews it. */
export type ReviewedLog = { id: string; review: Review; reason: string | null; decidedAt: number | null };

export type ReviewDecision = { review: Review; reason: string | null };

/** One decision on a set of logs. For each log, the decision with the latest `decidedAt` applies. */
export type LogReview = ReviewDecision & { decidedAt: number; logIds: string[] };

/** Expresses one decision on any number of logs as the fewest records that fit the limit. */
export function createLogReviews(logs: readonly ReviewedLog[], decision: ReviewDecision, now: number): LogReview[] {
  // A reversal must win even if the earlier decision came from a phone whose clock is ahead.
  const decidedAt = logs.reduce((latest, log) => Math.max(latest, (log.decidedAt ?? 0) + 1), now);
  const reviews: LogReview[] = [];
  for (let start = 0; start < logs.length; start += MAX_LOG_IDS_PER_REVIEW) {
    const logIds = logs.slice(start, start + MAX_LOG_IDS_PER_REVIEW).map((log) => log.id);
    reviews.push({ ...decision, decidedAt, logIds });
  }
  return reviews;
}

/** Overlays the organiser's own records on the server's cached logs, so that unsent reviews show at once. */
export function applyLogReviews<Log extends ReviewedLog>(logs: readonly Log[], reviews: readonly LogReview[]): Log[] {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  for (const { logIds, review, reason, decidedAt } of reviews) {
    for (const logId of logIds) {
      const log = logsById.get(logId);
      if (log !== undefined && (log.decidedAt === null || log.decidedAt < decidedAt)) {
        logsById.set(logId, { ...log, review, reason, decidedAt });
      }
    }
  }
  return Array.from(logsById.values());
}
