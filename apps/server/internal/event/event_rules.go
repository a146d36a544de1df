package event

import (
	"context"
	"slices"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// publicationOrder is the only direction in which an event's publication moves.
var publicationOrder = []api.Publication{api.PublicationDraft, api.PublicationPublished, api.PublicationCancelled}

// NewEventRules returns the rules for event records.
//
// A phone that publishes offline sends the event before its tracks, so an incomplete published event is not
// rejected. It stays unlisted until the write that completes it.
func NewEventRules() record.Rules[api.EventData] {
	return record.Rules[api.EventData]{
		Type:          TypeEvent,
		IsDeletable:   true,
		ValidateData:  validateEvent,
		ValidateWrite: validateEventWrite,
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.EventData]) error {
			if err := tx.SaveEvent(ctx, write.ID, write.Data); err != nil {
				return err
			}
			return tx.MarkEventListedIfComplete(ctx, write.ID)
		},
		ValidateDelete: validateEventDelete,
		AfterDelete: func(ctx context.Context, tx *store.Tx, id uuid.UUID) error {
			return tx.DeleteEvent(ctx, id)
		},
	}
}

// ReleaseOrganisedEvents prepares for the deletion of the transaction's user. Events that others joined stay,
// closed and without roadbooks, so that those riders keep their results. The rest are erased.
func ReleaseOrganisedEvents(ctx context.Context, tx *store.Tx, now time.Time) error {
	// Closing locks each event, so no join can commit between the two steps.
	if err := tx.CloseOrganisedEvents(ctx, store.NewInstant(now)); err != nil {
		return err
	}
	return tx.DeleteUnjoinedEvents(ctx)
}

func validateEvent(event api.EventData) error {
	if _, err := time.LoadLocation(event.Timezone); err != nil || event.Timezone == "Local" {
		return apperror.NewInvalidField("data.timezone", "must be an IANA time zone name, got %q", event.Timezone)
	}
	hasHours := event.StartsAt != nil && event.EndsAt != nil
	if !hasHours && event.Publication != api.PublicationDraft {
		return apperror.NewInvalidField("data.startsAt", "startsAt and endsAt must be set unless publication is draft")
	}
	if hasHours && *event.EndsAt <= *event.StartsAt {
		return apperror.NewInvalidField("data.endsAt", "must be after startsAt %d, got %d", *event.StartsAt, *event.EndsAt)
	}
	return nil
}

func validateEventWrite(ctx context.Context, tx *store.Tx, write record.Write[api.EventData]) error {
	if write.Previous == nil {
		return validateUnusedID(ctx, tx, write)
	}
	previous, err := record.DecodeData[api.EventData](write.Previous)
	if err != nil {
		return err
	}
	if slices.Index(publicationOrder, write.Data.Publication) < slices.Index(publicationOrder, previous.Publication) {
		return record.ErrStoredVersionWins
	}
	return nil
}

func validateEventDelete(ctx context.Context, tx *store.Tx, id uuid.UUID) error {
	event, err := record.GetOwnedData[api.EventData](ctx, &tx.Queries, tx.UserID, getEventKey(id))
	if err == nil && event.Publication != api.PublicationDraft {
		return record.ErrStoredVersionWins
	}
	return err
}

// validateUnusedID refuses a new record whose id is that of a row without a record: an operator's post, or part
// of an event whose organiser deleted their account.
func validateUnusedID[T any](ctx context.Context, tx *store.Tx, write record.Write[T]) error {
	if write.Previous != nil {
		return nil
	}
	isStored, err := tx.IsEventRowStored(ctx, write.ID)
	if isStored {
		return apperror.New(api.ErrorCodeForbidden, "id %s is in use", write.ID)
	}
	return err
}

// validateCount refuses one more item when the others already reach the limit.
func validateCount(itemName string, otherCount, maxCount int) error {
	if otherCount >= maxCount {
		return apperror.New(api.ErrorCodeLimitExceeded, "the limit is %d %s", maxCount, itemName)
	}
	return nil
}
