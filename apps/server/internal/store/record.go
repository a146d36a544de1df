package store

import (
	"context"
	"slices"

	"github.com/google/uuid"
)

// RecordKey identifies a record among those of all users.
type RecordKey struct {
	Type string    `db:"type"`
	ID   uuid.UUID `db:"id"`
}

// Record is the current version of a synced record.
type Record struct {
	RecordKey
	OwnerID    uuid.UUID  `db:"owner_id"`
	UpdatedAt  Instant    `db:"updated_at"`
	Deleted    bool       `db:"deleted"`
	ParentType *string    `db:"parent_type"`
	ParentID   *uuid.UUID `db:"parent_id"`
	// Data is canonical JSON, or nil for a tombstone.
	Data []byte `db:"data"`
}

// GetParent returns the key of the record's parent, or nil if it has none.
func (r *Record) GetParent() *RecordKey {
	if r.ParentType == nil || r.ParentID == nil {
		return nil
	}
	return &RecordKey{Type: *r.ParentType, ID: *r.ParentID}
}

// SetParent sets the key of the record's parent.
func (r *Record) SetParent(parent RecordKey) {
	r.ParentType, r.ParentID = &parent.Type, &parent.ID
}

// RecordSize is the length of a record's data, with the record's position in a paged list.
type RecordSize struct {
	Position  int64 `db:"position"`
	ByteCount int   `db:"data_size"`
}

const (
	recordHeaderColumns = `r.type, r.id, r.owner_id, r.updated_at, r.deleted, r.parent_type, r.parent_id`
	recordColumns       = recordHeaderColumns + `, r.data`
)

// FindRecord returns the record or its tombstone, whoever owns it. The caller must check OwnerID.
func (q *Queries) FindRecord(ctx context.Context, key RecordKey) (*Record, error) {
	return findRow[Record](ctx, q, `SELECT `+recordColumns+` FROM records r WHERE r.type = ? AND r.id = ?`, key.Type, key.ID)
}

// FindRecordHeader is FindRecord without Data.
func (q *Queries) FindRecordHeader(ctx context.Context, key RecordKey) (*Record, error) {
	return findRow[Record](ctx, q, `SELECT `+recordHeaderColumns+` FROM records r WHERE r.type = ? AND r.id = ?`, key.Type, key.ID)
}

// FindRecordHeaders maps each key to what FindRecordHeader would return.
func (q *Queries) FindRecordHeaders(ctx context.Context, keys []RecordKey) (map[RecordKey]*Record, error) {
	headersByKey := make(map[RecordKey]*Record, len(keys))
	if len(keys) == 0 {
		return headersByKey, nil
	}
	keyRows := make([][]any, len(keys))
	for index, key := range keys {
		keyRows[index], headersByKey[key] = []any{key.Type, key.ID}, nil
	}
	headers, err := listRows[Record](ctx, q,
		`SELECT `+recordHeaderColumns+` FROM records r FORCE INDEX (PRIMARY) WHERE (r.type, r.id) IN (`+formatPlaceholders(keyRows)+`)`,
		slices.Concat(keyRows...)...)
	for _, header := range headers {
		headersByKey[header.RecordKey] = &header
	}
	return headersByKey, err
}

// ListChildHeaders returns the user's live records under a parent, without Data.
func (tx *Tx) ListChildHeaders(ctx context.Context, parent RecordKey) ([]Record, error) {
	return listRows[Record](ctx, &tx.Queries,
		`SELECT `+recordHeaderColumns+` FROM records r FORCE INDEX (records_by_parent)
		 WHERE r.parent_id = ? AND r.parent_type = ? AND r.owner_id = ? AND NOT r.deleted`,
		parent.ID, parent.Type, tx.UserID)
}

// InsertRecord stores a new record of the transaction's user. With isPulled, it takes the user's next revision.
func (tx *Tx) InsertRecord(record Record, isPulled bool) {
	tx.bufferInsert(`INSERT INTO records (type, id, owner_id, revision, updated_at, deleted, parent_type, parent_id, data)`,
		record.Type, record.ID, tx.UserID, tx.allocateRevision(isPulled),
		record.UpdatedAt, record.Deleted, record.ParentType, record.ParentID, record.Data)
}

// UpdateRecord replaces the version of a record of the transaction's user. The parent stays as it is.
func (tx *Tx) UpdateRecord(ctx context.Context, record Record, isPulled bool) error {
	return tx.runStatement(ctx,
		`UPDATE records SET revision = ?, updated_at = ?, deleted = ?, data = ? WHERE type = ? AND id = ? AND owner_id = ?`,
		tx.allocateRevision(isPulled), record.UpdatedAt, record.Deleted, record.Data, record.Type, record.ID, tx.UserID)
}

func (tx *Tx) allocateRevision(isPulled bool) *int64 {
	if !isPulled {
		return nil
	}
	tx.revision++
	return new(tx.revision)
}

// ListChangedRecordSizes returns the sizes of the owner's records after a revision. Position is the revision.
func (q *Queries) ListChangedRecordSizes(ctx context.Context, ownerID uuid.UUID, afterRevision int64, limit int) ([]RecordSize, error) {
	return listRows[RecordSize](ctx, q,
		`SELECT revision AS position, data_size FROM records WHERE owner_id = ? AND revision > ? ORDER BY revision LIMIT ?`,
		ownerID, afterRevision, limit)
}

// ListChangedRecords returns the owner's records in the revision range (afterRevision, lastRevision].
func (q *Queries) ListChangedRecords(ctx context.Context, ownerID uuid.UUID, afterRevision, lastRevision int64) ([]Record, error) {
	return listRows[Record](ctx, q,
		`SELECT `+recordColumns+` FROM records r FORCE INDEX (records_by_revision)
		 WHERE r.owner_id = ? AND r.revision > ? AND r.revision <= ? ORDER BY r.revision`,
		ownerID, afterRevision, lastRevision)
}

// GetSyncEpoch returns the value that identifies this database's history.
func (q *Queries) GetSyncEpoch(ctx context.Context) (string, error) {
	return getRow[string](ctx, q, `SELECT epoch FROM sync_epoch WHERE id = 1`)
}

// RotateSyncEpoch makes every phone resend its data. The epoch is random, not a counter, so that restoring
// one backup twice cannot repeat a value.
func (s *Store) RotateSyncEpoch(ctx context.Context) error {
	return s.runStatement(ctx, `UPDATE sync_epoch SET epoch = HEX(RANDOM_BYTES(16)) WHERE id = 1`)
}
