package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
)

func listPoints(results []api.Result) []int {
	return mapItems(results, func(result api.Result) int { return result.Points })
}

func (r *testRally) previewResults() api.ResultPreviewPage {
	r.t.Helper()
	return getJSON[api.ResultPreviewPage](r.organiser, r.getPath("/results/preview"))
}

func TestResultsSumAcceptedPointsAndRankByThem(t *testing.T) {
	r := publishRally(t)
	second, first := r.addRider(), r.addRider()
	r.acceptLogs(r.storeLog(second, 1), r.storeLog(first, 0), r.storeLog(first, 1))
	first.storeRecords(r.newCompletion(first))
	loggedAt := new(int64(rallyStartsAt + hourMs))

	requireEqual(t, []api.Result{
		{RiderID: first.user.ID, CategoryID: r.category.ID, Rank: 1, Points: 30, CheckpointCount: 2, TracksCompleted: 1, LastLoggedAt: loggedAt},
		{RiderID: second.user.ID, CategoryID: r.category.ID, Rank: 2, Points: 20, CheckpointCount: 1, LastLoggedAt: loggedAt},
	}, r.publishResults())
}

func TestPendingLogScoresNothing(t *testing.T) {
	r := publishRally(t)

	r.storeLog(r.addRider(), 0)

	requireEqual(t, []int{0}, listPoints(r.publishResults()))
}

func TestReversedAcceptanceScoresNothing(t *testing.T) {
	r := publishRally(t)
	log := r.storeLog(r.addRider(), 0)
	r.acceptLogs(log)

	r.organiser.storeRecords(r.newReview(api.ReviewRejected, testStartTimeMs+1, log))

	requireEqual(t, []int{0}, listPoints(r.publishResults()))
}

func TestRejectedLogScoresNothing(t *testing.T) {
	r := publishRally(t)

	r.organiser.storeRecords(r.newReview(api.ReviewRejected, testStartTimeMs, r.storeLog(r.addRider(), 1)))

	requireEqual(t, []int{0}, listPoints(r.publishResults()))
}

func TestArchivedCheckpointScoresForNobody(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.acceptLogs(r.storeLog(rider, 0), r.storeLog(rider, 1))
	r.organiser.storeRecords(newManualLog(r.addRider(), r.checkpoints[1]))

	saveEdit(r, &r.checkpoints[1], archiveCheckpoint)

	requireEqual(t, []int{10, 0}, listPoints(r.publishResults()))
}

func TestArchivedTrackScoresForNobody(t *testing.T) {
	r := publishRally(t)
	r.acceptLogs(r.storeLog(r.addRider(), 0))

	saveEdit(r, &r.track, archiveTrack)

	requireEqual(t, []int{0}, listPoints(r.publishResults()))
}

func TestManualLogScoresAsAnAcceptedLog(t *testing.T) {
	r := publishRally(t)

	r.organiser.storeRecords(newManualLog(r.addRider(), r.checkpoints[1]))

	requireEqual(t, []int{20}, listPoints(r.publishResults()))
}

func TestManualLogScoresOnceIfTheRidersOwnLogAlsoArrives(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.organiser.storeRecords(newManualLog(rider, r.checkpoints[1]))

	r.acceptLogs(r.storeLog(rider, 1))

	requireEqual(t, []int{20}, listPoints(r.publishResults()))
}

func TestWithdrawnManualLogScoresNothing(t *testing.T) {
	r := publishRally(t)
	manualLog := newManualLog(r.addRider(), r.checkpoints[1])

	r.organiser.storeRecords(manualLog, editRecord(manualLog, func(log *api.ManualLogData) { log.Withdrawn = true }))

	requireEqual(t, []int{0}, listPoints(r.publishResults()))
}

func TestPreviewCountsPendingLogs(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.acceptLogs(r.storeLog(rider, 0))

	r.storeLog(rider, 1)

	requireEqual(t, 1, r.previewResults().PendingLogCount)
}

func TestPreviewShowsRidersNothing(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	r.previewResults()

	requireEqual(t, api.ResultPage{Items: []api.Result{}}, getJSON[api.ResultPage](rider, r.getPath("/results")))
}

func TestPublishingSetsResultsPublishedAt(t *testing.T) {
	r := publishRally(t)

	r.publishResults()

	requireEqual(t, new(int64(testStartTimeMs)), r.getDetail(r.organiser).ResultsPublishedAt)
}

func TestPublishedResultsChangeOnlyWhenPublishedAgain(t *testing.T) {
	r := publishRally(t)
	log := r.storeLog(r.addRider(), 0)
	r.publishResults()

	r.acceptLogs(log)

	requireEqual(t, []int{0}, listPoints(r.listResults(r.organiser)))
	requireEqual(t, []int{10}, listPoints(r.publishResults()))
}

func TestPublishingAgainKeepsPrizes(t *testing.T) {
	r := publishRally(t)
	prize := r.newPrize(r.addRider())
	r.publishResults()

	r.organiser.storeRecords(prize)

	requireEqual(t, prize.Data.Name, r.publishResults()[0].Prize)
}

func TestPreviewMarksOnlyPrizeWinnersWhoseRankChanged(t *testing.T) {
	r := publishRally(t)
	winner, challenger := r.addRider(), r.addRider()
	r.acceptLogs(r.storeLog(winner, 0))
	r.publishResults()
	r.organiser.storeRecords(r.newPrize(winner))

	r.acceptLogs(r.storeLog(challenger, 1))

	isMarked := map[uuid.UUID]bool{}
	for _, preview := range r.previewResults().Items {
		isMarked[preview.Result.RiderID] = preview.IsPrizeRankChanged
	}
	requireEqual(t, map[uuid.UUID]bool{winner.user.ID: true, challenger.user.ID: false}, isMarked)
}

func TestRiderSeesWhichCheckpointsMadeUpThePublishedPoints(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	log := r.storeLog(rider, 0)
	r.acceptLogs(log)
	r.organiser.storeRecords(newManualLog(rider, r.checkpoints[1]))
	r.publishResults()

	saveEdit(r, &r.checkpoints[0], func(checkpoint *api.CheckpointData) { checkpoint.Points = 99 })

	requireEqual(t, []api.ScoredCheckpoint{
		{CheckpointID: r.checkpoints[0].ID, Code: "CP", TrackID: r.track.ID, TrackName: "Ridge Run", Points: 10, LoggedAt: log.Data.LoggedAt},
		{CheckpointID: r.checkpoints[1].ID, Code: "CP", TrackID: r.track.ID, TrackName: "Ridge Run", Points: 20, LoggedAt: testStartTimeMs, IsManual: true},
	}, getJSON[api.RiderResult](rider, r.getPath("/my-result")).Checkpoints)
}

func TestRiderHasNoResultBeforePublication(t *testing.T) {
	r := publishRally(t)

	result := getJSON[api.RiderResult](r.addRider(), r.getPath("/my-result"))

	requireEqual(t, api.RiderResult{Checkpoints: []api.ScoredCheckpoint{}}, result)
}

func TestDraftHasNoResults(t *testing.T) {
	r := storeDraftRally(t)

	response := r.organiser.sendJSON(http.MethodPost, r.getPath("/results/publish"), nil)

	response.requireError(http.StatusConflict, api.ErrorCodeEventNotPublished)
}

func TestCancelledEventHasNoResults(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.event, cancelEvent)

	response := r.organiser.sendJSON(http.MethodPost, r.getPath("/results/publish"), nil)

	response.requireError(http.StatusConflict, api.ErrorCodeEventCancelled)
}
