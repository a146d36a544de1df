package store

import (
	"context"
	"slices"
	"strings"
)

const insertBatchRowCount = 500

// bufferedInsert is the rows that wait for one INSERT statement, which lacks its VALUES clause.
type bufferedInsert struct {
	statement string
	rows      [][]any
}

// bufferInsert delays a row until the transaction's next other statement or its commit, so that consecutive rows of
// one table share a statement. Reads therefore see the row, and a failure to insert it is that statement's error.
func (tx *Tx) bufferInsert(statement string, row ...any) {
	index := slices.IndexFunc(tx.bufferedInserts, func(insert bufferedInsert) bool { return insert.statement == statement })
	if index < 0 {
		tx.bufferedInserts = append(tx.bufferedInserts, bufferedInsert{statement: statement, rows: [][]any{row}})
		return
	}
	tx.bufferedInserts[index].rows = append(tx.bufferedInserts[index].rows, row)
}

func (q *Queries) flushInserts(ctx context.Context) error {
	for len(q.bufferedInserts) > 0 {
		insert := q.bufferedInserts[0]
		q.bufferedInserts = q.bufferedInserts[1:]
		for rows := range slices.Chunk(insert.rows, insertBatchRowCount) {
			if _, err := q.db.ExecContext(ctx, insert.statement+" VALUES "+formatPlaceholders(rows), slices.Concat(rows...)...); err != nil {
				return err
			}
		}
	}
	return nil
}

// formatPlaceholders returns "(?, ?), (?, ?)" for two rows of two values. rows must not be empty.
func formatPlaceholders(rows [][]any) string {
	row := "(?" + strings.Repeat(", ?", len(rows[0])-1) + ")"
	return row + strings.Repeat(", "+row, len(rows)-1)
}
