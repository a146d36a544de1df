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

	// CategoryOrder is set only by ListUnscoredResults.
	CategoryOrder int `db:"category_order"`
	// PublishedRank is set only by ListUnscoredResults and ListPreviewedResults.
	PublishedRank *int `db:"published_rank"`
}

// ScoringLog is an accepted or manual log of a checkpoint that is not archived.
type ScoringLog struct {
	RiderID      uuid.UUID `json:"-"`
	CheckpointID uuid.UUID `json:"checkpointId"`
	Points       int       `json:"points"`
	LoggedAt     Instant   `json:"loggedAt"`
	IsManual     bool      `json:"isManual"`
}

const (
	resultColumns = `r.position, r.rider_id, r.category_id, r.category_rank, r.points, r.checkpoint_count,
		r.tracks_completed, r.last_logged_at, u.display_name, z.name AS prize`
	resultJoins = ` JOIN users u ON u.id = r.rider_id LEFT JOIN prizes z ON z.event_id = r.event_id AND z.rider_id = r.rider_id`
)

// ListResults returns a page of the published results, without ScoringLogs.
func (q *Queries) ListResults(ctx context.Context, eventID uuid.UUID, page Page) ([]Result, error) {
	return q.listResultPage(ctx, "results", resultColumns, eventID, page)
}

// listResultPage needs its hints: without them, MySQL can sort all of the event's rows for each page.
func (q *Queries) listResultPage(ctx context.Context, table, columns string, eventID uuid.UUID, page Page) ([]Result, error) {
	return listRows[Result](ctx, q,
		`SELECT /*+ JOIN_PREFIX(r) INDEX(r PRIMARY) */ `+columns+` FROM `+table+` r`+resultJoins+`
		WHERE r.event_id = ? AND r.position > ? ORDER BY r.position LIMIT ?`,
		eventID, page.After.Position, page.Limit)
}

// FindResult returns the rider's published result.
func (q *Queries) FindResult(ctx context.Context, eventID, riderID uuid.UUID) (*Result, error) {
	return findRow[Result](ctx, q,
		`SELECT `+resultColumns+`, r.scoring_logs FROM results r`+resultJoins+` WHERE r.event_id = ? AND r.rider_id = ?`, eventID, riderID)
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
