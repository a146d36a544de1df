package record

import (
	"context"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// GetOwnedData returns the data of a live record of ownerID. It fails with record_deleted for a tombstone,
// and with not_found for a record that is missing or another user's.
func GetOwnedData[T any](ctx context.Context, queries *store.Queries, ownerID uuid.UUID, key store.RecordKey) (T, error) {
	var empty T
	stored, err := queries.FindRecord(ctx, key)
	switch {
	case err != nil:
		return empty, err
	case stored == nil || stored.OwnerID != ownerID:
		return empty, NewNotFoundError(key)
	case stored.Deleted:
		return empty, apperror.New(api.ErrorCodeRecordDeleted, "%s %s has been deleted", key.Type, key.ID)
	}
	return DecodeData[T](stored)
}

// NewNotFoundError is the answer both for a missing record and for one that the caller may not read.
func NewNotFoundError(key store.RecordKey) error {
	return apperror.New(api.ErrorCodeNotFound, "%s %s was not found", key.Type, key.ID)
}

// ValidateReference refuses a reference to another user's record. The record may be missing or deleted.
func ValidateReference(ctx context.Context, tx *store.Tx, field string, key store.RecordKey) error {
	stored, err := tx.FindRecordHeader(ctx, key)
	if err != nil {
		return err
	}
	if stored != nil && stored.OwnerID != tx.UserID {
		return &apperror.Error{Code: api.ErrorCodeForbidden, Message: field + ": belongs to another account", Field: field}
	}
	return nil
}
