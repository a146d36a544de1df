package store

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// LogOutcome is a log, without Points, and its review.
type LogOutcome struct {
	ScoringLog
	Review api.Review
}

// VisitLogOutcomes calls visit for each of the event's logs and manual logs, which count as accepted.
// visit must not run a query.
//
// Each table is scanned once and joined in memory. MySQL looks up each log's decision in the index, which takes
// ten times as long as scanning it, and given a join to checkpoints it reads all the logs once for each checkpoint.
func (q *Queries) VisitLogOutcomes(ctx context.Context, eventID uuid.UUID, visit func(LogOutcome)) error {
	reviewsByLogID, err := q.loadReviewsByLogID(ctx, eventID)
	if err != nil {
		return err
	}
	var logID uuid.UUID
	var log ScoringLog
	err = visitRows(ctx, q, []any{&logID, &log.RiderID, &log.CheckpointID, &log.LoggedAt},
		func() { visit(LogOutcome{log, cmp.Or(reviewsByLogID[logID], api.ReviewPending)}) },
		`SELECT id, rider_id, checkpoint_id, logged_at FROM checkpoint_logs FORCE INDEX (PRIMARY) WHERE event_id = ?`, eventID)
	if err != nil {
		return err
	}
	manualLog := ScoringLog{IsManual: true}
	return visitRows(ctx, q, []any{&manualLog.RiderID, &manualLog.CheckpointID, &manualLog.LoggedAt},
		func() { visit(LogOutcome{manualLog, api.ReviewAccepted}) },
		`SELECT rider_id, checkpoint_id, logged_at FROM manual_logs WHERE event_id = ? AND NOT withdrawn`, eventID)
}

// loadReviewsByLogID returns the latest review of each of the event's logs that has one.
func (q *Queries) loadReviewsByLogID(ctx context.Context, eventID uuid.UUID) (map[uuid.UUID]api.Review, error) {
	var logID, reviewID uuid.UUID
	var review api.Review
	reviewsByID := map[uuid.UUID]api.Review{}
	err := visitRows(ctx, q, []any{&reviewID, &review}, func() { reviewsByID[reviewID] = review },
		`SELECT id, review FROM log_reviews WHERE event_id = ?`, eventID)
	if err != nil {
		return nil, err
	}
	reviewsByLogID := map[uuid.UUID]api.Review{}
	err = visitRows(ctx, q, []any{&logID, &reviewID}, func() { reviewsByLogID[logID] = reviewsByID[reviewID] },
		`SELECT log_id, review_id FROM log_decisions WHERE event_id = ?`, eventID)
	return reviewsByLogID, err
}
