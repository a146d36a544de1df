package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

func TestMigrationsAreSafeToRunTwice(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	first := testdb.Open(t, databaseURL)
	userID := testdb.CreateUser(t, first)
	// As after a kill between a migration's statements and its version row.
	require.NoError(t, first.ClearMigrationVersions(t.Context()))

	user, err := testdb.Open(t, databaseURL).FindUser(t.Context(), userID)

	if err != nil || user == nil {
		t.Errorf("expected the user to remain, got %v and error %v", user, err)
	}
}

func TestProcessesThatStartTogetherMigrateOneDatabase(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	var processes errgroup.Group

	for range 3 {
		processes.Go(func() error {
			opened, err := store.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			return opened.Close()
		})
	}

	require.NoError(t, processes.Wait())
}
