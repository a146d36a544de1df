import {
  deriveCheckpointLogId,
  deriveManualLogId,
  deriveParticipationId,
  derivePrizeId,
  deriveTrackCompletionId,
} from "@gravelnote/domain/checkpoints";

import { createConflictError, createInvalidFieldError } from "./errors";
import { findEntry, findEvent, listEvents } from "./eventModel";
import type { RulesByType, WriteContext } from "./recordRules";
import type { DataOfType, RecordKey } from "./state";

export const JOIN_ROUTE = "/events/:id/join";
export const CHECKPOINT_LOGS_ROUTE = "/checkpoint-logs";

const PUBLICATION_ORDER = ["draft", "published", "cancelled"];

function getEventKey({ eventId }: { eventId: string }): RecordKey {
  return { type: "event", id: eventId };
}

function saveReceiveTime({ state, id }: WriteContext): void {
  if (!state.receiveTimesById.has(id)) state.receiveTimesById.set(id, Date.now());
}

function validateJoin(
  { state, userId }: WriteContext,
  { eventId, categoryId, joinedAt }: DataOfType<"participation">,
): void {
  const event = findEvent(state, eventId);
  if (!event?.isListed || !event.categories.some(({ id }) => id === categoryId))
    throw createConflictError("parent_missing");
  const entry = findEntry(event, userId);
  if (entry?.categoryId === categoryId) return;
  if (event.publication === "cancelled") throw createConflictError("event_cancelled");
  if (entry && state.resultsByEventId.has(eventId)) throw createConflictError("results_published");
  if (!entry && joinedAt > (event.endsAt ?? 0)) throw createConflictError("event_closed");
}

export const eventRules: RulesByType = {
  event: {
    schemaName: "EventRecord",
    isDeletable: true,
    isStoredVersionFinal: (stored, pushed) =>
      PUBLICATION_ORDER.indexOf(pushed.data?.publication ?? "draft") <
      PUBLICATION_ORDER.indexOf(stored.data?.publication ?? "draft"),
    validateWrite(_context, { publication, startsAt, endsAt }) {
      if (publication !== "draft" && (startsAt === null || endsAt === null)) {
        throw createInvalidFieldError("data.startsAt", "startsAt and endsAt must be set unless publication is draft");
      }
    },
  },
  category: {
    schemaName: "CategoryRecord",
    getParent: getEventKey,
    validateWrite({ state, id }, { archived }) {
      const hasEntrants = state.listData("participation").some(({ categoryId }) => categoryId === id);
      if (archived && hasEntrants) throw createConflictError("category_has_entrants");
    },
  },
  eventTrack: {
    schemaName: "EventTrackRecord",
    getParent: getEventKey,
    validateWrite({ state, userId }, { roadbookId, archived }) {
      if (archived || roadbookId === null) return;
      const roadbook = state.findRecord({ type: "roadbook", id: roadbookId });
      if (roadbook?.ownerId !== userId) throw createConflictError(roadbook ? "forbidden" : "parent_missing");
    },
  },
  checkpoint: {
    schemaName: "CheckpointRecord",
    getParent: ({ trackId }) => ({ type: "eventTrack", id: trackId }),
    validateWrite({ state, id }, { archived }) {
      const tracks = listEvents(state).flatMap((event) => (event.isListed ? event.visibleTracks : []));
      const isLast = tracks.some(({ checkpoints }) => checkpoints.every((checkpoint) => checkpoint.id === id));
      if (archived && isLast) throw createConflictError("last_checkpoint");
    },
  },
  eventUpdate: { schemaName: "EventUpdateRecord", isDeletable: true, getParent: getEventKey },
  logReview: { schemaName: "LogReviewRecord", isImmutable: true, getParent: getEventKey },
  manualLog: {
    schemaName: "ManualLogRecord",
    deriveId: ({ checkpointId, riderId }) => deriveManualLogId(checkpointId, riderId),
    getParent: ({ checkpointId }) => ({ type: "checkpoint", id: checkpointId }),
  },
  prize: {
    schemaName: "PrizeRecord",
    deriveId: ({ eventId, riderId }) => derivePrizeId(eventId, riderId),
    getParent: getEventKey,
  },
  participation: {
    schemaName: "ParticipationRecord",
    route: JOIN_ROUTE,
    deriveId: ({ eventId }, riderId) => deriveParticipationId(eventId, riderId),
    validateWrite: validateJoin,
    afterWrite: saveReceiveTime,
  },
  checkpointLog: {
    schemaName: "CheckpointLogRecord",
    route: CHECKPOINT_LOGS_ROUTE,
    isImmutable: true,
    deriveId: ({ checkpointId }, riderId) => deriveCheckpointLogId(checkpointId, riderId),
    validateWrite({ state, userId }, { eventId }) {
      if (!findEntry(findEvent(state, eventId), userId)) throw createConflictError("parent_missing");
    },
    afterWrite: saveReceiveTime,
  },
  trackCompletion: {
    schemaName: "TrackCompletionRecord",
    isImmutable: true,
    deriveId: ({ trackId }, riderId) => deriveTrackCompletionId(trackId, riderId),
    validateWrite({ state, userId }, { trackId }) {
      const checkpoints = state.listData("checkpoint").filter((checkpoint) => checkpoint.trackId === trackId);
      const manualLogs = state.listData("manualLog").filter((log) => log.riderId === userId && !log.withdrawn);
      const hasLog = checkpoints.some(
        ({ id }) =>
          state.findRecord({ type: "checkpointLog", id: deriveCheckpointLogId(id, userId) }) ||
          manualLogs.some(({ checkpointId }) => checkpointId === id),
      );
      if (!hasLog) throw createConflictError("parent_missing");
    },
  },
};
