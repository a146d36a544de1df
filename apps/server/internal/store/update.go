package store

import (
	"context"

	"github.com/google/uuid"
)

// Update is a row of updates. EventID and EventName are nil for an operator's post.
type Update struct {
	ID        uuid.UUID  `db:"id"`
	EventID   *uuid.UUID `db:"event_id"`
	EventName *string    `db:"event_name"`
	Title     string     `db:"title"`
	Body      string     `db:"body"`
	PostedAt  Instant    `db:"posted_at"`
}

// ListEventUpdates returns a page of the event's updates, newest first.
func (q *Queries) ListEventUpdates(ctx context.Context, eventID uuid.UUID, page Page) ([]Update, error) {
	return q.listUpdates(ctx, `updates WHERE event_id = ?`, eventID, page)
}

// ListCommunityUpdates returns a page of the operator's posts and the updates of the rider's events, newest first.
func (q *Queries) ListCommunityUpdates(ctx context.Context, riderID uuid.UUID, page Page) ([]Update, error) {
	return q.listUpdates(ctx, `
		(SELECT event_id FROM participations WHERE rider_id = ? UNION ALL SELECT NULL) joined
		STRAIGHT_JOIN updates WHERE updates.event_id <=> joined.event_id`, riderID, page)
}

// listUpdates chooses the page's ids from the index alone, and then reads their text.
// fromWhere is the tables and the condition that select updates, with one parameter.
func (q *Queries) listUpdates(ctx context.Context, fromWhere string, parameter uuid.UUID, page Page) ([]Update, error) {
	isFirstPage, afterPostedAt := page.After == PageKey{}, Instant(page.After.Position)
	// MySQL cannot use a row comparison as an index range.
	return listRows[Update](ctx, q, `
		SELECT u.id, u.event_id, e.name AS event_name, u.title, u.body, u.posted_at
		FROM (SELECT id, posted_at FROM `+fromWhere+` AND (? OR posted_at < ? OR (posted_at = ? AND id < ?))
		      ORDER BY posted_at DESC, id DESC LIMIT ?) page
		JOIN updates u ON u.id = page.id
		LEFT JOIN events e ON e.id = u.event_id
		ORDER BY page.posted_at DESC, page.id DESC`,
		parameter, isFirstPage, afterPostedAt, afterPostedAt, page.After.ID, page.Limit)
}

// SaveUpdate stores an update. It ignores EventName.
func (q *Queries) SaveUpdate(ctx context.Context, update Update) error {
	return q.runStatement(ctx, `
		INSERT INTO updates (id, event_id, title, body, posted_at) VALUES (?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE title = new.title, body = new.body, posted_at = new.posted_at`,
		update.ID, update.EventID, update.Title, update.Body, update.PostedAt)
}

// DeleteUpdate erases an update of one of the events of the transaction's user.
func (tx *Tx) DeleteUpdate(ctx context.Context, id uuid.UUID) error {
	return tx.runStatement(ctx,
		`DELETE u FROM updates u JOIN events e ON e.id = u.event_id WHERE u.id = ? AND e.organiser_id = ?`, id, tx.UserID)
}
