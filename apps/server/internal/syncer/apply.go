package syncer

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// applyChange stores a change unless another version beats it, in which case it returns that version.
// It returns a coded error only before its first write.
func (s *Service) applyChange(ctx context.Context, tx *store.Tx, headers headerCache, change *change) (winner *store.Record, err error) {
	defer headers.invalidateAffected(change)
	stored, err := headers.findOwnHeader(ctx, change.RecordKey)
	if stored != nil {
		stored, err = tx.FindRecord(ctx, change.RecordKey)
	}
	if err != nil {
		return nil, err
	}
	if change.Deleted {
		err = s.applyTombstone(ctx, tx, change, stored)
	} else {
		winner, err = applyEdit(ctx, tx, headers, change, stored)
	}
	if stored != nil && errors.Is(err, record.ErrStoredVersionWins) {
		return stored, nil
	}
	return winner, err
}

// compareVersions orders by updatedAt. A tie goes to the greater data, so arrival order does not matter.
func compareVersions(a, b store.Record) int {
	return cmp.Or(cmp.Compare(a.UpdatedAt, b.UpdatedAt), bytes.Compare(a.Data, b.Data))
}

func applyEdit(ctx context.Context, tx *store.Tx, headers headerCache, change *change, stored *store.Record) (winner *store.Record, err error) {
	if stored != nil {
		order := compareVersions(change.Record, *stored)
		if order == 0 {
			return nil, nil
		}
		if order < 0 || stored.Deleted || change.recordType.isImmutable {
			return stored, nil
		}
	}
	parent, err := getParent(ctx, headers, change, stored)
	if err != nil {
		return nil, err
	}
	if parent != nil && parent.Deleted {
		// The tombstone is stored so that this record's own children are superseded too, not deferred.
		tombstone := createTombstone(change.Record, parent.UpdatedAt)
		return &tombstone, saveRecord(ctx, tx, change.recordType, tombstone, stored)
	}
	if err := change.validateWrite(ctx, tx, stored, parent); err != nil {
		return nil, err
	}
	if err := saveRecord(ctx, tx, change.recordType, change.Record, stored); err != nil {
		return nil, err
	}
	return nil, removeErrorCode(change.afterWrite(ctx, tx, stored, parent))
}

func getParent(ctx context.Context, headers headerCache, change *change, stored *store.Record) (*store.Record, error) {
	key := change.GetParent()
	if key == nil {
		return nil, nil
	}
	if stored != nil && *stored.GetParent() != *key {
		return nil, apperror.NewInvalidField("data", "the parent of a %s cannot change", change.Type)
	}
	parent, err := headers.findOwnHeader(ctx, *key)
	if err == nil && parent == nil {
		return nil, apperror.New(api.ErrorCodeParentMissing, "%s %s is not stored yet", key.Type, key.ID)
	}
	return parent, err
}

func saveRecord(ctx context.Context, tx *store.Tx, recordType *recordType, version store.Record, stored *store.Record) error {
	if stored == nil {
		tx.InsertRecord(version, recordType.isPulled)
		return nil
	}
	return tx.UpdateRecord(ctx, version, recordType.isPulled)
}

// removeErrorCode makes a failure after a write roll back the batch, instead of rejecting a half-written record.
func removeErrorCode(err error) error {
	if coded, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		return fmt.Errorf("record refused after its first write: %s", coded.Message)
	}
	return err
}
