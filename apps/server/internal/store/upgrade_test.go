package store_test

import (
	_ "embed"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

const firstReleaseMigrationVersion = 13

//go:embed testdata/release_1.0.0.sql
var firstReleaseRows string

func TestUpgradeFromTheFirstRelease(t *testing.T) {
	var (
		riderID      = uuid.MustParse("00000000-0000-4000-8000-000000000001")
		rideID       = uuid.MustParse("00000000-0000-4000-8000-000000000002")
		eventID      = uuid.MustParse("00000000-0000-4000-8000-000000000003")
		categoryID   = uuid.MustParse("00000000-0000-4000-8000-000000000004")
		checkpointID = uuid.MustParse("00000000-0000-4000-8000-000000000005")
		logID        = uuid.MustParse("00000000-0000-4000-8000-000000000006")
		instant      = store.Instant(1000)
	)
	databaseURL := testdb.NewURL(t)
	require.NoError(t, store.CreateAtVersion(t.Context(), databaseURL, firstReleaseMigrationVersion, firstReleaseRows))

	upgraded := testdb.Open(t, databaseURL)

	t.Run("keeps an account", func(t *testing.T) {
		user, err := upgraded.FindUser(t.Context(), riderID)

		require.NoError(t, err)
		require.Equal(t, &store.User{
			ID: riderID, Email: "sam@example.com", PasswordHash: []byte("hash"), DisplayName: new("Sam"), CreatedAt: instant,
		}, user)
	})

	t.Run("keeps a synced record", func(t *testing.T) {
		records, err := upgraded.ListChangedRecords(t.Context(), riderID, 0, 1)

		require.NoError(t, err)
		require.Equal(t, []store.Record{{
			RecordKey: store.RecordKey{Type: "ride", ID: rideID}, OwnerID: riderID, UpdatedAt: instant, Data: []byte(`{"title":"Ridge"}`),
		}}, records)
	})

	t.Run("lists an upcoming event", func(t *testing.T) {
		events, err := upgraded.ListEvents(t.Context(), riderID, store.EventFilter{IncludesUpcoming: true}, store.Page{Limit: 2})

		require.NoError(t, err)
		require.Equal(t, []store.Event{{
			ID: eventID, Name: "High Country Rally", Description: "Two days", LocationText: "Mansfield", StartsAt: &instant,
			EndsAt: &instant, Timezone: "UTC", Publication: api.PublicationPublished, IsListed: true, DownloadVersion: "0",
			JoinedCategoryID: &categoryID,
		}}, events)
	})

	t.Run("keeps a reviewed log", func(t *testing.T) {
		logs, err := upgraded.ListEventLogs(t.Context(), eventID, store.Page{Limit: 2})

		require.NoError(t, err)
		require.Equal(t, []store.CheckpointLog{{
			Sequence: 1, ID: logID, CheckpointID: checkpointID, RiderID: riderID, DisplayName: new("Sam"), LoggedAt: instant,
			ReceivedAt: instant, Lat: -37.5, Lon: 145.5, AccuracyM: 5, Review: api.ReviewAccepted, DecidedAt: &instant,
		}}, logs)
	})
}
