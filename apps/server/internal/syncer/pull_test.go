package syncer

import (
	"log/slog"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/media"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
	"gravelnote/server/internal/testdb"
)

var database *store.Store

func TestMain(m *testing.M) {
	os.Exit(testdb.Run(m, &database))
}

func newTestService(t *testing.T) *Service {
	t.Helper()
	files, err := media.OpenFiles(t.TempDir(), slog.Default())
	require.NoError(t, err)
	return NewService(database, files, time.Now)
}

// pushRide stores one version of a ride, and returns its result.
func pushRide(t *testing.T, service *Service, userID, rideID uuid.UUID, updatedAt int64) (api.PushResult, error) {
	var ride api.SyncRecord
	data := api.RideData{Title: "Morning loop", PointCount: 2, ChunkCount: 1, PreviewLines: []string{}}
	if err := ride.FromRideRecord(api.RideRecord{ID: rideID, UpdatedAt: updatedAt, Data: &data}); err != nil {
		return api.PushResult{}, err
	}
	response, err := service.Push(t.Context(), userID, record.RouteSyncPush, []api.SyncRecord{ride})
	if err != nil {
		return api.PushResult{}, err
	}
	return response.Results[0], nil
}

// phoneState holds what a phone has pulled.
type phoneState struct {
	cursor        string
	updatedAtByID map[uuid.UUID]int64
}

func (p *phoneState) applyPage(t *testing.T, page api.PullResponse) {
	t.Helper()
	for _, pulled := range page.Records {
		ride, err := pulled.AsRideRecord()
		require.NoError(t, err)
		p.updatedAtByID[ride.ID] = ride.UpdatedAt
	}
	p.cursor = page.Cursor
}

func (p *phoneState) pullAllPages(t *testing.T, service *Service, userID uuid.UUID) {
	t.Helper()
	for hasMore := true; hasMore; {
		page, err := service.Pull(t.Context(), userID, p.cursor)
		require.NoError(t, err)
		p.applyPage(t, page)
		hasMore = page.HasMore
	}
}

func TestWriteCommittedDuringAPullArrivesInTheNextPull(t *testing.T) {
	service, userID, rideID := newTestService(t), testdb.CreateUser(t, database), uuid.New()
	if _, err := pushRide(t, service, userID, rideID, 1); err != nil {
		t.Fatal(err)
	}
	phone := phoneState{updatedAtByID: map[uuid.UUID]int64{}}

	err := database.WithSnapshot(t.Context(), func(snapshot *store.Queries) error {
		if _, err := snapshot.GetSyncEpoch(t.Context()); err != nil {
			return err
		}
		if _, err := pushRide(t, service, userID, rideID, 2); err != nil {
			return err
		}
		page, err := readPage(t.Context(), snapshot, userID, cursor{})
		phone.applyPage(t, page)
		return err
	})
	require.NoError(t, err)
	updatedAtDuringWrite := phone.updatedAtByID[rideID]
	phone.pullAllPages(t, service, userID)

	if updatedAtDuringWrite != 1 || phone.updatedAtByID[rideID] != 2 {
		t.Errorf("expected updatedAt 1 then 2, got %d then %d", updatedAtDuringWrite, phone.updatedAtByID[rideID])
	}
}

func TestPullsInterleavedWithEightWritersMissNoVersion(t *testing.T) {
	const writerCount, ridesPerWriter, finalUpdatedAt = 8, 20, 2
	service, userID := newTestService(t), testdb.CreateUser(t, database)
	var writers errgroup.Group
	writers.SetLimit(writerCount)
	writeErrors := make(chan error, 1)
	go func() {
		for range writerCount * ridesPerWriter {
			writers.Go(func() error {
				rideID := uuid.New()
				if _, err := pushRide(t, service, userID, rideID, 1); err != nil {
					return err
				}
				_, err := pushRide(t, service, userID, rideID, finalUpdatedAt)
				return err
			})
		}
		writeErrors <- writers.Wait()
	}()

	phone := phoneState{updatedAtByID: map[uuid.UUID]int64{}}
	for len(writeErrors) == 0 {
		phone.pullAllPages(t, service, userID)
	}
	phone.pullAllPages(t, service, userID)

	require.NoError(t, <-writeErrors)
	currentCount := 0
	for _, updatedAt := range phone.updatedAtByID {
		if updatedAt == finalUpdatedAt {
			currentCount++
		}
	}
	if currentCount != writerCount*ridesPerWriter {
		t.Errorf("expected %d rides at their final version, got %d", writerCount*ridesPerWriter, currentCount)
	}
}
