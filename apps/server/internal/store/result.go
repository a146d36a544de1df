package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// Result is one entrant's result.
type Result struct {
	Position        int64              `db:"position"`
	RiderID         uuid.UUID          `db:"rider_id"`
	CategoryID      uuid.UUID          `db:"category_id"`
	Rank            int                `db:"category_rank"`
	Points          int                `db:"points"`
	CheckpointCount int                `db:"checkpoint_count"`
	TracksCompleted int                `db:"tracks_completed"`
	LastLoggedAt    *Instant           `db:"last_logged_at"`
	ScoringLogs     JSON[[]ScoringLog] `db:"scoring_logs"`

	// These are read from their own tables, so they change without a new publication.
	DisplayName *string `db:"display_name"`
	Prize       *string `db:"prize"`

	// These are set only by ListUnscoredResults.
	CategoryOrder int  `db:"category_order"`
	PublishedRank *int `db:"published_rank"`
}

// ScoringLog is an accepted or manual log of a checkpoint that is not archived.
type ScoringLog struct {
	RiderID      uuid.UUID `db:"rider_id" json:"-"`
	CheckpointID uuid.UUID `db:"checkpoint_id" json:"checkpointId"`
	Points       int       `db:"-" json:"points"`
	LoggedAt     Instant   `db:"logged_at" json:"loggedAt"`
	IsManual     bool      `db:"is_manual" json:"isManual"`
}

// LogOutcome is a log, without Points, and its review.
type LogOutcome struct {
	ScoringLog
	Review api.Review `db:"review"`
}

const (
	resultColumns = `r.position, r.rider_id, r.category_id, r.category_rank, r.points, r.checkpoint_count,
		r.tracks_completed, r.last_logged_at, u.display_name, z.name AS prize`
	resultTables = `results r JOIN users u ON u.id = r.rider_id
		LEFT JOIN prizes z ON z.event_id = r.event_id AND z.rider_id = r.rider_id`
)

// ListResults returns a page of the published results, without ScoringLogs.
// Without the hints, MySQL can sort all of the event's rows for each page.
func (q *Queries) ListResults(ctx context.Context, eventID uuid.UUID, page Page) ([]Result, error) {
	return listRows[Result](ctx, q,
		`SELECT /*+ JOIN_PREFIX(r) INDEX(r PRIMARY) */ `+resultColumns+` FROM `+resultTables+`
		WHERE r.event_id = ? AND r.position > ? ORDER BY r.position LIMIT ?`,
		eventID, page.After.Position, page.Limit)
}

// FindResult returns the rider's published result.
func (q *Queries) FindResult(ctx context.Context, eventID, riderID uuid.UUID) (*Result, error) {
	return findRow[Result](ctx, q,
		`SELECT `+resultColumns+`, r.scoring_logs FROM `+resultTables+` WHERE r.event_id = ? AND r.rider_id = ?`, eventID, riderID)
}

// ListUnscoredResults returns a Result for each entrant, without the fields that follow from logs.
func (q *Queries) ListUnscoredResults(ctx context.Context, eventID uuid.UUID) ([]Result, error) {
	return listRows[Result](ctx, q, `
		SELECT p.rider_id, p.category_id, c.sort_order AS category_order, u.display_name, z.name AS prize,
		       r.category_rank AS published_rank,
		       (SELECT COUNT(*) FROM track_completions WHERE event_id = p.event_id AND rider_id = p.rider_id) AS tracks_completed
		FROM participations p JOIN users u ON u.id = p.rider_id JOIN categories c ON c.id = p.category_id
		LEFT JOIN prizes z ON z.event_id = p.event_id AND z.rider_id = p.rider_id
		LEFT JOIN results r ON r.event_id = p.event_id AND r.rider_id = p.rider_id
		WHERE p.event_id = ?`, eventID)
}

// ListLogOutcomes returns the event's logs and its manual logs, which count as accepted.
// It leaves checkpoints to the caller: given that join, MySQL reads all the logs once for each checkpoint.
func (q *Queries) ListLogOutcomes(ctx context.Context, eventID uuid.UUID) ([]LogOutcome, error) {
	return listRows[LogOutcome](ctx, q, `
		SELECT l.rider_id, l.checkpoint_id, l.logged_at, `+currentReview+` AS review, FALSE AS is_manual
		FROM `+reviewedLogs+` WHERE l.event_id = ?
		UNION ALL
		SELECT rider_id, checkpoint_id, logged_at, 'accepted', TRUE FROM manual_logs WHERE event_id = ? AND NOT withdrawn`,
		eventID, eventID)
}

// ReplaceResults publishes the event's results.
func (tx *Tx) ReplaceResults(ctx context.Context, eventID uuid.UUID, results []Result, publishedAt Instant) error {
	if err := tx.runStatement(ctx, `DELETE FROM results WHERE event_id = ?`, eventID); err != nil {
		return err
	}
	for _, result := range results {
		tx.bufferInsert(`
			INSERT INTO results (event_id, position, rider_id, category_id, category_rank, points, checkpoint_count,
			                     tracks_completed, last_logged_at, scoring_logs)`,
			eventID, result.Position, result.RiderID, result.CategoryID, result.Rank, result.Points, result.CheckpointCount,
			result.TracksCompleted, result.LastLoggedAt, result.ScoringLogs)
	}
	return tx.runStatement(ctx, `UPDATE events SET results_published_at = ? WHERE id = ?`, publishedAt, eventID)
}

// SavePrize stores or clears a rider's prize.
func (tx *Tx) SavePrize(ctx context.Context, prize api.PrizeData) error {
	return tx.runStatement(ctx,
		`INSERT INTO prizes (event_id, rider_id, name) VALUES (?, ?, ?) AS new ON DUPLICATE KEY UPDATE name = new.name`,
		prize.EventID, prize.RiderID, prize.Name)
}
