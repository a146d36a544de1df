package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/schema"
	"gravelnote/server/internal/store"
)

// NewUpdateRules returns the rules for eventUpdate records.
func NewUpdateRules() record.Rules[api.EventUpdateData] {
	return record.Rules[api.EventUpdateData]{
		Type:          TypeUpdate,
		IsDeletable:   true,
		GetParent:     func(update api.EventUpdateData) store.RecordKey { return getEventKey(update.EventID) },
		ValidateWrite: validateUnusedID[api.EventUpdateData],
		AfterWrite: func(ctx context.Context, tx *store.Tx, write record.Write[api.EventUpdateData]) error {
			update := write.Data
			return tx.SaveUpdate(ctx, store.Update{
				ID: write.ID, EventID: &update.EventID, Title: update.Title, Body: update.Body, PostedAt: store.Instant(update.PostedAt),
			})
		},
		AfterDelete: func(ctx context.Context, tx *store.Tx, id uuid.UUID) error {
			return tx.DeleteUpdate(ctx, id)
		},
	}
}

// PublishOperatorUpdate posts an update that belongs to no event, for every user's community updates.
func (s *Service) PublishOperatorUpdate(ctx context.Context, title, body string) error {
	if _, err := schema.Bind[string]("Name", title); err != nil {
		return fmt.Errorf("title: %w", err)
	}
	if _, err := schema.Bind[string]("LongText", body); err != nil {
		return fmt.Errorf("body: %w", err)
	}
	return s.database.SaveUpdate(ctx, store.Update{ID: uuid.New(), Title: title, Body: body, PostedAt: store.NewInstant(s.now())})
}

// ListEventUpdates returns a page of the event's updates, newest first.
func (s *Service) ListEventUpdates(ctx context.Context, userID, eventID uuid.UUID, cursor *string) (page api.UpdatePage, err error) {
	err = s.readEvent(ctx, userID, eventID, roleVisitor, func(queries *store.Queries, _ store.Event) error {
		page, err = loadUpdatePage(cursor, func(page store.Page) ([]store.Update, error) {
			return queries.ListEventUpdates(ctx, eventID, page)
		})
		return err
	})
	return page, err
}

// ListCommunityUpdates returns a page of the operator's posts and the updates of the user's joined events.
func (s *Service) ListCommunityUpdates(ctx context.Context, userID uuid.UUID, cursor *string) (api.UpdatePage, error) {
	return loadUpdatePage(cursor, func(page store.Page) ([]store.Update, error) {
		return s.database.ListCommunityUpdates(ctx, userID, page)
	})
}

func loadUpdatePage(cursor *string, list func(store.Page) ([]store.Update, error)) (api.UpdatePage, error) {
	getKey := func(update store.Update) store.PageKey {
		return store.PageKey{Position: int64(update.PostedAt), ID: update.ID}
	}
	updates, nextCursor, err := loadPage(cursor, textPageSize, getKey, list)
	return api.UpdatePage{Items: mapRows(updates, toUpdate), NextCursor: nextCursor}, err
}

func toUpdate(update store.Update) api.Update {
	return api.Update{
		ID:        update.ID,
		EventID:   update.EventID,
		EventName: update.EventName,
		Title:     update.Title,
		Body:      update.Body,
		PostedAt:  int64(update.PostedAt),
	}
}
