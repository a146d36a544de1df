package store

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"
)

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

// findRow returns the query's first row, or nil if there is none.
func findRow[T any](ctx context.Context, q *Queries, query string, args ...any) (*T, error) {
	row, err := getRow[T](ctx, q, query, args...)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &row, nil
}

// getRow returns the first row of a query that always has one.
func getRow[T any](ctx context.Context, q *Queries, query string, args ...any) (row T, err error) {
	if err := q.flushInserts(ctx); err != nil {
		return row, err
	}
	err = sqlx.GetContext(ctx, q.db, &row, query, args...)
	return row, err
}

// listRows returns the query's rows. The slice is never nil, so it encodes as a JSON array.
func listRows[T any](ctx context.Context, q *Queries, query string, args ...any) ([]T, error) {
	if err := q.flushInserts(ctx); err != nil {
		return nil, err
	}
	rows := []T{}
	err := sqlx.SelectContext(ctx, q.db, &rows, query, args...)
	return rows, err
}

// visitRows scans each of the query's rows into columns and calls visit. It is for queries of many rows,
// where the reflection and allocation of listRows dominate.
func visitRows(ctx context.Context, q *Queries, columns []any, visit func(), query string, args ...any) error {
	if err := q.flushInserts(ctx); err != nil {
		return err
	}
	rows, err := q.db.QueryContext(ctx, query, args...)
	if err != nil {
		return err
	}
	defer rows.Close() //nolint:errcheck // After the last row, rows.Err reports the same failure.
	for rows.Next() {
		if err := rows.Scan(columns...); err != nil {
			return err
		}
		visit()
	}
	return rows.Err()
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

func (q *Queries) runStatement(ctx context.Context, statement string, args ...any) error {
	if err := q.flushInserts(ctx); err != nil {
		return err
	}
	_, err := q.db.ExecContext(ctx, statement, args...)
	return err
}
