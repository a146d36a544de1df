package store

import (
	"context"

	"github.com/google/uuid"
)

// Preview is a row of result_previews.
type Preview struct {
	ID              uuid.UUID `db:"id"`
	PendingLogCount int       `db:"pending_log_count"`
}

// FindPreview returns the event's stored preview.
func (q *Queries) FindPreview(ctx context.Context, eventID uuid.UUID) (*Preview, error) {
	return findRow[Preview](ctx, q, `SELECT id, pending_log_count FROM result_previews WHERE event_id = ?`, eventID)
}

// ListPreviewedResults returns a page of the stored preview's results, without ScoringLogs.
func (q *Queries) ListPreviewedResults(ctx context.Context, eventID uuid.UUID, page Page) ([]Result, error) {
	return q.listResultPage(ctx, "previewed_results", resultColumns+`, r.published_rank`, eventID, page)
}

// ReplacePreview stores the event's preview and its results.
func (tx *Tx) ReplacePreview(ctx context.Context, eventID uuid.UUID, preview Preview, results []Result) error {
	if err := tx.runStatement(ctx, `DELETE FROM previewed_results WHERE event_id = ?`, eventID); err != nil {
		return err
	}
	for _, result := range results {
		// IGNORE skips the foreign key failure of a rider who deleted their account after the results were computed.
		tx.bufferInsert(`
			INSERT IGNORE INTO previewed_results (event_id, position, rider_id, category_id, category_rank, published_rank,
			                                      points, checkpoint_count, tracks_completed, last_logged_at)`,
			eventID, result.Position, result.RiderID, result.CategoryID, result.Rank, result.PublishedRank,
			result.Points, result.CheckpointCount, result.TracksCompleted, result.LastLoggedAt)
	}
	return tx.runStatement(ctx, `
		INSERT INTO result_previews (event_id, id, pending_log_count) VALUES (?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE id = new.id, pending_log_count = new.pending_log_count`,
		eventID, preview.ID, preview.PendingLogCount)
}
