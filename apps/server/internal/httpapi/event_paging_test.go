package httpapi

import (
	"net/http"
	"slices"
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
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
