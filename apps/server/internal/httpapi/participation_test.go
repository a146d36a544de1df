package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/record"
)

func (r *testRally) listEntrants() []api.Entrant {
	r.t.Helper()
	return getJSON[api.EntrantPage](r.organiser, r.getPath("/entrants")).Items
}

// pushCategoryChange adds a category and moves the rider to it.
func (r *testRally) pushCategoryChange(rider *testClient) (categoryID uuid.UUID, result api.PushResult) {
	r.t.Helper()
	category := r.newCategory("Enduro")
	r.organiser.storeRecords(category)
	change := editRecord(r.newParticipation(rider), func(participation *api.ParticipationData) { participation.CategoryID = category.ID })
	return category.ID, r.pushJoin(rider, change)
}

func TestOrganiserSeesEntrantsWithNameAndCategory(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	profile := newRecord(record.TypeProfile, api.ProfileData{DisplayName: new("Mia")})
	profile.ID = rider.user.ID

	rider.storeRecords(profile)

	requireEqual(t, []api.Entrant{{
		RiderID: rider.user.ID, DisplayName: new("Mia"), CategoryID: r.category.ID, JoinedAt: rallyStartsAt, Flags: []api.EntrantFlag{},
	}}, r.listEntrants())
}

func TestJoinReachesTheRidersSecondPhone(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	requireSameJSON(t, []any{r.newParticipation(rider)}, rider.signInSecondPhone().pullRecords(event.TypeParticipation))
}

func TestJoiningFromTwoPhonesMakesOneEntrant(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	r.pushJoin(rider.signInSecondPhone(), editRecord(r.newParticipation(rider), func(participation *api.ParticipationData) { participation.JoinedAt++ }))

	requireEqual(t, 1, r.getDetail(rider).Categories[0].EntrantCount)
}

func TestJoinIsOpenUntilEndsAt(t *testing.T) {
	r := publishRally(t)
	rider := r.server.signUp()
	participation := r.newParticipation(rider)

	participation.Data.JoinedAt = rallyEndsAt + 1
	requireRejected(t, api.ErrorCodeEventClosed, "", r.pushJoin(rider, participation))

	participation.Data.JoinedAt = rallyEndsAt
	requirePushStatus(t, api.PushStatusApplied, r.pushJoin(rider, participation))
}

func TestOfflineJoinThatArrivesAfterTheEndIsStoredAndFlagged(t *testing.T) {
	r := publishRally(t)
	r.server.nowMs.Store(rallyEndsAt + 1)

	r.addRider()

	requireEqual(t, []api.EntrantFlag{api.EntrantFlagReceivedAfterEnd}, r.listEntrants()[0].Flags)
}

func TestLateJoinToAnArchivedCategoryIsStoredAndFlagged(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.category, archiveCategory)

	r.addRider()

	requireEqual(t, []api.EntrantFlag{api.EntrantFlagArchivedCategory}, r.listEntrants()[0].Flags)
}

func TestArchivedCategoryIsNamedWhileItHasEntrants(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.category, archiveCategory)

	categories := r.getDetail(r.addRider()).Categories

	requireEqual(t, []api.CategorySummary{{ID: r.category.ID, Name: "Adventure twin", EntrantCount: 1, Archived: true}}, categories)
}

func TestCancelledEventRefusesAJoin(t *testing.T) {
	r := publishRally(t)
	saveEdit(r, &r.event, cancelEvent)
	rider := r.server.signUp()

	requireRejected(t, api.ErrorCodeEventCancelled, "", r.pushJoin(rider, r.newParticipation(rider)))
}

func TestJoinToADraftIsDeferred(t *testing.T) {
	r := storeDraftRally(t)
	rider := r.server.signUp()

	requirePushStatus(t, api.PushStatusDeferred, r.pushJoin(rider, r.newParticipation(rider)))
}

func TestJoinRefusesAnotherEventsCategory(t *testing.T) {
	r := publishRally(t)
	rider := r.server.signUp()
	participation := r.newParticipation(rider)
	participation.Data.CategoryID = publishRally(t).category.ID

	requireRejected(t, api.ErrorCodeInvalidRecord, "data.categoryId", r.pushJoin(rider, participation))
}

func TestJoinRefusesAnotherEventsParticipation(t *testing.T) {
	r := publishRally(t)
	rider := r.server.signUp()
	body := map[string]any{"records": []any{publishRally(t).newParticipation(rider)}}

	rider.sendJSON(http.MethodPost, r.getPath("/join"), body).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRiderChangesCategoryAfterTheEndWhileResultsAreUnpublished(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.server.nowMs.Store(rallyEndsAt + 1)

	categoryID, _ := r.pushCategoryChange(rider)

	requireEqual(t, &categoryID, r.getDetail(rider).JoinedCategoryID)
}

func TestCategoryCannotChangeAfterResultsArePublished(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.publishResults()

	_, result := r.pushCategoryChange(rider)

	requireRejected(t, api.ErrorCodeResultsPublished, "", result)
}

func TestSyncPushRefusesJoinsLogsAndResults(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	for _, refused := range []any{r.newParticipation(rider), r.newLog(rider, r.checkpoints[0]), newRecord("result", api.Result{})} {
		requireRejected(t, api.ErrorCodeInvalidRecord, "type", rider.pushRecord(refused))
	}
}

func TestCompletionIsDeferredUntilItsTrackHasALog(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	completion := r.newCompletion(rider)
	requirePushStatus(t, api.PushStatusDeferred, rider.pushRecord(completion))

	r.storeLog(rider, 0)

	requirePushStatus(t, api.PushStatusApplied, rider.pushRecord(completion))
}

func TestTrackIsCompletedAtMostOnce(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.storeLog(rider, 0)
	first := r.newCompletion(rider)
	rider.storeRecords(first)

	result := rider.pushRecord(editRecord(first, func(completion *api.TrackCompletionData) { completion.RideID = uuid.New() }))

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, first, result.Record)
}

func TestDeletingARideKeepsItsCompletion(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.storeLog(rider, 0)
	ride, completion := newRide(), r.newCompletion(rider)
	completion.Data.RideID = ride.ID

	rider.storeRecords(ride, completion, newTombstone(ride))

	requireSameJSON(t, []any{completion}, rider.pullRecords(event.TypeTrackCompletion))
}
