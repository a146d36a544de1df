package syncer

import (
	"context"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
)

// headerCache holds stored records without their data for one push, with nil for a key that is not stored.
type headerCache struct {
	tx      *store.Tx
	headers map[store.RecordKey]*store.Record
}

// loadHeaderCache reads every pushed record and its parent in one query.
func loadHeaderCache(ctx context.Context, tx *store.Tx, batch []pushedRecord) (headerCache, error) {
	var keys []store.RecordKey
	for _, pushed := range batch {
		if pushed.change == nil {
			continue
		}
		keys = append(keys, pushed.change.RecordKey)
		if parentKey := pushed.change.GetParent(); parentKey != nil {
			keys = append(keys, *parentKey)
		}
	}
	headers, err := tx.FindRecordHeaders(ctx, keys)
	return headerCache{tx: tx, headers: headers}, err
}

// findOwnHeader returns nil for a missing record, and fails with forbidden for another user's.
func (c headerCache) findOwnHeader(ctx context.Context, key store.RecordKey) (header *store.Record, err error) {
	header, isCached := c.headers[key]
	if !isCached {
		if header, err = c.tx.FindRecordHeader(ctx, key); err != nil {
			return nil, err
		}
		c.headers[key] = header
	}
	if header != nil && header.OwnerID != c.tx.UserID {
		// Anyone can compute a derived id, so naming the key would tell a rider that another rider has a manual log.
		return nil, apperror.New(api.ErrorCodeForbidden, "the record or its parent belongs to another account")
	}
	return header, nil
}

// invalidateAffected drops the headers that a change can affect: its own, and after a deletion those of any descendant.
func (c headerCache) invalidateAffected(change *change) {
	if change.Deleted {
		clear(c.headers)
	}
	delete(c.headers, change.RecordKey)
}
