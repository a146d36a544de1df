package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gravelnote/server/internal/api"
	"gravelnote/server/internal/record"
)

// accessRally has data behind every route, and one user in each role. The data is a fourth user's.
type accessRally struct {
	*testRally
	visitor, rider, otherRider *testClient
	otherLog                   logRecord
	update                     record.Envelope[api.EventUpdateData]
	photoID                    uuid.UUID
}

const otherRiderLat = -37.123987

func newAccessRally(t *testing.T) accessRally {
	r := accessRally{testRally: publishRally(t)}
	r.visitor, r.rider, r.otherRider = r.server.signUp(), r.addRider(), r.addRider()
	r.otherLog = r.storeLog(r.otherRider, 0, func(log *api.CheckpointLogData) { log.Lat = otherRiderLat })
	r.update, r.photoID = r.newUpdate("Bridge closed", testStartTimeMs), r.storeWaypointPhoto()
	r.organiser.storeRecords(r.update)
	r.acceptLogs(r.otherLog)
	r.publishResults()
	return r
}

// routeAccess holds the status that a route gives a visitor, a joined rider and the organiser.
type routeAccess struct {
	method, pattern string
	expected        [3]int
}

// Joins and logs are in the table of record types.
var eventRoutes = []routeAccess{
	{http.MethodGet, "/events", [3]int{200, 200, 200}},
	{http.MethodGet, "/updates", [3]int{200, 200, 200}},
	{http.MethodGet, "/events/{id}", [3]int{200, 200, 200}},
	{http.MethodGet, "/events/{id}/updates", [3]int{200, 200, 200}},
	{http.MethodGet, "/events/{id}/results", [3]int{200, 200, 200}},
	{http.MethodGet, "/events/{id}/download", [3]int{403, 200, 200}},
	{http.MethodGet, "/events/{id}/roadbooks/{roadbookId}", [3]int{403, 200, 200}},
	{http.MethodGet, "/media/{photoId}", [3]int{404, 200, 200}},
	{http.MethodGet, "/events/{id}/my-logs", [3]int{403, 200, 200}},
	{http.MethodGet, "/events/{id}/my-result", [3]int{403, 200, 200}},
	{http.MethodGet, "/events/{id}/entrants", [3]int{403, 403, 200}},
	{http.MethodGet, "/events/{id}/logs", [3]int{403, 403, 200}},
	{http.MethodGet, "/events/{id}/results/preview", [3]int{403, 403, 200}},
	{http.MethodPost, "/events/{id}/results/publish", [3]int{403, 403, 200}},
}

func (r accessRally) sendRoute(client *testClient, route routeAccess) testResponse {
	r.t.Helper()
	replacer := strings.NewReplacer("{id}", r.event.ID.String(), "{roadbookId}", r.roadbook.ID.String(), "{photoId}", r.photoID.String())
	return client.sendJSON(route.method, replacer.Replace(route.pattern), nil)
}

func TestAccessTableCoversEveryEventRoute(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	covered := mapItems(eventRoutes, func(route routeAccess) string { return route.pattern })

	for pattern := range spec.Paths.Map() {
		if strings.HasPrefix(pattern, "/events") && pattern != "/events/{id}/join" && !slices.Contains(covered, pattern) {
			t.Errorf("eventRoutes lacks %s", pattern)
		}
	}
}

func TestEachRouteAnswersByRole(t *testing.T) {
	r := newAccessRally(t)

	for _, route := range eventRoutes {
		actual := [3]int{r.sendRoute(r.visitor, route).status, r.sendRoute(r.rider, route).status, r.sendRoute(r.organiser, route).status}
		if actual != route.expected {
			t.Errorf("%s %s: expected %v for visitor, rider and organiser, got %v", route.method, route.pattern, route.expected, actual)
		}
	}
}

func TestEachEventRouteNeedsAToken(t *testing.T) {
	r := newAccessRally(t)
	pushRoutes := []routeAccess{{method: http.MethodPost, pattern: "/events/{id}/join"}, {method: http.MethodPost, pattern: "/checkpoint-logs"}}

	for _, route := range slices.Concat(eventRoutes, pushRoutes) {
		r.sendRoute(r.server.newClient(), route).requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestEachRouteOfADraftIsNotFoundByOthers(t *testing.T) {
	r := accessRally{testRally: storeDraftRally(t)}
	r.visitor, r.photoID = r.server.signUp(), r.storeWaypointPhoto()

	for _, route := range eventRoutes {
		if strings.Contains(route.pattern, "{") {
			r.sendRoute(r.visitor, route).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}

// requireAbsent fails the test if any event route, or a pull, shows the client the text.
func (r accessRally) requireAbsent(client *testClient, text string) {
	r.t.Helper()
	for _, route := range append([]routeAccess{{method: http.MethodGet, pattern: "/sync/pull"}}, eventRoutes...) {
		response := r.sendRoute(client, route)
		if response.status >= http.StatusInternalServerError || strings.Contains(string(response.body), text) {
			r.t.Errorf("%s %s must answer without %q, got %.500s", route.method, route.pattern, text, response.body)
		}
	}
}

func TestNoRouteShowsAnotherUsersEmail(t *testing.T) {
	r := newAccessRally(t)

	r.requireAbsent(r.organiser, r.otherRider.user.Email)
	r.requireAbsent(r.rider, r.otherRider.user.Email)
	r.requireAbsent(r.rider, r.organiser.user.Email)
}

func TestNoRouteShowsARiderAnotherRidersPosition(t *testing.T) {
	r := newAccessRally(t)

	r.requireAbsent(r.rider, fmt.Sprint(otherRiderLat))
}

func TestNoRouteShowsAVisitorACheckpointPosition(t *testing.T) {
	r := newAccessRally(t)

	r.requireAbsent(r.visitor, fmt.Sprint(r.checkpoints[0].Data.Lat))
}

func TestEachRecordTypeIsAnsweredByRole(t *testing.T) {
	const applied, deferred, rejected = api.PushStatusApplied, api.PushStatusDeferred, api.PushStatusRejected
	organiserOnly, nobody := [3]api.PushStatus{rejected, rejected, applied}, [3]api.PushStatus{rejected, rejected, rejected}
	r := newAccessRally(t)
	const push, logs = "/sync/push", "/checkpoint-logs"
	forAll := func(record any) func(*testClient) any { return func(*testClient) any { return record } }

	// In order: each row is sent by the visitor, the joined rider and the organiser, and the last one joins all three.
	cases := []struct {
		name, path string
		getRecord  func(sender *testClient) any
		expected   [3]api.PushStatus
	}{
		{"edit event", push, forAll(editRecord(r.event, func(event *api.EventData) { event.Name = "Renamed" })), organiserOnly},
		{"delete event", push, forAll(newTombstone(r.event)), [3]api.PushStatus{rejected, rejected, api.PushStatusSuperseded}},
		{"add category", push, forAll(r.newCategory("Enduro")), organiserOnly},
		{"edit category", push, forAll(editRecord(r.category, func(category *api.CategoryData) { category.Order++ })), organiserOnly},
		{"add track", push, forAll(r.newTrack()), organiserOnly},
		{"edit track", push, forAll(editRecord(r.track, func(track *api.EventTrackData) { track.Order++ })), organiserOnly},
		{"edit roadbook", push, forAll(editRecord(r.roadbook, func(roadbook *api.RoadbookData) { roadbook.DistanceM++ })), organiserOnly},
		{"add checkpoint", push, forAll(newCheckpoint(r.track.ID, 5)), organiserOnly},
		{"edit checkpoint", push, forAll(editRecord(r.checkpoints[1], func(checkpoint *api.CheckpointData) { checkpoint.Points++ })), organiserOnly},
		{"post update", push, forAll(r.newUpdate("Bridge open", testStartTimeMs)), organiserOnly},
		{"delete update", push, forAll(newTombstone(r.update)), organiserOnly},
		{"review log", push, forAll(r.newReview(api.ReviewRejected, testStartTimeMs+1, r.otherLog)), organiserOnly},
		{"record checkpoint", push, forAll(newManualLog(r.rider, r.checkpoints[1])), organiserOnly},
		{"award prize", push, forAll(r.newPrize(r.rider)), organiserOnly},
		{"another rider's join", r.getPath("/join"), forAll(r.newParticipation(r.server.signUp())), nobody},
		{"another rider's log", logs, forAll(r.newLog(r.otherRider, r.checkpoints[1])), nobody},
		{"another rider's completion", push, forAll(r.newCompletion(r.otherRider)), nobody},
		{"own log", logs, func(sender *testClient) any { return r.newLog(sender, r.checkpoints[0]) }, [3]api.PushStatus{deferred, applied, deferred}},
		{"own completion", push, func(sender *testClient) any { return r.newCompletion(sender) }, [3]api.PushStatus{deferred, applied, deferred}},
		{"own join", r.getPath("/join"), func(sender *testClient) any { return r.newParticipation(sender) }, [3]api.PushStatus{applied, applied, applied}},
	}
	for _, c := range cases {
		var actual [3]api.PushStatus
		for index, sender := range []*testClient{r.visitor, r.rider, r.organiser} {
			actual[index] = sender.pushRecordTo(c.path, c.getRecord(sender)).Status
		}
		if actual != c.expected {
			t.Errorf("%s: expected %v for visitor, rider and organiser, got %v", c.name, c.expected, actual)
		}
	}
}

func TestRefusalDoesNotRevealAnotherRidersManualLog(t *testing.T) {
	r := publishRally(t)
	manualLog, otherRider := newManualLog(r.addRider(), r.checkpoints[0]), r.addRider()
	resultWithoutLog := otherRider.pushRecord(manualLog)

	r.organiser.storeRecords(manualLog)

	requireSameJSON(t, resultWithoutLog, otherRider.pushRecord(manualLog))
}
