package store

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

// Event is a row of events as one user sees it.
type Event struct {
	ID                 uuid.UUID       `db:"id"`
	Name               string          `db:"name"`
	Description        string          `db:"description"`
	LocationText       string          `db:"location_text"`
	StartsAt           *Instant        `db:"starts_at"`
	EndsAt             *Instant        `db:"ends_at"`
	Timezone           string          `db:"timezone"`
	Publication        api.Publication `db:"publication"`
	SafetyInfo         *string         `db:"safety_info"`
	HasRecovery        bool            `db:"has_recovery"`
	HasMedical         bool            `db:"has_medical"`
	IsListed           bool            `db:"is_listed"`
	DownloadVersion    string          `db:"download_version"`
	ResultsPublishedAt *Instant        `db:"results_published_at"`
	OrganiserName      *string         `db:"organiser_name"`
	IsOrganiser        bool            `db:"is_organiser"`
	// JoinedCategoryID is nil if the user has not joined.
	JoinedCategoryID *uuid.UUID `db:"joined_category_id"`
}

// EventFilter selects the union of the enabled sets of events.
type EventFilter struct {
	IncludesJoined   bool
	IncludesUpcoming bool
	Now              Instant
}

// selectEvents takes the user's id twice.
const selectEvents = `
	SELECT e.id, e.name, e.description, e.location_text, e.starts_at, e.ends_at, e.timezone, e.publication,
	       e.safety_info, e.has_recovery, e.has_medical, e.is_listed, e.download_version, e.results_published_at,
	       u.display_name AS organiser_name, e.organiser_id <=> ? AS is_organiser, p.category_id AS joined_category_id
	FROM events e
	LEFT JOIN users u ON u.id = e.organiser_id
	LEFT JOIN participations p ON p.event_id = e.id AND p.rider_id = ?`

// FindEvent returns the event, listed or not.
func (q *Queries) FindEvent(ctx context.Context, userID, eventID uuid.UUID) (*Event, error) {
	return findRow[Event](ctx, q, selectEvents+` WHERE e.id = ?`, userID, userID, eventID)
}

// ListEvents returns a page of events by startsAt and id. It chooses the page's ids first, so that no sort carries text.
func (q *Queries) ListEvents(ctx context.Context, userID uuid.UUID, filter EventFilter, page Page) ([]Event, error) {
	afterStartsAt := Instant(page.After.Position)
	return listRows[Event](ctx, q, selectEvents+`
		JOIN ((SELECT id, starts_at FROM participations JOIN events ON id = event_id
		       WHERE ? AND rider_id = ? AND (starts_at, id) > (?, ?))
		      UNION
		      (SELECT id, starts_at FROM events FORCE INDEX (upcoming_events)
		       WHERE ? AND publication = 'published' AND is_listed = TRUE AND ends_at >= ? AND (starts_at, id) > (?, ?)
		       ORDER BY starts_at, id LIMIT ?)
		      ORDER BY starts_at, id LIMIT ?) page ON page.id = e.id
		ORDER BY page.starts_at, page.id`,
		userID, userID,
		filter.IncludesJoined, userID, afterStartsAt, page.After.ID,
		filter.IncludesUpcoming, filter.Now, afterStartsAt, page.After.ID, page.Limit,
		page.Limit)
}

// LockEvent makes joins to the event wait for this transaction, and this transaction wait for those under way.
func (tx *Tx) LockEvent(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `SELECT 1 FROM events WHERE id = ? FOR UPDATE`, eventID)
}

// LockEventForShare is the joining rider's side of LockEvent. Riders do not wait for each other.
func (tx *Tx) LockEventForShare(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `SELECT 1 FROM events WHERE id = ? FOR SHARE`, eventID)
}

// SaveEvent stores an event of the transaction's user.
func (tx *Tx) SaveEvent(ctx context.Context, id uuid.UUID, event api.EventData) error {
	return tx.runStatement(ctx, `
		INSERT INTO events (id, organiser_id, name, description, location_text, starts_at, ends_at, timezone,
		                    publication, safety_info, has_recovery, has_medical)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) AS new
		ON DUPLICATE KEY UPDATE name = new.name, description = new.description, location_text = new.location_text,
		    starts_at = new.starts_at, ends_at = new.ends_at, timezone = new.timezone, publication = new.publication,
		    safety_info = new.safety_info, has_recovery = new.has_recovery, has_medical = new.has_medical`,
		id, tx.UserID, event.Name, event.Description, event.LocationText, (*Instant)(event.StartsAt), (*Instant)(event.EndsAt),
		event.Timezone, event.Publication, event.SafetyInfo, event.HasRecovery, event.HasMedical)
}

// MarkEventListedIfComplete shows a published event to riders if it has a category and a visible track.
func (tx *Tx) MarkEventListedIfComplete(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `
		UPDATE events e SET is_listed = TRUE
		WHERE e.id = ? AND NOT e.is_listed AND e.publication <> 'draft'
		  AND EXISTS (SELECT 1 FROM categories WHERE event_id = e.id AND NOT archived)
		  AND EXISTS (SELECT 1 FROM event_tracks t WHERE t.event_id = e.id AND `+isTrackVisible+`)`, eventID)
}

// RenewDownloadVersion tells riders that their download is out of date. The version is random, not a counter,
// so that a restored backup cannot repeat one.
func (tx *Tx) RenewDownloadVersion(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `UPDATE events SET download_version = HEX(RANDOM_BYTES(8)) WHERE id = ?`, eventID)
}

// DeleteEvent erases an event of the transaction's user with every row under it.
func (tx *Tx) DeleteEvent(ctx context.Context, eventID uuid.UUID) error {
	return tx.runStatement(ctx, `DELETE FROM events WHERE id = ? AND organiser_id = ?`, eventID, tx.UserID)
}

// IsEventRowStored reports whether an event, category, track, checkpoint or update has the given id.
func (q *Queries) IsEventRowStored(ctx context.Context, id uuid.UUID) (bool, error) {
	return getRow[bool](ctx, q, `
		SELECT EXISTS (SELECT 1 FROM events WHERE id = ?) OR EXISTS (SELECT 1 FROM categories WHERE id = ?)
		    OR EXISTS (SELECT 1 FROM event_tracks WHERE id = ?) OR EXISTS (SELECT 1 FROM checkpoints WHERE id = ?)
		    OR EXISTS (SELECT 1 FROM updates WHERE id = ?)`, id, id, id, id, id)
}

// CloseOrganisedEvents ends every event of the transaction's user no later than now, and removes its roadbooks.
func (tx *Tx) CloseOrganisedEvents(ctx context.Context, now Instant) error {
	// Both ends of the hours are inclusive, so an event that ends at now would still be live.
	closedAt := now - 1
	err := tx.runStatement(ctx,
		`UPDATE events SET starts_at = LEAST(starts_at, ?), ends_at = LEAST(ends_at, ?) WHERE organiser_id = ?`,
		closedAt, closedAt, tx.UserID)
	if err != nil {
		return err
	}
	return tx.runStatement(ctx, `
		UPDATE event_tracks t JOIN events e ON e.id = t.event_id
		SET t.roadbook_id = NULL, t.preview_line = NULL, t.roadbook_manifest = NULL WHERE e.organiser_id = ?`, tx.UserID)
}

// DeleteUnjoinedEvents erases the events of the transaction's user that nobody else joined.
func (tx *Tx) DeleteUnjoinedEvents(ctx context.Context) error {
	return tx.runStatement(ctx, `
		DELETE FROM events WHERE organiser_id = ?
		  AND NOT EXISTS (SELECT 1 FROM participations p WHERE p.event_id = events.id AND p.rider_id <> ?)`,
		tx.UserID, tx.UserID)
}
