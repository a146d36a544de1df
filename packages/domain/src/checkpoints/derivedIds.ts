import { v5 as createUuidV5 } from "uuid";

// The server derives the same ids (apps/server/internal/event/ids.go). Changing the namespace duplicates every record.
const ID_NAMESPACE = "6f1d3c52-8a47-4e0b-9c35-2b7e5d91a4f8";

/** Derives a record's id from its natural key, so that two phones produce one record. */
function deriveRecordId(recordType: string, subjectId: string, riderId: string): string {
  return createUuidV5(`${recordType}:${subjectId}:${riderId}`, ID_NAMESPACE);
}

export function deriveParticipationId(eventId: string, riderId: string): string {
  return deriveRecordId("participation", eventId, riderId);
}

export function deriveCheckpointLogId(checkpointId: string, riderId: string): string {
  return deriveRecordId("checkpointLog", checkpointId, riderId);
}

export function deriveTrackCompletionId(trackId: string, riderId: string): string {
  return deriveRecordId("trackCompletion", trackId, riderId);
}

export function deriveManualLogId(checkpointId: string, riderId: string): string {
  return deriveRecordId("manualLog", checkpointId, riderId);
}

export function derivePrizeId(eventId: string, riderId: string): string {
  return deriveRecordId("prize", eventId, riderId);
}
