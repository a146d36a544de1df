package httpapi

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/store"
)

// storeManyLogs adds checkpoints to the rally, in tracks of 100, and stores the rider's log of each.
func (r *testRally) storeManyLogs(rider *testClient, logCount int) []logRecord {
	r.t.Helper()
	var logs []logRecord
	for batch := range slices.Chunk(make([]any, logCount), record.MaxBatchCount) {
		track := r.newTrack()
		r.organiser.storeRecords(track)
		for index := range batch {
			checkpoint := newCheckpoint(track.ID, 1)
			batch[index], logs = checkpoint, append(logs, r.newLog(rider, checkpoint))
		}
		r.organiser.storeRecords(batch...)
		rider.sendJSON(http.MethodPost, "/checkpoint-logs", map[string]any{"records": logs[len(logs)-len(batch):]}).requireStatus(http.StatusOK)
	}
	return logs
}

// The subtests share 1,001 logs, one more than a page or a review holds, because storing them takes seconds.
func TestLargeEvent(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	logs := r.storeManyLogs(rider, 1001)

	t.Run("the organiser's second page holds the last log", func(t *testing.T) {
		cursor := getJSON[api.EventLogPage](r.organiser, r.getPath("/logs")).NextCursor

		lastPage := getJSON[api.EventLogPage](r.organiser, r.getPath("/logs?cursor="+*cursor))

		requireEqual(t, 1, len(lastPage.Items))
		requireEqual(t, logs[1000].ID, lastPage.Items[0].ID)
	})

	t.Run("the rider's second page holds one log", func(t *testing.T) {
		cursor := getJSON[api.RiderLogPage](rider, r.getPath("/my-logs")).NextCursor

		requireEqual(t, 1, len(getJSON[api.RiderLogPage](rider, r.getPath("/my-logs?cursor="+*cursor)).Items))
	})

	t.Run("one review accepts 1,000 logs", func(t *testing.T) {
		r.acceptLogs(logs[:1000]...)

		requireEqual(t, []int{1000}, listPoints(r.publishResults()))
	})

	t.Run("a review of 1,001 logs is rejected", func(t *testing.T) {
		result := r.organiser.pushRecord(r.newReview(api.ReviewAccepted, testStartTimeMs, logs...))

		requireRejected(t, api.ErrorCodeInvalidRecord, "data.logIds", result)
	})
}

// insertEntrants joins new accounts to the rally without HTTP or bcrypt, and returns their ids in text order.
func (r *testRally) insertEntrants(entrantCount int) []string {
	r.t.Helper()
	var riderIDs []string
	var inserts errgroup.Group
	for range entrantCount {
		rider := store.User{ID: uuid.New(), Email: createEmail(), PasswordHash: []byte{}}
		riderIDs = append(riderIDs, rider.ID.String())
		inserts.Go(func() error {
			return sharedDatabase.CreateUser(r.t.Context(), rider, func(tx *store.Tx) error {
				return tx.SaveParticipation(r.t.Context(), api.ParticipationData{EventID: r.event.ID, CategoryID: r.category.ID}, 0)
			})
		})
	}
	require.NoError(r.t, inserts.Wait())
	slices.Sort(riderIDs)
	return riderIDs
}

// listPagedRiderIDs follows a list's cursors, and returns the size of each page and the rider ids in text order.
func (r *testRally) listPagedRiderIDs(pathSuffix string) (pageSizes []int, riderIDs []string) {
	r.t.Helper()
	type riderPage struct {
		Items      []struct{ RiderID string }
		NextCursor *string
	}
	for query := ""; ; {
		page := getJSON[riderPage](r.organiser, r.getPath(pathSuffix+query))
		pageSizes = append(pageSizes, len(page.Items))
		for _, item := range page.Items {
			riderIDs = append(riderIDs, item.RiderID)
		}
		if page.NextCursor == nil {
			slices.Sort(riderIDs)
			return pageSizes, riderIDs
		}
		query = "?cursor=" + *page.NextCursor
	}
}

func TestPagesListEachOf1001TiedRidersOnce(t *testing.T) {
	r := publishRally(t)
	expectedRiderIDs := r.insertEntrants(1001)
	r.publishResults()

	for pathSuffix, expectedPageSizes := range map[string][]int{"/entrants": {1000, 1}, "/results": {500, 500, 1}} {
		t.Run(pathSuffix, func(t *testing.T) {
			pageSizes, riderIDs := r.listPagedRiderIDs(pathSuffix)

			requireEqual(t, expectedPageSizes, pageSizes)
			requireEqual(t, expectedRiderIDs, riderIDs)
		})
	}
}
