package store

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// CheckpointLog is a rider's log with the organiser's latest decision on it.
type CheckpointLog struct {
	Sequence     int64
	ID           uuid.UUID
	CheckpointID uuid.UUID
	RiderID      uuid.UUID
	DisplayName  *string
	LoggedAt     Instant
	ReceivedAt   Instant
	Lat          float64
	Lon          float64
	AccuracyM    float64
	Mocked       bool
	Review       api.Review
	Reason       *string
	DecidedAt    *Instant
}

// RiderLog is the state of one checkpoint for one rider: the manual log if there is one, or else the rider's own.
type RiderLog struct {
	CheckpointID uuid.UUID  `db:"checkpoint_id"`
	Code         string     `db:"code"`
	TrackName    string     `db:"track_name"`
	LoggedAt     Instant    `db:"logged_at"`
	Review       api.Review `db:"review"`
	Reason       *string    `db:"reason"`
	IsManual     bool       `db:"is_manual"`
}

const (
	reviewedLogs = `checkpoint_logs l
		LEFT JOIN log_decisions d ON d.event_id = l.event_id AND d.log_id = l.id
		LEFT JOIN log_reviews r ON r.event_id = d.event_id AND r.id = d.review_id`
	currentReview = `COALESCE(r.review, 'pending')`
)

// ListEventLogs returns a page of the event's logs in order of arrival.
// With an inner join, or without the index hint, MySQL can sort all of the event's rows for each page.
func (q *Queries) ListEventLogs(ctx context.Context, eventID uuid.UUID, page Page) ([]CheckpointLog, error) {
	logs := make([]CheckpointLog, 0, page.Limit)
	var log CheckpointLog
	columns := []any{
		&log.Sequence, &log.ID, &log.CheckpointID, &log.RiderID, &log.LoggedAt, &log.ReceivedAt, &log.Lat, &log.Lon,
		&log.AccuracyM, &log.Mocked, &log.DisplayName, &log.Review, &log.Reason, &log.DecidedAt,
	}
	err := visitRows(ctx, q, columns, func() { logs = append(logs, log) }, `
		SELECT /*+ INDEX(l PRIMARY) */
		       l.sequence, l.id, l.checkpoint_id, l.rider_id, l.logged_at, l.received_at, l.lat, l.lon, l.accuracy_m, l.mocked,
		       u.display_name, `+currentReview+`, r.reason, d.decided_at
		FROM `+reviewedLogs+` LEFT JOIN users u ON u.id = l.rider_id
		WHERE l.event_id = ? AND l.sequence > ? ORDER BY l.sequence LIMIT ?`, eventID, page.After.Position, page.Limit)
	return logs, err
}

// ListRiderLogs returns a page of the rider's logs in the event, by checkpoint id.
func (q *Queries) ListRiderLogs(ctx context.Context, eventID, riderID uuid.UUID, page Page) ([]RiderLog, error) {
	return listRows[RiderLog](ctx, q, `
		WITH recorded AS (
		    SELECT checkpoint_id, logged_at, 'accepted' AS review, reason, TRUE AS is_manual
		    FROM manual_logs WHERE event_id = ? AND rider_id = ? AND NOT withdrawn
		), own AS (
		    SELECT l.checkpoint_id, l.logged_at, `+currentReview+` AS review, r.reason, FALSE AS is_manual
		    FROM `+reviewedLogs+`
		    WHERE l.event_id = ? AND l.rider_id = ? AND l.checkpoint_id NOT IN (SELECT checkpoint_id FROM recorded)
		)
		SELECT merged.*, c.code, t.name AS track_name
		FROM (TABLE recorded UNION ALL TABLE own) merged
		JOIN checkpoints c ON c.id = merged.checkpoint_id
		JOIN event_tracks t ON t.id = c.track_id
		WHERE merged.checkpoint_id > ? ORDER BY merged.checkpoint_id LIMIT ?`,
		eventID, riderID, eventID, riderID, page.After.ID, page.Limit)
}

// HasLogOnTrack reports whether the transaction's user logged one of the track's checkpoints, or the organiser
// recorded one for them.
func (tx *Tx) HasLogOnTrack(ctx context.Context, eventID, trackID uuid.UUID) (bool, error) {
	return getRow[bool](ctx, &tx.Queries, `
		SELECT EXISTS (
		    SELECT 1 FROM (SELECT checkpoint_id FROM checkpoint_logs WHERE event_id = ? AND rider_id = ?
		                   UNION ALL
		                   SELECT checkpoint_id FROM manual_logs WHERE event_id = ? AND rider_id = ? AND NOT withdrawn) logged
		    JOIN checkpoints c ON c.id = logged.checkpoint_id WHERE c.track_id = ?)`,
		eventID, tx.UserID, eventID, tx.UserID, trackID)
}

// InsertCheckpointLog stores a log of the transaction's user.
func (tx *Tx) InsertCheckpointLog(id uuid.UUID, log api.CheckpointLogData, receivedAt Instant) {
	tx.bufferInsert(
		`INSERT INTO checkpoint_logs (event_id, id, rider_id, checkpoint_id, logged_at, received_at, lat, lon, accuracy_m, mocked)`,
		log.EventID, id, tx.UserID, log.CheckpointID, Instant(log.LoggedAt), receivedAt, log.Lat, log.Lon, log.AccuracyM, log.Mocked)
}

// SaveManualLog stores a checkpoint that the organiser recorded for a rider.
func (tx *Tx) SaveManualLog(ctx context.Context, eventID uuid.UUID, log api.ManualLogData) error {
	return tx.runStatement(ctx, `
		INSERT INTO manual_logs (event_id, rider_id, checkpoint_id, logged_at, reason, withdrawn) VALUES (?, ?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE logged_at = new.logged_at, reason = new.reason, withdrawn = new.withdrawn`,
		eventID, log.RiderID, log.CheckpointID, Instant(log.LoggedAt), log.Reason, log.Withdrawn)
}

// InsertLogReview applies the review to each of its logs that has no later decision. A tie goes to the greater id.
func (tx *Tx) InsertLogReview(ctx context.Context, id uuid.UUID, review api.LogReviewData) error {
	err := tx.runStatement(ctx, `INSERT INTO log_reviews (event_id, id, review, reason) VALUES (?, ?, ?, ?)`,
		review.EventID, id, review.Review, review.Reason)
	if err != nil {
		return err
	}
	decisions := make([][]any, len(review.LogIds))
	for index, logID := range review.LogIds {
		decisions[index] = []any{review.EventID, logID, id, Instant(review.DecidedAt)}
	}
	// Assignments run in order, so review_id must come first to compare with the stored decided_at.
	return tx.runStatement(ctx, `
		INSERT INTO log_decisions (event_id, log_id, review_id, decided_at) VALUES `+formatPlaceholders(decisions)+` AS new
		ON DUPLICATE KEY UPDATE
		    review_id = IF((new.decided_at, new.review_id) > (log_decisions.decided_at, log_decisions.review_id),
		                   new.review_id, log_decisions.review_id),
		    decided_at = GREATEST(new.decided_at, log_decisions.decided_at)`, slices.Concat(decisions...)...)
}
