package httpapi

import (
	"io/fs"
	"log/slog"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

func useDatabase(database *store.Store) func(*Dependencies) {
	return func(deps *Dependencies) { deps.Database = database }
}

func discardLogs(deps *Dependencies) {
	deps.Logger = slog.New(slog.DiscardHandler)
}

func getKey[T any](pushed record.Envelope[T]) store.RecordKey {
	return store.RecordKey{Type: pushed.Type, ID: pushed.ID}
}

func findStoredRecord(t testing.TB, key store.RecordKey) *store.Record {
	t.Helper()
	stored, err := sharedDatabase.FindRecord(t.Context(), key)
	require.NoError(t, err)
	return stored
}

// storeRideWithPhoto stores a ride, a photo record and the photo's file.
func (c *testClient) storeRideWithPhoto() (record.Envelope[api.RideData], record.Envelope[api.MediaData]) {
	c.server.t.Helper()
	ride := newRide()
	photo := newRidePhoto(ride.ID)
	c.storeRecords(ride, photo)
	c.sendPhoto(photo.ID, createJPEG(c.server.t)).requireStatus(http.StatusNoContent)
	return ride, photo
}

// listMediaFiles returns the name of every file in the media directory, partial uploads included.
func (s *testServer) listMediaFiles() []string {
	s.t.Helper()
	var names []string
	require.NoError(s.t, filepath.WalkDir(s.mediaDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	}))
	return names
}
