package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// Entrant is a row of participations with the rider's name.
type Entrant struct {
	Sequence           int64     `db:"sequence"`
	RiderID            uuid.UUID `db:"rider_id"`
	DisplayName        *string   `db:"display_name"`
	CategoryID         uuid.UUID `db:"category_id"`
	IsCategoryArchived bool      `db:"is_category_archived"`
	JoinedAt           Instant   `db:"joined_at"`
	ReceivedAt         Instant   `db:"received_at"`
}

// ListEntrants returns a page of the event's entrants in order of arrival.
// With a join, or without the index hint, MySQL can sort all of the event's rows for each page.
func (q *Queries) ListEntrants(ctx context.Context, eventID uuid.UUID, page Page) ([]Entrant, error) {
	return listRows[Entrant](ctx, q, `
		SELECT /*+ INDEX(p participations_by_sequence) */ p.sequence, p.rider_id, p.category_id, p.joined_at, p.received_at,
		       (SELECT display_name FROM users WHERE id = p.rider_id) AS display_name,
		       (SELECT archived FROM categories WHERE id = p.category_id) AS is_category_archived
		FROM participations p
		WHERE p.event_id = ? AND p.sequence > ? ORDER BY p.sequence LIMIT ?`, eventID, page.After.Position, page.Limit)
}

// LockEntrant reports whether the rider has joined, and keeps that true until the transaction ends.
func (tx *Tx) LockEntrant(ctx context.Context, eventID, riderID uuid.UUID) (hasJoined bool, err error) {
	return getRow[bool](ctx, &tx.Queries,
		`SELECT COUNT(*) > 0 FROM participations WHERE event_id = ? AND rider_id = ? FOR SHARE`, eventID, riderID)
}

// LockEntrants makes the deletion of an entrant's account wait until the transaction ends.
func (tx *Tx) LockEntrants(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `SELECT COUNT(*) FROM participations FORCE INDEX (PRIMARY) WHERE event_id = ? FOR SHARE`, eventID)
}

// SaveParticipation joins the transaction's user to an event, or changes only the category.
func (tx *Tx) SaveParticipation(ctx context.Context, participation api.ParticipationData, receivedAt Instant) error {
	return tx.runStatement(ctx, `
		INSERT INTO participations (event_id, rider_id, category_id, joined_at, received_at) VALUES (?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE category_id = new.category_id`,
		participation.EventID, tx.UserID, participation.CategoryID, Instant(participation.JoinedAt), receivedAt)
}

// InsertTrackCompletion stores a completion of the transaction's user.
func (tx *Tx) InsertTrackCompletion(ctx context.Context, completion api.TrackCompletionData) error {
	return tx.runStatement(ctx, `INSERT INTO track_completions (event_id, rider_id, track_id) VALUES (?, ?, ?)`,
		completion.EventID, tx.UserID, completion.TrackID)
}
