package store_test

import (
	"testing"

	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

func TestMigrationsAreSafeToRunTwice(t *testing.T) {
	databaseURL := testdb.NewURL(t)
	first := testdb.Open(t, databaseURL)
	userID := testdb.CreateUser(t, first)
	// As after a kill between a migration's statements and its version row.
	if err := first.ClearMigrationVersions(t.Context()); err != nil {
		t.Fatal(err)
	}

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

	if err := processes.Wait(); err != nil {
		t.Error(err)
	}
}
