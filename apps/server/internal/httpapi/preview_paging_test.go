package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/store"
)

// startPreview requests the first page from another Service, as from another process, and returns the second page's path.
func (r *testRally) startPreview(t *testing.T) string {
	t.Helper()
	otherProcess := event.NewService(sharedDatabase, r.server.deps.Now)
	page, err := otherProcess.PreviewResults(t.Context(), r.organiser.user.ID, r.event.ID, nil)
	require.NoError(t, err)
	require.NotNil(t, page.NextCursor)
	return r.getPath("/results/preview?cursor=" + *page.NextCursor)
}

// The subtests share 5,001 riders, one more than a page holds, because storing them takes seconds.
// The last rider is alone in the last category, and so on the second page.
func TestPreviewOfTwoPages(t *testing.T) {
	r := publishRally(t)
	r.insertEntrants(5000)
	r.category = editRecord(r.newCategory("Enduro"), func(category *api.CategoryData) { category.Order = 1 })
	r.organiser.storeRecords(r.category)
	lastRider := r.addRider()
	acceptedLog, pendingLog := r.storeLog(lastRider, 0), r.storeLog(lastRider, 1)
	r.acceptLogs(acceptedLog)
	r.publishResults()

	t.Run("the second page holds the last result", func(t *testing.T) {
		page := getJSON[api.ResultPreviewPage](r.organiser, r.startPreview(t))

		requireEqual(t, api.ResultPreviewPage{PendingLogCount: 1, Items: []api.ResultPreview{{
			PublishedRank: new(1),
			Result: api.Result{
				RiderID: lastRider.user.ID, CategoryID: r.category.ID, Rank: 1, Points: 10, CheckpointCount: 1,
				LastLoggedAt: &acceptedLog.Data.LoggedAt,
			},
		}}}, page)
	})

	t.Run("a review after the first page does not change the second", func(t *testing.T) {
		path := r.startPreview(t)

		r.acceptLogs(pendingLog)

		requireEqual(t, 10, getJSON[api.ResultPreviewPage](r.organiser, path).Items[0].Result.Points)
	})

	t.Run("the cursor of a replaced preview is a conflict", func(t *testing.T) {
		path := r.startPreview(t)

		r.startPreview(t)

		r.organiser.sendGet(path).requireError(http.StatusConflict, api.ErrorCodeConflict)
	})

	t.Run("a rider cannot use the cursor", func(t *testing.T) {
		lastRider.sendGet(r.startPreview(t)).requireError(http.StatusForbidden, api.ErrorCodeForbidden)
	})

	t.Run("account deletion erases the stored result", func(t *testing.T) {
		path := r.startPreview(t)

		lastRider.deleteAccount()

		require.Empty(t, getJSON[api.ResultPreviewPage](r.organiser, path).Items)
	})
}

func TestPreviewIsStoredWithoutARiderDeletedSinceItsComputation(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	results := []store.Result{{Position: 1, RiderID: uuid.New()}, {Position: 2, RiderID: rider.user.ID}}

	require.NoError(t, sharedDatabase.WithUserTx(t.Context(), r.organiser.user.ID, func(tx *store.Tx) error {
		return tx.ReplacePreview(t.Context(), r.event.ID, store.Preview{ID: uuid.New()}, results)
	}))

	stored, err := sharedDatabase.ListPreviewedResults(t.Context(), r.event.ID, store.Page{Limit: 2})
	require.NoError(t, err)
	requireEqual(t, []uuid.UUID{rider.user.ID}, mapItems(stored, func(result store.Result) uuid.UUID { return result.RiderID }))
}
