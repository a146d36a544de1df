import { randomUUID } from "node:crypto";

import {
  deriveCheckpointLogId,
  deriveManualLogId,
  deriveParticipationId,
  derivePrizeId,
  deriveTrackCompletionId,
} from "@gravelnote/domain/checkpoints";
import { MINUTE_MS } from "@gravelnote/domain/durations";
import { createLogReviews, type ReviewDecision } from "@gravelnote/domain/events";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { buildRecord } from "../../test/apiRecords";
import type { HttpSession } from "../../test/httpSession";
import type { SeededCheckpoint, SeededEvent } from "./seedEvent";

const LOG_INTERVAL_MS = 10 * MINUTE_MS;

type LogFields = Partial<Schemas["CheckpointLogData"]>;

export function buildParticipation(event: SeededEvent, rider: HttpSession, categoryIndex = 0) {
  const category = event.categories[categoryIndex];
  if (!category) throw new RangeError(`categoryIndex must be below ${event.categories.length}, got ${categoryIndex}`);
  const joinedAt = Math.min(Date.now(), event.record.data.startsAt ?? 0);
  const id = deriveParticipationId(event.id, rider.user.id);
  return buildRecord("participation", { eventId: event.id, categoryId: category.id, joinedAt }, id);
}

export async function joinEvent(event: SeededEvent, rider: HttpSession, categoryIndex = 0): Promise<void> {
  await rider.storeRecords([buildParticipation(event, rider, categoryIndex)], `/events/${event.id}/join`);
}

/** By default the log raises no flag: it is at the checkpoint, 10 minutes after the start for each one before it. */
export function buildLog(event: SeededEvent, rider: HttpSession, checkpoint: SeededCheckpoint, fields?: LogFields) {
  const { lat, lon } = checkpoint.data;
  const loggedAt = (event.record.data.startsAt ?? 0) + (event.checkpoints.indexOf(checkpoint) + 1) * LOG_INTERVAL_MS;
  const position = { lat, lon, accuracyM: 5, distanceM: 0, mocked: false };
  const data = { eventId: event.id, checkpointId: checkpoint.id, loggedAt, ...position, ...fields };
  return buildRecord("checkpointLog", data, deriveCheckpointLogId(checkpoint.id, rider.user.id));
}

/** Stores the joined rider's logs of at most 100 checkpoints, and returns their ids. */
export async function logCheckpoints(
  event: SeededEvent,
  rider: HttpSession,
  checkpoints: SeededCheckpoint[],
  getFields?: (checkpoint: SeededCheckpoint, index: number) => LogFields,
): Promise<string[]> {
  const logs = checkpoints.map((checkpoint, index) =>
    buildLog(event, rider, checkpoint, getFields?.(checkpoint, index)),
  );
  await rider.storeRecords(logs, "/checkpoint-logs");
  return logs.map(({ id }) => id);
}

export function buildCompletion(
  event: SeededEvent,
  rider: HttpSession,
  trackId: string,
  rideId: string = randomUUID(),
) {
  const completedAt = Math.min(Date.now(), event.record.data.endsAt ?? 0);
  const id = deriveTrackCompletionId(trackId, rider.user.id);
  return buildRecord("trackCompletion", { eventId: event.id, trackId, rideId, completedAt }, id);
}

/** Accepts the logs, unless `decision` says otherwise. */
export async function reviewLogs(
  event: SeededEvent,
  logIds: string[],
  decision: ReviewDecision = { review: "accepted", reason: null },
): Promise<void> {
  const logs = logIds.map((id) => ({ id, review: "pending", reason: null, decidedAt: null }) as const);
  for (const review of createLogReviews(logs, decision, Date.now())) {
    await event.organiser.storeRecords([buildRecord("logReview", { eventId: event.id, ...review })]);
  }
}

export async function recordManualLog(
  event: SeededEvent,
  rider: HttpSession,
  checkpoint: SeededCheckpoint,
): Promise<void> {
  const { checkpointId, loggedAt } = buildLog(event, rider, checkpoint).data;
  const data = { checkpointId, riderId: rider.user.id, loggedAt, reason: "Flat battery", withdrawn: false };
  await event.organiser.storeRecords([buildRecord("manualLog", data, deriveManualLogId(checkpointId, rider.user.id))]);
}

export async function awardPrize(event: SeededEvent, riderId: string, name: string): Promise<void> {
  const prize = buildRecord("prize", { eventId: event.id, riderId, name }, derivePrizeId(event.id, riderId));
  await event.organiser.storeRecords([prize]);
}

/** Publishes the results and returns their first page. */
export async function publishResults({ id, organiser }: SeededEvent): Promise<Schemas["Result"][]> {
  await organiser.requestJson("POST", `/events/${id}/results/publish`);
  return (await organiser.requestJson<Schemas["ResultPage"]>("GET", `/events/${id}/results`)).items;
}
