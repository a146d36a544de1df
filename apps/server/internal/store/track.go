package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// isTrackVisible is the condition under which riders see the track t. It tests distance_m, not roadbook_id,
// so that the track stays visible after its organiser's account is deleted.
const isTrackVisible = `(NOT t.archived AND t.distance_m IS NOT NULL
	AND EXISTS (SELECT 1 FROM checkpoints WHERE track_id = t.id AND NOT archived))`

// Track is a visible track as the event's lists show it.
type Track struct {
	ID              uuid.UUID      `db:"id"`
	EventID         uuid.UUID      `db:"event_id"`
	Name            string         `db:"name"`
	Difficulty      api.Difficulty `db:"difficulty"`
	DistanceM       float64        `db:"distance_m"`
	PreviewLine     *string        `db:"preview_line"`
	HasRoadbook     bool           `db:"has_roadbook"`
	CheckpointCount int            `db:"checkpoint_count"`
}

// RoadbookManifest is what a download needs to know about a roadbook before fetching it.
type RoadbookManifest struct {
	RoadbookID uuid.UUID   `json:"roadbookId"`
	Version    string      `json:"version"`
	Bounds     api.Bounds  `json:"bounds"`
	PhotoIDs   []uuid.UUID `json:"photoIds"`
}

// RoadbookSummary is what a track copies from its roadbook.
type RoadbookSummary struct {
	DistanceM   float64
	PreviewLine *string
	Manifest    RoadbookManifest
}

// TrackManifest is a visible track that has a roadbook.
type TrackManifest struct {
	ID       uuid.UUID              `db:"id"`
	Roadbook JSON[RoadbookManifest] `db:"roadbook_manifest"`
}

// Attachment is a track that is not archived and has a given roadbook.
type Attachment struct {
	TrackID uuid.UUID `db:"id"`
	EventID uuid.UUID `db:"event_id"`
}

// ListVisibleTracks returns the events' visible tracks in order.
func (q *Queries) ListVisibleTracks(ctx context.Context, eventIDs []uuid.UUID) ([]Track, error) {
	return listRowsByIDs[Track](ctx, q, `
		SELECT t.id, t.event_id, t.name, t.difficulty, t.distance_m, t.preview_line, t.roadbook_id IS NOT NULL AS has_roadbook,
		       (SELECT COUNT(*) FROM checkpoints WHERE track_id = t.id AND NOT archived) AS checkpoint_count
		FROM event_tracks t WHERE t.event_id IN (?) AND `+isTrackVisible+` ORDER BY t.sort_order, t.id`, eventIDs)
}

// ListTrackManifests returns the event's downloadable tracks in order.
func (q *Queries) ListTrackManifests(ctx context.Context, eventID uuid.UUID) ([]TrackManifest, error) {
	return listRows[TrackManifest](ctx, q, `
		SELECT t.id, t.roadbook_manifest FROM event_tracks t
		WHERE t.event_id = ? AND t.roadbook_id IS NOT NULL AND `+isTrackVisible+` ORDER BY t.sort_order, t.id`, eventID)
}

// IsRoadbookInEvent reports whether one of the event's visible tracks has the roadbook.
func (q *Queries) IsRoadbookInEvent(ctx context.Context, roadbookID, eventID uuid.UUID) (bool, error) {
	return getRow[bool](ctx, q,
		`SELECT EXISTS (SELECT 1 FROM event_tracks t WHERE t.roadbook_id = ? AND t.event_id = ? AND `+isTrackVisible+`)`,
		roadbookID, eventID)
}

// FindSharedMediaOwnerID returns the owner of a media record whose roadbook is on a visible track of an event
// that the rider joined.
func (q *Queries) FindSharedMediaOwnerID(ctx context.Context, riderID, mediaID uuid.UUID) (*uuid.UUID, error) {
	return findRow[uuid.UUID](ctx, q, `
		SELECT r.owner_id FROM records r
		JOIN event_tracks t ON t.roadbook_id = r.parent_id AND `+isTrackVisible+`
		JOIN participations p ON p.event_id = t.event_id AND p.rider_id = ?
		WHERE r.type = 'media' AND r.id = ? AND r.parent_type = 'roadbook' LIMIT 1`, riderID, mediaID)
}

// ListAttachments returns the tracks that use the roadbook.
func (q *Queries) ListAttachments(ctx context.Context, roadbookID uuid.UUID) ([]Attachment, error) {
	return listRows[Attachment](ctx, q, `SELECT id, event_id FROM event_tracks WHERE roadbook_id = ? AND NOT archived`, roadbookID)
}

// CountOtherTracks counts the event's tracks that are not archived, except the one with exceptID.
func (q *Queries) CountOtherTracks(ctx context.Context, eventID, exceptID uuid.UUID) (int, error) {
	return getRow[int](ctx, q, `SELECT COUNT(*) FROM event_tracks WHERE event_id = ? AND id <> ? AND NOT archived`, eventID, exceptID)
}

// IsTrackPublished reports whether the track is visible in a listed event.
func (q *Queries) IsTrackPublished(ctx context.Context, trackID uuid.UUID) (bool, error) {
	return getRow[bool](ctx, q, `
		SELECT EXISTS (SELECT 1 FROM event_tracks t JOIN events e ON e.id = t.event_id
		               WHERE t.id = ? AND e.is_listed AND `+isTrackVisible+`)`, trackID)
}

// SaveTrack stores a track without a roadbook. SaveTrackRoadbook attaches one.
func (tx *Tx) SaveTrack(ctx context.Context, id uuid.UUID, track api.EventTrackData) error {
	return tx.runStatement(ctx, `
		INSERT INTO event_tracks (id, event_id, name, difficulty, sort_order, archived) VALUES (?, ?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE name = new.name, difficulty = new.difficulty, sort_order = new.sort_order,
		    archived = new.archived, roadbook_id = NULL, distance_m = NULL, preview_line = NULL, roadbook_manifest = NULL`,
		id, track.EventID, track.Name, track.Difficulty, track.Order, track.Archived)
}

// SaveTrackRoadbook attaches a roadbook to the track, or replaces the track's copy of its summary.
func (tx *Tx) SaveTrackRoadbook(ctx context.Context, trackID uuid.UUID, roadbook RoadbookSummary) error {
	return tx.runStatement(ctx,
		`UPDATE event_tracks SET roadbook_id = ?, distance_m = ?, preview_line = ?, roadbook_manifest = ? WHERE id = ?`,
		roadbook.Manifest.RoadbookID, roadbook.DistanceM, roadbook.PreviewLine, JSON[RoadbookManifest]{roadbook.Manifest}, trackID)
}
