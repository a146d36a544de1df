package event

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// The routes that accept a rider's joins and logs. POST /sync/push refuses both.
const (
	RouteJoin           record.Route = "join"
	RouteCheckpointLogs record.Route = "checkpoint-logs"
)

// NewParticipationRules returns the rules for participation records.
func NewParticipationRules(now func() time.Time) record.Rules[api.ParticipationData] {
	return record.Rules[api.ParticipationData]{
		Type:  TypeParticipation,
		Route: RouteJoin,
		DeriveID: func(participation api.ParticipationData, riderID uuid.UUID) uuid.UUID {
			return DeriveRecordID(TypeParticipation, participation.EventID, riderID)
		},
		ValidateWrite: validateParticipationWrite,
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.ParticipationData]) error {
			return tx.SaveParticipation(ctx, write.Data, store.NewInstant(now()))
		},
	}
}

// NewCheckpointLogRules returns the rules for checkpointLog records. A log that is out of range or outside the
// hours is stored, and flagged when the organiser reads it.
func NewCheckpointLogRules(now func() time.Time) record.Rules[api.CheckpointLogData] {
	return record.Rules[api.CheckpointLogData]{
		Type:        TypeCheckpointLog,
		Route:       RouteCheckpointLogs,
		IsImmutable: true,
		DeriveID: func(log api.CheckpointLogData, riderID uuid.UUID) uuid.UUID {
			return DeriveRecordID(TypeCheckpointLog, log.CheckpointID, riderID)
		},
		ValidateWrite: validateCheckpointLogWrite,
		AfterWrite: func(_ context.Context, tx *store.Tx, write record.Write[api.CheckpointLogData]) error {
			tx.InsertCheckpointLog(write.ID, write.Data, store.NewInstant(now()))
			return nil
		},
	}
}

// NewTrackCompletionRules returns the rules for trackCompletion records.
func NewTrackCompletionRules() record.Rules[api.TrackCompletionData] {
	return record.Rules[api.TrackCompletionData]{
		Type:        TypeTrackCompletion,
		IsImmutable: true,
		DeriveID: func(completion api.TrackCompletionData, riderID uuid.UUID) uuid.UUID {
			return DeriveRecordID(TypeTrackCompletion, completion.TrackID, riderID)
		},
		ValidateWrite: validateTrackCompletionWrite,
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.TrackCompletionData]) error {
			return tx.InsertTrackCompletion(ctx, write.Data)
		},
	}
}

func validateParticipationWrite(ctx context.Context, tx *store.Tx, write record.Write[api.ParticipationData]) error {
	participation := write.Data
	if err := tx.LockEventForShare(ctx, participation.EventID); err != nil {
		return err
	}
	event, err := tx.FindEvent(ctx, tx.UserID, participation.EventID)
	if err != nil {
		return err
	}
	// A draft gets the same answer as an unknown event.
	if event == nil || !event.IsListed {
		return apperror.New(api.ErrorCodeParentMissing, "event %s is not published yet", participation.EventID)
	}
	if err := validateEntryIsOpen(*event, participation); err != nil {
		return err
	}
	categoryEventID, err := tx.FindCategoryEventID(ctx, participation.CategoryID)
	switch {
	case err != nil:
		return err
	case categoryEventID == nil:
		return apperror.New(api.ErrorCodeParentMissing, "category %s is not stored yet", participation.CategoryID)
	case *categoryEventID != participation.EventID:
		return apperror.NewInvalidField("data.categoryId", "must be a category of event %s", participation.EventID)
	}
	return nil
}

// validateEntryIsOpen judges a join by the phone's joinedAt, because a join made offline can arrive after the end.
func validateEntryIsOpen(event store.Event, participation api.ParticipationData) error {
	hasJoined := event.JoinedCategoryID != nil
	switch {
	case hasJoined && *event.JoinedCategoryID == participation.CategoryID:
		return nil
	case event.Publication == api.PublicationCancelled:
		return newCancelledError(event.ID)
	case hasJoined && event.ResultsPublishedAt != nil:
		return apperror.New(api.ErrorCodeResultsPublished, "the category cannot change after results are published")
	case !hasJoined && store.Instant(participation.JoinedAt) > *event.EndsAt:
		return apperror.New(api.ErrorCodeEventClosed, "joinedAt %d is after endsAt %d", participation.JoinedAt, *event.EndsAt)
	}
	return nil
}

// joinedEventKey memoizes the checkpoint ids of an event that the transaction's user has joined.
type joinedEventKey uuid.UUID

func validateCheckpointLogWrite(ctx context.Context, tx *store.Tx, write record.Write[api.CheckpointLogData]) error {
	log := write.Data
	checkpointIDs, err := store.Memoize(tx, joinedEventKey(log.EventID), func() ([]uuid.UUID, error) {
		if err := validateEntrant(ctx, tx, log.EventID, tx.UserID); err != nil {
			return nil, err
		}
		return tx.ListCheckpointIDs(ctx, log.EventID)
	})
	if err != nil || slices.Contains(checkpointIDs, log.CheckpointID) {
		return err
	}
	eventID, err := getCheckpointEventID(ctx, tx, log.CheckpointID)
	if err == nil && eventID != log.EventID {
		return apperror.NewInvalidField("data.checkpointId", "must be a checkpoint of event %s", log.EventID)
	}
	return err
}

// getCheckpointEventID defers a record about a checkpoint until that checkpoint is stored.
func getCheckpointEventID(ctx context.Context, tx *store.Tx, checkpointID uuid.UUID) (uuid.UUID, error) {
	eventID, err := tx.FindCheckpointEventID(ctx, checkpointID)
	if err != nil {
		return uuid.Nil, err
	}
	if eventID == nil {
		return uuid.Nil, apperror.New(api.ErrorCodeParentMissing, "checkpoint %s is not stored yet", checkpointID)
	}
	return *eventID, nil
}

func validateTrackCompletionWrite(ctx context.Context, tx *store.Tx, write record.Write[api.TrackCompletionData]) error {
	completion := write.Data
	hasLog, err := tx.HasLogOnTrack(ctx, completion.EventID, completion.TrackID)
	if err != nil {
		return err
	}
	if !hasLog {
		return apperror.New(api.ErrorCodeParentMissing, "no log on track %s is stored yet", completion.TrackID)
	}
	return record.ValidateReference(ctx, tx, "data.rideId", store.RecordKey{Type: record.TypeRide, ID: completion.RideID})
}

// validateEntrant defers a record about a rider until that rider's join is stored.
func validateEntrant(ctx context.Context, tx *store.Tx, eventID, riderID uuid.UUID) error {
	hasJoined, err := tx.LockEntrant(ctx, eventID, riderID)
	if err == nil && !hasJoined {
		return apperror.New(api.ErrorCodeParentMissing, "rider %s has not joined event %s", riderID, eventID)
	}
	return err
}

func newCancelledError(eventID uuid.UUID) error {
	return apperror.New(api.ErrorCodeEventCancelled, "event %s is cancelled", eventID)
}
