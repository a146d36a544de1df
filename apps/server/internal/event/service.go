// Package event holds the rules for rally events: their records, who may read them, log flags and results.
package event

import (
	"context"
	"time"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// role is a user's relation to an event. Each role may do everything that a lower one may.
type role int

const (
	roleVisitor role = iota
	roleEntrant
	roleOrganiser
)

// Service reads events and publishes their results. Records are written through the rules in this package.
type Service struct {
	database *store.Store
	now      func() time.Time
}

// NewService returns a Service.
func NewService(database *store.Store, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}

// readEvent runs read in one snapshot if the user has at least the minimum role in the event.
func (s *Service) readEvent(
	ctx context.Context, userID, eventID uuid.UUID, minimum role, read func(*store.Queries, store.Event) error,
) error {
	return s.database.WithSnapshot(ctx, func(queries *store.Queries) error {
		event, err := authorizeUser(ctx, queries, userID, eventID, minimum)
		if err != nil {
			return err
		}
		return read(queries, *event)
	})
}

// authorizeUser fails with not_found for an event that the user may not see, and with forbidden below the minimum role.
func authorizeUser(ctx context.Context, queries *store.Queries, userID, eventID uuid.UUID, minimum role) (*store.Event, error) {
	event, err := queries.FindEvent(ctx, userID, eventID)
	switch {
	case err != nil:
		return nil, err
	case event == nil || (!event.IsListed && !event.IsOrganiser):
		return nil, record.NewNotFoundError(getEventKey(eventID))
	case getRole(*event) >= minimum:
		return event, nil
	case minimum == roleEntrant:
		return nil, apperror.New(api.ErrorCodeForbidden, "the caller has not joined event %s", eventID)
	default:
		return nil, apperror.New(api.ErrorCodeForbidden, "the caller is not the organiser of event %s", eventID)
	}
}

func getRole(event store.Event) role {
	switch {
	case event.IsOrganiser:
		return roleOrganiser
	case event.JoinedCategoryID != nil:
		return roleEntrant
	default:
		return roleVisitor
	}
}
