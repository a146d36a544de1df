package httpapi

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

func (r *testRally) listTrackIDs() []uuid.UUID {
	r.t.Helper()
	return mapItems(r.getDetail(r.organiser).Tracks, func(track api.TrackSummary) uuid.UUID { return track.ID })
}

func TestTrackWithoutACheckpointIsHidden(t *testing.T) {
	r := publishRally(t)

	r.organiser.storeRecords(r.newTrack())

	requireEqual(t, []uuid.UUID{r.track.ID}, r.listTrackIDs())
}

func TestTrackWithoutARoadbookIsHidden(t *testing.T) {
	r := publishRally(t)
	track := r.newTrack()
	track.Data.RoadbookID = nil

	r.organiser.storeRecords(track, newCheckpoint(track.ID, 10))

	requireEqual(t, []uuid.UUID{r.track.ID}, r.listTrackIDs())
}

func TestArchivedTrackIsHidden(t *testing.T) {
	r := publishRally(t)

	saveEdit(r, &r.track, archiveTrack)

	requireEqual(t, []uuid.UUID{}, r.listTrackIDs())
}

func TestTracksAreListedInTheOrganisersOrder(t *testing.T) {
	r := publishRally(t)
	first := r.newTrack()
	r.organiser.storeRecords(first, newCheckpoint(first.ID, 10))

	saveEdit(r, &r.track, func(track *api.EventTrackData) { track.Order = 1 })

	requireEqual(t, []uuid.UUID{first.ID, r.track.ID}, r.listTrackIDs())
}

func TestLastCheckpointOfAVisibleTrackCannotBeRemoved(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.checkpoints[0], archiveCheckpoint)

	result := r.organiser.pushRecord(editRecord(r.checkpoints[1], archiveCheckpoint))

	requireRejected(t, api.ErrorCodeLastCheckpoint, "", result)
}

func TestLastCheckpointOfADraftCanBeRemoved(t *testing.T) {
	r := storeDraftRally(t)
	saveEdit(r, &r.checkpoints[0], archiveCheckpoint)

	result := r.organiser.pushRecord(editRecord(r.checkpoints[1], archiveCheckpoint))

	requirePushStatus(t, api.PushStatusApplied, result)
}

func TestCheckpointRadiusIsFrom25To500Metres(t *testing.T) {
	r := publishRally(t)
	expectedStatuses := map[int]api.PushStatus{
		24: api.PushStatusRejected, 25: api.PushStatusApplied, 500: api.PushStatusApplied, 501: api.PushStatusRejected,
	}
	for radiusM, expected := range expectedStatuses {
		checkpoint := newCheckpoint(r.track.ID, 10)
		checkpoint.Data.RadiusM = radiusM

		requirePushStatus(t, expected, r.organiser.pushRecord(checkpoint))
	}
}

func TestCategoriesTracksAndCheckpointsAreArchivedNotDeleted(t *testing.T) {
	r := publishRally(t)

	for _, tombstone := range []anyRecord{newTombstone(r.category), newTombstone(r.track), newTombstone(r.checkpoints[0])} {
		requireRejected(t, api.ErrorCodeInvalidRecord, "deleted", r.organiser.pushRecord(tombstone))
	}
}

func TestArchivedCategoryIsHidden(t *testing.T) {
	r := publishRally(t)

	saveEdit(r, &r.category, archiveCategory)

	requireEqual(t, []api.CategorySummary{}, r.getDetail(r.organiser).Categories)
}

func TestCategoryWithEntrantsCannotBeRemoved(t *testing.T) {
	r := publishRally(t)
	r.addRider()

	requireRejected(t, api.ErrorCodeCategoryHasEntrants, "", r.organiser.pushRecord(editRecord(r.category, archiveCategory)))
}

func TestEventRefusesOneItemOverEachLimit(t *testing.T) {
	cases := []struct {
		name                  string
		storedCount, maxCount int
		newItem               func(*testRally) any
	}{
		{"categories", 1, 50, func(r *testRally) any { return r.newCategory("Open") }},
		{"tracks", 1, 50, func(r *testRally) any { return r.newTrack() }},
		{"checkpoints", 2, 500, func(r *testRally) any { return newCheckpoint(r.track.ID, 10) }},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			r := publishRally(t)
			items := make([]any, c.maxCount-c.storedCount)
			for index := range items {
				items[index] = c.newItem(r)
			}
			for batch := range slices.Chunk(items, record.MaxBatchCount) {
				r.organiser.storeRecords(batch...)
			}

			requireRejected(t, api.ErrorCodeLimitExceeded, "", r.organiser.pushRecord(c.newItem(r)))
		})
	}
}

func TestTrackIsDeferredUntilItsRoadbookIsStored(t *testing.T) {
	r := newUnsentRally(t, newTestServer(t))
	r.organiser.storeRecords(r.event)

	requirePushStatus(t, api.PushStatusDeferred, r.organiser.pushRecord(r.track))
}

func TestAnotherUsersRoadbookCannotBeAttached(t *testing.T) {
	r := publishRally(t)
	foreignRoadbook := newRoadbook()
	r.server.signUp().storeRecords(foreignRoadbook)

	result := r.organiser.pushRecord(editRecord(r.track, func(track *api.EventTrackData) { track.RoadbookID = &foreignRoadbook.ID }))

	requireRejected(t, api.ErrorCodeForbidden, "", result)
}

func TestDeletedRoadbookCannotBeAttached(t *testing.T) {
	r := newUnsentRally(t, newTestServer(t))
	r.organiser.storeRecords(r.event, newTombstone(r.roadbook))

	requireRejected(t, api.ErrorCodeRecordDeleted, "", r.organiser.pushRecord(r.track))
}

func TestAttachedRoadbookCannotBeDeleted(t *testing.T) {
	r := publishRally(t)

	requireRejected(t, api.ErrorCodeRoadbookAttached, "", r.organiser.pushRecord(newTombstone(r.roadbook)))
}

func TestRoadbookOfAnArchivedTrackCanBeDeleted(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.track, archiveTrack)

	requirePushStatus(t, api.PushStatusApplied, r.organiser.pushRecord(newTombstone(r.roadbook)))
}
