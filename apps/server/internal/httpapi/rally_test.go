package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/event"
	"gravelnote/server/internal/record"
	"gravelnote/server/internal/testdb"
)

const (
	hourMs = 3_600_000

	// A rally is live when a test starts.
	rallyStartsAt = testStartTimeMs - 2*hourMs
	rallyEndsAt   = testStartTimeMs + 2*hourMs
)

type (
	checkpointRecord = record.Envelope[api.CheckpointData]
	logRecord        = record.Envelope[api.CheckpointLogData]
)

// testRally is an event with one category, and one track whose checkpoints are worth 10 and 20 points.
type testRally struct {
	t           testing.TB
	server      *testServer
	organiser   *testClient
	event       record.Envelope[api.EventData]
	category    record.Envelope[api.CategoryData]
	roadbook    record.Envelope[api.RoadbookData]
	track       record.Envelope[api.EventTrackData]
	checkpoints []checkpointRecord
}

// newIsolatedTestServer has a database of its own, for a test that reads what all users share.
func newIsolatedTestServer(t *testing.T) *testServer {
	return newTestServer(t, func(deps *Dependencies) { deps.Database = testdb.New(t) })
}

// newUnsentRally returns a published rally of a new organiser, of which the server holds nothing.
func newUnsentRally(t testing.TB, server *testServer) *testRally {
	r := &testRally{t: t, server: server, organiser: server.signUp(), roadbook: newRoadbook()}
	r.event = newRecord(event.TypeEvent, api.EventData{
		Name: "High Country Rally", Description: "Two days of ridges", LocationText: "Mansfield", Timezone: "Australia/Melbourne",
		StartsAt: new(int64(rallyStartsAt)), EndsAt: new(int64(rallyEndsAt)), Publication: api.PublicationPublished,
	})
	r.category = r.newCategory("Adventure twin")
	r.track = r.newTrack()
	r.checkpoints = []checkpointRecord{newCheckpoint(r.track.ID, 10), newCheckpoint(r.track.ID, 20)}
	return r
}

func (r *testRally) storeAllRecords() *testRally {
	r.t.Helper()
	r.organiser.storeRecords(r.roadbook, r.event, r.category, r.track, r.checkpoints[0], r.checkpoints[1])
	return r
}

func publishRally(t *testing.T) *testRally {
	t.Helper()
	return newUnsentRally(t, newTestServer(t)).storeAllRecords()
}

func storeDraftRally(t *testing.T) *testRally {
	t.Helper()
	r := newUnsentRally(t, newTestServer(t))
	r.event.Data.Publication = api.PublicationDraft
	return r.storeAllRecords()
}

func (r *testRally) newCategory(name string) record.Envelope[api.CategoryData] {
	return newRecord(event.TypeCategory, api.CategoryData{EventID: r.event.ID, Name: name})
}

func (r *testRally) newTrack() record.Envelope[api.EventTrackData] {
	return newRecord(event.TypeTrack, api.EventTrackData{
		EventID: r.event.ID, Name: "Ridge Run", Difficulty: api.DifficultyAdvanced, RoadbookID: &r.roadbook.ID,
	})
}

func newCheckpoint(trackID uuid.UUID, points int) checkpointRecord {
	return newRecord(event.TypeCheckpoint, api.CheckpointData{
		TrackID: trackID, Code: "CP", Lat: -37.123456, Lon: 145.123456, RadiusM: 100, Points: points, Order: points,
	})
}

func (r *testRally) newUpdate(title string, postedAt int64) record.Envelope[api.EventUpdateData] {
	return newRecord(event.TypeUpdate, api.EventUpdateData{EventID: r.event.ID, Title: title, Body: "**Fuel** at CP2", PostedAt: postedAt})
}

func newDerivedRecord[T any](recordType string, subjectID uuid.UUID, rider *testClient, data T) record.Envelope[T] {
	derived := newRecord(recordType, data)
	derived.ID = event.DeriveRecordID(recordType, subjectID, rider.user.ID)
	return derived
}

func (r *testRally) newParticipation(rider *testClient) record.Envelope[api.ParticipationData] {
	return newDerivedRecord(event.TypeParticipation, r.event.ID, rider,
		api.ParticipationData{EventID: r.event.ID, CategoryID: r.category.ID, JoinedAt: rallyStartsAt})
}

// newLog returns a log at the checkpoint's centre, made an hour after the start.
func (r *testRally) newLog(rider *testClient, checkpoint checkpointRecord) logRecord {
	return newDerivedRecord(event.TypeCheckpointLog, checkpoint.ID, rider, api.CheckpointLogData{
		EventID: r.event.ID, CheckpointID: checkpoint.ID, LoggedAt: rallyStartsAt + hourMs,
		Lat: checkpoint.Data.Lat, Lon: checkpoint.Data.Lon, AccuracyM: 5,
	})
}

func (r *testRally) newCompletion(rider *testClient) record.Envelope[api.TrackCompletionData] {
	return newDerivedRecord(event.TypeTrackCompletion, r.track.ID, rider,
		api.TrackCompletionData{EventID: r.event.ID, TrackID: r.track.ID, RideID: uuid.New(), CompletedAt: testStartTimeMs})
}

func (r *testRally) newReview(review api.Review, decidedAt int64, logs ...logRecord) record.Envelope[api.LogReviewData] {
	logIDs := mapItems(logs, func(log logRecord) uuid.UUID { return log.ID })
	return newRecord(event.TypeLogReview, api.LogReviewData{EventID: r.event.ID, Review: review, DecidedAt: decidedAt, LogIds: logIDs})
}

func newManualLog(rider *testClient, checkpoint checkpointRecord) record.Envelope[api.ManualLogData] {
	return newDerivedRecord(event.TypeManualLog, checkpoint.ID, rider,
		api.ManualLogData{CheckpointID: checkpoint.ID, RiderID: rider.user.ID, LoggedAt: testStartTimeMs, Reason: "Flat battery"})
}

func (r *testRally) newPrize(rider *testClient) record.Envelope[api.PrizeData] {
	return newDerivedRecord(event.TypePrize, r.event.ID, rider,
		api.PrizeData{EventID: r.event.ID, RiderID: rider.user.ID, Name: new("A set of tyres")})
}

// saveEdit pushes the next version of one of the organiser's records, and keeps it in current.
func saveEdit[T any](r *testRally, current *record.Envelope[T], edit func(*T)) {
	r.t.Helper()
	*current = editRecord(*current, edit)
	r.organiser.storeRecords(*current)
}

func archiveCheckpoint(checkpoint *api.CheckpointData) { checkpoint.Archived = true }
func archiveCategory(category *api.CategoryData)       { category.Archived = true }
func archiveTrack(track *api.EventTrackData)           { track.Archived = true }
func cancelEvent(event *api.EventData)                 { event.Publication = api.PublicationCancelled }

func (r *testRally) getPath(suffix string) string {
	return "/events/" + r.event.ID.String() + suffix
}

// pushRecordTo sends one record to a route that answers as /sync/push does.
func (c *testClient) pushRecordTo(path string, record any) api.PushResult {
	c.server.t.Helper()
	response := c.sendJSON(http.MethodPost, path, map[string]any{"records": []any{record}})
	return decodeBody[api.PushResponse](response.requireStatus(http.StatusOK)).Results[0]
}

func (r *testRally) pushJoin(rider *testClient, participation any) api.PushResult {
	r.t.Helper()
	return rider.pushRecordTo(r.getPath("/join"), participation)
}

func (c *testClient) pushLog(log any) api.PushResult {
	c.server.t.Helper()
	return c.pushRecordTo("/checkpoint-logs", log)
}

// addRider returns a new account that has joined the rally.
func (r *testRally) addRider() *testClient {
	r.t.Helper()
	rider := r.server.signUp()
	requirePushStatus(r.t, api.PushStatusApplied, r.pushJoin(rider, r.newParticipation(rider)))
	return rider
}

// storeLog stores the rider's log of the checkpoint at checkpointIndex, after applying the edits.
func (r *testRally) storeLog(rider *testClient, checkpointIndex int, edits ...func(*api.CheckpointLogData)) logRecord {
	r.t.Helper()
	log := r.newLog(rider, r.checkpoints[checkpointIndex])
	for _, edit := range edits {
		edit(log.Data)
	}
	requirePushStatus(r.t, api.PushStatusApplied, rider.pushLog(log))
	return log
}

func (r *testRally) acceptLogs(logs ...logRecord) {
	r.t.Helper()
	r.organiser.storeRecords(r.newReview(api.ReviewAccepted, testStartTimeMs, logs...))
}

func (r *testRally) getDetail(client *testClient) api.EventDetail {
	r.t.Helper()
	return getJSON[api.EventDetail](client, r.getPath(""))
}

func (r *testRally) listLogs() []api.EventLog {
	r.t.Helper()
	return getJSON[api.EventLogPage](r.organiser, r.getPath("/logs")).Items
}

// publishResults publishes and returns the results.
func (r *testRally) publishResults() []api.Result {
	r.t.Helper()
	r.organiser.sendJSON(http.MethodPost, r.getPath("/results/publish"), nil).requireStatus(http.StatusOK)
	return r.listResults(r.organiser)
}

func (r *testRally) listResults(client *testClient) []api.Result {
	r.t.Helper()
	return getJSON[api.ResultPage](client, r.getPath("/results")).Items
}

func getJSON[T any](client *testClient, path string) T {
	client.server.t.Helper()
	return decodeBody[T](client.sendGet(path).requireStatus(http.StatusOK))
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := []Value{}
	for _, item := range items {
		values = append(values, getValue(item))
	}
	return values
}
