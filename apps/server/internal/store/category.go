package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// Category is a row of categories with its number of entrants.
type Category struct {
	ID           uuid.UUID `db:"id"`
	EventID      uuid.UUID `db:"event_id"`
	Name         string    `db:"name"`
	Archived     bool      `db:"archived"`
	EntrantCount int       `db:"entrant_count"`
}

const selectCategories = `
	SELECT c.id, c.event_id, c.name, c.archived,
	       (SELECT COUNT(*) FROM participations p WHERE p.category_id = c.id) AS entrant_count
	FROM categories c`

// FindCategory returns the category, archived or not.
func (q *Queries) FindCategory(ctx context.Context, id uuid.UUID) (*Category, error) {
	return findRow[Category](ctx, q, selectCategories+` WHERE c.id = ?`, id)
}

// FindCategoryEventID returns the event of the category, without the cost of counting its entrants.
func (q *Queries) FindCategoryEventID(ctx context.Context, id uuid.UUID) (*uuid.UUID, error) {
	return findRow[uuid.UUID](ctx, q, `SELECT event_id FROM categories WHERE id = ?`, id)
}

// ListCategories returns the events' categories in order. An archived one is included only while it has entrants.
func (q *Queries) ListCategories(ctx context.Context, eventIDs []uuid.UUID) ([]Category, error) {
	return listRowsByIDs[Category](ctx, q, selectCategories+`
		WHERE c.event_id IN (?) HAVING NOT c.archived OR entrant_count > 0 ORDER BY c.sort_order, c.id`, eventIDs)
}

// CountOtherCategories counts the event's categories that are not archived, except the one with exceptID.
func (q *Queries) CountOtherCategories(ctx context.Context, eventID, exceptID uuid.UUID) (int, error) {
	return getRow[int](ctx, q, `SELECT COUNT(*) FROM categories WHERE event_id = ? AND id <> ? AND NOT archived`, eventID, exceptID)
}

// SaveCategory stores a category.
func (tx *Tx) SaveCategory(ctx context.Context, id uuid.UUID, category api.CategoryData) error {
	return tx.runStatement(ctx, `
		INSERT INTO categories (id, event_id, name, sort_order, archived) VALUES (?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE name = new.name, sort_order = new.sort_order, archived = new.archived`,
		id, category.EventID, category.Name, category.Order, category.Archived)
}
