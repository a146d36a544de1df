package httpapi

import (
	"testing"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
)

func (r *testRally) listRiderLogs(rider *testClient) []api.RiderLog {
	r.t.Helper()
	return getJSON[api.RiderLogPage](rider, r.getPath("/my-logs")).Items
}

func (r *testRally) listReviews() []api.Review {
	r.t.Helper()
	return mapItems(r.listLogs(), func(log api.EventLog) api.Review { return log.Review })
}

func TestNewLogIsPendingWithTheDeviceTimeAndTheReceiveTime(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	log := r.storeLog(rider, 0)

	requireEqual(t, []api.EventLog{{
		ID: log.ID, CheckpointID: r.checkpoints[0].ID, RiderID: rider.user.ID, LoggedAt: log.Data.LoggedAt, ReceivedAt: testStartTimeMs,
		Lat: -37.123456, Lon: 145.123456, AccuracyM: 5, Flags: []api.LogFlag{}, Review: api.ReviewPending,
	}}, r.listLogs())
}

func TestLogReachesTheRidersSecondPhone(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	log := r.storeLog(rider, 0)

	requireSameJSON(t, []any{log}, rider.signInSecondPhone().pullRecords(event.TypeCheckpointLog))
}

func TestFirstLogOfACheckpointWins(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	first := r.storeLog(rider, 0)

	result := rider.pushLog(editRecord(first, func(log *api.CheckpointLogData) { log.LoggedAt-- }))

	requirePushStatus(t, api.PushStatusSuperseded, result)
	requireSameJSON(t, first, result.Record)
}

func TestResentLogKeepsItsReceiveTime(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.storeLog(rider, 0)
	r.server.nowMs.Add(hourMs)

	r.storeLog(rider, 0)

	requireEqual(t, []int64{testStartTimeMs}, mapItems(r.listLogs(), func(log api.EventLog) int64 { return log.ReceivedAt }))
}

func TestLogRefusesAnotherEventsCheckpoint(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	result := rider.pushLog(r.newLog(rider, publishRally(t).checkpoints[0]))

	requireRejected(t, api.ErrorCodeInvalidRecord, "data.checkpointId", result)
}

func TestServerIgnoresARidersDistance(t *testing.T) {
	r := publishRally(t)

	r.storeLog(r.addRider(), 0, func(log *api.CheckpointLogData) { log.Lat, log.DistanceM = log.Lat+0.01, 3 })

	requireEqual(t, 1111, int(r.listLogs()[0].DistanceM))
}

func TestServerIgnoresARidersReview(t *testing.T) {
	type reviewedLogData struct {
		api.CheckpointLogData
		Review api.Review `json:"review"`
	}
	r := publishRally(t)
	rider := r.addRider()
	data := reviewedLogData{*r.newLog(rider, r.checkpoints[0]).Data, api.ReviewAccepted}

	rider.pushLog(newDerivedRecord(event.TypeCheckpointLog, data.CheckpointID, rider, data))

	requireEqual(t, []api.Review{api.ReviewPending}, r.listReviews())
}

func TestLogIsStoredAndFlaggedAfterAChangeWhileTheRiderWasOffline(t *testing.T) {
	cases := []struct {
		name     string
		expected api.LogFlag
		change   func(*testRally)
	}{
		{"checkpoint moved", api.LogFlagOutOfRange, func(r *testRally) {
			saveEdit(r, &r.checkpoints[0], func(checkpoint *api.CheckpointData) { checkpoint.Lat += 0.01 })
		}},
		{"event closed early", api.LogFlagOutsideHours, func(r *testRally) {
			saveEdit(r, &r.event, func(event *api.EventData) { event.EndsAt = new(int64(rallyStartsAt + 1)) })
		}},
		{"checkpoint archived", api.LogFlagArchivedCheckpoint, func(r *testRally) { saveEdit(r, &r.checkpoints[0], archiveCheckpoint) }},
		{"track archived", api.LogFlagArchivedCheckpoint, func(r *testRally) { saveEdit(r, &r.track, archiveTrack) }},
		{"two days passed", api.LogFlagReceivedLate, func(r *testRally) { r.server.nowMs.Add(48 * hourMs) }},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			r := publishRally(t)
			rider := r.addRider()
			log := r.newLog(rider, r.checkpoints[0])

			c.change(r)
			rider.pushLog(log)

			requireEqual(t, []api.LogFlag{c.expected}, r.listLogs()[0].Flags)
		})
	}
}

func TestMockedLocationReachesTheOrganiserAsAFlag(t *testing.T) {
	r := publishRally(t)

	r.storeLog(r.addRider(), 0, func(log *api.CheckpointLogData) { log.Mocked = true })

	requireEqual(t, []api.LogFlag{api.LogFlagMockedLocation}, r.listLogs()[0].Flags)
}

func TestOneReviewAcceptsEveryLogThatItNames(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	first, second := r.storeLog(rider, 0), r.storeLog(r.addRider(), 0)
	r.storeLog(rider, 1)

	r.acceptLogs(first, second)

	requireEqual(t, []api.Review{api.ReviewAccepted, api.ReviewAccepted, api.ReviewPending}, r.listReviews())
}

func TestLatestDecisionAppliesInAnyOrderOfArrival(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	first, second := r.storeLog(rider, 0), r.storeLog(rider, 1)

	r.organiser.storeRecords(
		r.newReview(api.ReviewAccepted, 1, first), r.newReview(api.ReviewPending, 2, first),
		r.newReview(api.ReviewRejected, 2, second), r.newReview(api.ReviewAccepted, 1, second))

	requireEqual(t, []api.Review{api.ReviewPending, api.ReviewRejected}, r.listReviews())
}

func TestReviewThatArrivesBeforeItsLogStillApplies(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()

	r.acceptLogs(r.newLog(rider, r.checkpoints[0]))
	r.storeLog(rider, 0)

	requireEqual(t, []api.Review{api.ReviewAccepted}, r.listReviews())
}

func TestReviewInAnotherEventDoesNotReachALog(t *testing.T) {
	r := publishRally(t)
	log := r.storeLog(r.addRider(), 0)

	publishRally(t).acceptLogs(log)

	requireEqual(t, []api.Review{api.ReviewPending}, r.listReviews())
}

func TestRiderSeesTheReasonForARejection(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	log := r.storeLog(rider, 0)
	rejection := r.newReview(api.ReviewRejected, testStartTimeMs, log)
	rejection.Data.Reason = new("Wrong gate")

	r.organiser.storeRecords(rejection)

	requireEqual(t, []api.RiderLog{{
		CheckpointID: log.Data.CheckpointID, Code: r.checkpoints[0].Data.Code, TrackName: r.track.Data.Name,
		LoggedAt: log.Data.LoggedAt, Review: api.ReviewRejected, Reason: new("Wrong gate"),
	}}, r.listRiderLogs(rider))
}

func TestRiderSeesAManualLogInsteadOfTheirOwn(t *testing.T) {
	r := publishRally(t)
	rider := r.addRider()
	r.storeLog(rider, 0)

	r.organiser.storeRecords(newManualLog(rider, r.checkpoints[0]))

	requireEqual(t, []api.RiderLog{{
		CheckpointID: r.checkpoints[0].ID, Code: r.checkpoints[0].Data.Code, TrackName: r.track.Data.Name,
		LoggedAt: testStartTimeMs, Review: api.ReviewAccepted, Reason: new("Flat battery"), IsManual: true,
	}}, r.listRiderLogs(rider))
}

func TestManualLogIsDeferredUntilTheRiderJoins(t *testing.T) {
	r := publishRally(t)

	requirePushStatus(t, api.PushStatusDeferred, r.organiser.pushRecord(newManualLog(r.server.signUp(), r.checkpoints[0])))
}
