package event

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// NewLogReviewRules returns the rules for logReview records. A review affects only the logs of its own event.
func NewLogReviewRules() record.Rules[api.LogReviewData] {
	return record.Rules[api.LogReviewData]{
		Type:        TypeLogReview,
		IsImmutable: true,
		GetParent:   func(review api.LogReviewData) store.RecordKey { return getEventKey(review.EventID) },
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.LogReviewData]) error {
			return tx.InsertLogReview(ctx, write.ID, write.Data)
		},
	}
}

// NewManualLogRules returns the rules for manualLog records.
func NewManualLogRules() record.Rules[api.ManualLogData] {
	return record.Rules[api.ManualLogData]{
		Type: TypeManualLog,
		DeriveID: func(log api.ManualLogData, _ uuid.UUID) uuid.UUID {
			return DeriveRecordID(TypeManualLog, log.CheckpointID, log.RiderID)
		},
		GetParent: func(log api.ManualLogData) store.RecordKey {
			return store.RecordKey{Type: TypeCheckpoint, ID: log.CheckpointID}
		},
		ValidateWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.ManualLogData]) error {
			eventID, err := getCheckpointEventID(ctx, tx, write.Data.CheckpointID)
			if err != nil {
				return err
			}
			return validateAwardee(ctx, tx, eventID, write.Data.RiderID)
		},
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.ManualLogData]) error {
			eventID, err := getCheckpointEventID(ctx, tx, write.Data.CheckpointID)
			if err != nil {
				return err
			}
			return tx.SaveManualLog(ctx, eventID, write.Data)
		},
	}
}

// NewPrizeRules returns the rules for prize records.
func NewPrizeRules() record.Rules[api.PrizeData] {
	return record.Rules[api.PrizeData]{
		Type: TypePrize,
		DeriveID: func(prize api.PrizeData, _ uuid.UUID) uuid.UUID {
			return DeriveRecordID(TypePrize, prize.EventID, prize.RiderID)
		},
		GetParent: func(prize api.PrizeData) store.RecordKey { return getEventKey(prize.EventID) },
		ValidateWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.PrizeData]) error {
			return validateAwardee(ctx, tx, write.Data.EventID, write.Data.RiderID)
		},
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.PrizeData]) error {
			return tx.SavePrize(ctx, write.Data)
		},
	}
}

// validateAwardee is validateEntrant for another user. A deleted account will never join, so its record is rejected.
// An unknown account stays deferred: after a restored backup, its rider signs up again with the same id.
func validateAwardee(ctx context.Context, tx *store.Tx, eventID, riderID uuid.UUID) error {
	isDeleted, err := tx.IsDeletedAccountID(ctx, riderID)
	if err != nil {
		return err
	}
	if isDeleted {
		return apperror.New(api.ErrorCodeNotFound, "the account of rider %s has been deleted", riderID)
	}
	return validateEntrant(ctx, tx, eventID, riderID)
}
