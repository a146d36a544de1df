package media

import (
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

var database *store.Store

func TestMain(m *testing.M) {
	os.Exit(testdb.Run(m, &database))
}

func openTestFiles(t *testing.T) *Files {
	files, err := OpenFiles(t.TempDir(), slog.Default())
	require.NoError(t, err)
	return files
}

func createFile(t *testing.T, path string, age time.Duration) string {
	require.NoError(t, os.MkdirAll(filepath.Dir(path), directoryMode))
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	return path
}

func requireExistence(t *testing.T, path string, expected bool) {
	t.Helper()
	if _, err := os.Stat(path); (err == nil) != expected {
		t.Errorf("expected existence %t of %s, got error %v", expected, path, err)
	}
}

func TestCleanUpDeletesOnlyAbandonedUploads(t *testing.T) {
	files := openTestFiles(t)
	abandonedPath := createFile(t, filepath.Join(files.uploadDirectory, "abandoned"), 2*abandonedUploadAge)
	activePath := createFile(t, filepath.Join(files.uploadDirectory, "active"), 0)

	require.NoError(t, files.CleanUp(t.Context(), database))

	requireExistence(t, abandonedPath, false)
	requireExistence(t, activePath, true)
}

// In the next two tests, a file that is created after the commit stands for one that a killed process did not delete.

func TestCleanUpDeletesOnlyThePhotoWhoseDeletionCommitted(t *testing.T) {
	files, userID, mediaID := openTestFiles(t), testdb.CreateUser(t, database), uuid.New()
	require.NoError(t, database.WithUserTx(t.Context(), userID, func(tx *store.Tx) error {
		return NewRules(files).AfterDelete(t.Context(), tx, mediaID)
	}))
	deletedPath := createFile(t, files.getPhotoPath(userID, mediaID), 0)
	keptPath := createFile(t, files.getPhotoPath(userID, uuid.New()), 0)

	require.NoError(t, files.CleanUp(t.Context(), database))

	requireExistence(t, deletedPath, false)
	requireExistence(t, keptPath, true)
}

func TestCleanUpDeletesThePhotosOfADeletedAccount(t *testing.T) {
	files, userID := openTestFiles(t), testdb.CreateUser(t, database)
	require.NoError(t, database.WithUserTx(t.Context(), userID, func(tx *store.Tx) error {
		files.DeleteOwnerFiles(tx)
		return tx.DeleteUser(t.Context())
	}))
	path := createFile(t, files.getPhotoPath(userID, uuid.New()), 0)

	require.NoError(t, files.CleanUp(t.Context(), database))

	requireExistence(t, path, false)
}

func TestCleanUpKeepsPhotosWhoseDeletionRolledBack(t *testing.T) {
	files, userID := openTestFiles(t), testdb.CreateUser(t, database)
	path := createFile(t, files.getPhotoPath(userID, uuid.New()), 0)
	_ = database.WithUserTx(t.Context(), userID, func(tx *store.Tx) error {
		files.DeleteOwnerFiles(tx)
		return errors.Join(tx.DeleteUser(t.Context()), errors.New("roll back"))
	})

	require.NoError(t, files.CleanUp(t.Context(), database))

	requireExistence(t, path, true)
}

func TestCleanUpLeavesNoDeletionPending(t *testing.T) {
	files := openTestFiles(t)
	require.NoError(t, database.WithUserTx(t.Context(), testdb.CreateUser(t, database), func(tx *store.Tx) error {
		files.DeleteOwnerFiles(tx)
		return nil
	}))

	require.NoError(t, files.CleanUp(t.Context(), database))

	if deletion, err := database.FindNextFileDeletion(t.Context(), 0); deletion != nil || err != nil {
		t.Errorf("expected no pending deletion, got %v and error %v", deletion, err)
	}
}
