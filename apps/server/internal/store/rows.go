package store

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"
)

const insertBatchRowCount = 500

// PageKey is a row's sort key in a paged list. Position is an instant or a sequence number, and ID breaks ties.
type PageKey struct {
	Position int64
	ID       uuid.UUID
}

// Page selects at most Limit rows that sort after a key.
type Page struct {
	After PageKey
	Limit int
}

// insertRows runs an INSERT with :name parameters for every row, many rows a statement.
func insertRows[T any](ctx context.Context, tx *Tx, statement string, rows []T) error {
	for batch := range slices.Chunk(rows, insertBatchRowCount) {
		if _, err := sqlx.NamedExecContext(ctx, tx.db, statement, batch); err != nil {
			return err
		}
	}
	return nil
}

// listRowsByIDs is listRows for a query whose only parameter is an IN (?) list.
func listRowsByIDs[T any](ctx context.Context, q *Queries, query string, ids []uuid.UUID) ([]T, error) {
	if len(ids) == 0 {
		return []T{}, nil
	}
	expandedQuery, args, err := sqlx.In(query, ids)
	if err != nil {
		return nil, err
	}
	return listRows[T](ctx, q, expandedQuery, args...)
}
