package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

const (
	maxTrackCount      = 50
	maxCheckpointCount = 500
)

// NewTrackRules returns the rules for eventTrack records.
func NewTrackRules() record.Rules[api.EventTrackData] {
	return record.Rules[api.EventTrackData]{
		Type:          TypeTrack,
		GetParent:     func(track api.EventTrackData) store.RecordKey { return getEventKey(track.EventID) },
		ValidateWrite: validateTrackWrite,
		AfterWrite:    saveTrack,
	}
}

// NewCheckpointRules returns the rules for checkpoint records.
func NewCheckpointRules() record.Rules[api.CheckpointData] {
	return record.Rules[api.CheckpointData]{
		Type: TypeCheckpoint,
		GetParent: func(checkpoint api.CheckpointData) store.RecordKey {
			return store.RecordKey{Type: TypeTrack, ID: checkpoint.TrackID}
		},
		ValidateWrite: validateCheckpointWrite,
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.CheckpointData]) error {
			if err := tx.SaveCheckpoint(ctx, write.ID, write.Data); err != nil {
				return err
			}
			return recordTrackChange(ctx, tx, write.Parent.GetParent().ID)
		},
	}
}

func validateTrackWrite(ctx context.Context, tx *store.Tx, write record.Write[api.EventTrackData]) error {
	if err := validateUnusedID(ctx, tx, write); err != nil {
		return err
	}
	// An archived track is attached to nothing, whatever its roadbookId.
	if write.Data.Archived {
		return nil
	}
	otherCount, err := tx.CountOtherTracks(ctx, write.Data.EventID, write.ID)
	if err != nil {
		return err
	}
	if err := validateCount("tracks an event", otherCount, maxTrackCount); err != nil || write.Data.RoadbookID == nil {
		return err
	}
	return validateAttachment(ctx, tx, *write.Data.RoadbookID)
}

func saveTrack(ctx context.Context, tx *store.Tx, write record.Write[api.EventTrackData]) error {
	if err := tx.SaveTrack(ctx, write.ID, write.Data); err != nil {
		return err
	}
	if !write.Data.Archived && write.Data.RoadbookID != nil {
		summary, err := loadRoadbookSummary(ctx, tx, *write.Data.RoadbookID)
		if err != nil {
			return err
		}
		if err := tx.SaveTrackRoadbook(ctx, write.ID, summary); err != nil {
			return err
		}
	}
	return recordTrackChange(ctx, tx, write.Data.EventID)
}

func validateCheckpointWrite(ctx context.Context, tx *store.Tx, write record.Write[api.CheckpointData]) error {
	if err := validateUnusedID(ctx, tx, write); err != nil {
		return err
	}
	otherCount, err := tx.CountOtherCheckpoints(ctx, write.Data.TrackID, write.ID)
	if err != nil {
		return err
	}
	if !write.Data.Archived {
		return validateCount("checkpoints a track", otherCount, maxCheckpointCount)
	}
	isPublished, err := tx.IsTrackPublished(ctx, write.Data.TrackID)
	if isPublished && otherCount == 0 {
		return apperror.New(api.ErrorCodeLastCheckpoint, "checkpoint %s is the last of a track that riders see", write.ID)
	}
	return err
}

// recordTrackChange updates what follows from the event's tracks and checkpoints.
func recordTrackChange(ctx context.Context, tx *store.Tx, eventID uuid.UUID) error {
	if err := tx.RenewDownloadVersion(ctx, eventID); err != nil {
		return err
	}
	return tx.MarkEventListedIfComplete(ctx, eventID)
}
