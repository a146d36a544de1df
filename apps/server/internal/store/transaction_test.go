package store_test

import (
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/apperror"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

var database *store.Store

func TestMain(m *testing.M) {
	os.Exit(testdb.Run(m, &database))
}

func TestUserTxRunsAgainAfterADeadlock(t *testing.T) {
	attemptCount := 0

	err := database.WithUserTx(t.Context(), testdb.CreateUser(t, database), func(*store.Tx) error {
		if attemptCount++; attemptCount == 1 {
			return fmt.Errorf("insert: %w", &mysql.MySQLError{Number: 1213})
		}
		return nil
	})

	if err != nil || attemptCount != 2 {
		t.Errorf("expected success at attempt 2, got %v at attempt %d", err, attemptCount)
	}
}

func TestRollbackSkipsCommitActions(t *testing.T) {
	failure := errors.New("write failed")

	err := database.WithUserTx(t.Context(), testdb.CreateUser(t, database), func(tx *store.Tx) error {
		tx.AfterCommit(func() { t.Error("the commit action ran") })
		return failure
	})

	if !errors.Is(err, failure) {
		t.Errorf("expected %v, got %v", failure, err)
	}
}

func TestWriteThatWaitsForAnAccountDeletionFailsWithAccountDeleted(t *testing.T) {
	userID := testdb.CreateUser(t, database)
	var waitingWrite errgroup.Group

	err := database.WithUserTx(t.Context(), userID, func(tx *store.Tx) error {
		waitingWrite.Go(func() error {
			return database.WithUserTx(t.Context(), userID, func(*store.Tx) error { return nil })
		})
		return tx.DeleteUser(t.Context())
	})

	require.NoError(t, err)
	require.Equal(t, apperror.NewAccountDeleted(), waitingWrite.Wait())
}
