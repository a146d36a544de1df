// Package record holds what features and the syncer share: the rules of a record type, encoding and paging.
package record

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
)

// The core record types.
const (
	TypeProfile    = string(api.ProfileRecordTypeProfile)
	TypeRide       = string(api.RideRecordTypeRide)
	TypeTrackChunk = string(api.TrackChunkRecordTypeTrackChunk)
	TypeMedia      = string(api.MediaRecordTypeMedia)
	TypeRoadbook   = string(api.RoadbookRecordTypeRoadbook)
)

// Route names the HTTP route that accepts a record type.
type Route string

// RouteSyncPush is POST /sync/push, the default.
const RouteSyncPush Route = ""

// ErrStoredVersionWins supersedes the pushed version. ValidateWrite and ValidateDelete may return it for a stored record.
var ErrStoredVersionWins = errors.New("the stored version wins")

// Rules is what a feature declares about a pushed record type whose data has the generated type T.
// The syncer handles the schema, ownership, parents, last-write-wins, tombstones and pulls. Every hook is optional.
//
// A coded error from a Validate hook rejects the record, except parent_missing, which defers it.
// Those hooks must not write. Any error from an After hook rolls back the whole push.
type Rules[T any] struct {
	// Type is the record's "type".
	Type string
	// Route is the only route that accepts the type.
	Route Route
	// IsImmutable makes the first stored version win.
	IsImmutable bool
	// IsDeletable accepts a pushed tombstone. A record is always deleted with its parent.
	IsDeletable bool
	// IsOmittedFromPull marks a bulky type that has its own download route.
	IsOmittedFromPull bool

	// Decode replaces DecodeEnvelope with a faster equivalent.
	Decode func(fields Fields) (Envelope[T], error)
	// DeriveID returns the only id that the record may have, for a type whose id follows from its natural key.
	DeriveID func(data T, ownerID uuid.UUID) uuid.UUID
	// ValidateData checks what the schema cannot express. It runs before the transaction.
	ValidateData func(data T) error
	// GetParent names a record of the same owner that must be stored first. It cannot change between versions.
	GetParent func(data T) store.RecordKey
	// ValidateWrite checks a winning version against the database.
	ValidateWrite func(ctx context.Context, tx *store.Tx, write Write[T]) error
	// AfterWrite updates the feature's own tables.
	AfterWrite func(ctx context.Context, tx *store.Tx, write Write[T]) error
	// ValidateDelete checks a pushed tombstone of a live record.
	ValidateDelete func(ctx context.Context, tx *store.Tx, id uuid.UUID) error
	// AfterDelete erases what the feature holds for a stored record of tx.UserID.
	AfterDelete func(ctx context.Context, tx *store.Tx, id uuid.UUID) error
}

// Write is a version that replaces the stored one.
type Write[T any] struct {
	ID        uuid.UUID
	UpdatedAt store.Instant
	Data      T
	// Previous is the stored version, or nil for a new record.
	Previous *store.Record
	// Parent is the live parent without its Data, or nil if the type has none.
	Parent *store.Record
}
