package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// Checkpoint is a row of checkpoints with its track's name.
type Checkpoint struct {
	ID        uuid.UUID `db:"id"`
	TrackID   uuid.UUID `db:"track_id"`
	TrackName string    `db:"track_name"`
	Code      string    `db:"code"`
	Lat       float64   `db:"lat"`
	Lon       float64   `db:"lon"`
	RadiusM   int       `db:"radius_m"`
	Points    int       `db:"points"`
	// Archived is also true if the checkpoint's track is archived.
	Archived bool `db:"archived"`
}

const (
	checkpointTables  = `checkpoints c JOIN event_tracks t ON t.id = c.track_id`
	selectCheckpoints = `
		SELECT c.id, c.track_id, t.name AS track_name, c.code, c.lat, c.lon, c.radius_m, c.points,
		       c.archived OR t.archived AS archived
		FROM ` + checkpointTables
)

// ListCheckpoints returns the event's checkpoints in order, archived ones included.
func (q *Queries) ListCheckpoints(ctx context.Context, eventID uuid.UUID) ([]Checkpoint, error) {
	return listRows[Checkpoint](ctx, q, selectCheckpoints+` WHERE t.event_id = ? ORDER BY c.sort_order, c.id`, eventID)
}

// ListCheckpointsByIDs returns the checkpoints, archived ones included, in any order.
func (q *Queries) ListCheckpointsByIDs(ctx context.Context, ids []uuid.UUID) ([]Checkpoint, error) {
	return listRowsByIDs[Checkpoint](ctx, q, selectCheckpoints+` WHERE c.id IN (?)`, ids)
}

// CountOtherCheckpoints counts the track's checkpoints that are not archived, except the one with exceptID.
func (q *Queries) CountOtherCheckpoints(ctx context.Context, trackID, exceptID uuid.UUID) (int, error) {
	return getRow[int](ctx, q, `SELECT COUNT(*) FROM checkpoints WHERE track_id = ? AND id <> ? AND NOT archived`, trackID, exceptID)
}

// SaveCheckpoint stores a checkpoint.
func (tx *Tx) SaveCheckpoint(ctx context.Context, id uuid.UUID, checkpoint api.CheckpointData) error {
	return tx.runStatement(ctx, `
		INSERT INTO checkpoints (id, track_id, code, lat, lon, radius_m, points, sort_order, archived)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE code = new.code, lat = new.lat, lon = new.lon, radius_m = new.radius_m,
		    points = new.points, sort_order = new.sort_order, archived = new.archived`,
		id, checkpoint.TrackID, checkpoint.Code, checkpoint.Lat, checkpoint.Lon, checkpoint.RadiusM,
		checkpoint.Points, checkpoint.Order, checkpoint.Archived)
}

// FindCheckpointEventID returns the event of the checkpoint, archived or not.
func (q *Queries) FindCheckpointEventID(ctx context.Context, id uuid.UUID) (*uuid.UUID, error) {
	return findRow[uuid.UUID](ctx, q, `SELECT t.event_id FROM `+checkpointTables+` WHERE c.id = ?`, id)
}

// ListCheckpointIDs returns the ids of the event's checkpoints, archived ones included.
func (q *Queries) ListCheckpointIDs(ctx context.Context, eventID uuid.UUID) ([]uuid.UUID, error) {
	return listRows[uuid.UUID](ctx, q, `SELECT c.id FROM `+checkpointTables+` WHERE t.event_id = ?`, eventID)
}
