package event

import (
	"fmt"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// The record types of events.
const (
	TypeEvent           = string(api.EventRecordTypeEvent)
	TypeCategory        = string(api.CategoryRecordTypeCategory)
	TypeTrack           = string(api.EventTrackRecordTypeEventTrack)
	TypeCheckpoint      = string(api.CheckpointRecordTypeCheckpoint)
	TypeUpdate          = string(api.EventUpdateRecordTypeEventUpdate)
	TypeLogReview       = string(api.LogReviewRecordTypeLogReview)
	TypeManualLog       = string(api.ManualLogRecordTypeManualLog)
	TypePrize           = string(api.PrizeRecordTypePrize)
	TypeParticipation   = string(api.ParticipationRecordTypeParticipation)
	TypeCheckpointLog   = string(api.CheckpointLogRecordTypeCheckpointLog)
	TypeTrackCompletion = string(api.TrackCompletionRecordTypeTrackCompletion)
)

// The app derives the same ids (packages/domain/src/checkpoints/derivedIds.ts).
var idNamespace = uuid.MustParse("6f1d3c52-8a47-4e0b-9c35-2b7e5d91a4f8")

// DeriveRecordID returns the UUID v5 of a record's natural key. subjectID is its event, track or checkpoint.
func DeriveRecordID(recordType string, subjectID, riderID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(idNamespace, fmt.Appendf(nil, "%s:%s:%s", recordType, subjectID, riderID))
}

func getEventKey(eventID uuid.UUID) store.RecordKey {
	return store.RecordKey{Type: TypeEvent, ID: eventID}
}
