package syncer

import (
	"context"
	"fmt"

	"gravelnote/server/internal/store"
)

// applyTombstone deletes a record whatever its updatedAt: a deletion beats every edit.
func (s *Service) applyTombstone(ctx context.Context, tx *store.Tx, change *change, stored *store.Record) error {
	if stored == nil {
		// Kept, because another phone may still send the record.
		tx.InsertRecord(change.Record, change.recordType.isPulled)
		return nil
	}
	if stored.Deleted {
		return nil
	}
	if err := change.recordType.validateDelete(ctx, tx, stored.ID); err != nil {
		return err
	}
	return removeErrorCode(s.deleteWithChildren(ctx, tx, *stored, change.UpdatedAt))
}

func (s *Service) deleteWithChildren(ctx context.Context, tx *store.Tx, stored store.Record, deletedAt store.Instant) error {
	recordType, isKnown := s.recordTypes[stored.Type]
	if !isKnown {
		return fmt.Errorf("%s %s has a parent but no registered rules", stored.Type, stored.ID)
	}
	if err := tx.UpdateRecord(ctx, createTombstone(stored, deletedAt), recordType.isPulled); err != nil {
		return err
	}
	if err := recordType.afterDelete(ctx, tx, stored.ID); err != nil {
		return err
	}
	children, err := tx.ListChildHeaders(ctx, stored.RecordKey)
	if err != nil {
		return err
	}
	for _, child := range children {
		if err := s.deleteWithChildren(ctx, tx, child, deletedAt); err != nil {
			return err
		}
	}
	return nil
}

func createTombstone(version store.Record, deletedAt store.Instant) store.Record {
	version.UpdatedAt, version.Deleted, version.Data = deletedAt, true, nil
	return version
}
