package httpapi

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"gravelnote/server/internal/api"
)

// pushForStatuses pushes the records in one request, and returns the status of each.
func (c *testClient) pushForStatuses(path string, records ...any) []api.PushStatus {
	c.server.t.Helper()
	response := c.sendJSON(http.MethodPost, path, map[string]any{"records": records}).requireStatus(http.StatusOK)
	return mapItems(decodeBody[api.PushResponse](response).Results, func(result api.PushResult) api.PushStatus { return result.Status })
}

func TestRecordSeesTheEarlierRecordsOfItsBatch(t *testing.T) {
	const applied, superseded, rejected = api.PushStatusApplied, api.PushStatusSuperseded, api.PushStatusRejected
	phone := newTestServer(t).signUp()
	tests := []struct {
		name             string
		createRecords    func() []any
		expectedStatuses []api.PushStatus
	}{
		{"an older version after a newer one", func() []any {
			ride := newRide()
			return []any{renameRide(ride, "Newer"), ride}
		}, []api.PushStatus{applied, superseded}},
		{"a child before and after its parent", func() []any {
			ride := newRide()
			return []any{newRidePhoto(ride.ID), ride, newRidePhoto(ride.ID)}
		}, []api.PushStatus{api.PushStatusDeferred, applied, applied}},
		{"a child after the tombstone of a stored parent", func() []any {
			ride, _ := phone.storeRideWithPhoto()
			return []any{newTombstone(ride), newRidePhoto(ride.ID)}
		}, []api.PushStatus{applied, superseded}},
		{"a stored chunk after the tombstone of its ride", func() []any {
			ride := newRide()
			chunk := newChunk(ride.ID, 0, 2)
			phone.storeRecords(ride, chunk)
			return []any{newTombstone(ride), chunk}
		}, []api.PushStatus{applied, superseded}},
		{"two chunks with one index", func() []any {
			ride := newRide()
			return []any{ride, newChunk(ride.ID, 0, 2), newChunk(ride.ID, 0, 2)}
		}, []api.PushStatus{applied, applied, rejected}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			requireEqual(t, test.expectedStatuses, phone.pushForStatuses("/sync/push", test.createRecords()...))
		})
	}
}

func TestJoinOfOneEventAdmitsNoLogOfAnotherInTheSameBatch(t *testing.T) {
	joined := publishRally(t)
	unjoined := newUnsentRally(t, joined.server).storeAllRecords()
	rider := joined.addRider()

	statuses := rider.pushForStatuses("/checkpoint-logs",
		joined.newLog(rider, joined.checkpoints[0]), unjoined.newLog(rider, unjoined.checkpoints[0]))

	requireEqual(t, []api.PushStatus{api.PushStatusApplied, api.PushStatusDeferred}, statuses)
}

func TestStaleEditsAreDeferredOnceTheResponseHolds1MBOfWinners(t *testing.T) {
	phone, stale := newTestServer(t).signUp(), newRoadbook()
	phone.storeRecords(editRecord(stale, func(data *api.RoadbookData) { data.Route = strings.Repeat("___?", 150_000) }))

	statuses := phone.pushForStatuses("/sync/push", slices.Repeat([]any{stale}, 3)...)

	requireEqual(t, []api.PushStatus{api.PushStatusSuperseded, api.PushStatusSuperseded, api.PushStatusDeferred}, statuses)
}
