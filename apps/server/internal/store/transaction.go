package store

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/jmoiron/sqlx"

	"gravelnote/server/internal/apperror"
)

const maxAttemptCount = 3

// Tx is a write transaction that holds one user's counter lock, so that user's writes commit in revision order.
type Tx struct {
	Queries
	UserID uuid.UUID

	revision       int64
	commitActions  []func()
	memoizedValues map[any]any
}

// AfterCommit defers an action that cannot be rolled back, such as deleting a file, until the commit succeeds.
func (tx *Tx) AfterCommit(action func()) {
	tx.commitActions = append(tx.commitActions, action)
}

// Memoize calls load once for each key in a transaction, so that the records of a push share one read.
// Each caller declares its own key type, as with context.WithValue.
func Memoize[Key comparable, Value any](tx *Tx, key Key, load func() (Value, error)) (Value, error) {
	if value, isLoaded := tx.memoizedValues[key].(Value); isLoaded {
		return value, nil
	}
	value, err := load()
	if err == nil {
		tx.memoizedValues[key] = value
	}
	return value, err
}

// WithUserTx runs write in a transaction that locks the user's revision counter, and commits if it returns nil.
// It fails with account_deleted once the user is gone.
//
// A deadlock, or a race with another user for one key, runs write again, so write must reset any state it builds.
func (s *Store) WithUserTx(ctx context.Context, userID uuid.UUID, write func(*Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := s.runUserTx(ctx, userID, write)
		isRetryable := hasErrorNumber(err, errorNumberDeadlock) || hasErrorNumber(err, errorNumberDuplicateKey)
		if !isRetryable || attempt == maxAttemptCount {
			return err
		}
	}
}

func (s *Store) runUserTx(ctx context.Context, userID uuid.UUID, write func(*Tx) error) error {
	return s.withWriteTx(ctx, userID, func(tx *Tx) error {
		revision, err := findRow[int64](ctx, &tx.Queries, `SELECT revision FROM revision_counters WHERE user_id = ? FOR UPDATE`, userID)
		if err != nil {
			return fmt.Errorf("lock revision counter: %w", err)
		}
		if revision == nil {
			return apperror.NewAccountDeleted()
		}
		tx.revision = *revision
		if err := write(tx); err != nil || tx.revision == *revision {
			return err
		}
		return tx.runStatement(ctx, `UPDATE revision_counters SET revision = ? WHERE user_id = ?`, tx.revision, userID)
	})
}

// WithSnapshot runs read in a read-only transaction whose queries all see the state at its first query.
func (s *Store) WithSnapshot(ctx context.Context, read func(*Queries) error) error {
	return s.withTx(ctx, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, func(sqlTx *sqlx.Tx) error {
		return read(&Queries{db: sqlTx})
	})
}

// withWriteTx uses READ COMMITTED: at MySQL's default level, "lock, compare, write" deadlocks on gap locks.
func (s *Store) withWriteTx(ctx context.Context, userID uuid.UUID, write func(*Tx) error) error {
	tx := &Tx{UserID: userID, memoizedValues: map[any]any{}}
	err := s.withTx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted}, func(sqlTx *sqlx.Tx) error {
		tx.db = sqlTx
		if err := write(tx); err != nil {
			return err
		}
		return tx.flushInserts(ctx)
	})
	if err != nil {
		return err
	}
	for _, action := range tx.commitActions {
		action()
	}
	return nil
}

func (s *Store) withTx(ctx context.Context, options *sql.TxOptions, run func(*sqlx.Tx) error) error {
	sqlTx, err := s.pool.BeginTxx(ctx, options)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer sqlTx.Rollback() //nolint:errcheck // After a commit it returns ErrTxDone; otherwise run's error is the cause.
	if err := run(sqlTx); err != nil {
		return err
	}
	return sqlTx.Commit()
}
