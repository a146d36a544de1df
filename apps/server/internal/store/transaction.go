package store

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/apperror"
)

const maxAttemptCount = 3

// Tx is a write transaction that holds one user's counter lock, so that user's writes commit in revision order.
type Tx struct {
	Queries
	UserID uuid.UUID

	revision      int64
	commitActions []func()
}

// AfterCommit defers an action that cannot be rolled back, such as deleting a file, until the commit succeeds.
func (tx *Tx) AfterCommit(action func()) {
	tx.commitActions = append(tx.commitActions, action)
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
	tx := &Tx{UserID: userID}
	err := s.withWriteTx(ctx, func(q *Queries) error {
		revision, err := findRow[int64](ctx, q, `SELECT revision FROM revision_counters WHERE user_id = ? FOR UPDATE`, userID)
		if err != nil {
			return fmt.Errorf("lock revision counter: %w", err)
		}
		if revision == nil {
			return apperror.New(api.ErrorCodeAccountDeleted, "the account has been deleted")
		}
		tx.Queries, tx.revision = *q, *revision
		if err := write(tx); err != nil || tx.revision == *revision {
			return err
		}
		return q.runStatement(ctx, `UPDATE revision_counters SET revision = ? WHERE user_id = ?`, tx.revision, userID)
	})
	if err != nil {
		return err
	}
	for _, action := range tx.commitActions {
		action()
	}
	return nil
}

// WithSnapshot runs read in a read-only transaction whose queries all see the state at its first query.
func (s *Store) WithSnapshot(ctx context.Context, read func(*Queries) error) error {
	return s.withTx(ctx, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, read)
}

// withWriteTx uses READ COMMITTED: at MySQL's default level, "lock, compare, write" deadlocks on gap locks.
func (s *Store) withWriteTx(ctx context.Context, write func(*Queries) error) error {
	return s.withTx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted}, write)
}

func (s *Store) withTx(ctx context.Context, options *sql.TxOptions, run func(*Queries) error) error {
	tx, err := s.pool.BeginTxx(ctx, options)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer tx.Rollback() //nolint:errcheck // After a commit it returns ErrTxDone; otherwise run's error is the cause.
	if err := run(&Queries{db: tx}); err != nil {
		return err
	}
	return tx.Commit()
}
